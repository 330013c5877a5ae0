import type { DateTimeInputProps } from '@dermafolio/mobile/lib/adapters/dateTimeInput';
import {
  convertToCalendarDate,
  convertToTimeOfDay,
  parseCalendarDate,
  parseTimeOfDay,
} from '@dermafolio/mobile/lib/domain/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Covers the styled field with a transparent HTML input. */
export function BrowserDateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  children,
}: DateTimeInputProps): ReactNode {
  const formatValue = mode === 'date' ? convertToCalendarDate : convertToTimeOfDay;
  const parseValue = mode === 'date' ? parseCalendarDate : parseTimeOfDay;
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={formatValue(value)}
        min={minimumDate && formatValue(minimumDate)}
        max={maximumDate ? formatValue(maximumDate) : '9999-12-31'}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(parseValue(event.target.value))}
        style={{ position: 'absolute', width: '100%', height: '100%', boxSizing: 'border-box', opacity: 0 }}
      />
    </View>
  );
}
