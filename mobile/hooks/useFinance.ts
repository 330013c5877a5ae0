import type { UseQueryResult } from '@tanstack/react-query';
import type { FinanceSummary, TransactionListItem, TransactionType } from '../lib/domain/finance';
import type { Period } from '../lib/domain/period';
import { getFinanceSummary, getProfitChange, type ProfitChange } from '../lib/repositories/financeSummary';
import { listCategorySuggestions, listTransactions, type TransactionFilter } from '../lib/repositories/transactions';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface FinanceOverview {
  summary: FinanceSummary;
  profitChange: ProfitChange | null;
}

export function useFinanceOverview(period: Period, today: string): UseQueryResult<FinanceOverview> {
  return useDatabaseQuery({
    queryKey: ['financeOverview', period, today],
    tables: ['transactions', 'visitReports', 'productUsages', 'procedures'],
    runQuery: (database) =>
      database.runTransaction(async (database) => ({
        summary: await getFinanceSummary(database, period),
        profitChange: await getProfitChange(database, period, today),
      })),
    keepsPreviousData: true,
    tabName: 'Finance',
  });
}

export function useTransactions(period: Period, filter: TransactionFilter): UseQueryResult<TransactionListItem[]> {
  return useDatabaseQuery({
    queryKey: ['transactions', period, filter],
    tables: ['transactions', 'visitReports', 'clients'],
    runQuery: (database) => listTransactions(database, period, filter),
    keepsPreviousData: true,
    tabName: 'Finance',
  });
}

export function useCategorySuggestions(type: TransactionType): UseQueryResult<string[]> {
  return useDatabaseQuery({
    queryKey: ['categorySuggestions', type],
    tables: ['transactions'],
    runQuery: (database) => listCategorySuggestions(database, type),
    keepsPreviousData: true,
  });
}
