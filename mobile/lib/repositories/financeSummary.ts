import { addDays, subDays } from 'date-fns';
import type { PaymentMethod } from '../../types/records';
import type { Database } from '../database/database';
import { formatItemName } from '../domain/catalog';
import {
  buildBreakdown,
  computePercentageChange,
  sortBreakdown,
  type BreakdownEntry,
  type FinanceSummary,
  type Totals,
  type TransactionType,
} from '../domain/finance';
import type { DailyIncome } from '../domain/incomeChart';
import { PAYMENT_METHOD_LABELS } from '../domain/labels';
import { convertFromCents, sumAmounts } from '../domain/money';
import { getPeriodComparison, parsePeriod, type Period } from '../domain/period';
import { getProcedureCatalog } from './catalog';
import { sumIncomeByProcedure } from './procedureIncome';
import { INCOME_DATE_EXPRESSION } from './reconcileVisitRecords';

interface Subtotal {
  type: TransactionType;
  category: string;
  method: PaymentMethod;
  amount: number;
}

export interface ProfitChange {
  percentage: number;
  previousPeriod: Period;
}

type VisitFigures = Pick<FinanceSummary, 'paidVisitCount' | 'averageVisitIncome' | 'productCost'>;

function listSubtotals(database: Database, { startDate, endDate }: Period): Promise<Subtotal[]> {
  return database.getAll(
    `SELECT type, category, method, sum(round(amount * 100)) / 100 AS amount
     FROM transactions
     WHERE date BETWEEN ? AND ? AND deletedAt IS NULL
     GROUP BY type, category, method`,
    [startDate, endDate],
  );
}

function computeTotals(subtotals: Subtotal[]): Totals {
  const sumType = (type: TransactionType): number =>
    sumAmounts(subtotals.filter((subtotal) => subtotal.type === type).map(({ amount }) => amount));
  const income = sumType('income');
  const expenses = sumType('expense');
  return { income, expenses, profit: sumAmounts([income, -expenses]) };
}

function listDailyIncome(database: Database, { startDate, endDate }: Period): Promise<DailyIncome[]> {
  return database.getAll(
    `SELECT date, sum(round(amount * 100)) / 100 AS amount
     FROM transactions
     WHERE date BETWEEN ? AND ? AND deletedAt IS NULL AND type = 'income'
     GROUP BY date`,
    [startDate, endDate],
  );
}

async function getProcedureBreakdown(database: Database, period: Period): Promise<BreakdownEntry[]> {
  const { itemsById } = await getProcedureCatalog(database);
  const centsByProcedureId = await sumIncomeByProcedure(database, period);
  return sortBreakdown(
    [...centsByProcedureId].map(([procedureId, cents]) => ({
      id: procedureId ?? 'other',
      label: procedureId ? formatItemName(itemsById[procedureId]) : 'Other income',
      amount: convertFromCents(cents),
    })),
  );
}

async function getVisitFigures(database: Database, period: Period): Promise<VisitFigures> {
  // The range on `date` only selects the index; its margin covers a report that was saved in any other time zone.
  const { start, end } = parsePeriod(period);
  const figures = await database.getFirst<VisitFigures>(
    `SELECT
       count(nullif(amountPaid, 0)) AS paidVisitCount,
       coalesce(round(avg(nullif(round(amountPaid * 100), 0))) / 100, 0) AS averageVisitIncome,
       total((
         SELECT sum(round(quantity * unitCost * 100))
         FROM productUsages
         WHERE reportId = report.id AND deletedAt IS NULL
       )) / 100 AS productCost
     FROM visitReports AS report
     WHERE date BETWEEN ? AND ?
       AND ${INCOME_DATE_EXPRESSION} BETWEEN ? AND ?
       AND (deletedAt IS NULL OR isIncomeRetained)`,
    [subDays(start, 2).toISOString(), addDays(end, 3).toISOString(), period.startDate, period.endDate],
  );
  return figures ?? { paidVisitCount: 0, averageVisitIncome: 0, productCost: 0 };
}

/** Reads one snapshot, so that every figure adds up even while sync is writing. */
export function getFinanceSummary(database: Database, period: Period): Promise<FinanceSummary> {
  return database.runTransaction(async (database) => {
    const subtotals = await listSubtotals(database, period);
    const incomeSubtotals = subtotals.filter(({ type }) => type === 'income');
    const expenseSubtotals = subtotals.filter(({ type }) => type === 'expense');
    return {
      period,
      ...computeTotals(subtotals),
      ...(await getVisitFigures(database, period)),
      dailyIncome: await listDailyIncome(database, period),
      incomeByProcedure: await getProcedureBreakdown(database, period),
      incomeByMethod: buildBreakdown(
        incomeSubtotals.map(({ method, amount }) => ({ label: PAYMENT_METHOD_LABELS[method], amount })),
      ),
      expensesByCategory: buildBreakdown(expenseSubtotals.map(({ category, amount }) => ({ label: category, amount }))),
    };
  });
}

/** Null for a future period, and when the previous period's profit is 0. */
export async function getProfitChange(database: Database, period: Period, today: string): Promise<ProfitChange | null> {
  const comparison = getPeriodComparison(period, today);
  if (!comparison) return null;

  const currentTotals = computeTotals(await listSubtotals(database, comparison.current));
  const previousTotals = computeTotals(await listSubtotals(database, comparison.previous));
  const percentage = computePercentageChange(currentTotals.profit, previousTotals.profit);
  return percentage === null ? null : { percentage, previousPeriod: comparison.previous };
}
