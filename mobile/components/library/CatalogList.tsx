import type { ReactNode } from 'react';
import type { CatalogItem } from '../../lib/domain/catalog';
import type { SearchFields } from '../../lib/domain/search';
import { EmptyState } from '../ui/EmptyState';
import { FloatingButton } from '../ui/FloatingButton';
import type { IconName } from '../ui/Icon';
import { SearchableList } from './SearchableList';

interface CatalogListProps<Item> {
  noun: 'procedure' | 'product';
  icon: IconName;
  emptyMessage: string;
  items: Item[];
  getSearchFields(item: Item): SearchFields;
  renderRow(item: Item): ReactNode;
  onAdd(): void;
  onImport(): void;
}

export function CatalogList<Item extends CatalogItem>(props: CatalogListProps<Item>): ReactNode {
  const { noun, icon, emptyMessage, onAdd, onImport, ...listProps } = props;
  if (listProps.items.length === 0) {
    return (
      <EmptyState
        icon={icon}
        title={`No ${noun}s yet`}
        message={emptyMessage}
        action={{ label: `Add your first ${noun}`, onPress: onAdd }}
        secondaryAction={{ label: `Import ${noun}s`, onPress: onImport }}
      />
    );
  }

  return (
    <>
      <SearchableList searchPlaceholder={`Search ${noun}s`} {...listProps} />
      <FloatingButton label={`Add ${noun}`} onPress={onAdd} />
    </>
  );
}
