import type { Procedure, Product } from '../../types/records';
import { sortByName } from './collation';
import { joinDetails } from './labels';
import type { SearchFields } from './search';

export interface CatalogItem {
  id: string;
  name: string;
  deletedAt: string | null;
}

/** The procedures or the products of the Library. */
export interface Catalog<Item extends CatalogItem> {
  /** The non-deleted items, sorted by name. */
  items: Item[];
  /** Includes deleted items, which past appointments and reports still reference. */
  itemsById: Record<string, Item>;
}

export function buildCatalog<Item extends CatalogItem>(allItems: Item[]): Catalog<Item> {
  return {
    items: sortByName(allItems.filter((item) => item.deletedAt === null)),
    itemsById: Object.fromEntries(allItems.map((item) => [item.id, item])),
  };
}

/** `item` is undefined while sync has not delivered it. */
export function formatItemName(item: Pick<CatalogItem, 'name' | 'deletedAt'> | undefined): string {
  if (!item) return 'Not downloaded yet';
  return item.deletedAt === null ? item.name : `(deleted) ${item.name}`;
}

export function formatItemNames(catalog: Catalog<CatalogItem>, ids: string[]): string {
  return ids.map((id) => formatItemName(catalog.itemsById[id])).join(', ');
}

/** The non-deleted items, after the deleted ones among `referencedIds`, which are named "(deleted) name". */
export function listSelectableItems<Item extends CatalogItem>(catalog: Catalog<Item>, referencedIds: string[]): Item[] {
  const deletedItems = referencedIds
    .flatMap((id) => catalog.itemsById[id] ?? [])
    .filter((item) => item.deletedAt !== null)
    .map((item) => ({ ...item, name: formatItemName(item) }));
  return [...deletedItems, ...catalog.items];
}

export function describeProduct({ manufacturer, category }: Product): string {
  return joinDetails(manufacturer, category);
}

export function getProcedureSearchFields({ name }: Procedure): SearchFields {
  return { text: name };
}

export function getProductSearchFields({ name, manufacturer, category, ingredients }: Product): SearchFields {
  return { text: [name, manufacturer, category, ingredients].join(' ') };
}
