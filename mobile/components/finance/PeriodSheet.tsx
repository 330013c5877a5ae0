import { endOfQuarter, endOfYear, startOfQuarter, startOfYear } from 'date-fns';
import type { ReactNode } from 'react';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSheet } from '../../hooks/useSheet';
import { formatFullDate, parseCalendarDate } from '../../lib/domain/dates';
import { createPeriod, getMonthPeriod, shiftPeriod, type Period } from '../../lib/domain/period';
import { periodFormSchema } from '../../lib/forms/periodForm';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/DateField';
import { FieldRow } from '../ui/FieldRow';
import { FormControl } from '../ui/FormControl';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';

interface PeriodSheetProps {
  period: Period;
  today: string;
  onChange(period: Period): void;
  onClose(): void;
}

function listPresets(today: Date): { label: string; preset: Period }[] {
  const currentPeriods = {
    month: getMonthPeriod(today),
    quarter: createPeriod(startOfQuarter(today), endOfQuarter(today)),
    year: createPeriod(startOfYear(today), endOfYear(today)),
  };
  return Object.entries(currentPeriods).flatMap(([unit, currentPeriod]) => [
    { label: `This ${unit}`, preset: currentPeriod },
    { label: `Last ${unit}`, preset: shiftPeriod(currentPeriod, -1) },
  ]);
}

export function PeriodSheet({ period, today, onChange, onClose }: PeriodSheetProps): ReactNode {
  const sheet = useSheet(onClose);

  async function selectPeriod(selectedPeriod: Period): Promise<void> {
    onChange(selectedPeriod);
    sheet.closeSheet();
  }

  const { form, submitForm } = useEditorForm({
    schema: periodFormSchema,
    defaultValues: period,
    saveValues: selectPeriod,
  });

  return (
    <Sheet controller={sheet} title="Period" footer={<Button label="Show this range" onPress={submitForm} />}>
      <ChipGroup role="radiogroup" aria-label="Common periods">
        {listPresets(parseCalendarDate(today)).map(({ label, preset }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={preset.startDate === period.startDate && preset.endDate === period.endDate}
            onPress={() => selectPeriod(preset)}
          />
        ))}
      </ChipGroup>
      <SectionHeader title="Custom range" />
      <FieldRow>
        <FormControl control={form.control} name="startDate">
          {(field) => <DateField label="From" formatDate={formatFullDate} {...field} />}
        </FormControl>
        <FormControl control={form.control} name="endDate">
          {(field) => <DateField label="To" formatDate={formatFullDate} {...field} />}
        </FormControl>
      </FieldRow>
    </Sheet>
  );
}
