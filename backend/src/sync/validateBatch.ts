import { formatValidationError } from '../http/validation.js';
import { recordSchema } from './recordSchemas.js';
import { convertToStoredRecord, formatRecordKey, type StoredRecord } from './storedRecord.js';
import type { RejectedRecord } from './syncSchemas.js';

interface ValidRecord {
  /** The record's index in the batch. */
  index: number;
  record: StoredRecord;
}

interface ValidatedBatch {
  validRecords: ValidRecord[];
  rejectedRecords: RejectedRecord[];
}

/** Of several records with one type and id, the first is accepted. */
export function validateBatch(candidates: unknown[]): ValidatedBatch {
  const validRecords = new Map<string, ValidRecord>();
  const rejectedRecords: RejectedRecord[] = [];

  for (const [index, candidate] of candidates.entries()) {
    const result = recordSchema.safeParse(candidate);
    if (!result.success) {
      rejectedRecords.push({ index, message: formatValidationError(result.error, 'record') });
      continue;
    }
    const recordKey = formatRecordKey(result.data);
    if (validRecords.has(recordKey)) {
      rejectedRecords.push({ index, message: `id: ${recordKey} occurs earlier in this batch` });
      continue;
    }
    validRecords.set(recordKey, { index, record: convertToStoredRecord(result.data) });
  }
  return { validRecords: [...validRecords.values()], rejectedRecords };
}
