import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAppLocked } from '../../lib/stores/appLockStore';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { IsInSheetContext } from './sheetContext';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for a press on the backdrop and for Android Back. */
  onDismiss(): void;
  /** Further content and the buttons, stacked. */
  children: ReactNode;
}

/** Open while it is mounted. For a plain question, call `requestConfirmation` instead. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A modal is a separate window, which the lock screen cannot cover.
  if (useIsAppLocked()) return null;

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View style={[styles.dialog, { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg }]}>
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="secondaryText">{message}</Text>}
            </View>
            <IsInSheetContext value={false}>{children}</IsInSheetContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { padding: spacing.xl, gap: spacing.md },
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
}));
