import type { Client, Product } from '../../types/records';
import { normalizeText } from './search';

const HEALTH_FIELDS = ['allergies', 'contraindications'] as const;

type HealthField = (typeof HEALTH_FIELDS)[number];

interface HealthWarning {
  field: HealthField;
  /** The matching terms, as the user wrote them. */
  terms: string[];
}

const CONCENTRATION_PATTERN = /\d+(?:[.,]\d+)?\s*(?:%|(?:mcg|mg|ml|g|iu)(?:\/(?:ml|g))?\b)/gi;
const TERM_SEPARATOR_PATTERN = /[,;:.\n/+&()，、]|\s(?:and|or|with)\s/i;
const SHORT_WORD_PATTERN = /^[\p{Ll}\d]{1,3}$/u;

function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function splitTerms(text: string): string[] {
  return text
    .replace(CONCENTRATION_PATTERN, ',')
    .split(TERM_SEPARATOR_PATTERN)
    .map((term) => term.trim())
    .filter((term) => /\p{L}/u.test(term));
}

/** A long word also matches inside another ("parabens", "methylparaben"); a short one ("HA") must stand alone. */
function containsTerm(text: string, term: string): boolean {
  const words = splitWords(term);
  const prefix = SHORT_WORD_PATTERN.test(words[0] ?? '') ? ' ' : '';
  const suffix = SHORT_WORD_PATTERN.test(words.at(-1) ?? '') ? ' ' : '';
  const singularKey = `${prefix}${words.join(' ')}${suffix}`.replace(/s$/, '');
  return ` ${splitWords(text).join(' ')} `.includes(singularKey);
}

/** Matches in both directions, so "Lidocaine" in `healthText` also finds the ingredient "Lidocaine hydrochloride". */
function findMatchingTerms(productText: string, healthText: string): string[] {
  const productTerms = splitTerms(productText).filter((term) => containsTerm(healthText, term));
  const healthTerms = splitTerms(healthText).filter((term) => containsTerm(productText, term));
  const termsByKey = new Map([...productTerms, ...healthTerms].map((term) => [splitWords(term).join(' '), term]));
  return [...termsByKey.values()];
}

/** A text match only: an empty result does not mean that the product is safe. */
export function findHealthWarnings(
  product: Pick<Product, 'name' | 'ingredients'>,
  client: Pick<Client, HealthField>,
): HealthWarning[] {
  const productText = `${product.name}\n${product.ingredients}`;
  const warnings = HEALTH_FIELDS.map((field) => ({ field, terms: findMatchingTerms(productText, client[field]) }));
  return warnings.filter(({ terms }) => terms.length > 0);
}
