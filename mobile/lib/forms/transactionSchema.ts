import { z } from 'zod';
import { labelSchema, positiveAmountSchema, textSchema } from './fieldSchemas';

export const transactionSchema = z.object({
  type: z.enum(['income', 'expense']),
  amount: positiveAmountSchema,
  date: z.string(),
  category: labelSchema.min(1, 'Choose or enter a category'),
  method: z.enum(['cash', 'card', 'transfer']),
  note: textSchema,
});
