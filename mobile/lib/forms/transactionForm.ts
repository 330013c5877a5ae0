import { z } from 'zod';
import type { Transaction } from '../../types/records';
import { convertToCalendarDate } from '../domain/dates';
import type { Formatters } from '../domain/locale';
import { labelSchema, positiveAmountSchema, textSchema } from './fieldSchemas';

export const transactionFormSchema = z
  .object({
    type: z.enum(['income', 'expense']),
    amount: positiveAmountSchema,
    date: z.string(),
    category: labelSchema.min(1, 'Choose or enter a category'),
    method: z.enum(['cash', 'card', 'transfer']),
    note: textSchema,
  })
  .transform((values) => ({ ...values, reportId: null }));

export type TransactionInput = z.input<typeof transactionFormSchema>;

/** A null `transaction` gives the input of a new expense that is dated today. */
export function buildTransactionInput(transaction: Transaction | null, formatters: Formatters): TransactionInput {
  if (!transaction) {
    return {
      type: 'expense',
      amount: '',
      date: convertToCalendarDate(new Date()),
      category: '',
      method: 'card',
      note: '',
    };
  }
  const { type, amount, date, category, method, note } = transaction;
  return { type, amount: formatters.formatAmountInput(amount), date, category, method, note };
}
