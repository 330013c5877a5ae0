import type { UseQueryResult } from '@tanstack/react-query';
import type { TableName } from '../lib/database/recordTables';
import {
  findPreviousVisit,
  findVisit,
  getLastUsage,
  type LastUsage,
  type PreviousVisitFilter,
  type Visit,
} from '../lib/repositories/visitReports';
import { useDatabaseQuery } from './useDatabaseQuery';

const VISIT_TABLES: TableName[] = ['visitReports', 'productUsages', 'photos'];

/** The data is null when the report is missing or deleted. */
export function useVisit(reportId: string): UseQueryResult<Visit | null> {
  return useDatabaseQuery({
    queryKey: ['visit', reportId],
    tables: VISIT_TABLES,
    runQuery: (database) => findVisit(database, reportId),
  });
}

export function usePreviousVisit(filter: PreviousVisitFilter): UseQueryResult<Visit | null> {
  return useDatabaseQuery({
    queryKey: ['previousVisit', filter],
    tables: VISIT_TABLES,
    runQuery: (database) => findPreviousVisit(database, filter),
  });
}

export function useLastUsage(productId: string, clientId: string): UseQueryResult<LastUsage> {
  return useDatabaseQuery({
    queryKey: ['lastUsage', productId, clientId],
    tables: ['visitReports', 'productUsages'],
    runQuery: (database) => getLastUsage(database, productId, clientId),
  });
}
