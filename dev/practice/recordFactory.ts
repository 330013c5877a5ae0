import { faker } from '@faker-js/faker/locale/en';
import type { SyncRecord } from '../../mobile/types/api';
import type { RecordFields, RecordType } from '../../mobile/types/records';

export type ApiRecord<Type extends RecordType> = Extract<SyncRecord, { recordType: Type }>;

/** In the past, so that any edit has a later timestamp than a generated value. */
const CREATED_AT = '2020-01-01T00:00:00.000Z';

export function buildRecord<Type extends RecordType>(
  recordType: Type,
  fields: RecordFields<Type>,
  id = faker.string.uuid(),
): ApiRecord<Type> {
  const metadata = {
    recordType,
    id,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    fieldUpdatedAt: {},
  };
  return { ...metadata, ...(fields as object) } as ApiRecord<Type>;
}
