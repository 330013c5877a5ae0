import type { DecimalSeparator } from '../domain/decimalText';
import { TRANSACTION_TYPE_LABELS, type TransactionListItem } from '../domain/finance';
import { PAYMENT_METHOD_LABELS } from '../domain/labels';
import { formatCsv } from './csv';

const HEADER = ['Date', 'Type', 'Category', 'Client', 'Note', 'Method', 'Income', 'Expense', 'Currency'];

/** One row per transaction and no total row, so that a spreadsheet's sum of a column is the period's total. */
export function buildFinanceCsv(
  transactions: TransactionListItem[],
  currency: string,
  decimalSeparator: DecimalSeparator,
): string {
  const rows = transactions.map(({ date, type, category, clientName, note, method, amount }) => [
    date,
    TRANSACTION_TYPE_LABELS[type],
    category,
    clientName,
    note,
    PAYMENT_METHOD_LABELS[method],
    type === 'income' ? amount : null,
    type === 'expense' ? amount : null,
    currency,
  ]);
  return formatCsv(HEADER, rows, decimalSeparator);
}
