import { useMemo } from 'react';
import { useDeviceLocale } from '../contexts/DeviceLocaleContext';
import { createSearch, type SearchFields } from '../lib/domain/search';

/** `items` and `getFields` must keep their identity between keystrokes, or the search keys are recomputed. */
export function useSearch<Item>(items: Item[], getFields: (item: Item) => SearchFields, query: string): Item[] {
  const { regionCode } = useDeviceLocale();
  const searchItems = useMemo(() => createSearch(items, getFields, regionCode), [items, getFields, regionCode]);
  return useMemo(() => searchItems(query), [searchItems, query]);
}
