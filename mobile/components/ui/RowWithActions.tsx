import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';

/** Places `actions` beside a pressable row instead of inside it, where a screen reader could not reach them. */
export function RowWithActions({ actions, children }: { actions: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flex: 1 },
});
