import { AsYouType, isSupportedCountry, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

/** A country code has at most three digits, and a trunk prefix fewer. */
const MAX_PREFIX_LENGTH = 3;
const COMPARED_SUFFIX_LENGTH = 4;
/** A number ends where an extension, a remark or a second number starts. */
const FIRST_NUMBER_PATTERN = /[+\d][^\p{L},;+]*/u;

function getCountry(regionCode: string | null): CountryCode | undefined {
  return regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
}

/** The digits of the first number in `phone`, after a "+" if it starts with "+" or "00". */
export function normalizePhone(phone: string): string {
  const firstNumber = FIRST_NUMBER_PATTERN.exec(phone)?.[0] ?? '';
  // "(0)" marks a trunk prefix that is not dialled after the country code.
  return firstNumber
    .replace(/^((?:\+|00)[\d\s]+)\(0\)/, '$1')
    .replace(/[^\d+]/g, '')
    .replace(/^00/, '+');
}

/** The digits with the country code; a national number gets the one of `regionCode`. */
export function getInternationalDigits(phone: string, regionCode: string | null): string {
  const parsedNumber = parsePhoneNumberFromString(phone, getCountry(regionCode));
  const internationalNumber = parsedNumber?.isPossible() ? parsedNumber.number : normalizePhone(phone);
  return internationalNumber.replace('+', '');
}

/** Both arguments are results of `normalizePhone`. */
export function isSamePhone(phone: string, otherPhone: string, regionCode: string | null): boolean {
  // The suffix comparison rejects nearly every number without parsing it.
  if (phone === '' || !otherPhone.endsWith(phone.slice(-COMPARED_SUFFIX_LENGTH))) return false;
  return getInternationalDigits(phone, regionCode) === getInternationalDigits(otherPhone, regionCode);
}

/** The digits of a possibly incomplete number, without its country code or trunk prefix. */
function getSignificantDigits(partialPhone: string, regionCode: string | null): string {
  const parser = new AsYouType(getCountry(regionCode));
  parser.input(partialPhone);
  return (parser.getNumber()?.nationalNumber ?? partialPhone).replace(/^0+/, '');
}

/**
 * Returns a predicate for results of `normalizePhone`. A number matches if it contains the digits of `query`, or if
 * only its prefix differs: "0172" matches "+49172…", and "+49 172" matches "0172…".
 */
export function createPhoneMatcher(query: string, regionCode: string | null): (phone: string) => boolean {
  const normalizedQuery = normalizePhone(query);
  const queryDigits = query.replace(/\D/g, '');
  const significantDigits = getSignificantDigits(normalizedQuery, regionCode);

  return function matchesPhone(phone) {
    if (phone.includes(queryDigits)) return true;
    if (phone.startsWith('+') && normalizedQuery.startsWith('+')) return phone.startsWith(normalizedQuery);
    const prefixLength = phone.replace('+', '').indexOf(significantDigits);
    return significantDigits !== '' && prefixLength >= 0 && prefixLength <= MAX_PREFIX_LENGTH;
  };
}
