import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../lib/theme/tokens';
import { PINNED_FOOTER_HEIGHT, PinnedFooter } from './PinnedFooter';

interface FormLayoutProps {
  /** Pinned below the fields, and above the keyboard while it is open. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The body of a screen that has text inputs. It keeps the focused input and what follows it above the keyboard. */
export function FormLayout({ footer, children }: FormLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={PINNED_FOOTER_HEIGHT + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <PinnedFooter>{footer}</PinnedFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.md },
});
