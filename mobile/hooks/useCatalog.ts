import type { UseQueryResult } from '@tanstack/react-query';
import type { Catalog } from '../lib/domain/catalog';
import { getProcedureCatalog, getProductCatalog } from '../lib/repositories/catalog';
import { getProcedureTotals } from '../lib/repositories/procedureIncome';
import type { Procedure, Product } from '../types/records';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useProcedureCatalog(): UseQueryResult<Catalog<Procedure>> {
  return useDatabaseQuery({ queryKey: ['procedureCatalog'], tables: ['procedures'], runQuery: getProcedureCatalog });
}

export function useProductCatalog(): UseQueryResult<Catalog<Product>> {
  return useDatabaseQuery({ queryKey: ['productCatalog'], tables: ['products'], runQuery: getProductCatalog });
}

export function useProcedureTotals(procedureId: string): UseQueryResult<{ visitCount: number; income: number }> {
  return useDatabaseQuery({
    queryKey: ['procedureTotals', procedureId],
    tables: ['visitReports'],
    runQuery: (database) => getProcedureTotals(database, procedureId),
  });
}
