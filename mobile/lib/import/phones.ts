import type { ContactPhone } from '../adapters/contacts';
import { capitalizeText } from '../domain/labels';
import { MAX_NAME_LENGTH } from '../domain/limits';
import { isScientificNotation } from './cellText';

const MOBILE_LABEL_PATTERN = /mobi|cell?|iphone|handy|portable|m[oó]vil|kom[oó]rk|моб|сотов/i;
const PREFERRED_LABEL_PATTERN = /^(primary|main)/i;
const NON_VOICE_LABEL_PATTERN = /fax|pager|факс/i;

/** A number in scientific notation has lost digits. */
export function isValidPhone({ number }: ContactPhone): boolean {
  return /\d/.test(number) && number.length <= MAX_NAME_LENGTH && !isScientificNotation(number);
}

/** The first mobile number, else the preferred one, else the first that is not a fax or a pager. */
export function selectMainPhone(phones: ContactPhone[]): ContactPhone | undefined {
  const candidates = phones.filter((phone) => isValidPhone(phone) && !NON_VOICE_LABEL_PATTERN.test(phone.label));
  return (
    candidates.find(({ label }) => MOBILE_LABEL_PATTERN.test(label)) ??
    candidates.find(({ label, isPreferred }) => isPreferred || PREFERRED_LABEL_PATTERN.test(label)) ??
    candidates[0]
  );
}

/** "Home: 030 1234567" */
export function formatPhoneLine({ label, number }: ContactPhone): string {
  const title = capitalizeText(label) || 'Phone';
  return `${title}: ${number}`;
}
