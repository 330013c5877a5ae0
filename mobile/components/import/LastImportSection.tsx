import type { ReactNode } from 'react';
import { useImportUndo } from '../../hooks/useImport';
import { formatCount } from '../../lib/domain/labels';
import type { CompletedImport } from '../../lib/repositories/imports';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';

export function LastImportSection({ completedImport }: { completedImport: CompletedImport }): ReactNode {
  const [undoImport, isUndoing] = useImportUndo(completedImport);
  return (
    <>
      <SectionHeader title="Last import" />
      <RowGroup>
        <Row
          leading={<IconTile icon="checkmark-done" color="success" />}
          title={`${formatCount(completedImport.ids.length, completedImport.recordType)} added`}
          trailing={
            <TextButton label="Undo" accessibilityLabel="Undo import" isDisabled={isUndoing} onPress={undoImport} />
          }
        />
      </RowGroup>
    </>
  );
}
