import type { ReactNode } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { convertToCalendarDate, formatWeekdayDate, parseCalendarDate } from '../../lib/domain/dates';
import { Field, type FieldProps } from './Field';
import { ValueBox } from './ValueBox';

interface DateFieldProps extends FieldProps {
  /** A calendar date, "yyyy-MM-dd". */
  value: string | null;
  onChange(calendarDate: string): void;
  /** The date that the picker opens at while `value` is null. Defaults to today. */
  defaultDate?: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  formatDate?(date: Date): string;
}

const PLACEHOLDER = 'Not set';

export function DateField(props: DateFieldProps): ReactNode {
  const {
    value,
    onChange,
    defaultDate,
    minimumDate,
    maximumDate,
    formatDate = formatWeekdayDate,
    ...fieldProps
  } = props;
  const { DateTimeInput } = useAdapters();
  const date = value === null ? null : parseCalendarDate(value);
  const valueText = date && formatDate(date);
  return (
    <Field {...fieldProps}>
      <DateTimeInput
        mode="date"
        label={fieldProps.label}
        value={date ?? defaultDate ?? new Date()}
        valueText={valueText ?? PLACEHOLDER}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={(selectedDate) => onChange(convertToCalendarDate(selectedDate))}
      >
        <ValueBox
          icon="calendar-outline"
          valueText={valueText}
          placeholder={PLACEHOLDER}
          hasError={Boolean(fieldProps.error)}
        />
      </DateTimeInput>
    </Field>
  );
}
