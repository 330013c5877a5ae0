// Amounts are stored as decimal numbers. All arithmetic is done in integer cents.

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
