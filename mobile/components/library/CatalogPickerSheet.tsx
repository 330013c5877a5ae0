import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { listSelectableItems, type Catalog, type CatalogItem } from '../../lib/domain/catalog';
import type { SearchFields } from '../../lib/domain/search';
import { toggleItem } from '../../utils/collections';
import { PickerSheet } from '../ui/PickerSheet';

export interface CatalogSelectionProps<Item> {
  selectedIds: string[];
  /** `createdItem` is passed when it was just added, because the caller's catalog may not contain it yet. */
  onChange(ids: string[], createdItem?: Item): void;
  onClose(): void;
}

interface CatalogPickerSheetProps<Item extends CatalogItem> extends CatalogSelectionProps<Item> {
  title: string;
  searchPlaceholder: string;
  createLabel: string;
  catalog: Catalog<Item>;
  getSearchFields(item: Item): SearchFields;
  getSubtitle(item: Item): string;
  NewItemSheet: ComponentType<{ initialName: string; onCreated(item: Item): void; onClose(): void }>;
}

/** A deleted item that was selected when the sheet opened stays listed, so that deselecting it can be reversed. */
export function CatalogPickerSheet<Item extends CatalogItem>(props: CatalogPickerSheetProps<Item>): ReactNode {
  const { catalog, createLabel, NewItemSheet, selectedIds, onChange, ...pickerProps } = props;
  const [initialIds] = useState(selectedIds);
  const [newItemName, setNewItemName] = useState<string | null>(null);
  const items = useMemo(() => listSelectableItems(catalog, initialIds), [catalog, initialIds]);

  return (
    <>
      <PickerSheet
        {...pickerProps}
        items={items}
        selectionMode="multiple"
        selectedIds={selectedIds}
        onPressItem={(item) => onChange(toggleItem(selectedIds, item.id))}
        createAction={{ label: createLabel, onPress: setNewItemName }}
      />
      {newItemName !== null && (
        <NewItemSheet
          initialName={newItemName}
          onCreated={(item) => onChange([...selectedIds, item.id], item)}
          onClose={() => setNewItemName(null)}
        />
      )}
    </>
  );
}
