import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger, joinDetails } from '../../lib/domain/labels';
import type { ImportPlan, RowChoices } from '../../lib/import/importPlan';
import type { ParsedRow, SkippedRow } from '../../lib/import/importTypes';
import { spacing } from '../../lib/theme/tokens';
import { CardSegment } from '../ui/CardSegment';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';
import { AllergyMentionBanner } from './AllergyMentionBanner';
import { ExistingRecordRow } from './ExistingRecordRow';
import { MissingHealthBanner } from './MissingHealthBanner';
import { NewRecordRow } from './NewRecordRow';

const GROUPS = [
  { name: 'newRows', label: 'New', emptyTitle: 'Nothing to add', emptyMessage: 'There’s nothing new in this list.' },
  {
    name: 'existingRows',
    label: 'Existing',
    emptyTitle: 'No duplicates',
    emptyMessage: 'You don’t have any of these yet.',
  },
  { name: 'skippedRows', label: 'Skipped', emptyTitle: 'Nothing skipped', emptyMessage: 'Everything could be read.' },
] as const;
const [NEW_GROUP, EXISTING_GROUP] = GROUPS;

interface ImportPlanListProps {
  plan: ImportPlan;
  rowLabel: 'Row' | 'Contact';
  choices: RowChoices;
  onChangeChoices(choices: RowChoices): void;
  header: ReactNode;
}

export function ImportPlanList({ plan, rowLabel, choices, onChangeChoices, header }: ImportPlanListProps): ReactNode {
  const [group, setGroup] = useState(() => GROUPS.find(({ name }) => plan[name].length > 0) ?? NEW_GROUP);
  const rows: (ParsedRow | SkippedRow)[] = plan[group.name];

  function renderRow(row: ParsedRow | SkippedRow): ReactNode {
    if ('reason' in row) {
      const subtitle = joinDetails(`${rowLabel} ${row.rowNumber}`, row.excerpt);
      const tile = <IconTile icon="remove-circle-outline" color="warning" />;
      return <Row leading={tile} title={row.reason} subtitle={subtitle} maxLineCount={0} />;
    }
    if (group.name === 'existingRows') return <ExistingRecordRow row={row} />;
    return <NewRecordRow row={row} choices={choices} onChangeChoices={onChangeChoices} />;
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <AllergyMentionBanner
            rows={plan.newRows}
            copiedRowNumbers={choices.copiedAllergyRowNumbers}
            onCopy={(copiedAllergyRowNumbers) => onChangeChoices({ ...choices, copiedAllergyRowNumbers })}
          />
          <MissingHealthBanner
            existingRows={plan.existingRows}
            onShow={group === EXISTING_GROUP ? undefined : () => setGroup(EXISTING_GROUP)}
          />
          <ChipGroup role="radiogroup" aria-label="Show" style={styles.filters}>
            {GROUPS.map((option) => (
              <Chip
                key={option.name}
                role="radio"
                label={joinDetails(option.label, formatInteger(plan[option.name].length))}
                isSelected={option === group}
                onPress={() => setGroup(option)}
              />
            ))}
          </ChipGroup>
          {group.name === 'existingRows' && rows.length > 0 && (
            <Text variant="caption" color="secondaryText">
              Already there, so they’re left as they are.
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState isCompact icon="checkmark-done" title={group.emptyTitle} message={group.emptyMessage} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  filters: { marginVertical: -spacing.xs },
});
