import { useState, type ReactNode } from 'react';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useSearch } from '../../hooks/useSearch';
import { usePullToRefresh } from '../../hooks/useSync';
import type { SearchFields } from '../../lib/domain/search';
import { CardList } from '../ui/CardList';
import { ListControls } from '../ui/ListControls';
import { NoMatchesState } from '../ui/NoMatchesState';
import { SearchField } from '../ui/SearchField';

interface SearchableListProps<Item> {
  searchPlaceholder: string;
  items: Item[];
  /** Must keep its identity between renders. */
  getSearchFields(item: Item): SearchFields;
  renderRow(item: Item): ReactNode;
}

export function SearchableList<Item extends { id: string }>(props: SearchableListProps<Item>): ReactNode {
  const { searchPlaceholder, items, getSearchFields, renderRow } = props;
  const [query, setQuery] = useState('');
  const matchingItems = useSearch(items, getSearchFields, query);
  const listRef = useScrollReset<Item>(query);
  const pullToRefresh = usePullToRefresh();
  return (
    <>
      <ListControls>
        <SearchField placeholder={searchPlaceholder} onChangeQuery={setQuery} />
      </ListControls>
      <CardList
        ref={listRef}
        items={matchingItems}
        renderRow={renderRow}
        ListEmptyComponent={NoMatchesState}
        {...pullToRefresh}
      />
    </>
  );
}
