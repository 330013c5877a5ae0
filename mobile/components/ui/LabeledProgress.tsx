import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** `fraction` is from 0 to 1. */
export function LabeledProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="captionBold" isTabular style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="secondaryText" isTabular>{`${Math.round(fraction * 100)}%`}</Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
