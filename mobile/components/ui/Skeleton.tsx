import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { RowGroup } from './RowGroup';

/** Most queries finish sooner, and rendering the rows would delay their result. */
const APPEARANCE_DELAY_MS = 150;
const ACCESSIBILITY_PROPS = { accessible: true, role: 'progressbar', 'aria-label': 'Loading' } as const;

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** `isCompact` is for use inside content that already has the gutter. */
export function Skeleton({ isCompact }: { isCompact?: boolean }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isVisible = useHasElapsed(APPEARANCE_DELAY_MS);
  if (!isVisible) return <View {...ACCESSIBILITY_PROPS} />;

  return (
    <Animated.View {...ACCESSIBILITY_PROPS} style={[!isCompact && styles.gutter, !isMotionReduced && PULSE_ANIMATION]}>
      <RowGroup>
        {Array.from({ length: isCompact ? 2 : 6 }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  gutter: { paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
    backgroundColor: colors.inputBackground,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '75%', height: spacing.md, borderRadius: radii.pill, backgroundColor: colors.inputBackground },
  titleLine: { width: '50%' },
}));
