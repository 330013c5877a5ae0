const MINUS_SIGN = '−';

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
