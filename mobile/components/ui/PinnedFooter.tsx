import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';

/** With one button, without the bottom inset. */
export const PINNED_FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

/** Holds the main action of a screen or sheet below its scrolling content. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
