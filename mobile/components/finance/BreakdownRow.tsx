import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import type { BreakdownEntry } from '../../lib/domain/finance';
import type { ColorName } from '../../lib/theme/colors';
import { spacing } from '../../lib/theme/tokens';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface BreakdownRowProps {
  entry: BreakdownEntry;
  total: number;
  color: ColorName;
}

export function BreakdownRow({ entry, total, color }: BreakdownRowProps): ReactNode {
  const amountText = useFormatters().formatMoney(entry.amount);
  return (
    <View accessible role="group" aria-label={`${entry.label}, ${amountText}`} style={styles.row}>
      <View style={styles.texts}>
        <Text numberOfLines={2} style={styles.label}>
          {entry.label}
        </Text>
        <Text variant="bodyBold" isTabular>
          {amountText}
        </Text>
      </View>
      <ProgressBar label="Share of the total" fraction={entry.amount / total} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.md },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
});
