import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon } from '../ui/Icon';

const ACCESSIBILITY_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderHandleProps {
  /** From 0 at the left edge to 1 at the right edge. */
  position: number;
  /** Called by screen readers. */
  onChangePosition(position: number): void;
}

export function SliderHandle({ position, onChangePosition }: SliderHandleProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.line} />
      <View
        accessible
        role="slider"
        aria-label="Comparison divider"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(position * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onChangePosition(position + (actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP))
        }
        style={styles.thumb}
      >
        <Icon name="code" color="photoBackground" />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  line: { flex: 1, alignSelf: 'center', width: 2, backgroundColor: colors.onPhoto },
  thumb: {
    position: 'absolute',
    bottom: sizes.touchTarget + spacing.lg,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.onPhoto,
    boxShadow: shadows.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
