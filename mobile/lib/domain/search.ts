import Fuse from 'fuse.js';
import { createPhoneMatcher, normalizePhone } from './phoneNumbers';

export interface SearchFields {
  text: string;
  phone?: string | null;
}

interface SearchEntry<Item> {
  item: Item;
  textKey: string;
  phoneKey: string;
}

const MIN_FUZZY_QUERY_LENGTH = 3;
const MAX_FUZZY_RESULT_COUNT = 20;
/** A digit and no letters. A pasted number can contain any dash, and invisible direction marks. */
const PHONE_QUERY_PATTERN = /^[^\p{L}\d]*\d\P{L}*$/u;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Folds case and accents. SQLite's own folding covers ASCII only. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/**
 * Returns a function that filters `items` in their order, ignoring case, accents, word order and phone formatting.
 * Fuzzy matching, which is about 100 times slower, runs only when nothing matches exactly. Keys are computed once,
 * on the first non-empty query. `regionCode` determines the trunk prefix of a national number in the query.
 */
export function createSearch<Item>(
  items: Item[],
  getFields: (item: Item) => SearchFields,
  regionCode: string | null = null,
): (query: string) => Item[] {
  let entries: SearchEntry<Item>[] | undefined;
  let fuzzyIndex: Fuse<SearchEntry<Item>> | undefined;

  function buildEntry(item: Item): SearchEntry<Item> {
    const { text, phone } = getFields(item);
    return { item, textKey: normalizeText(text), phoneKey: normalizePhone(phone ?? '') };
  }

  return function searchItems(query) {
    const textQuery = normalizeText(query).trim();
    if (textQuery === '') return items;
    entries ??= items.map(buildEntry);

    const words = textQuery.split(/\s+/);
    const matchesPhone = PHONE_QUERY_PATTERN.test(textQuery) ? createPhoneMatcher(textQuery, regionCode) : null;
    const matches = entries.filter(
      ({ textKey, phoneKey }) => words.every((word) => textKey.includes(word)) || matchesPhone?.(phoneKey),
    );
    const isFuzzyEligible = !matchesPhone && textQuery.length >= MIN_FUZZY_QUERY_LENGTH;
    if (matches.length > 0 || !isFuzzyEligible) return matches.map((entry) => entry.item);

    fuzzyIndex ??= new Fuse(entries, { keys: ['textKey'], threshold: 0.3, ignoreLocation: true });
    const everyWordExpression = { $and: words.map((word) => ({ textKey: word })) };
    return fuzzyIndex.search(everyWordExpression, { limit: MAX_FUZZY_RESULT_COUNT }).map((result) => result.item.item);
  };
}
