import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { fixedColors } from '../../lib/theme/colors';
import { LOGO_PATHS } from '../../lib/theme/logo';

export function Logo({ size = 84 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={30} fill={fixedColors.logoBackground} />
        <Path d={LOGO_PATHS.leftHalf} fill={fixedColors.logoViolet} />
        <Path d={LOGO_PATHS.rightHalf} fill={fixedColors.logoGold} />
      </Svg>
    </View>
  );
}
