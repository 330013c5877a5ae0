import type { ProductUnit } from '../../mobile/types/records';
import { buildRecord, type ApiRecord } from './recordFactory';

type ProductTemplate = [
  name: string,
  manufacturer: string,
  category: string,
  unit: ProductUnit,
  unitCost: number,
  ingredients: string,
];
type ProcedureTemplate = [
  name: string,
  durationMin: number,
  price: number,
  repeatIntervalDays: number | null,
  productCategories: string[],
  aftercare: string,
];

// The manufacturers are fictional.
const PRODUCTS: ProductTemplate[] = [
  ['Glycolic solution 30%', 'Lumière Labs', 'Peels', 'ml', 1.4, 'Glycolic acid, aqua, glycerin'],
  ['Neutralising lotion', 'Lumière Labs', 'Peels', 'ml', 0.3, 'Sodium bicarbonate, aqua'],
  ['Clarifying gel', 'Verdana', 'Cleansers', 'ml', 0.18, 'Salicylic acid, aloe vera'],
  ['Calming alginate mask', 'Verdana', 'Masks', 'g', 0.12, 'Algin, chamomile, allantoin'],
  ['Vitamin cocktail', 'Nordmed', 'Mesotherapy', 'ampoule', 14, 'Ascorbic acid, biotin, peptides'],
  ['Hyaluronic booster', 'Nordmed', 'Injectables', 'syringe', 46, 'Sodium hyaluronate'],
  ['Numbing cream', 'Nordmed', 'Anaesthetics', 'g', 0.9, 'Lidocaine, prilocaine'],
  ['Needle cartridge', 'Finepoint', 'Consumables', 'unit', 6.5, ''],
  ['Brow lifting lotion', 'Arcline', 'Brows', 'ml', 2.1, 'Ammonium thioglycolate, keratin'],
];

const SUN_AFTERCARE = 'Wear SPF 50 every day for two weeks. Skip retinol, acids and the sauna for five days.';
const NEEDLE_AFTERCARE = 'No make-up for 24 hours, and no gym, pool or sauna for three days. Mild redness is normal.';

const PROCEDURES: ProcedureTemplate[] = [
  ['Ultrasonic cleansing', 30, 50, null, ['Cleansers'], ''],
  ['Glycolic peel', 45, 80, 28, ['Peels'], SUN_AFTERCARE],
  ['Mesotherapy', 60, 140, 14, ['Mesotherapy', 'Anaesthetics'], NEEDLE_AFTERCARE],
  ['LED therapy', 45, 60, null, [], ''],
  ['Microneedling', 60, 120, 42, ['Consumables', 'Anaesthetics'], NEEDLE_AFTERCARE],
  ['Biorevitalisation', 45, 180, 84, ['Injectables', 'Anaesthetics'], NEEDLE_AFTERCARE],
  ['Brow lamination', 60, 55, 56, ['Brows'], 'Keep your brows dry for 24 hours.'],
  ['Hydrating facial', 75, 90, null, ['Cleansers', 'Masks'], ''],
];

export interface Library {
  products: ApiRecord<'product'>[];
  procedures: ApiRecord<'procedure'>[];
}

export function generateLibrary(): Library {
  const products = PRODUCTS.map(([name, manufacturer, category, unit, unitCost, ingredients]) =>
    buildRecord('product', { name, manufacturer, category, unit, unitCost, ingredients, notes: '' }),
  );
  const procedures = PROCEDURES.map(([name, durationMin, price, repeatIntervalDays, productCategories, aftercare]) => {
    const productIds = products
      .filter(({ category }) => productCategories.includes(category ?? ''))
      .map(({ id }) => id);
    return buildRecord('procedure', {
      name,
      durationMin,
      price,
      description: '',
      productIds,
      repeatIntervalDays,
      aftercare,
    });
  });
  return { products, procedures };
}
