import type { ReactNode } from 'react';
import { useAppointmentForm, type AppointmentFormOptions } from '../../hooks/useAppointmentForm';
import type { SheetController } from '../../hooks/useSheet';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { SheetScrollView } from '../ui/SheetScrollView';
import { BookingClientField } from './BookingClientField';
import { BookingFooter } from './BookingFooter';
import { BookingProceduresField } from './BookingProceduresField';
import { BookingTimeFields } from './BookingTimeFields';
import { ConflictBanner } from './ConflictBanner';
import { RecurrenceFields } from './RecurrenceFields';
import { TakeTimeOffButton } from './TakeTimeOffButton';

interface AppointmentFormSheetProps extends AppointmentFormOptions {
  sheet: SheetController;
}

export function AppointmentFormSheet({ sheet, ...options }: AppointmentFormSheetProps): ReactNode {
  const { appointment, prefill, catalog } = options;
  const { form, hasUnsavedChanges, isSaving, submitForm, selectProcedures, markFieldEdited } =
    useAppointmentForm(options);

  return (
    <Sheet
      controller={sheet}
      title={appointment ? 'Edit appointment' : 'New appointment'}
      size="full"
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<BookingFooter form={form} isSaving={isSaving} onSave={submitForm} />}
    >
      <SheetScrollView>
        <BookingClientField form={form} />
        <BookingProceduresField form={form} catalog={catalog} onChange={selectProcedures} />
        <BookingTimeFields form={form} onEditField={markFieldEdited} />
        {/* After the save, a new appointment would overlap itself. */}
        {!sheet.isClosing && <ConflictBanner form={form} excludedId={appointment?.id} />}
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          isLabelHidden
          placeholder="Add a note"
          multiline
        />
        {!appointment && <RecurrenceFields form={form} />}
        {prefill.start && <TakeTimeOffButton form={form} onSaved={sheet.closeSheet} />}
      </SheetScrollView>
    </Sheet>
  );
}
