import { QueryClient } from '@tanstack/react-query';
import type { RootDatabase } from './database';
import type { TableName } from './recordTables';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: TableName[] };
  }
}

/** Results stay fresh until a commit invalidates them. `networkMode` keeps local queries running offline. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reruns the queries that read a table after each commit to it. Returns the function that unsubscribes. */
export function invalidateQueriesOnCommit(database: RootDatabase, queryClient: QueryClient): () => void {
  return database.subscribeToCommits((changedTables) => {
    const affectedQueries = queryClient.getQueryCache().findAll({
      predicate: (query) => query.meta?.tables.some((tableName) => changedTables.has(tableName)) ?? false,
    });
    for (const query of affectedQueries) {
      // A stale result must not become the initial values of a form that opens later.
      if (query.getObserversCount() === 0) queryClient.getQueryCache().remove(query);
      // Invalidation alone does not restart a query's first fetch, which may have read before the commit.
      else if (query.state.data === undefined) void query.cancel({ revert: true });
    }
    void queryClient.invalidateQueries({ predicate: (query) => affectedQueries.includes(query) });
  });
}
