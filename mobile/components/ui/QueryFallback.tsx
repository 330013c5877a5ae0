import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  queries: { isError: boolean; refetch(): unknown }[];
  isCompact?: boolean;
}

/** Rendered in place of content whose `queries` have no data: an error with retry if one failed, else a skeleton. */
export function QueryFallback({ queries, isCompact }: QueryFallbackProps): ReactNode {
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) return <Skeleton isCompact={isCompact} />;
  return <ErrorState isCompact={isCompact} onRetry={() => failedQueries.forEach((query) => query.refetch())} />;
}
