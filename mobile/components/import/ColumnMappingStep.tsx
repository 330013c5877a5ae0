import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildExcerpt } from '../../lib/import/cellText';
import { assignRole, hasNameColumn, isFieldRole, ROLE_LABELS, type ColumnRole } from '../../lib/import/columnRoles';
import type { ImportOptions, TableSource } from '../../lib/import/importTypes';
import { buildColumnSample, createTableColumns, listDataRows } from '../../lib/import/tableColumns';
import { spacing } from '../../lib/theme/tokens';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { OptionSheet } from '../ui/OptionSheet';
import { PinnedFooter } from '../ui/PinnedFooter';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { StackHeader } from '../ui/StackHeader';
import { SwitchRow } from '../ui/SwitchRow';

interface ColumnMappingStepProps {
  source: TableSource;
  options: ImportOptions;
  onChangeOptions(options: ImportOptions): void;
  onContinue(): void;
}

const NO_NAME_MESSAGE = { title: 'Which column holds the names?', text: 'Tap it, then match any others you need.' };

export function ColumnMappingStep({ source, options, onChangeOptions, onContinue }: ColumnMappingStepProps): ReactNode {
  const { recordType, hasHeader, columnRoles } = options;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const roleLabels = ROLE_LABELS[recordType];
  const hasNames = hasNameColumn(columnRoles);
  const dataRows = listDataRows(source, hasHeader);
  const filledColumns = createTableColumns(source, options)
    .all.map(({ index, header, role }) => ({
      id: String(index),
      index,
      role,
      title: buildExcerpt(header) || `Column ${index + 1}`,
      sample: buildColumnSample(dataRows, index),
    }))
    .filter(({ sample }) => sample !== '');
  const editedColumn = filledColumns.find(({ index }) => index === editedIndex);

  function changeRole(columnIndex: number, role: ColumnRole): void {
    // The answers to a format question are dropped, because they may have been about another column.
    onChangeOptions({ recordType, hasHeader, columnRoles: assignRole(columnRoles, columnIndex, role) });
  }

  return (
    <>
      <StackHeader title="Match columns" />
      <CardList
        items={filledColumns}
        ListHeaderComponent={
          <View style={styles.header}>
            {!hasNames && <Banner color="info" icon="help-circle-outline" messages={[NO_NAME_MESSAGE]} />}
            <RowGroup>
              <SwitchRow
                title={`Row ${source.firstRow.rowNumber} has the column names`}
                isOn={hasHeader}
                onChange={(isOn) => onChangeOptions({ ...options, hasHeader: isOn })}
              />
            </RowGroup>
            <SectionHeader title="Columns in your file" />
          </View>
        }
        renderRow={({ index, title, sample, role }) => (
          <Row
            title={title}
            subtitle={sample}
            trailing={
              <View>
                <Badge label={roleLabels[role] ?? role} color={isFieldRole(role) ? 'link' : 'secondaryText'} />
              </View>
            }
            hasChevron
            onPress={() => setEditedIndex(index)}
          />
        )}
      />
      <PinnedFooter>
        <Button label="Continue" isDisabled={!hasNames} onPress={onContinue} />
      </PinnedFooter>
      {editedColumn && (
        <OptionSheet<string>
          title={`Import “${editedColumn.title}” as`}
          options={roleLabels}
          value={editedColumn.role}
          onChange={(role) => changeRole(editedColumn.index, role as ColumnRole)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
