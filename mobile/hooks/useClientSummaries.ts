import type { UseQueryResult } from '@tanstack/react-query';
import type { SearchFields } from '../lib/domain/search';
import { listClientSummaries, type ClientSummary } from '../lib/repositories/clientSummaries';
import { useDatabaseQuery } from './useDatabaseQuery';

export function getClientSearchFields({ name, phone }: ClientSummary): SearchFields {
  return { text: name, phone };
}

export function useClientSummaries(): UseQueryResult<ClientSummary[]> {
  return useDatabaseQuery({
    queryKey: ['clientSummaries'],
    tables: ['clients', 'visitReports'],
    runQuery: listClientSummaries,
    tabName: 'Clients',
  });
}
