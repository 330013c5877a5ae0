import { QueryClient, type Query } from '@tanstack/react-query';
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
    },
  });
}

/** Reruns the queries that read a table after each commit to it. Returns the function that unsubscribes. */
export function invalidateQueriesOnCommit(database: RootDatabase, queryClient: QueryClient): () => void {
  const deferredQueries = new Set<Query>();

  function invalidateQuery(query: Query): void {
    if (query.state.fetchStatus === 'fetching') {
      // The current run may have read before the commit. Cancelling it would starve the query during a download.
      if (deferredQueries.has(query)) return;
      deferredQueries.add(query);
      void Promise.allSettled([query.fetch()]).then(() => {
        deferredQueries.delete(query);
        invalidateQuery(query);
      });
    } else if (query.getObserversCount() === 0) {
      // A stale result must not become the initial values of a form that opens later.
      queryClient.getQueryCache().remove(query);
    } else {
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }

  return database.subscribeToCommits((changedTables) => {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (query.meta?.tables.some((tableName) => changedTables.has(tableName))) invalidateQuery(query);
    }
  });
}
