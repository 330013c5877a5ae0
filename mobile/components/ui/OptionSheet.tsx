import type { ReactNode } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { RowGroup } from './RowGroup';
import { SelectableRow } from './SelectableRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value extends string> {
  title: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** One choice among a few fixed options. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const sheet = useSheet(onClose);

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    sheet.closeSheet();
  }

  return (
    <Sheet controller={sheet} title={title}>
      <RowGroup>
        {(Object.keys(options) as Value[]).map((optionValue) => (
          <SelectableRow
            key={optionValue}
            role="radio"
            title={options[optionValue]}
            isSelected={optionValue === value}
            onPress={() => selectValue(optionValue)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
