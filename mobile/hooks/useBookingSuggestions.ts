import type { UseQueryResult } from '@tanstack/react-query';
import { startOfMinute } from 'date-fns';
import {
  getVisitTotals,
  listRankedProcedureIds,
  listRecentClients,
  type RecentClient,
  type VisitTotals,
} from '../lib/repositories/bookingSuggestions';
import { useCurrentTime } from './useCurrentTime';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useRecentClients(): UseQueryResult<RecentClient[]> {
  // Rounded, so that all callers share one query.
  const currentTime = startOfMinute(useCurrentTime());
  return useDatabaseQuery({
    queryKey: ['recentClients', currentTime],
    tables: ['clients', 'appointments', 'visitReports'],
    runQuery: (database) => listRecentClients(database, currentTime),
    keepsPreviousData: true,
  });
}

export function useRankedProcedureIds(clientId: string): UseQueryResult<string[]> {
  return useDatabaseQuery({
    queryKey: ['rankedProcedureIds', clientId],
    tables: ['appointments', 'visitReports'],
    runQuery: (database) => listRankedProcedureIds(database, clientId),
    keepsPreviousData: true,
  });
}

export function useVisitTotals(clientId: string): UseQueryResult<VisitTotals | null> {
  return useDatabaseQuery({
    queryKey: ['visitTotals', clientId],
    tables: ['visitReports'],
    runQuery: (database) => getVisitTotals(database, clientId),
  });
}
