import { useMemo, useState, type ReactNode } from 'react';
import { CURRENCIES, type Currency } from '../../lib/domain/currencies';
import type { SearchFields } from '../../lib/domain/search';
import { PickerSheet } from '../ui/PickerSheet';

interface CurrencyPickerSheetProps {
  currencyCode: string;
  onSelect(currencyCode: string): void;
  onClose(): void;
}

function getCurrencySearchFields({ id, name }: Currency): SearchFields {
  return { text: `${id} ${name}` };
}

export function CurrencyPickerSheet({ currencyCode, onSelect, onClose }: CurrencyPickerSheetProps): ReactNode {
  const [initialCode] = useState(currencyCode);
  const currencies = useMemo(
    () => [...CURRENCIES.filter(({ id }) => id === initialCode), ...CURRENCIES.filter(({ id }) => id !== initialCode)],
    [initialCode],
  );
  return (
    <PickerSheet
      title="Currency"
      searchPlaceholder="Search currencies"
      items={currencies}
      getSearchFields={getCurrencySearchFields}
      getSubtitle={(currency) => currency.id}
      selectionMode="single"
      selectedIds={[currencyCode]}
      onPressItem={(currency) => onSelect(currency.id)}
      onClose={onClose}
    />
  );
}
