import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import { describeProduct } from '../../lib/domain/catalog';
import type { Product } from '../../types/records';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function ProductRow({ product, onOpen }: { product: Product; onOpen(productId: string): void }): ReactNode {
  const { formatUnitCost } = useFormatters();
  const unitCost = product.unitCost !== null && (
    <View style={styles.unitCost}>
      <Text variant="bodyBold" isTabular>
        {formatUnitCost(product.unitCost)}
      </Text>
      <Text variant="caption" color="secondaryText">
        per {product.unit}
      </Text>
    </View>
  );
  return (
    <Row
      leading={<IconTile icon="flask-outline" color="info" />}
      title={product.name}
      subtitle={describeProduct(product)}
      trailing={unitCost}
      hasChevron={!unitCost}
      onPress={() => onOpen(product.id)}
    />
  );
}

const styles = StyleSheet.create({
  unitCost: { alignItems: 'flex-end' },
});
