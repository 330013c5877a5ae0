import type { PaymentMethod, PhotoKind, ProductUnit } from '../../types/records';

/** Replaces the name of a record that sync has not delivered. */
export const NOT_DOWNLOADED_LABEL = 'Not downloaded yet';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
};

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = { before: 'Before', after: 'After', other: 'Other' };

export const UNIT_LABELS: Record<ProductUnit, string> = {
  ml: 'ml',
  g: 'g',
  unit: 'unit',
  ampoule: 'ampoule',
  syringe: 'syringe',
};

const PLURAL_UNIT_LABELS: Record<ProductUnit, string> = {
  ml: 'ml',
  g: 'g',
  unit: 'units',
  ampoule: 'ampoules',
  syringe: 'syringes',
};

export function formatUnit(unit: ProductUnit, quantity: number): string {
  return quantity === 1 ? UNIT_LABELS[unit] : PLURAL_UNIT_LABELS[unit];
}

const countFormat = new Intl.NumberFormat();

/** "2,856" */
export function formatInteger(value: number): string {
  return countFormat.format(value);
}

/** Formats "1 visit" or "2,000 visits". */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

export function capitalizeText(text: string): string {
  return text.replace(/^./, (letter) => letter.toUpperCase());
}

/** Joins the non-empty parts of a caption with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
