import { startOfYear, subYears } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { formatFullDate, parseCalendarDate } from '../../lib/domain/dates';
import { MIN_BIRTH_DATE } from '../../lib/forms/clientForm';
import { spacing } from '../../lib/theme/tokens';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

const LABEL = 'Birth date';
/** The empty picker opens this many years ago, to shorten the scrolling. */
const TYPICAL_AGE = 35;

interface BirthDateFieldProps {
  value: string | null;
  error?: string;
  onChange(birthDate: string | null): void;
}

export function BirthDateField({ value, error, onChange }: BirthDateFieldProps): ReactNode {
  const today = useStartOfToday();
  return (
    <Field label={LABEL} error={error}>
      <View style={styles.container}>
        <DateField
          label={LABEL}
          isLabelHidden
          value={value}
          defaultDate={startOfYear(subYears(today, TYPICAL_AGE))}
          minimumDate={parseCalendarDate(MIN_BIRTH_DATE)}
          maximumDate={today}
          formatDate={formatFullDate}
          onChange={onChange}
        />
        {value !== null && (
          <View style={styles.clearButton}>
            <IconButton icon="close" label="Clear birth date" variant="plain" onPress={() => onChange(null)} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  clearButton: { position: 'absolute', right: spacing.xxs },
});
