import { isDeepStrictEqual } from 'node:util';
import type { AuthenticatedAccount } from '../auth/sessionRepository.js';
import type { Dependencies } from '../dependencies.js';
import { INITIAL_CURSOR } from './cursor.js';
import { mergeRecord } from './mergeRecord.js';
import type { RecordRepository } from './recordRepository.js';
import { formatRecordKey, type StoredRecord } from './storedRecord.js';
import { MAX_BATCH_SIZE, type RejectedRecord } from './syncSchemas.js';
import { validateBatch } from './validateBatch.js';

interface PushResult {
  records: StoredRecord[];
  rejectedRecords: RejectedRecord[];
}

interface PullResult {
  records: StoredRecord[];
  cursor: string;
  hasMore: boolean;
}

function getByteCount(record: StoredRecord | undefined): number {
  return record ? Buffer.byteLength(JSON.stringify(record)) : 0;
}

/** A record that would exceed the storage limit is rejected alone, so the device keeps it and still pulls. */
export function pushRecords(
  { repositories, storageLimits }: Dependencies,
  ownerId: string,
  candidates: unknown[],
): Promise<PushResult> {
  const { validRecords, rejectedRecords } = validateBatch(candidates);

  return repositories.records.runWithAccountLock(ownerId, async ({ usage, findRecords, saveRecords }) => {
    const storedRecords = await findRecords(validRecords.map(({ record }) => record));
    const storedRecordsByKey = new Map(storedRecords.map((record) => [formatRecordKey(record), record]));
    const acceptedRecords: StoredRecord[] = [];
    const changedRecords: StoredRecord[] = [];
    let { recordBytes } = usage;

    for (const { index, record: incoming } of validRecords) {
      const stored = storedRecordsByKey.get(formatRecordKey(incoming));
      const merged = stored ? mergeRecord(stored, incoming) : incoming;
      const addedBytes = getByteCount(merged) - getByteCount(stored);
      if (addedBytes > 0 && recordBytes + addedBytes > storageLimits.recordBytes) {
        rejectedRecords.push({
          index,
          message: `storage: records must total at most ${storageLimits.recordBytes} bytes`,
        });
        continue;
      }
      recordBytes += addedBytes;
      acceptedRecords.push({ ...merged, ownerId });
      if (!isDeepStrictEqual(merged, stored)) changedRecords.push(merged);
    }

    if (changedRecords.length > 0) await saveRecords(changedRecords, { ...usage, recordBytes });
    return { records: acceptedRecords, rejectedRecords };
  });
}

export async function pullRecords(
  repository: RecordRepository,
  { id: ownerId, latestCursor }: AuthenticatedAccount,
  since = INITIAL_CURSOR,
): Promise<PullResult> {
  if (since === latestCursor) return { records: [], cursor: since, hasMore: false };

  const { changes, hasMore } = await repository.listChanges(ownerId, since, MAX_BATCH_SIZE);
  return {
    records: changes.map(({ record }) => ({ ...record, ownerId })),
    cursor: changes.at(-1)?.cursor ?? since,
    hasMore,
  };
}
