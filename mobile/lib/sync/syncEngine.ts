import { createStore, type StoreApi } from 'zustand/vanilla';
import { serializeTask } from '../../utils/serializeTask';
import type { RootDatabase } from '../database/database';
import { hasPendingRecords } from './pendingRecords';
import { synchronizeRecords } from './synchronizeRecords';
import { classifySyncFailure, type SyncStatus } from './syncStatus';
import { uploadDuePhotos, type UploadDependencies } from './uploadPhotos';

const SYNC_INTERVAL_MS = 60_000;
const EDIT_SYNC_DELAY_MS = 2_000;

export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  /** Resolves after a cycle that started no earlier than this call. Failures are reported in `statusStore`. */
  requestSync(): Promise<void>;
  /** Syncs now, after each edit and every 60 s, until the returned function is called. */
  startSchedule(): () => void;
}

export function createSyncEngine(dependencies: UploadDependencies & { database: RootDatabase }): SyncEngine {
  const { database, api } = dependencies;
  const statusStore = createStore<SyncStatus>(() => ({ isSyncing: false, progress: null, failure: null }));
  let isScheduleActive = false;
  let uploadRetryTimer: ReturnType<typeof setTimeout> | undefined;

  function reportFailure(error: unknown): void {
    statusStore.setState({ failure: classifySyncFailure(error) });
  }

  const requestUploads = serializeTask(async () => {
    clearTimeout(uploadRetryTimer);
    try {
      const retryDelayMs = await uploadDuePhotos(dependencies);
      if (retryDelayMs !== null && isScheduleActive) uploadRetryTimer = setTimeout(requestUploads, retryDelayMs);
    } catch (error) {
      reportFailure(error);
    }
  });

  const requestSync = serializeTask(async () => {
    statusStore.setState({ isSyncing: true });
    try {
      await synchronizeRecords(database, api, (progress) => statusStore.setState({ progress, failure: null }));
      statusStore.setState({ failure: null });
      void requestUploads();
    } catch (error) {
      reportFailure(error);
    }
    statusStore.setState({ isSyncing: false, progress: null });
  });

  async function syncPendingEdits(): Promise<void> {
    if (await hasPendingRecords(database)) await requestSync();
  }

  function startSchedule(): () => void {
    let editTimer: ReturnType<typeof setTimeout> | undefined;
    const intervalTimer = setInterval(requestSync, SYNC_INTERVAL_MS);
    const unsubscribe = database.subscribeToCommits(() => {
      editTimer ??= setTimeout(() => {
        editTimer = undefined;
        syncPendingEdits().catch(reportFailure);
      }, EDIT_SYNC_DELAY_MS);
    });
    isScheduleActive = true;
    void requestSync();

    return () => {
      isScheduleActive = false;
      unsubscribe();
      clearInterval(intervalTimer);
      clearTimeout(editTimer);
      clearTimeout(uploadRetryTimer);
    };
  }

  return { statusStore, requestSync, startSchedule };
}
