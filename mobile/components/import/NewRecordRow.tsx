import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import { describeRecord } from '../../lib/import/describeRecord';
import type { RowChoices } from '../../lib/import/importPlan';
import type { ParsedRow } from '../../lib/import/importTypes';
import { spacing } from '../../lib/theme/tokens';
import { toggleItem } from '../../utils/collections';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { SelectableRow } from '../ui/SelectableRow';
import { RecordTile } from './RecordTile';
import { RowRemark } from './RowRemark';

interface NewRecordRowProps {
  row: ParsedRow;
  choices: RowChoices;
  onChangeChoices(choices: RowChoices): void;
}

export function NewRecordRow({ row, choices, onChangeChoices }: NewRecordRowProps): ReactNode {
  const { rowNumber, record, warnings, allergyMention } = row;
  const formatters = useFormatters();
  const isIncluded = !choices.excludedRowNumbers.includes(rowNumber);
  const isAllergyCopied = choices.copiedAllergyRowNumbers.includes(rowNumber);

  function toggleChoice(choiceName: keyof RowChoices): void {
    onChangeChoices({ ...choices, [choiceName]: toggleItem(choices[choiceName], rowNumber) });
  }

  return (
    <>
      <SelectableRow
        role="checkbox"
        leading={<RecordTile record={record} />}
        title={record.fields.name}
        subtitle={describeRecord(record, formatters)}
        isSelected={isIncluded}
        onPress={() => toggleChoice('excludedRowNumbers')}
      />
      {warnings.map((warning, index) => (
        <RowRemark key={index} text={warning} color="warning" />
      ))}
      {allergyMention !== undefined && (
        <>
          <RowRemark text={allergyMention} color="danger" />
          <ChipGroup style={styles.actions}>
            <Chip
              role="checkbox"
              icon="copy-outline"
              label={isAllergyCopied ? 'Copied to Allergies' : 'Copy to Allergies'}
              accessibilityLabel={`Copy to Allergies for ${record.fields.name}`}
              isSelected={isAllergyCopied}
              onPress={() => toggleChoice('copiedAllergyRowNumbers')}
            />
          </ChipGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -spacing.sm, paddingBottom: spacing.sm },
});
