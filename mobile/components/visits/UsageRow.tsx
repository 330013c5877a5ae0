import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { formatBatchName, formatItemName } from '../../lib/domain/catalog';
import { getUsageUnit, type DraftUsage } from '../../lib/domain/reportDraft';
import type { Product } from '../../types/records';
import { Row, type RowProps } from '../ui/Row';
import { Text } from '../ui/Text';

interface UsageRowProps extends Pick<RowProps, 'onPress'> {
  usage: DraftUsage;
  product: Product | undefined;
}

export function UsageRow({ usage, product, onPress }: UsageRowProps): ReactNode {
  const { formatQuantity } = useFormatters();
  const { quantity, batch } = usage;
  const unit = getUsageUnit(usage, product);
  return (
    <Row
      onPress={onPress}
      title={formatItemName(product)}
      subtitle={batch ? formatBatchName(batch) : undefined}
      trailing={
        quantity === null ? (
          <Text variant="captionBold" color="link">
            Add quantity
          </Text>
        ) : (
          <Text variant="bodyBold" isTabular>
            {formatQuantity(quantity, unit)}
          </Text>
        )
      }
    />
  );
}
