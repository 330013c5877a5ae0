import { codes as listCurrencyCodes } from 'currency-codes';
import { parseDecimal, type DecimalSeparator } from '../domain/decimalText';
import { AMOUNT_UPPER_BOUND } from '../domain/limits';
import { buildExcerpt, isMissingValue, isScientificNotation } from './cellText';
import { ImportError } from './importError';

const CURRENCY_WORDS = ['euros?', 'zł', 'kč', 'kr', 'fr', 'ft', 'lei', 'tl', 'rs?', 'руб', 'р', 'грн', 'лв'];
const CURRENCY = `(?:[a-z]{0,2}\\$|[£¥\\u20a0-\\u20c0]|(?:${[...listCurrencyCodes(), ...CURRENCY_WORDS].join('|')})\\.?)`;
const CURRENCY_PATTERN = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'gi');
/** A smaller difference is a spreadsheet's floating-point error, not a digit that the user typed. */
const ROUNDING_TOLERANCE = 1e-9;

interface AmountRules {
  fieldLabel: string;
  fractionDigitCount: number;
  decimalSeparator: DecimalSeparator;
}

/** Also removes the dash of a whole amount, as in "50,-". */
function removeCurrency(text: string): string {
  return text
    .replace(CURRENCY_PATTERN, '')
    .trim()
    .replace(/[.,][-–]$/, '');
}

export function parseAmountText(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (/^free$/i.test(text)) return 0;
  if (isScientificNotation(text)) return Number(text.replace(',', '.'));
  return parseDecimal(removeCurrency(text), decimalSeparator);
}

/** Returns the separator that `text` proves, 'ambiguous' if the separator changes its value, and otherwise null. */
export function detectDecimalSeparator(text: string): DecimalSeparator | 'ambiguous' | null {
  const amount = parseAmountText(text, '.');
  if (amount === null) return null;
  if (amount !== parseAmountText(text, ',')) return 'ambiguous';
  const [, lastSeparator, lastDigits] = /([.,])(\d+)$/.exec(removeCurrency(text)) ?? [];
  const isThousandsGroup = lastDigits?.length === 3 && Number.isInteger(amount);
  if (lastSeparator === undefined || isThousandsGroup) return null;
  return lastSeparator === ',' ? ',' : '.';
}

/** Returns null for a missing value, and appends to `warnings` if it rounds. */
export function parseAmount(text: string, rules: AmountRules, warnings: string[]): number | null {
  if (isMissingValue(text)) return null;
  const subject = `${rules.fieldLabel} “${buildExcerpt(text)}”`;
  const exactAmount = parseAmountText(text, rules.decimalSeparator);
  if (exactAmount === null) throw new ImportError(`${subject} isn’t a single amount of 0 or more`);

  const amount = Number(exactAmount.toFixed(rules.fractionDigitCount));
  if (amount >= AMOUNT_UPPER_BOUND) throw new ImportError(`${subject} must be less than 10,000,000,000`);
  if (Math.abs(amount - exactAmount) > ROUNDING_TOLERANCE) warnings.push(`${subject} is rounded`);
  return amount;
}
