import type { UseQueryResult } from '@tanstack/react-query';
import { RECORD_TABLE_NAMES } from '../lib/database/recordTables';
import type { BackupStatus } from '../lib/domain/backup';
import { getBackupStatus } from '../lib/repositories/backupStatus';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useDatabaseQuery({
    queryKey: ['backupStatus'],
    tables: [...RECORD_TABLE_NAMES, 'reportDrafts', 'syncState'],
    runQuery: getBackupStatus,
  });
}
