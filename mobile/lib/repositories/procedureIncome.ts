import type { Database } from '../database/database';
import { convertFromCents, convertToCents, splitCents } from '../domain/money';
import type { Period } from '../domain/period';

/** Payments that have the same amount and procedures, and therefore the same split. */
interface PaymentGroup {
  procedureIds: string[];
  amount: number;
  paymentCount: number;
}

/** The key null holds the income that has no procedure. */
type CentsByProcedureId = Map<string | null, number>;

function sumProcedureShares(groups: PaymentGroup[]): CentsByProcedureId {
  const totals: CentsByProcedureId = new Map();
  for (const { procedureIds, amount, paymentCount } of groups) {
    const shares = splitCents(convertToCents(amount), Math.max(procedureIds.length, 1));
    shares.forEach((shareCents, index) => {
      const procedureId = procedureIds[index] ?? null;
      totals.set(procedureId, (totals.get(procedureId) ?? 0) + shareCents * paymentCount);
    });
  }
  return totals;
}

/** Splits every income transaction of `period`, so the values add up to the period's income. */
export async function sumIncomeByProcedure(database: Database, period: Period): Promise<CentsByProcedureId> {
  const groups = await database.getAll<PaymentGroup>(
    `SELECT coalesce(report.procedureIds, '[]') AS procedureIds, income.amount, count(*) AS paymentCount
     FROM transactions AS income
     LEFT JOIN visitReports AS report ON report.id = income.reportId
     WHERE income.date BETWEEN ? AND ? AND income.type = 'income' AND income.deletedAt IS NULL
     GROUP BY report.procedureIds, income.amount`,
    [period.startDate, period.endDate],
  );
  return sumProcedureShares(groups);
}

/** The number of visits that included the procedure, and its share of what they paid. */
export async function getProcedureTotals(
  database: Database,
  procedureId: string,
): Promise<{ visitCount: number; income: number }> {
  const groups = await database.getAll<PaymentGroup>(
    `SELECT procedureIds, amountPaid AS amount, count(*) AS paymentCount
     FROM visitReports
     WHERE deletedAt IS NULL AND instr(procedureIds, ?) > 0
     GROUP BY procedureIds, amountPaid`,
    [procedureId],
  );
  return {
    visitCount: groups.reduce((count, group) => count + group.paymentCount, 0),
    income: convertFromCents(sumProcedureShares(groups).get(procedureId) ?? 0),
  };
}
