import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFloatingButtonCount, useToasts } from '../../lib/stores/toastStore';
import { sizes, spacing } from '../../lib/theme/tokens';
import { PINNED_FOOTER_HEIGHT } from './PinnedFooter';
import { ToastView } from './ToastView';

/** Renders the toasts above the tab bar, a pinned footer, the floating button and the keyboard. */
export function ToastHost(): ReactNode {
  const toasts = useToasts((state) => state.toasts);
  const floatingButtonHeight = useFloatingButtonCount((count) => (count > 0 ? sizes.floatingButton : 0));
  const insets = useSafeAreaInsets();
  if (toasts.length === 0) return null;

  const bottom = insets.bottom + PINNED_FOOTER_HEIGHT + floatingButtonHeight + spacing.sm;
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.host, { bottom }]}>
      {toasts.map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, gap: spacing.sm },
});
