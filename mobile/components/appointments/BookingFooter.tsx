import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import { useBookingTime, type AppointmentForm } from '../../hooks/useAppointmentForm';
import { getAppointmentInterval } from '../../lib/domain/intervals';
import { appointmentFormSchema } from '../../lib/forms/appointmentForm';
import { spacing } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface BookingFooterProps {
  form: AppointmentForm;
  isSaving: boolean;
  onSave(): void;
}

export function BookingFooter({ form, isSaving, onSave }: BookingFooterProps): ReactNode {
  const { formatMoney, formatTimeRange } = useFormatters();
  const values = useWatch({ control: form.control });
  const price = appointmentFormSchema.shape.price.safeParse(values.price).data;
  const bookingTime = useBookingTime(form);
  const interval = bookingTime && getAppointmentInterval(bookingTime);
  const { isSubmitted } = useFormState({ control: form.control });
  const hasErrors = isSubmitted && !appointmentFormSchema.safeParse(values).success;
  return (
    <View style={styles.footer}>
      {/* The invalid field can be scrolled out of view. */}
      {hasErrors && (
        <Text variant="caption" color="danger" style={styles.errorNotice}>
          Check the marked details above.
        </Text>
      )}
      <View style={styles.totals}>
        <Text variant="subheading" isTabular>
          {price === undefined ? '–' : formatMoney(price)}
        </Text>
        <Text variant="caption" color="secondaryText" isTabular>
          {interval ? formatTimeRange(interval.start, interval.end) : '–'}
        </Text>
      </View>
      <Button label="Save appointment" isLoading={isSaving} onPress={onSave} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  errorNotice: { width: '100%' },
  totals: { flexGrow: 1 },
  button: { flexGrow: 1 },
});
