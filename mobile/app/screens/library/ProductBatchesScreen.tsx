import type { ReactNode } from 'react';
import { BatchRow } from '../../../components/library/BatchRow';
import { SearchableList } from '../../../components/library/SearchableList';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useProductBatches } from '../../../hooks/useProductBatches';
import type { SearchFields } from '../../../lib/domain/search';
import type { ProductBatch } from '../../../lib/repositories/productBatches';
import type { ScreenProps } from '../../navigation/stack';

function getBatchSearchFields({ id, batch }: ProductBatch): SearchFields {
  return { text: `${id} ${batch ?? ''}` };
}

export function ProductBatchesScreen({ route }: ScreenProps<'ProductBatches'>): ReactNode {
  const { productId } = route.params;
  const batchesQuery = useProductBatches(productId);
  return (
    <Screen>
      <StackHeader title="All batches" />
      {batchesQuery.data ? (
        <SearchableList
          searchPlaceholder="Search batch numbers"
          items={batchesQuery.data}
          getSearchFields={getBatchSearchFields}
          renderRow={(productBatch) => <BatchRow productId={productId} productBatch={productBatch} />}
        />
      ) : (
        <QueryFallback queries={[batchesQuery]} />
      )}
    </Screen>
  );
}
