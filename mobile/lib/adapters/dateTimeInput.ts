import type { ReactNode } from 'react';

/** Opens the platform's date or time picker when `children` is pressed. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessible name, and the picker's title. */
  label: string;
  /** The value as `children` displays it, for screen readers. */
  valueText: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
  children: ReactNode;
}
