import type { ReactNode } from 'react';
import type { ImportRecord } from '../../lib/import/importTypes';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/IconTile';

export function RecordTile({ record }: { record: ImportRecord }): ReactNode {
  if (record.recordType === 'procedure') return <IconTile icon="sparkles-outline" />;
  if (record.recordType === 'product') return <IconTile icon="flask-outline" color="info" />;
  return <Avatar name={record.fields.name} />;
}
