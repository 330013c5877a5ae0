import type { UseQueryResult } from '@tanstack/react-query';
import {
  listBatchUsages,
  listProductBatches,
  type BatchUsage,
  type ProductBatch,
} from '../lib/repositories/productBatches';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useProductBatches(productId: string): UseQueryResult<ProductBatch[]> {
  return useDatabaseQuery({
    queryKey: ['productBatches', productId],
    tables: ['productUsages', 'visitReports'],
    runQuery: (database) => listProductBatches(database, productId),
  });
}

export function useBatchUsages(productId: string, batchId: string): UseQueryResult<BatchUsage[]> {
  return useDatabaseQuery({
    queryKey: ['batchUsages', productId, batchId],
    tables: ['productUsages', 'products', 'visitReports', 'clients'],
    runQuery: (database) => listBatchUsages(database, productId, batchId),
  });
}
