import type { AccountApi } from '../api/accountApi';
import type { Database } from '../database/database';
import { getSyncMetadata, updateSyncMetadata } from '../database/syncMetadata';
import { reconcileVisitRecords } from '../repositories/reconcileVisitRecords';
import { restoreDeletedParents } from '../repositories/recordHierarchy';
import { hasPendingRecords } from './pendingRecords';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncProgressListener } from './syncStatus';

/** Deferred while a row is pending: the pull skipped that row, so the local state is not the server's. */
function repairInconsistencies(database: Database): Promise<void> {
  return database.runTransaction(async (database) => {
    const { isReconcileRequired } = await getSyncMetadata(database);
    if (!isReconcileRequired || (await hasPendingRecords(database))) return;

    await restoreDeletedParents(database);
    await reconcileVisitRecords(database, 'all');
    await updateSyncMetadata(database, { isReconcileRequired: false });
  });
}

/** One sync cycle. Cycles must not overlap; `createSyncEngine` serializes them. */
export async function synchronizeRecords(
  database: Database,
  api: AccountApi,
  onProgress: SyncProgressListener = () => undefined,
): Promise<void> {
  await pushChanges(database, api, onProgress);
  await pullChanges(database, api, onProgress);
  await repairInconsistencies(database);
}
