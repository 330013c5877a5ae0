import type { UseQueryResult } from '@tanstack/react-query';
import { findPreviousVisit, type PreviousVisitFilter, type Visit } from '../lib/repositories/visitReports';
import { useDatabaseQuery } from './useDatabaseQuery';

export function usePreviousVisit(filter: PreviousVisitFilter): UseQueryResult<Visit | null> {
  return useDatabaseQuery({
    queryKey: ['previousVisit', filter],
    tables: ['visitReports', 'productUsages', 'photos'],
    runQuery: (database) => findPreviousVisit(database, filter),
  });
}
