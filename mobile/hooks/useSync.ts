import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';
import { getSyncMetadata, type SyncMetadata } from '../lib/database/syncMetadata';
import type { SyncStatus } from '../lib/sync/syncStatus';
import { useAsyncHandler } from './useAsyncHandler';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSyncStatus<Selection>(selectStatus: (status: SyncStatus) => Selection): Selection {
  return useStore(useSession().syncEngine.statusStore, selectStatus);
}

export function useSyncMetadata(): UseQueryResult<SyncMetadata> {
  return useDatabaseQuery({ queryKey: ['syncMetadata'], tables: ['syncMetadata'], runQuery: getSyncMetadata });
}

interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** The props that make a list sync when it is pulled down. */
export function usePullToRefresh(): PullToRefresh {
  const [onRefresh, refreshing] = useAsyncHandler(useSession().syncEngine.requestSync);
  return { refreshing, onRefresh };
}
