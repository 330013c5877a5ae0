import type { PushedRecord } from './recordSchemas.js';

export interface RecordKey {
  recordType: PushedRecord['recordType'];
  id: string;
}

/** A record of any type, as merging and storage see it. */
export interface StoredRecord extends RecordKey {
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  fieldUpdatedAt: Record<string, string>;
  [fieldName: string]: unknown;
}

const UNMERGED_PROPERTIES = new Set(['recordType', 'id', 'createdAt', 'updatedAt', 'fieldUpdatedAt', 'remotePath']);

export function formatRecordKey({ recordType, id }: RecordKey): string {
  return `${recordType}/${id}`;
}

/** The fields that a device can edit, including `deletedAt`. */
export function listMergedFields(record: object): string[] {
  return Object.keys(record).filter((propertyName) => !UNMERGED_PROPERTIES.has(propertyName));
}

/** A record without `fieldUpdatedAt` gets `updatedAt` on every field. `ownerId` and `remotePath` are discarded. */
export function convertToStoredRecord({ ownerId, ...record }: PushedRecord): StoredRecord {
  const fieldUpdatedAt =
    record.fieldUpdatedAt ??
    Object.fromEntries(listMergedFields(record).map((fieldName) => [fieldName, record.updatedAt]));
  if (record.recordType === 'photo') return { ...record, fieldUpdatedAt, remotePath: null };
  return { ...record, fieldUpdatedAt };
}
