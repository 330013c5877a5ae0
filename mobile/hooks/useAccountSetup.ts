import type { UseQueryResult } from '@tanstack/react-query';
import type { Database } from '../lib/database/database';
import { getSyncMetadata } from '../lib/database/syncMetadata';
import { DEFAULT_SETTINGS, findSettings } from '../lib/repositories/settings';
import type { PracticeSettings } from '../types/records';
import { useDatabaseQuery } from './useDatabaseQuery';

interface AccountSetup {
  /**
   * - awaitingFirstPage: nothing is known about the account yet.
   * - downloading: records have arrived, but the settings have not; the app runs on read-only defaults.
   * - firstRun: the first pull ended without settings.
   */
  stage: 'awaitingFirstPage' | 'downloading' | 'firstRun' | 'ready';
  settings: PracticeSettings;
}

async function getAccountSetup(database: Database): Promise<AccountSetup> {
  // Read first: a pull that ends between the two reads must not look like an account without settings.
  const { cursor, lastSyncTime } = await getSyncMetadata(database);
  const settings = await findSettings(database);
  if (settings) return { stage: 'ready', settings };
  if (lastSyncTime !== null) return { stage: 'firstRun', settings: DEFAULT_SETTINGS };
  return { stage: cursor === null ? 'awaitingFirstPage' : 'downloading', settings: DEFAULT_SETTINGS };
}

export function useAccountSetup(): UseQueryResult<AccountSetup> {
  return useDatabaseQuery({
    queryKey: ['accountSetup'],
    tables: ['settings', 'syncMetadata'],
    runQuery: getAccountSetup,
  });
}

/** True from the first page of this device's first pull until its last page. */
export function useIsDownloadIncomplete(): boolean {
  const { data = false } = useDatabaseQuery({
    queryKey: ['isDownloadIncomplete'],
    tables: ['syncMetadata'],
    async runQuery(database) {
      const { cursor, lastSyncTime } = await getSyncMetadata(database);
      return cursor !== null && lastSyncTime === null;
    },
  });
  return data;
}
