import { useMemo } from 'react';
import { createSearch, type SearchFields } from '../lib/domain/search';

/** `items` and `getFields` must keep their identity between keystrokes, or the search keys are recomputed. */
export function useSearch<Item>(items: Item[], getFields: (item: Item) => SearchFields, query: string): Item[] {
  const searchItems = useMemo(() => createSearch(items, getFields), [items, getFields]);
  return useMemo(() => searchItems(query), [searchItems, query]);
}
