import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { TRANSACTION_TYPE_LABELS } from '../../lib/domain/finance';
import { PAYMENT_METHOD_LABELS } from '../../lib/domain/labels';
import type { TransactionInput } from '../../lib/forms/transactionForm';
import type { RecordFields } from '../../types/records';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/Field';
import { FormAmountField } from '../ui/FormAmountField';
import { FormControl } from '../ui/FormControl';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TransactionCategorySuggestions } from './TransactionCategorySuggestions';

interface TransactionFieldsProps {
  control: Control<TransactionInput, unknown, RecordFields<'transaction'>>;
  isNew: boolean;
}

export function TransactionFields({ control, isNew }: TransactionFieldsProps): ReactNode {
  const type = useWatch({ control, name: 'type' });
  return (
    <>
      <FormControl control={control} name="type">
        {(field) => <SegmentedControl label="Type" options={TRANSACTION_TYPE_LABELS} {...field} />}
      </FormControl>
      <FormAmountField control={control} name="amount" label="Amount" autoFocus={isNew} />
      <FormTextField control={control} name="category" label="Category" placeholder="Choose one, or type your own" />
      <FormControl control={control} name="category">
        {({ value, onChange }) => <TransactionCategorySuggestions type={type} category={value} onSelect={onChange} />}
      </FormControl>
      <FormControl control={control} name="date">
        {(field) => <DateField label="Date" {...field} />}
      </FormControl>
      <Field label="Payment method">
        <FormControl control={control} name="method">
          {(field) => <SegmentedControl label="Payment method" options={PAYMENT_METHOD_LABELS} {...field} />}
        </FormControl>
      </Field>
      <FormTextField control={control} name="note" label="Note" placeholder="What was it for?" multiline />
    </>
  );
}
