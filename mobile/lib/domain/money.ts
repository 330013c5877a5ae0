// Amounts are stored as decimal numbers. All arithmetic is done in integer cents.

export type DecimalSeparator = '.' | ',';

const MINUS_SIGN = '−';

export function convertToCents(amount: number): number {
  return Math.round(amount * 100);
}

export function convertFromCents(cents: number): number {
  return cents / 100;
}

export function sumAmounts(amounts: number[]): number {
  return convertFromCents(amounts.reduce((totalCents, amount) => totalCents + convertToCents(amount), 0));
}

/** Splits evenly; the remainder goes to the first shares. */
export function splitCents(totalCents: number, shareCount: number): number[] {
  const baseCents = Math.floor(totalCents / shareCount);
  const remainderCents = totalCents - baseCents * shareCount;
  return Array.from({ length: shareCount }, (_, index) => baseCents + (index < remainderCents ? 1 : 0));
}

/** The integer part is ungrouped, or grouped in thousands (or lakhs) by the other separator. */
const DECIMAL_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

function parseWithSeparator(text: string, decimalSeparator: DecimalSeparator): number | null {
  const match = DECIMAL_PATTERNS[decimalSeparator].exec(text);
  if (!match || !/\d/.test(text)) return null;
  const [, integerPart = '', fractionPart = ''] = match;
  return Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}

/**
 * Parses a non-negative decimal that uses either separator, or returns null. Text that is valid with both, such as
 * "1,200", follows `localeSeparator`.
 */
export function parseDecimal(text: string, localeSeparator: DecimalSeparator): number | null {
  const compactText = text.trim().replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1');
  const otherSeparator = localeSeparator === '.' ? ',' : '.';
  return parseWithSeparator(compactText, localeSeparator) ?? parseWithSeparator(compactText, otherSeparator);
}

export function hasValidPrecision(value: number, maxFractionDigitCount: number): boolean {
  return Number(value.toFixed(maxFractionDigitCount)) === value;
}

/** The inverse of `parseDecimal`, for the initial text of an input. */
export function formatDecimalInput(value: number | null, localeSeparator: DecimalSeparator): string {
  return value === null ? '' : String(value).replace('.', localeSeparator);
}

/** Like `formatDecimalInput`, but a fractional amount has at least two digits: "130", "14.50". */
export function formatAmountInput(amount: number | null, localeSeparator: DecimalSeparator): string {
  const text = formatDecimalInput(amount, localeSeparator);
  return text.at(-2) === localeSeparator ? `${text}0` : text;
}

export interface MoneyFormatters {
  currencySymbol: string;
  /** "€1,250.00" */
  formatMoney(amount: number): string;
  /** Omits the fraction of a whole amount: "€505", "€505.50". */
  formatShortMoney(amount: number): string;
  /** "+€130.00", "−€120.00" */
  formatSignedMoney(amount: number): string;
  /** Keeps up to four fraction digits: "€0.0125". */
  formatUnitCost(unitCost: number): string;
}

export function createMoneyFormatters(languageTag: string, currency: string): MoneyFormatters {
  function createFormatter(minimumFractionDigits: number, maximumFractionDigits: number): (amount: number) => string {
    const options = { style: 'currency', currency, minimumFractionDigits, maximumFractionDigits } as const;
    const numberFormat = new Intl.NumberFormat(languageTag, options);
    return (amount) => (amount < 0 ? MINUS_SIGN : '') + numberFormat.format(Math.abs(amount));
  }

  const formatMoney = createFormatter(2, 2);
  const formatWholeMoney = createFormatter(0, 0);
  const zeroDigit = new Intl.NumberFormat(languageTag).format(0);
  return {
    // Hermes on iOS has no formatToParts.
    currencySymbol: formatWholeMoney(0).replace(zeroDigit, '').trim(),
    formatMoney,
    formatShortMoney: (amount) => (Number.isInteger(amount) ? formatWholeMoney(amount) : formatMoney(amount)),
    formatSignedMoney: (amount) => (amount > 0 ? '+' : '') + formatMoney(amount),
    formatUnitCost: createFormatter(2, 4),
  };
}
