import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { UNIT_LABELS } from '../../lib/domain/labels';
import type { ProductFormInput, ProductFormOutput } from '../../lib/forms/productForm';
import { FieldRow } from '../ui/FieldRow';
import { FormAmountField } from '../ui/FormAmountField';
import { FormControl } from '../ui/FormControl';
import { FormTextField } from '../ui/FormTextField';
import { SelectField } from '../ui/SelectField';

interface ProductBasicFieldsProps {
  form: UseFormReturn<ProductFormInput, unknown, ProductFormOutput>;
}

export function ProductBasicFields({ form }: ProductBasicFieldsProps): ReactNode {
  return (
    <>
      <FormTextField control={form.control} name="name" label="Product name" autoCapitalize="sentences" />
      <FieldRow>
        <FormControl control={form.control} name="unit">
          {(field) => <SelectField label="Unit" options={UNIT_LABELS} {...field} />}
        </FormControl>
        <FormAmountField control={form.control} name="unitCost" label="Unit cost" placeholder="Optional" />
      </FieldRow>
    </>
  );
}
