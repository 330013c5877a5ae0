import { isDeepStrictEqual } from 'node:util';
import { mergeRecord } from './mergeRecord.js';
import type { RecordRepository } from './recordRepository.js';
import { formatRecordKey, type StoredRecord } from './storedRecord.js';
import { MAX_BATCH_SIZE, type RejectedRecord } from './syncSchemas.js';
import { validateBatch } from './validateBatch.js';

const INITIAL_CURSOR = '1970-01-01T00:00:00.000000Z';

interface PushResult {
  records: StoredRecord[];
  rejectedRecords: RejectedRecord[];
}

interface PullResult {
  records: StoredRecord[];
  cursor: string;
  hasMore: boolean;
}

export function pushRecords(repository: RecordRepository, ownerId: string, candidates: unknown[]): Promise<PushResult> {
  const { acceptedRecords, rejectedRecords } = validateBatch(candidates);

  return repository.runWithAccountLock(ownerId, async ({ findRecords, saveRecords }) => {
    const storedRecords = await findRecords(acceptedRecords);
    const storedRecordsByKey = new Map(storedRecords.map((record) => [formatRecordKey(record), record]));

    const mergedRecords = acceptedRecords.map((incoming) => {
      const stored = storedRecordsByKey.get(formatRecordKey(incoming));
      return stored ? mergeRecord(stored, incoming) : incoming;
    });
    const changedRecords = mergedRecords.filter(
      (merged) => !isDeepStrictEqual(merged, storedRecordsByKey.get(formatRecordKey(merged))),
    );
    await saveRecords(changedRecords);

    return { records: mergedRecords.map((record) => ({ ...record, ownerId })), rejectedRecords };
  });
}

export async function pullRecords(
  repository: RecordRepository,
  ownerId: string,
  since = INITIAL_CURSOR,
): Promise<PullResult> {
  const changes = await repository.listChanges(ownerId, since, MAX_BATCH_SIZE + 1);
  const page = changes.slice(0, MAX_BATCH_SIZE);
  return {
    records: page.map(({ record }) => ({ ...record, ownerId })),
    cursor: page.at(-1)?.cursor ?? since,
    hasMore: changes.length > page.length,
  };
}
