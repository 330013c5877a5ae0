import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';

/** For a list whose search has no results. */
export function NoMatchesState(): ReactNode {
  return (
    <EmptyState
      isCompact
      icon="search-outline"
      title="No matches"
      message="Check the spelling, or try fewer letters."
    />
  );
}
