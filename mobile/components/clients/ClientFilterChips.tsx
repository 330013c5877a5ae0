import type { ReactNode } from 'react';
import { formatInteger, joinDetails } from '../../lib/domain/labels';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

export type ClientFilter = 'all' | 'dueBack' | 'birthdays';

interface ClientFilterChipsProps {
  value: ClientFilter;
  dueBackCount: number;
  birthdayCount: number;
  onChange(filter: ClientFilter): void;
}

export function ClientFilterChips({ value, dueBackCount, birthdayCount, onChange }: ClientFilterChipsProps): ReactNode {
  function renderChip(filter: ClientFilter, label: string, count = 0): ReactNode {
    return (
      <Chip
        role="radio"
        label={joinDetails(label, count > 0 && formatInteger(count))}
        isSelected={value === filter}
        onPress={() => onChange(filter)}
      />
    );
  }

  return (
    <ChipGroup role="radiogroup" aria-label="Filter clients">
      {renderChip('all', 'All')}
      {renderChip('dueBack', 'Due back', dueBackCount)}
      {renderChip('birthdays', 'Birthdays', birthdayCount)}
    </ChipGroup>
  );
}
