import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSheet } from '../../hooks/useSheet';
import { useLastUsage } from '../../hooks/useVisitReports';
import { formatItemName } from '../../lib/domain/catalog';
import { UNIT_LABELS } from '../../lib/domain/labels';
import { changeUsageUnit, getUsageUnit, type DraftUsage } from '../../lib/domain/reportDraft';
import { usageFormSchema } from '../../lib/forms/reportForm';
import type { Client, Product, ProductUnit } from '../../types/records';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldRow } from '../ui/FieldRow';
import { FormControl } from '../ui/FormControl';
import { FormTextField } from '../ui/FormTextField';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';
import { ProductWarningBanner } from './ProductWarningBanner';

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface UsageSheetProps {
  usage: DraftUsage;
  product: Product | undefined;
  client: Client;
  onSave(usage: DraftUsage): void;
  onRemove(): void;
  onClose(): void;
}

export function UsageSheet({ usage, product, client, onSave, onRemove, onClose }: UsageSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const { formatDecimal, formatQuantity } = useFormatters();
  const { dose: lastDose, batch: lastBatch } = useLastUsage(usage.productId, client.id).data ?? {};
  const { form, hasUnsavedChanges, submitForm } = useEditorForm({
    schema: usageFormSchema,
    defaultValues: {
      quantity: formatDecimal(usage.quantity),
      unit: getUsageUnit(usage, product),
      batch: usage.batch ?? '',
    },
    saveValues: async ({ unit, ...values }) => onSave({ ...changeUsageUnit(usage, product, unit), ...values }),
    onSaved: sheet.closeSheet,
  });

  function applyDose(quantity: number, unit: ProductUnit): void {
    form.setValue('quantity', formatDecimal(quantity), USER_EDIT_OPTIONS);
    form.setValue('unit', unit, USER_EDIT_OPTIONS);
  }

  function removeUsage(): void {
    onRemove();
    sheet.closeSheet();
  }

  const lastUnit = getUsageUnit(lastDose ?? usage, product);
  const footer = (
    <FieldRow>
      <Button label="Remove" icon="trash-outline" variant="danger" onPress={removeUsage} />
      <Button label="Done" onPress={submitForm} />
    </FieldRow>
  );
  return (
    <Sheet controller={sheet} title={formatItemName(product)} hasUnsavedChanges={hasUnsavedChanges} footer={footer}>
      {product && <ProductWarningBanner products={[product]} client={client} />}
      <FieldRow>
        <FormTextField control={form.control} name="quantity" label="Quantity" inputMode="decimal" selectTextOnFocus />
        <FormControl control={form.control} name="unit">
          {(field) => <SelectField label="Unit" options={UNIT_LABELS} {...field} />}
        </FormControl>
      </FieldRow>
      {lastDose && (
        <ChipGroup>
          <Chip
            icon="time-outline"
            label={`Last time: ${formatQuantity(lastDose.quantity, lastUnit)}`}
            onPress={() => applyDose(lastDose.quantity, lastUnit)}
          />
        </ChipGroup>
      )}
      <FormTextField
        control={form.control}
        name="batch"
        label="Batch number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {typeof lastBatch === 'string' && (
        <ChipGroup>
          <Chip
            icon="time-outline"
            label={`Last batch: ${lastBatch}`}
            onPress={() => form.setValue('batch', lastBatch, USER_EDIT_OPTIONS)}
          />
        </ChipGroup>
      )}
    </Sheet>
  );
}
