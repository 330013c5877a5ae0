import type { ReactNode } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFormatters } from '../../contexts/SettingsContext';
import { convertToTimeOfDay, parseTimeOfDay } from '../../lib/domain/dates';
import { Field, type FieldProps } from './Field';
import { ValueBox } from './ValueBox';

interface TimeFieldProps extends FieldProps {
  /** "HH:mm" */
  value: string;
  onChange(timeOfDay: string): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const { DateTimeInput } = useAdapters();
  const valueText = useFormatters().formatTimeOfDay(value);
  return (
    <Field {...fieldProps}>
      <DateTimeInput
        mode="time"
        label={fieldProps.label}
        value={parseTimeOfDay(value)}
        valueText={valueText}
        onChange={(selectedTime) => onChange(convertToTimeOfDay(selectedTime))}
      >
        <ValueBox icon="time-outline" valueText={valueText} hasError={Boolean(fieldProps.error)} />
      </DateTimeInput>
    </Field>
  );
}
