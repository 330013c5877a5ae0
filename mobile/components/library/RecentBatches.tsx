import type { ReactNode } from 'react';
import { useProductBatches } from '../../hooks/useProductBatches';
import { QueryFallback } from '../ui/QueryFallback';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { BatchRow } from './BatchRow';

const MAX_ROW_COUNT = 3;

export function RecentBatches({ productId, onShowAll }: { productId: string; onShowAll(): void }): ReactNode {
  const batchesQuery = useProductBatches(productId);
  const batches = batchesQuery.data;
  if (!batches) return <QueryFallback isCompact queries={[batchesQuery]} />;

  const showAllAction = { label: `Show all ${batches.length}`, onPress: onShowAll };
  return (
    <>
      <SectionHeader title="Batches" action={batches.length > MAX_ROW_COUNT ? showAllAction : undefined} />
      <RowGroup>
        {batches.length === 0 && (
          <Row
            icon="barcode-outline"
            title="Not used yet"
            titleColor="secondaryText"
            subtitle="Enter the batch number in a visit report to see here who received it."
            maxLineCount={0}
          />
        )}
        {batches.slice(0, MAX_ROW_COUNT).map((productBatch) => (
          <BatchRow key={productBatch.id} productId={productId} productBatch={productBatch} />
        ))}
      </RowGroup>
    </>
  );
}
