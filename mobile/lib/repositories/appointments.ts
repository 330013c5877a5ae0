import { isSameDay } from 'date-fns';
import type { Appointment, AppointmentStatus } from '../../types/records';
import type { Database } from '../database/database';
import { findRecords } from '../database/recordRows';
import { createRecord, createRecords, editRecords, getCurrentTimestamp, updateRecord } from '../database/writeRecords';
import { canChangeStatus } from '../domain/appointmentStatus';
import { listOccurrenceStarts, type Booking } from '../domain/booking';
import { getMinuteOfDay } from '../domain/slots';
import { findDraft, storeDraft } from './reportDrafts';

async function findOrCreateClientId(database: Database, client: Booking['client']): Promise<string> {
  if ('id' in client) return client.id;
  const emptyProfile = { birthDate: null, skinType: null, allergies: '', contraindications: '', notes: '' };
  return createRecord(database, 'client', { ...client, ...emptyProfile });
}

/** Creates one appointment per occurrence, and the client unless `client` has an id. */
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

async function reassignReportDraft(database: Database, appointmentId: string, clientId: string): Promise<void> {
  const draft = await findDraft(database, appointmentId);
  if (draft) await storeDraft(database, { ...draft, clientId });
}

/** `appointment` is the record as it was when the form opened. */
export function updateBooking(database: Database, appointment: Appointment, booking: Booking): Promise<void> {
  const { client, start, procedureIds, durationMin, price, note } = booking;
  return database.runTransaction(async (database) => {
    const clientId = await findOrCreateClientId(database, client);
    const remindedAt = clientId === appointment.clientId ? appointment.remindedAt : null;
    const values = { clientId, procedureIds, durationMin, price, note, remindedAt };
    await updateRecord(database, 'appointment', appointment.id, values, appointment);
    if (clientId !== appointment.clientId) await reassignReportDraft(database, appointment.id, clientId);
    if (!isSameWallClockTime(start, new Date(appointment.start))) {
      await rescheduleAppointment(database, appointment.id, start);
    }
  });
}

/** Skips the appointments for which the change is illegal, such as one that sync has completed meanwhile. */
export function changeAppointmentStatus(database: Database, ids: string[], status: AppointmentStatus): Promise<void> {
  return database.runTransaction(async (database) => {
    const appointments = await findRecords(database, 'appointment', ids);
    const edits = appointments
      .filter((appointment) => canChangeStatus(appointment.status, status))
      .map(({ id }) => ({ id, changes: { status } }));
    await editRecords(database, 'appointment', edits);
  });
}

/** The later, still scheduled appointments of the same series, except those that were given to another client. */
export async function listFollowingAppointmentIds(
  database: Database,
  { seriesId, clientId, start }: Appointment,
): Promise<string[]> {
  const rows = await database.getAll<{ id: string }>(
    `SELECT id
     FROM appointments
     WHERE seriesId = ?
       AND clientId = ?
       AND start > ?
       AND status = 'scheduled'
       AND deletedAt IS NULL
     ORDER BY start`,
    [seriesId, clientId, start],
  );
  return rows.map((row) => row.id);
}

export async function markAppointmentReminded(database: Database, appointmentId: string): Promise<void> {
  await updateRecord(database, 'appointment', appointmentId, { remindedAt: await getCurrentTimestamp(database) });
}
