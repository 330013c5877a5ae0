import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import type { TabParamList } from '../app/navigation/stack';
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
  /**
   * For a slow query of a tab. While that tab is hidden, a rerun starts late, because the database runs one statement
   * at a time and the visible screen's queries would wait behind it.
   */
  tabName?: keyof TabParamList;
}

/** About one screen transition, so that the rerun ends before the next tap. */
const HIDDEN_TAB_DELAY_MS = 300;

/** Resolves when `routeName` is on screen, or else after `timeoutMs`. */
function waitForRoute(
  navigation: NavigationContainerRef<ParamListBase>,
  routeName: string,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = navigation.addListener('state', checkRoute);
    checkRoute();

    function checkRoute(): void {
      if (navigation.isReady() && navigation.getCurrentRoute()?.name === routeName) stopWaiting();
    }

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

export function useDatabaseQuery<Result>(options: DatabaseQueryOptions<Result>): UseQueryResult<Result> {
  const { database } = useSession();
  const navigation = use(NavigationContainerRefContext);
  return useQuery<Result>({
    queryKey: options.queryKey,
    queryFn: async ({ client, queryKey }) => {
      const isRerun = client.getQueryData(queryKey) !== undefined;
      if (isRerun && options.tabName && navigation)
        await waitForRoute(navigation, options.tabName, HIDDEN_TAB_DELAY_MS);
      return options.runQuery(database);
    },
    meta: { tables: options.tables },
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}
