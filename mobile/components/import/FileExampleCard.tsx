import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS_DESCRIPTION } from '../../lib/import/importLimits';
import type { ImportType } from '../../lib/import/importTypes';
import { spacing } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

/** Each column is a header followed by its values. */
const EXAMPLE_COLUMNS: Record<ImportType, string[][]> = {
  client: [
    ['Name', 'Mia Berg', 'Eva Ruiz'],
    ['Phone', '555 0142', '555 0178'],
    ['Allergies', 'Lidocaine', 'Latex'],
  ],
  procedure: [
    ['Name', 'Facial', 'Brow tint'],
    ['Duration', '1 h 15', '20 min'],
    ['Price', '80', '24.50'],
  ],
  product: [
    ['Name', 'Peel gel', 'Lip filler'],
    ['Unit', 'ml', 'syringe'],
    ['Unit cost', '0.85', '95'],
  ],
};

export function FileExampleCard({ recordType }: { recordType: ImportType }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.table}>
        {EXAMPLE_COLUMNS[recordType].map((cells) => (
          <View key={cells[0]} accessible style={styles.column}>
            {cells.map((cell, index) => (
              <Fragment key={cell}>
                <Text
                  variant={index === 0 ? 'captionBold' : 'caption'}
                  color={index === 0 ? 'accent' : 'text'}
                  numberOfLines={1}
                  style={styles.cell}
                >
                  {cell}
                </Text>
                <Divider />
              </Fragment>
            ))}
          </View>
        ))}
      </View>
      <Text variant="caption" color="secondaryText">
        {`Only the name is required, and columns can be in any order. ${LIMITS_DESCRIPTION}.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.sm },
  table: { flexDirection: 'row' },
  column: { flexGrow: 1, flexShrink: 1 },
  cell: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
