import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext';
import type { ReportForm } from '../../hooks/useReportForm';
import { findItems, type Catalog } from '../../lib/domain/catalog';
import { buildDraftUsage, type DraftUsage } from '../../lib/domain/reportDraft';
import type { Client, Product } from '../../types/records';
import { ProductPickerSheet } from '../library/ProductPickerSheet';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { ProductWarningBanner } from './ProductWarningBanner';
import { UsageRow } from './UsageRow';
import { UsageSheet } from './UsageSheet';

interface ReportProductsSectionProps {
  form: ReportForm;
  client: Client;
  catalog: Catalog<Product>;
}

export function ReportProductsSection({ form, client, catalog }: ReportProductsSectionProps): ReactNode {
  const { createId } = useSession().database;
  const usages = useWatch({ control: form.control, name: 'usages' });
  /** The usages at the time the picker opened, so that reselecting a product restores its quantity. */
  const [usagesBeforePicker, setUsagesBeforePicker] = useState<DraftUsage[] | null>(null);
  const [editedUsage, setEditedUsage] = useState<DraftUsage | null>(null);
  const productIds = [...new Set(usages.map(({ productId }) => productId))];
  const openPicker = (): void => setUsagesBeforePicker(usages);
  const setUsages = (nextUsages: DraftUsage[]): void => form.setValue('usages', nextUsages);

  function listProductUsages(productId: string, createdProduct: Product | undefined): DraftUsage[] {
    const existingUsages = usagesBeforePicker?.filter((usage) => usage.productId === productId) ?? [];
    const product = catalog.itemsById[productId] ?? createdProduct;
    return existingUsages.length === 0 && product ? [buildDraftUsage(createId(), product)] : existingUsages;
  }

  const isEmpty = usages.length === 0;
  const addAction = { label: 'Add', accessibilityLabel: 'Add product', onPress: openPicker };
  return (
    <>
      <SectionHeader title="Products used" action={isEmpty ? undefined : addAction} />
      <ProductWarningBanner products={findItems(catalog, productIds)} client={client} />
      {isEmpty ? (
        <ChipGroup>
          <Chip icon="add" label="Add product" onPress={openPicker} />
        </ChipGroup>
      ) : (
        <RowGroup>
          {usages.map((usage) => (
            <UsageRow
              key={usage.id}
              usage={usage}
              product={catalog.itemsById[usage.productId]}
              onPress={() => setEditedUsage(usage)}
            />
          ))}
        </RowGroup>
      )}
      {usagesBeforePicker && (
        <ProductPickerSheet
          selectedIds={productIds}
          onChange={(ids, createdProduct) => setUsages(ids.flatMap((id) => listProductUsages(id, createdProduct)))}
          onClose={() => setUsagesBeforePicker(null)}
        />
      )}
      {editedUsage && (
        <UsageSheet
          usage={editedUsage}
          product={catalog.itemsById[editedUsage.productId]}
          client={client}
          onSave={(savedUsage) => setUsages(usages.map((usage) => (usage.id === savedUsage.id ? savedUsage : usage)))}
          onRemove={() => setUsages(usages.filter(({ id }) => id !== editedUsage.id))}
          onClose={() => setEditedUsage(null)}
        />
      )}
    </>
  );
}
