import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormatters } from '../../contexts/SettingsContext';
import { useDatabaseAction } from '../../hooks/useDatabaseAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useEditorForm } from '../../hooks/useEditorForm';
import { convertToCalendarDate, formatShortDate, parseCalendarDate } from '../../lib/domain/dates';
import { TRANSACTION_TYPE_LABELS } from '../../lib/domain/finance';
import { PAYMENT_METHOD_LABELS } from '../../lib/domain/labels';
import { transactionSchema } from '../../lib/forms/transactionSchema';
import { saveTransaction } from '../../lib/repositories/transactions';
import { showToast } from '../../lib/stores/toastStore';
import type { Transaction } from '../../types/records';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/Field';
import { FieldRow } from '../ui/FieldRow';
import { FormAmountField } from '../ui/FormAmountField';
import { FormControl } from '../ui/FormControl';
import { FormLayout } from '../ui/FormLayout';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CategorySuggestions } from './CategorySuggestions';

interface TransactionFormProps {
  /** Null creates a transaction. */
  transaction: Transaction | null;
  onSaved(): void;
}

export function TransactionForm({ transaction, onSaved }: TransactionFormProps): ReactNode {
  const [initialTransaction] = useState(transaction);
  const { formatAmountInput } = useFormatters();
  const storeTransaction = useDatabaseAction(saveTransaction);

  const { form, hasUnsavedChanges, isSaving, submitForm } = useEditorForm({
    schema: transactionSchema,
    defaultValues: {
      type: transaction?.type ?? 'expense',
      amount: formatAmountInput(transaction?.amount ?? null),
      date: transaction?.date ?? convertToCalendarDate(new Date()),
      category: transaction?.category ?? '',
      method: transaction?.method ?? 'card',
      note: transaction?.note ?? '',
    },
    async saveValues(input) {
      await storeTransaction(input, initialTransaction);
      // The date can lie outside the period that Finance shows.
      showToast({
        message: `${TRANSACTION_TYPE_LABELS[input.type]} saved for ${formatShortDate(parseCalendarDate(input.date))}`,
      });
    },
    onSaved,
  });
  useDiscardConfirmation(hasUnsavedChanges);

  const { control } = form;
  const [type, category] = useWatch({ control, name: ['type', 'category'] });

  return (
    <FormLayout footer={<Button label={`Save ${type}`} isLoading={isSaving} onPress={submitForm} />}>
      <FormControl control={control} name="type">
        {(field) => <SegmentedControl label="Type" options={TRANSACTION_TYPE_LABELS} {...field} />}
      </FormControl>
      <FieldRow>
        <FormAmountField control={control} name="amount" label="Amount" autoFocus={!transaction} />
        <FormControl control={control} name="date">
          {(field) => <DateField label="Date" formatDate={formatShortDate} {...field} />}
        </FormControl>
      </FieldRow>
      <FormTextField control={control} name="category" label="Category" placeholder="Choose one, or type your own" />
      <CategorySuggestions
        type={type}
        category={category}
        onSelect={(suggestion) => form.setValue('category', suggestion, { shouldDirty: true, shouldValidate: true })}
      />
      <Field label="Payment method">
        <FormControl control={control} name="method">
          {(field) => <SegmentedControl label="Payment method" options={PAYMENT_METHOD_LABELS} {...field} />}
        </FormControl>
      </Field>
      <FormTextField control={control} name="note" label="Note" placeholder="What was it for?" multiline />
    </FormLayout>
  );
}
