export type DecimalSeparator = '.' | ',';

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
