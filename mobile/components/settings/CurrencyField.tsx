import { useState, type ReactNode } from 'react';
import { formatCurrencyName } from '../../lib/domain/currencies';
import { Field } from '../ui/Field';
import { Touchable } from '../ui/Touchable';
import { ValueBox } from '../ui/ValueBox';
import { CurrencyPickerSheet } from './CurrencyPickerSheet';

interface CurrencyFieldProps {
  value: string;
  onChange(currencyCode: string): void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currencyName = formatCurrencyName(value);
  return (
    <Field label="Currency">
      <Touchable aria-label={`Currency: ${currencyName}`} onPress={() => setIsPickerOpen(true)}>
        <ValueBox icon="cash-outline" valueText={currencyName} hasChevron />
      </Touchable>
      {isPickerOpen && (
        <CurrencyPickerSheet currencyCode={value} onSelect={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}
