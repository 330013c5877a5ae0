import type { ReactNode } from 'react';
import type { TransactionType } from '../../lib/domain/finance';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface TransactionTypeFilterProps {
  /** Undefined shows both types. */
  type: TransactionType | undefined;
  onChange(type: TransactionType | undefined): void;
}

export function TransactionTypeFilter({ type, onChange }: TransactionTypeFilterProps): ReactNode {
  return (
    <>
      <SectionHeader title="Transactions" />
      <ChipGroup role="radiogroup" aria-label="Transaction type">
        <Chip role="radio" label="All" isSelected={type === undefined} onPress={() => onChange(undefined)} />
        <Chip role="radio" label="Income" isSelected={type === 'income'} onPress={() => onChange('income')} />
        <Chip role="radio" label="Expenses" isSelected={type === 'expense'} onPress={() => onChange('expense')} />
      </ChipGroup>
    </>
  );
}
