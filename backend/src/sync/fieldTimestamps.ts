import type { StoredRecord } from './storedRecord.js';

/** Sorts before every ISO 8601 instant. */
export const UNSET_TIMESTAMP = '';

function isEmptyValue(value: unknown): boolean {
  return value === undefined || value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** The field's `fieldUpdatedAt` entry, else `createdAt`. An empty value without an entry was never set. */
export function getFieldTimestamp(record: StoredRecord, fieldName: string): string {
  const entry = record.fieldUpdatedAt[fieldName];
  if (entry) return entry;
  const isUnset = fieldName !== 'deletedAt' && isEmptyValue(record[fieldName]);
  return isUnset ? UNSET_TIMESTAMP : record.createdAt;
}

/** On a tie the stored value wins. */
export function isIncomingFieldNewer(stored: StoredRecord, incoming: StoredRecord, fieldName: string): boolean {
  return getFieldTimestamp(incoming, fieldName) > getFieldTimestamp(stored, fieldName);
}
