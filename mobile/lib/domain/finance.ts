import type { Transaction } from '../../types/records';
import { groupItems } from '../../utils/collections';
import type { DailyIncome } from './incomeChart';
import { sumAmounts } from './money';
import type { Period } from './period';

export type TransactionType = Transaction['type'];

export const TRANSACTION_TYPE_LABELS: Record<TransactionType, string> = { expense: 'Expense', income: 'Income' };

export interface Totals {
  income: number;
  expenses: number;
  profit: number;
}

export interface BreakdownEntry {
  id: string;
  label: string;
  amount: number;
}

export interface FinanceSummary extends Totals {
  period: Period;
  dailyIncome: DailyIncome[];
  incomeByProcedure: BreakdownEntry[];
  incomeByMethod: BreakdownEntry[];
  expensesByCategory: BreakdownEntry[];
  paidVisitCount: number;
  averageVisitIncome: number;
  /** Informational: buying the products is the expense, so this is not subtracted from the profit. */
  productCost: number;
}

export interface TransactionListItem extends Pick<
  Transaction,
  'id' | 'type' | 'amount' | 'date' | 'category' | 'method' | 'note' | 'reportId'
> {
  /** Null unless the transaction is the income of a non-deleted report. */
  clientName: string | null;
  /** The payment of a deleted client, which can be deleted but not edited. */
  isRetainedIncome: boolean;
}

/** Largest first, without zero entries. */
export function sortBreakdown(entries: BreakdownEntry[]): BreakdownEntry[] {
  return entries.filter(({ amount }) => amount > 0).sort((entry, otherEntry) => otherEntry.amount - entry.amount);
}

/** Merges the entries whose labels differ only in letter case; the first spelling is kept. */
export function buildBreakdown(entries: Omit<BreakdownEntry, 'id'>[]): BreakdownEntry[] {
  const groups = groupItems(entries, ({ label }) => label.toLowerCase());
  return sortBreakdown(
    [...groups].map(([id, group]) => ({
      id,
      label: group[0]?.label ?? id,
      amount: sumAmounts(group.map(({ amount }) => amount)),
    })),
  );
}

/** A rounded percentage; null when there is no base. A smaller loss is a positive change. */
export function computePercentageChange(currentAmount: number, previousAmount: number): number | null {
  if (previousAmount === 0) return null;
  return Math.round((100 * (currentAmount - previousAmount)) / Math.abs(previousAmount));
}

export function getSignedAmount({ type, amount }: Pick<Transaction, 'type' | 'amount'>): number {
  return type === 'income' ? amount : -amount;
}
