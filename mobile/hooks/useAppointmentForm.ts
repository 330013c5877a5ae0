import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useSession } from '../contexts/SessionContext';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import { sumProcedures, type Booking, type BookingTime } from '../lib/domain/booking';
import { findActiveItems, findItems, type Catalog } from '../lib/domain/catalog';
import { convertToCalendarDate, convertToTimeOfDay } from '../lib/domain/dates';
import { appointmentFormSchema, type AppointmentFormValues } from '../lib/forms/appointmentForm';
import { createBooking, updateBooking } from '../lib/repositories/appointments';
import type { Appointment, Procedure } from '../types/records';
import { useConflictConfirmation } from './useBookingConflicts';
import { useEditorForm, type EditorForm } from './useEditorForm';

export interface AppointmentPrefill {
  clientId?: string;
  procedureIds?: string[];
  /** A tapped slot. */
  start?: Date;
  /** Without `start`, the appointment starts at the next free time from this day. Defaults to today. */
  day?: Date;
}

export interface AppointmentFormOptions {
  /** Null for a new appointment. */
  appointment: Appointment | null;
  prefill: AppointmentPrefill;
  catalog: Catalog<Procedure>;
  findFreeStart(durationMin: number): Date;
  onSaved(start: Date): void;
}

export type AppointmentForm = UseFormReturn<AppointmentFormValues, unknown, Booking>;

/** The fields that follow the selected procedures until the user edits them. */
export type DerivedField = 'start' | 'durationMin' | 'price';

interface AppointmentEditor extends EditorForm<AppointmentFormValues, Booking> {
  /** `createdProcedure` is a selected procedure that the catalog may not include yet. */
  selectProcedures(procedureIds: string[], createdProcedure?: Procedure): void;
  markFieldEdited(field: DerivedField): void;
}

function formatStartInput(start: Date): AppointmentFormValues['start'] {
  return { date: convertToCalendarDate(start), time: convertToTimeOfDay(start) };
}

export function useAppointmentForm(options: AppointmentFormOptions): AppointmentEditor {
  const { prefill, catalog, findFreeStart, onSaved } = options;
  const { database } = useSession();
  const { slotMinutes } = useSettings();
  const { formatAmountInput } = useFormatters();
  const confirmConflicts = useConflictConfirmation();
  const [appointment] = useState(options.appointment);

  function getTotals(procedures: Procedure[]): { durationMin: number; price: number } {
    return procedures.length > 0 ? sumProcedures(procedures) : { durationMin: slotMinutes, price: 0 };
  }

  const [defaultValues] = useState((): AppointmentFormValues => {
    const procedures = findActiveItems(catalog, prefill.procedureIds ?? []);
    const { durationMin, price } = appointment ?? getTotals(procedures);
    return {
      client: { isNew: false, id: appointment?.clientId ?? prefill.clientId ?? '', name: '', phone: '' },
      procedureIds: appointment?.procedureIds ?? procedures.map(({ id }) => id),
      start: formatStartInput(new Date(appointment?.start ?? prefill.start ?? findFreeStart(durationMin))),
      durationMin: String(durationMin),
      price: formatAmountInput(price),
      note: appointment?.note ?? '',
      recurrence: { isEnabled: false, intervalWeeks: '2', occurrenceCount: '4' },
    };
  });

  const [editedFields, setEditedFields] = useState((): Record<DerivedField, boolean> => {
    if (!appointment) return { start: prefill.start !== undefined, durationMin: false, price: false };
    // A stored value that differs from the Library's was agreed with the client, so it counts as edited.
    const { durationMin, price } = getTotals(findItems(catalog, appointment.procedureIds));
    return { start: true, durationMin: appointment.durationMin !== durationMin, price: appointment.price !== price };
  });

  async function confirmSave(booking: Booking): Promise<boolean> {
    if (!appointment) return confirmConflicts({ bookingTime: booking, actionLabel: 'Book' });
    if (appointment.status !== 'scheduled') return true;
    return confirmConflicts({ bookingTime: booking, excludedId: appointment.id, actionLabel: 'Save' });
  }

  async function saveValues(booking: Booking): Promise<Date> {
    await (appointment ? updateBooking(database, appointment, booking) : createBooking(database, booking));
    return booking.start;
  }

  const editor = useEditorForm<AppointmentFormValues, Booking, Date>({
    schema: appointmentFormSchema,
    defaultValues,
    confirmSave,
    saveValues,
    onSaved,
  });

  function selectProcedures(procedureIds: string[], createdProcedure?: Procedure): void {
    const { setValue } = editor.form;
    const existingProcedures = findItems(catalog, procedureIds).filter(({ id }) => id !== createdProcedure?.id);
    const { durationMin, price } = getTotals(existingProcedures.concat(createdProcedure ?? []));

    setValue('procedureIds', procedureIds, { shouldDirty: true, shouldValidate: procedureIds.length > 0 });
    if (!editedFields.price) setValue('price', formatAmountInput(price), { shouldValidate: true });
    if (editedFields.durationMin) return;
    setValue('durationMin', String(durationMin), { shouldValidate: true });
    if (!editedFields.start) setValue('start', formatStartInput(findFreeStart(durationMin)));
  }

  function markFieldEdited(field: DerivedField): void {
    if (!editedFields[field]) setEditedFields({ ...editedFields, [field]: true });
  }

  return { ...editor, selectProcedures, markFieldEdited };
}

/** The time that the form holds now: undefined while the duration is invalid, and without an invalid recurrence. */
export function useBookingTime({ control }: AppointmentForm): BookingTime | undefined {
  const [start, duration, recurrence] = useWatch({ control, name: ['start', 'durationMin', 'recurrence'] });
  const { shape } = appointmentFormSchema;
  const durationMin = shape.durationMin.safeParse(duration).data;
  if (durationMin === undefined) return undefined;
  return {
    start: shape.start.parse(start),
    durationMin,
    recurrence: shape.recurrence.safeParse(recurrence).data ?? null,
  };
}
