import { formatCount } from '../domain/labels';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../domain/limits';
import { ImportError } from './importError';

const MAX_EXCERPT_LENGTH = 60;
/** Control characters other than tab and line feed, and zero-width spaces. */
const INVISIBLE_PATTERN = /[\0-\x08\x0b-\x1f\u200b\ufeff]/g;
const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
/** "0/0/00" is Outlook's empty date. */
const MISSING_VALUE_PATTERN = /^([-–—?]*|#?n\/?a|nan|null|none|unknown|0\/0\/00|0000-00-00)$/i;

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r{1,2}\n|\r/g, '\n');
}

/** Trims, and removes what the server rejects (NUL, lone surrogates) and what cannot be displayed. */
export function cleanText(text: string): string {
  return text
    .replace(/\v/g, '\n')
    .replace(INVISIBLE_PATTERN, '')
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : ''))
    .trim();
}

/** True for empty text and for the usual spellings of a missing value. */
export function isMissingValue(text: string): boolean {
  return MISSING_VALUE_PATTERN.test(text);
}

/** How a spreadsheet shortens a very large or very small number: "4.91721E+11". */
export function isScientificNotation(text: string): boolean {
  return /^\d([.,]\d+)?e[+-]?\d+$/i.test(text);
}

export function buildExcerpt(...parts: string[]): string {
  const text = parts.filter(Boolean).join(', ').replace(/\s+/g, ' ');
  return cleanText(text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text);
}

function assertLength(text: string, fieldLabel: string, maxLength: number): void {
  if (text.length > maxLength) throw new ImportError(`${fieldLabel}: more than ${formatCount(maxLength, 'character')}`);
}

/** Joins the non-empty `lines` into the value of a multi-line field. */
export function parseText(lines: string[], fieldLabel: string): string {
  const text = lines.map(cleanText).filter(Boolean).join('\n');
  assertLength(text, fieldLabel, MAX_TEXT_LENGTH);
  return text;
}

/** The value of a single-line field; null if it is empty. */
export function parseLabel(text: string, fieldLabel: string): string | null {
  const label = cleanText(text).replace(/[\n\t\u00a0]+/g, ' ');
  assertLength(label, fieldLabel, MAX_NAME_LENGTH);
  return label || null;
}

export function parseName(text: string): string {
  const name = parseLabel(text, 'Name');
  if (name === null) throw new ImportError('No name');
  return name;
}
