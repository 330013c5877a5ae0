import { randomUUID } from 'node:crypto';
import { buildRecord } from '../../dev/practice/recordFactory';
import { buildFields } from '../../mobile/__tests__/support/recordFields';
import type { RecordFields, RecordType } from '../../mobile/types/records';

/** A valid record in the API's format. */
export function buildApiRecord<Type extends RecordType>(
  recordType: Type,
  overrides: Partial<RecordFields<Type>> & { id?: string } = {},
) {
  return buildRecord(recordType, buildFields(recordType, overrides), overrides.id ?? randomUUID());
}
