import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormatters } from '../../contexts/SettingsContext';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function FormAmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  const { currencySymbol } = useFormatters();
  return <FormTextField inputMode="decimal" placeholder="0" suffix={currencySymbol} selectTextOnFocus {...props} />;
}
