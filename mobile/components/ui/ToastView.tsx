import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { dismissToast, type Toast } from '../../lib/stores/toastStore';
import { ANIMATION_DURATION_MS, radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

export function ToastView({ toast }: { toast: Toast }): ReactNode {
  const { id, message, icon = 'checkmark-circle-outline', isError, action, expirationTime } = toast;
  const styles = useStyles();

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), expirationTime - Date.now());
    const subscription = AppState.addEventListener('change', () => {
      if (Date.now() >= expirationTime) dismissToast(id);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [id, expirationTime]);

  function runAction(): void {
    dismissToast(id);
    action?.onPress();
  }

  return (
    <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.toast}>
      <Icon name={icon} size={18} color={isError ? 'danger' : 'secondaryText'} />
      <Text role={isError ? 'alert' : 'status'} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton label={action.label} color="accent" onPress={runAction} />}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  toast: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    boxShadow: shadows.raised,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
