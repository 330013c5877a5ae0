import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFloatingButtonCount } from '../../lib/stores/toastStore';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  /** The accessible name. */
  label: string;
  onPress(): void;
}

/** Moves the toasts above the button, which their action would otherwise cover. Returns the cleanup function. */
function registerFloatingButton(): () => void {
  useFloatingButtonCount.setState((count) => count + 1);
  return () => useFloatingButtonCount.setState((count) => count - 1);
}

/** For tab screens, whose tab bar already covers the bottom inset. */
export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  useFocusEffect(registerFloatingButton);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="add" size={30} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
}));
