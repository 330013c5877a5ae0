import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { getZoneKey } from '../../lib/domain/photos';
import { spacing } from '../../lib/theme/tokens';
import { Chip } from '../ui/Chip';

interface ZoneChipsProps {
  zones: string[];
  /** The label of the last chip, which selects null. */
  emptyLabel: string;
  value: string | null;
  onChange(zone: string | null): void;
}

/** One scrolling row that extends into the gutters. The gesture handler's ScrollView also scrolls inside a sheet. */
export function ZoneChips({ zones, emptyLabel, value, onChange }: ZoneChipsProps): ReactNode {
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Zones"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {[...zones, null].map((zone) => (
        <View key={getZoneKey(zone)} style={styles.chip}>
          <Chip
            role="radio"
            label={zone ?? emptyLabel}
            isSelected={getZoneKey(zone) === getZoneKey(value)}
            onPress={() => onChange(zone)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  chip: { maxWidth: 180 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
