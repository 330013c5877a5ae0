import { formatValidationError } from '../http/validation.js';
import { recordSchema } from './recordSchemas.js';
import { convertToStoredRecord, formatRecordKey, type StoredRecord } from './storedRecord.js';
import type { RejectedRecord } from './syncSchemas.js';

interface ValidatedBatch {
  acceptedRecords: StoredRecord[];
  rejectedRecords: RejectedRecord[];
}

/** Of several records with one type and id, the first is accepted. */
export function validateBatch(candidates: unknown[]): ValidatedBatch {
  const acceptedRecords = new Map<string, StoredRecord>();
  const rejectedRecords: RejectedRecord[] = [];

  for (const [index, candidate] of candidates.entries()) {
    const result = recordSchema.safeParse(candidate);
    if (!result.success) {
      rejectedRecords.push({ index, message: formatValidationError(result.error, 'record') });
      continue;
    }
    const recordKey = formatRecordKey(result.data);
    if (acceptedRecords.has(recordKey)) {
      rejectedRecords.push({ index, message: `id: ${recordKey} occurs earlier in this batch` });
      continue;
    }
    acceptedRecords.set(recordKey, convertToStoredRecord(result.data));
  }
  return { acceptedRecords: [...acceptedRecords.values()], rejectedRecords };
}
