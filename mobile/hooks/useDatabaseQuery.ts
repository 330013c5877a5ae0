import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type { Database } from '../lib/database/database';
import type { TableName } from '../lib/database/recordTables';

interface DatabaseQueryOptions<Result> {
  queryKey: QueryKey;
  /** Every table that `runQuery` reads. A commit to one of them reruns the query. */
  tables: TableName[];
  runQuery(database: Database): Promise<Result>;
  isEnabled?: boolean;
  /** Returns the previous key's result while the new one loads, instead of the pending state. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Result>(options: DatabaseQueryOptions<Result>): UseQueryResult<Result> {
  const { database } = useSession();
  return useQuery<Result>({
    queryKey: options.queryKey,
    queryFn: () => options.runQuery(database),
    meta: { tables: options.tables },
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}
