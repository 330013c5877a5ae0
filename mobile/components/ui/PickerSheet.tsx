import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSearch } from '../../hooks/useSearch';
import { useSheet } from '../../hooks/useSheet';
import type { SearchFields } from '../../lib/domain/search';
import { spacing } from '../../lib/theme/tokens';
import { Button } from './Button';
import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { NoMatchesState } from './NoMatchesState';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { SelectableRow } from './SelectableRow';
import { Sheet } from './Sheet';
import { SheetList } from './SheetList';

interface PickerSheetProps<Item> {
  title: string;
  searchPlaceholder: string;
  items: Item[];
  /** Must keep its identity between renders. */
  getSearchFields(item: Item): SearchFields;
  getSubtitle?(item: Item): string;
  /** `single` closes on a press; `multiple` stays open until Done. */
  selectionMode: 'single' | 'multiple';
  selectedIds: string[];
  onPressItem(item: Item): void;
  /** A row above the list that creates an item; it receives the search text. */
  createAction?: { label: string; onPress(query: string): void };
  onClose(): void;
}

/** A searchable, virtualized list to select from. */
export function PickerSheet<Item extends { id: string; name: string }>(props: PickerSheetProps<Item>): ReactNode {
  const { title, searchPlaceholder, items, getSearchFields, getSubtitle, selectedIds, createAction } = props;
  const sheet = useSheet(props.onClose);
  const [query, setQuery] = useState('');
  const matchingItems = useSearch(items, getSearchFields, query);
  const isMultiple = props.selectionMode === 'multiple';

  function pressItem(item: Item): void {
    props.onPressItem(item);
    if (!isMultiple) sheet.closeSheet();
  }

  const emptyState =
    items.length === 0 ? (
      <EmptyState
        isCompact
        icon="albums-outline"
        title="Nothing here yet"
        message="What you add will be listed here."
      />
    ) : (
      <NoMatchesState />
    );

  return (
    <Sheet
      controller={sheet}
      title={title}
      size="full"
      footer={isMultiple && <Button label="Done" onPress={sheet.closeSheet} />}
    >
      <View style={styles.header}>
        <SearchField placeholder={searchPlaceholder} onChangeQuery={setQuery} />
        {createAction && (
          <Row
            icon="add"
            title={createAction.label}
            titleColor="link"
            onPress={() => createAction.onPress(query.trim())}
          />
        )}
      </View>
      <SheetList
        data={matchingItems}
        keyExtractor={(item) => item.id}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <SelectableRow
            role={isMultiple ? 'checkbox' : 'radio'}
            title={item.name}
            subtitle={getSubtitle?.(item)}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => pressItem(item)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
