import { ApiError, hasErrorCode } from '../api/apiError';

/** Reported only by a transfer that takes more than one request. */
export interface SyncProgress {
  direction: 'upload' | 'download';
  completedCount: number;
  /** Null for a download, whose size is unknown until its last page. */
  totalCount: number | null;
}

export type SyncProgressListener = (progress: SyncProgress) => void;

export type SyncFailure = 'offline' | 'server' | 'storage';

export interface SyncStatus {
  isSyncing: boolean;
  progress: SyncProgress | null;
  /** The cause of the last cycle's failure; null after a successful cycle. */
  failure: SyncFailure | null;
}

export function classifySyncFailure(error: unknown): SyncFailure {
  if (hasErrorCode(error, 'unreachable', 'timeout')) return 'offline';
  return error instanceof ApiError ? 'server' : 'storage';
}
