import type { PullResponse } from '../../types/api';
import type { AccountApi } from '../api/accountApi';
import type { Database } from '../database/database';
import { getSyncMetadata, updateSyncMetadata } from '../database/syncMetadata';
import { computeServerOffset, storeServerRecords } from './serverRecords';
import type { SyncProgressListener } from './syncStatus';

type PulledPage = PullResponse & { serverOffsetMs: number };

async function fetchPage(database: Database, api: AccountApi, cursor: string | null): Promise<PulledPage> {
  const response = await api.pullRecords(cursor);
  return { ...response, serverOffsetMs: computeServerOffset(database, response.serverTime) };
}

/** Pending and rejected rows are skipped: their push returns the merged record. */
function storePage(database: Database, { records, cursor, hasMore, serverOffsetMs }: PulledPage): Promise<void> {
  return database.runTransaction(async (database) => {
    await storeServerRecords(database, records, (localRow) => localRow.syncState === 'synced');
    await updateSyncMetadata(database, { cursor, serverOffsetMs });
    if (!hasMore) await updateSyncMetadata(database, { lastSyncTime: database.getDeviceTime() });
  });
}

/** Stores every page after the cursor, in order. The next page downloads while the current one is stored. */
export async function pullChanges(
  database: Database,
  api: AccountApi,
  onProgress: SyncProgressListener,
): Promise<void> {
  const { cursor } = await getSyncMetadata(database);
  let page = await fetchPage(database, api, cursor);
  let completedCount = 0;

  while (page.hasMore) {
    completedCount += page.records.length;
    [, page] = await Promise.all([storePage(database, page), fetchPage(database, api, page.cursor)]);
    onProgress({ direction: 'download', completedCount, totalCount: null });
  }
  await storePage(database, page);
}
