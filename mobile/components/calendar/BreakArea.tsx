import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii, spacing, typography } from '../../lib/theme/tokens';
import { useTheme } from '../../lib/theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { Frame } from './gridMetrics';

const STRIPE_SPACING = 10;

function buildStripePath({ width, height }: Frame): string {
  const stripeCount = Math.ceil((width + height) / STRIPE_SPACING);
  return Array.from({ length: stripeCount }, (_, index) => `M${index * STRIPE_SPACING} 0l${-height} ${height}`).join(
    '',
  );
}

export function BreakArea({ frame, hasLabel }: { frame: Frame; hasLabel: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.area, frame]}>
      <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
        <Path d={buildStripePath(frame)} stroke={colors.border} strokeWidth={2} />
      </Svg>
      {hasLabel && frame.height >= typography.caption.lineHeight && (
        <View style={styles.label}>
          <Icon name="cafe-outline" size={15} color="secondaryText" />
          <Text variant="caption" color="secondaryText">
            Break
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', justifyContent: 'center', borderRadius: radii.small, overflow: 'hidden' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
});
