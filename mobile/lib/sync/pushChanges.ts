import type { SyncRecord } from '../../types/api';
import type { AccountApi } from '../api/accountApi';
import type { Database } from '../database/database';
import { getTableName } from '../database/recordTables';
import { updateSyncMetadata } from '../database/syncMetadata';
import { hasPendingRecords, listPendingRecords } from './pendingRecords';
import { computeServerOffset, storeServerRecords } from './serverRecords';
import { splitIntoBatches } from './splitIntoBatches';
import type { ProgressListener } from './syncStatus';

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

async function pushBatch(database: Database, api: AccountApi, batch: SyncRecord[]): Promise<void> {
  const { records, rejectedRecords, serverTime } = await api.pushRecords(batch);
  const serverOffsetMs = computeServerOffset(database, serverTime);
  const sentTimestamps = new Map(batch.map((record) => [formatRecordKey(record), record.updatedAt]));

  await database.runTransaction(async (database) => {
    // A row that was edited during the request stays pending.
    await storeServerRecords(
      database,
      records,
      (localVersion, record) => localVersion.updatedAt === sentTimestamps.get(formatRecordKey(record)),
    );
    for (const { index, message } of rejectedRecords) {
      const sentRecord = batch[index];
      if (sentRecord) await markRecordRejected(database, sentRecord, message);
    }
    await updateSyncMetadata(database, { serverOffsetMs });
  });
}

/** Sends one snapshot of the pending rows in sequential batches, and stops at the first failed request. */
export async function pushChanges(database: Database, api: AccountApi, onProgress: ProgressListener): Promise<void> {
  if (!(await hasPendingRecords(database))) return;

  const pendingRecords = await listPendingRecords(database);
  let completedCount = 0;
  for (const batch of splitIntoBatches(pendingRecords)) {
    await pushBatch(database, api, batch);
    completedCount += batch.length;
    if (completedCount < pendingRecords.length) {
      onProgress({ direction: 'upload', completedCount, totalCount: pendingRecords.length });
    }
  }
}
