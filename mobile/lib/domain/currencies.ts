import currencyByRegion from 'country-to-currency';
import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  /** The ISO 4217 code. */
  id: string;
  name: string;
}

const FALLBACK_CURRENCY_CODE = 'USD';

/** ISO 4217 codes that start with X are metals, funds and test codes, except these regional currencies. */
const REGIONAL_CURRENCY_CODES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

export const CURRENCIES: Currency[] = isoCurrencies
  .filter(({ code }) => !code.startsWith('X') || REGIONAL_CURRENCY_CODES.includes(code))
  .map(({ code, currency }) => ({ id: code, name: currency }));

/** "EUR · Euro" */
export function formatCurrencyName(currencyCode: string): string {
  const currency = CURRENCIES.find(({ id }) => id === currencyCode);
  return currency ? `${currency.id} · ${currency.name}` : currencyCode;
}

/** Prefers the currency that the system reports, then the one of its region. */
export function suggestCurrency(locale: { currencyCode: string | null; regionCode: string | null }): string {
  const regionalCurrencies: Record<string, string> = currencyByRegion;
  return locale.currencyCode ?? regionalCurrencies[locale.regionCode ?? ''] ?? FALLBACK_CURRENCY_CODE;
}
