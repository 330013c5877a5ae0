import { groupItems } from '../../utils/collections';
import type { Database } from '../database/database';
import { editRecords } from '../database/writeRecords';
import type { TransactionListItem, TransactionType } from '../domain/finance';
import type { Period } from '../domain/period';
import { reconcileVisitRecords } from './reconcileVisitRecords';

export interface TransactionFilter {
  type?: TransactionType;
  limit?: number;
}

const NO_LIMIT = -1;

const DEFAULT_CATEGORIES: Record<TransactionType, string[]> = {
  expense: ['Supplies', 'Rent', 'Equipment', 'Training', 'Marketing'],
  income: ['Product sales', 'Gift vouchers', 'Tips'],
};

/** Newest first. */
export function listTransactions(
  database: Database,
  { startDate, endDate }: Period,
  { type, limit = NO_LIMIT }: TransactionFilter = {},
): Promise<TransactionListItem[]> {
  return database.getAll(
    `SELECT
       entry.id, entry.type, entry.amount, entry.date, entry.category, entry.method, entry.note, entry.reportId,
       client.name AS clientName,
       report.id IS NOT NULL AND entry.reportId IS NULL AS isRetainedIncome
     FROM transactions AS entry
     LEFT JOIN visitReports AS report ON report.id = entry.id
     LEFT JOIN clients AS client ON client.id = report.clientId AND entry.reportId IS NOT NULL
     WHERE entry.date BETWEEN ? AND ? AND entry.deletedAt IS NULL AND entry.type = coalesce(?, entry.type)
     ORDER BY entry.date DESC, coalesce(report.date, entry.createdAt) DESC
     LIMIT ?`,
    [startDate, endDate, type ?? null, limit],
  );
}

/** The categories of the manual transactions, most used first, followed by common ones. */
export async function listCategorySuggestions(database: Database, type: TransactionType): Promise<string[]> {
  const rows = await database.getAll<{ category: string }>(
    `SELECT category
     FROM transactions
     WHERE type = ? AND reportId IS NULL AND deletedAt IS NULL AND category != ''
       AND id NOT IN (SELECT id FROM visitReports)
     GROUP BY category
     ORDER BY count(*) DESC, max(date) DESC`,
    [type],
  );
  const categories = [...rows.map((row) => row.category), ...DEFAULT_CATEGORIES[type]];
  const spellingGroups = groupItems(categories, (category) => category.toLowerCase());
  return [...spellingGroups.values()].flatMap((spellings) => spellings.slice(0, 1));
}

/** Deletes or restores the payment of a deleted report. Its transaction has the report's id. */
export function setIncomeRetained(database: Database, reportId: string, isIncomeRetained: boolean): Promise<void> {
  return database.runTransaction(async (database) => {
    await editRecords(database, 'visitReport', [{ id: reportId, changes: { isIncomeRetained } }]);
    await reconcileVisitRecords(database, [reportId]);
  });
}
