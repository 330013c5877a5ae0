import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/useTheme';

const CORNER_RADIUS_RATIO = 0.35;

interface TileProps {
  color: ColorName;
  size: number;
  children: ReactNode;
}

/** The decorative tinted square behind an avatar or an icon. */
export function Tile({ color, size, children }: TileProps): ReactNode {
  const { getTint } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * CORNER_RADIUS_RATIO,
    backgroundColor: getTint(color),
  };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
