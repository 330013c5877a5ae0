import { useState, type ReactNode } from 'react';
import { useBookingTime, type AppointmentForm } from '../../hooks/useAppointmentForm';
import { getAppointmentInterval } from '../../lib/domain/intervals';
import { TimeOffEditorSheet } from '../schedule/TimeOffEditorSheet';
import { TextButton } from '../ui/TextButton';

/** Turns the time in the booking form into time off. */
export function TakeTimeOffButton({ form, onSaved }: { form: AppointmentForm; onSaved(): void }): ReactNode {
  const bookingTime = useBookingTime(form);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TextButton label="Take this time off instead" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <TimeOffEditorSheet
          initialInterval={bookingTime && getAppointmentInterval(bookingTime)}
          onSaved={onSaved}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
