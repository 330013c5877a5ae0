import { formatDistanceStrict } from 'date-fns';
import { countWaitingItems, isOverStorageLimit, type BackupStatus } from '../domain/backup';
import { formatCount } from '../domain/labels';
import type { SyncFailure, SyncProgress, SyncStatus } from './syncStatus';

export interface BackupHeadline {
  state: 'complete' | 'transferring' | 'interrupted' | 'failed';
  title: string;
}

const FAILURE_TITLES: Record<SyncFailure, string> = {
  offline: 'You’re offline',
  server: 'Backup is delayed',
  storage: 'This phone may be out of space',
};

export function describeProgress({ completedCount, totalCount }: SyncProgress): { title: string; text: string } {
  if (totalCount === null)
    return { title: 'Downloading your practice', text: `${formatCount(completedCount, 'item')} so far` };
  return { title: 'Backing up', text: `${Math.floor((100 * completedCount) / totalCount)}% done` };
}

export function getBackupHeadline(backup: BackupStatus, { progress, failure }: SyncStatus): BackupHeadline {
  if (progress) return { state: 'transferring', title: describeProgress(progress).title };
  if (backup.failedItems.some(isOverStorageLimit)) return { state: 'failed', title: 'Your backup is full' };
  if (backup.failedItems.length > 0) {
    return { state: 'failed', title: `${formatCount(backup.failedItems.length, 'item')} not backed up` };
  }
  const waitingCount = countWaitingItems(backup);
  if (waitingCount > 0) {
    return {
      state: failure ? 'interrupted' : 'transferring',
      title: `${formatCount(waitingCount, 'change')} waiting`,
    };
  }
  if (failure) return { state: 'interrupted', title: FAILURE_TITLES[failure] };
  return { state: 'complete', title: backup.draftCount > 0 ? 'Saved work is backed up' : 'Everything is backed up' };
}

export function formatLastBackup(lastSyncTime: number | null, currentTime: Date): string {
  if (lastSyncTime === null) return 'No backup from this phone yet';
  if (currentTime.getTime() - lastSyncTime < 60_000) return 'Last backup just now';
  return `Last backup ${formatDistanceStrict(lastSyncTime, currentTime, { addSuffix: true })}`;
}
