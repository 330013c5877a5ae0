import type { Procedure, Product } from '../../types/records';
import { groupItems } from '../../utils/collections';
import { sortByName } from './collation';
import { formatCount, joinDetails, NOT_DOWNLOADED_LABEL } from './labels';
import { formatRepeatInterval } from './repeatInterval';
import { normalizeText, type SearchFields } from './search';

const MAX_SUGGESTION_COUNT = 3;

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

/** Includes deleted items, and skips the ids that sync has not delivered. */
export function findItems<Item extends CatalogItem>(catalog: Catalog<Item>, ids: string[]): Item[] {
  return ids.flatMap((id) => catalog.itemsById[id] ?? []);
}

export function findActiveItems<Item extends CatalogItem>(catalog: Catalog<Item>, ids: string[]): Item[] {
  return findItems(catalog, ids).filter((item) => item.deletedAt === null);
}

/** `item` is undefined while sync has not delivered it. */
export function formatItemName(item: Pick<CatalogItem, 'name' | 'deletedAt'> | undefined): string {
  if (!item) return NOT_DOWNLOADED_LABEL;
  return item.deletedAt === null ? item.name : `(deleted) ${item.name}`;
}

export function formatItemNames(catalog: Catalog<CatalogItem>, ids: string[]): string {
  return ids.map((id) => formatItemName(catalog.itemsById[id])).join(', ');
}

/** The non-deleted items, after the deleted ones among `referencedIds`, which are named "(deleted) name". */
export function listSelectableItems<Item extends CatalogItem>(catalog: Catalog<Item>, referencedIds: string[]): Item[] {
  const deletedItems = findItems(catalog, referencedIds)
    .filter((item) => item.deletedAt !== null)
    .map((item) => ({ ...item, name: formatItemName(item) }));
  return [...deletedItems, ...catalog.items];
}

/** The duration, then the repeat interval or, without one, the number of typical products. */
export function describeProcedure({ durationMin, repeatIntervalDays, productIds }: Procedure): string {
  const duration = `${durationMin} min`;
  if (repeatIntervalDays !== null) return joinDetails(duration, formatRepeatInterval(repeatIntervalDays));
  return joinDetails(duration, productIds.length > 0 && formatCount(productIds.length, 'product'));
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

export function formatBatchName(batch: string | null): string {
  return batch ? `Batch ${batch}` : 'No batch number';
}

/** The most used categories of `products` that complete `text`. */
export function suggestCategories(products: Pick<Product, 'category'>[], text: string): string[] {
  const prefix = normalizeText(text.trim());
  return [...groupItems(products, (product) => product.category ?? '')]
    .sort(([, group], [, otherGroup]) => otherGroup.length - group.length)
    .map(([category]) => category)
    .filter((category) => category !== '' && category !== text && normalizeText(category).startsWith(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}
