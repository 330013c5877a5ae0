import { getFieldTimestamp, isIncomingFieldNewer } from './fieldTimestamps.js';
import { LINE_MERGED_FIELDS, mergeLines, selectNewerLineEntries } from './mergeLines.js';
import { listMergedFields, type StoredRecord } from './storedRecord.js';

/** Merges field by field: the later timestamp wins, and a field that `incoming` omits is unchanged. Idempotent. */
export function mergeRecord(stored: StoredRecord, incoming: StoredRecord): StoredRecord {
  const merged: StoredRecord = {
    ...stored,
    updatedAt: incoming.updatedAt > stored.updatedAt ? incoming.updatedAt : stored.updatedAt,
    fieldUpdatedAt: { ...stored.fieldUpdatedAt },
  };

  for (const fieldName of listMergedFields(incoming)) {
    if (isIncomingFieldNewer(stored, incoming, fieldName)) {
      merged[fieldName] = incoming[fieldName];
      // Stored explicitly, because the merged record keeps the stored createdAt.
      merged.fieldUpdatedAt[fieldName] = getFieldTimestamp(incoming, fieldName);
    }
    if (LINE_MERGED_FIELDS.includes(fieldName)) {
      merged[fieldName] = mergeLines(stored, incoming, fieldName);
      Object.assign(merged.fieldUpdatedAt, selectNewerLineEntries(stored, incoming, fieldName));
    }
  }
  return merged;
}
