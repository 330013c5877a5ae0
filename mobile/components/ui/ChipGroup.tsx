import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../lib/theme/tokens';

/** Wraps chips into rows. Their touch targets provide the vertical gap. */
export function ChipGroup({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
});
