import type { Database } from '../database/database';
import type { FinanceSummary, TransactionListItem } from '../domain/finance';
import type { Period } from '../domain/period';
import { getFinanceSummary } from './financeSummary';
import { listTransactions } from './transactions';

interface FinanceStatement {
  summary: FinanceSummary;
  /** Oldest first. */
  transactions: TransactionListItem[];
}

/** The content of an export, read from one snapshot so that the transactions add up to the totals. */
export function getFinanceStatement(
  database: Database,
  period: Period,
  { includesClientNames }: { includesClientNames: boolean },
): Promise<FinanceStatement> {
  return database.runTransaction(async (database) => {
    const transactions = (await listTransactions(database, period)).reverse();
    return {
      summary: await getFinanceSummary(database, period),
      transactions: includesClientNames ? transactions : transactions.map((item) => ({ ...item, clientName: null })),
    };
  });
}
