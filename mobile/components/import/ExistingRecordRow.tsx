import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { describeRecord } from '../../lib/import/describeRecord';
import type { ParsedRow } from '../../lib/import/importTypes';
import { Row } from '../ui/Row';
import { RecordTile } from './RecordTile';
import { RowRemark } from './RowRemark';

export function ExistingRecordRow({ row: { record, missingHealthText } }: { row: ParsedRow }): ReactNode {
  const formatters = useFormatters();
  return (
    <>
      <Row
        leading={<RecordTile record={record} />}
        title={record.fields.name}
        subtitle={describeRecord(record, formatters)}
      />
      {missingHealthText !== undefined && <RowRemark text={`Not on her card: ${missingHealthText}`} color="danger" />}
    </>
  );
}
