import { z } from 'zod';
import type { Product } from '../../types/records';
import type { Formatters } from '../domain/locale';
import { createOptionalDecimalSchema, nameSchema, optionalLabelSchema, textSchema } from './fieldSchemas';

export const productFormSchema = z.object({
  name: nameSchema,
  manufacturer: optionalLabelSchema,
  category: optionalLabelSchema,
  unit: z.enum(['ml', 'g', 'unit', 'ampoule', 'syringe']),
  unitCost: createOptionalDecimalSchema({ maxFractionDigitCount: 4, isZeroAllowed: true }),
  ingredients: textSchema,
  notes: textSchema,
});

export type ProductFormInput = z.input<typeof productFormSchema>;
export type ProductFormOutput = z.output<typeof productFormSchema>;

export const EMPTY_PRODUCT_INPUT: ProductFormInput = {
  name: '',
  manufacturer: '',
  category: '',
  unit: 'ml',
  unitCost: '',
  ingredients: '',
  notes: '',
};

export function buildProductInput(product: Product, formatters: Formatters): ProductFormInput {
  return {
    name: product.name,
    manufacturer: product.manufacturer ?? '',
    category: product.category ?? '',
    unit: product.unit,
    unitCost: formatters.formatAmountInput(product.unitCost),
    ingredients: product.ingredients,
    notes: product.notes,
  };
}
