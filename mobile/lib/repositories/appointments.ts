import { isSameDay } from 'date-fns';
import type { Appointment } from '../../types/records';
import type { Database } from '../database/database';
import { createRecord, createRecords, updateRecord } from '../database/writeRecords';
import { listOccurrenceStarts, type Booking } from '../domain/booking';
import { getMinuteOfDay } from '../domain/slots';

async function findOrCreateClientId(database: Database, client: Booking['client']): Promise<string> {
  if ('id' in client) return client.id;
  const emptyProfile = { birthDate: null, skinType: null, allergies: '', contraindications: '', notes: '' };
  return createRecord(database, 'client', { ...client, ...emptyProfile });
}

/** Creates one appointment per occurrence, and the client if she is new. */
export function createBooking(database: Database, { client, start, recurrence, ...fields }: Booking): Promise<void> {
  return database.runTransaction(async (database) => {
    const clientId = await findOrCreateClientId(database, client);
    const seriesId = recurrence ? database.createId() : null;
    const appointments = listOccurrenceStarts(start, recurrence).map((occurrenceStart) => ({
      ...fields,
      clientId,
      seriesId,
      start: occurrenceStart.toISOString(),
      status: 'scheduled' as const,
    }));
    await createRecords(database, 'appointment', appointments);
  });
}

/** Clears the reminder mark, because the reminder named the previous time. */
export function rescheduleAppointment(database: Database, appointmentId: string, start: Date): Promise<void> {
  return updateRecord(database, 'appointment', appointmentId, { start: start.toISOString(), remindedAt: null });
}

/** The form holds neither seconds nor which occurrence of a repeated hour is meant, so instants cannot be compared. */
function isSameWallClockTime(date: Date, otherDate: Date): boolean {
  return isSameDay(date, otherDate) && getMinuteOfDay(date) === getMinuteOfDay(otherDate);
}

/** `appointment` is the record as it was when the form opened. */
export function updateBooking(database: Database, appointment: Appointment, booking: Booking): Promise<void> {
  const { client, start, procedureIds, durationMin, price, note } = booking;
  return database.runTransaction(async (database) => {
    const clientId = await findOrCreateClientId(database, client);
    const remindedAt = clientId === appointment.clientId ? appointment.remindedAt : null;
    const values = { clientId, procedureIds, durationMin, price, note, remindedAt };
    await updateRecord(database, 'appointment', appointment.id, values, appointment);
    if (!isSameWallClockTime(start, new Date(appointment.start))) {
      await rescheduleAppointment(database, appointment.id, start);
    }
  });
}
