import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Card } from './Card';
import { Text } from './Text';

interface SummaryItem {
  label: string;
  value: string;
}

/** Cells share the width, and wrap instead of truncating a long value. */
export function SummaryStrip({ items }: { items: SummaryItem[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.cells}>
        {items.map(({ label, value }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.cell}>
            <Text variant="overline" color="mutedText">
              {label}
            </Text>
            <Text variant="heading" isTabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingHorizontal: 0, paddingVertical: spacing.md, overflow: 'hidden' },
  // The negative margin clips the divider of each row's first cell.
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginLeft: -1 },
  cell: {
    flexGrow: 1,
    minWidth: '26%',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
