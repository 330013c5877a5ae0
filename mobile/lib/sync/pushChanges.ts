import type { PushResponse, SyncRecord } from '../../types/api';
import type { AccountApi } from '../api/accountApi';
import type { Database } from '../database/database';
import { getTableName } from '../database/recordTables';
import { updateSyncMetadata } from '../database/syncMetadata';
import { hasPendingRecords, listPendingRecords } from './pendingRecords';
import { computeServerOffset, storeServerRecords } from './serverRecords';
import { splitIntoBatches } from './splitIntoBatches';
import type { SyncProgressListener } from './syncStatus';

type BatchResult = PushResponse & { batch: SyncRecord[]; serverOffsetMs: number };

function formatRecordKey({ recordType, id }: SyncRecord): string {
  return `${recordType}/${id}`;
}

/** A row that was edited after it was sent stays pending, because the edit may have fixed it. */
function markRecordRejected(database: Database, sentRecord: SyncRecord, message: string): Promise<void> {
  const tableName = getTableName(sentRecord.recordType);
  return database.writeTable(
    tableName,
    `UPDATE ${tableName}
     SET syncState = 'error', syncError = ?
     WHERE id = ? AND updatedAt = ?`,
    [message, sentRecord.id, sentRecord.updatedAt],
  );
}

async function sendBatch(database: Database, api: AccountApi, batch: SyncRecord[]): Promise<BatchResult> {
  const response = await api.pushRecords(batch);
  return { ...response, batch, serverOffsetMs: computeServerOffset(database, response.serverTime) };
}

async function storeBatchResult(database: Database, result: BatchResult): Promise<void> {
  const { batch, records, rejectedRecords, serverOffsetMs } = result;
  const sentTimestamps = new Map(batch.map((record) => [formatRecordKey(record), record.updatedAt]));

  await database.runTransaction(async (database) => {
    // A row that was edited during the request stays pending.
    await storeServerRecords(
      database,
      records,
      (localRow, record) => localRow.updatedAt === sentTimestamps.get(formatRecordKey(record)),
    );
    for (const { index, message } of rejectedRecords) {
      const sentRecord = batch[index];
      if (sentRecord) await markRecordRejected(database, sentRecord, message);
    }
    await updateSyncMetadata(database, { serverOffsetMs });
  });
}

/**
 * Sends one snapshot of the pending rows in sequential requests, and stops at the first that fails. The next batch
 * uploads while the result of the current one is stored.
 */
export async function pushChanges(
  database: Database,
  api: AccountApi,
  onProgress: SyncProgressListener,
): Promise<void> {
  if (!(await hasPendingRecords(database))) return;

  const pendingRecords = await listPendingRecords(database);
  let completedCount = 0;
  let result: BatchResult | undefined;
  for (const batch of splitIntoBatches(pendingRecords)) {
    if (batch.length < pendingRecords.length) {
      onProgress({ direction: 'upload', completedCount, totalCount: pendingRecords.length });
    }
    [, result] = await Promise.all([result && storeBatchResult(database, result), sendBatch(database, api, batch)]);
    completedCount += batch.length;
  }
  if (result) await storeBatchResult(database, result);
}
