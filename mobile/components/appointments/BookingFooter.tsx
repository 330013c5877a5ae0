import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import { useBookingTime, type AppointmentForm } from '../../hooks/useAppointmentForm';
import { getAppointmentInterval } from '../../lib/domain/intervals';
import { amountSchema } from '../../lib/forms/fieldSchemas';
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
  const price = amountSchema.safeParse(useWatch({ control: form.control, name: 'price' })).data;
  const bookingTime = useBookingTime(form);
  const interval = bookingTime && getAppointmentInterval(bookingTime);
  return (
    <View style={styles.footer}>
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
  totals: { flexGrow: 1 },
  button: { flexGrow: 1 },
});
