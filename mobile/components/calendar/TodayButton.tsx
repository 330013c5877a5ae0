import type { ReactNode } from 'react';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Floats beside the floating button, within reach of the thumb. */
export function TodayButton({ onPress }: { onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="Today" onPress={() => onPress()} style={styles.button}>
      <Icon name="today-outline" size={18} color="accent" />
      <Text variant="bodyBold">Today</Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter + sizes.floatingButton + spacing.md,
    bottom: spacing.gutter + (sizes.floatingButton - sizes.touchTarget) / 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
