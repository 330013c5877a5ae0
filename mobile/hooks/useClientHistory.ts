import type { UseQueryResult } from '@tanstack/react-query';
import {
  getClientDeletionSummary,
  getClientHistory,
  type ClientDeletionSummary,
  type ClientHistory,
} from '../lib/repositories/clientHistory';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useStartOfToday } from './useStartOfToday';

export function useClientHistory(clientId: string): UseQueryResult<ClientHistory> {
  const today = useStartOfToday();
  return useDatabaseQuery({
    queryKey: ['clientHistory', clientId, today],
    tables: ['visitReports', 'appointments'],
    runQuery: (database) => getClientHistory(database, clientId, today),
  });
}

export function useClientDeletionSummary(clientId: string): UseQueryResult<ClientDeletionSummary> {
  return useDatabaseQuery({
    queryKey: ['clientDeletionSummary', clientId],
    tables: ['clients', 'appointments', 'visitReports', 'photos', 'productUsages'],
    runQuery: (database) => getClientDeletionSummary(database, clientId),
  });
}
