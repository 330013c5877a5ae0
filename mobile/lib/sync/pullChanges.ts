import type { AccountApi } from '../api/accountApi';
import type { Database } from '../database/database';
import { getSyncMetadata, updateSyncMetadata } from '../database/syncMetadata';
import { computeServerOffset, storeServerRecords } from './serverRecords';
import type { ProgressListener } from './syncStatus';

/** Stores every page after the cursor. Pending and rejected rows are skipped: their push returns the winner. */
export async function pullChanges(database: Database, api: AccountApi, onProgress: ProgressListener): Promise<void> {
  let { cursor } = await getSyncMetadata(database);
  let completedCount = 0;
  let hasMore = true;

  while (hasMore) {
    const page = await api.pullRecords(cursor);
    const serverOffsetMs = computeServerOffset(database, page.serverTime);
    await database.runTransaction(async (database) => {
      await storeServerRecords(database, page.records, (localVersion) => localVersion.syncState === 'synced');
      await updateSyncMetadata(database, { cursor: page.cursor, serverOffsetMs });
      if (!page.hasMore) await updateSyncMetadata(database, { lastSyncTime: database.getDeviceTime() });
    });

    ({ cursor, hasMore } = page);
    completedCount += page.records.length;
    if (hasMore) onProgress({ direction: 'download', completedCount, totalCount: null });
  }
}
