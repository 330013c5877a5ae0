import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatBatchName } from '../../lib/domain/catalog';
import { formatShortDate } from '../../lib/domain/dates';
import { formatCount, joinDetails } from '../../lib/domain/labels';
import type { ProductBatch } from '../../lib/repositories/productBatches';
import { Row } from '../ui/Row';

export function BatchRow({ productId, productBatch }: { productId: string; productBatch: ProductBatch }): ReactNode {
  const navigation = useNavigation();
  const { id: batchId, batch, clientCount, lastUsedAt } = productBatch;
  return (
    <Row
      icon="barcode-outline"
      title={formatBatchName(batch)}
      subtitle={joinDetails(formatCount(clientCount, 'client'), `last used ${formatShortDate(new Date(lastUsedAt))}`)}
      hasChevron
      onPress={() => navigation.navigate('BatchClients', { productId, batchId, batch })}
    />
  );
}
