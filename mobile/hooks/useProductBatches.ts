import type { UseQueryResult } from '@tanstack/react-query';
import {
  listBatchClients,
  listProductBatches,
  type BatchClient,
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

export function useBatchClients(productId: string, batchId: string): UseQueryResult<BatchClient[]> {
  return useDatabaseQuery({
    queryKey: ['batchClients', productId, batchId],
    tables: ['productUsages', 'products', 'visitReports', 'clients'],
    runQuery: (database) => listBatchClients(database, productId, batchId),
  });
}
