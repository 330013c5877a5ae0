import { useState, type ReactNode } from 'react';
import { useProductCatalog } from '../../hooks/useCatalog';
import { formatItemName } from '../../lib/domain/catalog';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { ProductPickerSheet } from './ProductPickerSheet';

interface TypicalProductsFieldProps {
  value: string[];
  onChange(productIds: string[]): void;
}

export function TypicalProductsField({ value: productIds, onChange }: TypicalProductsFieldProps): ReactNode {
  const { data: catalog } = useProductCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function renderProductChip(productId: string): ReactNode {
    const name = formatItemName(catalog?.itemsById[productId]);
    return (
      <Chip
        key={productId}
        label={name}
        accessibilityLabel={`Remove ${name}`}
        icon="close"
        isSelected
        onPress={() => onChange(productIds.filter((id) => id !== productId))}
      />
    );
  }

  return (
    <Field label="Typical products" hint="Added to the visit report when you do this procedure.">
      <ChipGroup>
        {catalog && productIds.map(renderProductChip)}
        <Chip label="Add products" icon="add" onPress={() => setIsPickerOpen(true)} />
      </ChipGroup>
      {isPickerOpen && (
        <ProductPickerSheet
          selectedIds={productIds}
          onChange={(ids) => onChange(ids)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
