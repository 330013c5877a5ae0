import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';

/** Holds the search field and filters that stay above a scrolling list. */
export function ListControls({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.md, paddingHorizontal: spacing.gutter, gap: spacing.md },
});
