import { subMinutes } from 'date-fns';
import type { PracticeSettings, TimeOff } from '../../types/records';
import type { Database } from '../database/database';
import { listOccurrenceStarts, type BookingTime } from '../domain/booking';
import { findConflicts, type Conflict } from '../domain/conflicts';
import { getAppointmentInterval, type TimeInterval } from '../domain/intervals';
import { NOT_DOWNLOADED_LABEL } from '../domain/labels';
import { MAX_APPOINTMENT_DURATION_MIN } from '../domain/limits';
import type { AppointmentSummary, Schedule } from '../domain/schedule';
import { HEALTH_WARNING_CONDITION } from './clientSummaries';

const SELECT_APPOINTMENT_SUMMARIES = `
  SELECT
    appointment.id,
    appointment.clientId,
    appointment.procedureIds,
    appointment.start,
    appointment.durationMin,
    appointment.price,
    appointment.status,
    appointment.remindedAt,
    coalesce(client.name, '${NOT_DOWNLOADED_LABEL}') AS clientName,
    client.phone AS clientPhone,
    ${HEALTH_WARNING_CONDITION} AS hasHealthWarning
  FROM appointments AS appointment
  LEFT JOIN clients AS client ON client.id = appointment.clientId`;

const APPOINTMENT_END_SECONDS = 'unixepoch(appointment.start) + 60 * appointment.durationMin';

function listAppointments(database: Database, { start, end }: TimeInterval): Promise<AppointmentSummary[]> {
  // The lower bound lets the index on `start` find the appointments that began before the interval.
  const earliestStart = subMinutes(start, MAX_APPOINTMENT_DURATION_MIN);
  return database.getAll(
    `${SELECT_APPOINTMENT_SUMMARIES}
     WHERE appointment.start > ?
       AND appointment.start < ?
       AND ${APPOINTMENT_END_SECONDS} > unixepoch(?)
       AND appointment.deletedAt IS NULL
     ORDER BY appointment.start, appointment.createdAt`,
    [earliestStart.toISOString(), end.toISOString(), start.toISOString()],
  );
}

function listTimeOff(database: Database, { start, end }: TimeInterval): Promise<TimeOff[]> {
  // Sync merges the two bounds independently, so a row can end before it starts.
  return database.getAll(
    `SELECT *
     FROM timeOff
     WHERE "end" > ?
       AND start < ?
       AND start < "end"
       AND deletedAt IS NULL
     ORDER BY start`,
    [start.toISOString(), end.toISOString()],
  );
}

export async function getSchedule(database: Database, interval: TimeInterval): Promise<Schedule> {
  return { appointments: await listAppointments(database, interval), timeOff: await listTimeOff(database, interval) };
}

export interface Occurrence {
  start: Date;
  conflicts: Conflict[];
}

/** Each occurrence of a booking with its conflicts. `excludedId` is the appointment that is being edited. */
export async function checkBooking(
  database: Database,
  { start, durationMin, recurrence }: BookingTime,
  settings: PracticeSettings,
  excludedId?: string,
): Promise<Occurrence[]> {
  const occurrences: Occurrence[] = [];
  for (const occurrenceStart of listOccurrenceStarts(start, recurrence)) {
    const interval = getAppointmentInterval({ start: occurrenceStart, durationMin });
    const schedule = await getSchedule(database, interval);
    occurrences.push({ start: occurrenceStart, conflicts: findConflicts(interval, schedule, settings, excludedId) });
  }
  return occurrences;
}

const REPORT_OVERDUE_CONDITION = `
  appointment.status = 'scheduled'
  AND appointment.deletedAt IS NULL
  AND appointment.start < ?1
  AND ${APPOINTMENT_END_SECONDS} <= unixepoch(?1)`;

/** The appointments that ended by `currentTime` and are still scheduled, latest first. */
export function listOverdueAppointments(database: Database, currentTime: Date): Promise<AppointmentSummary[]> {
  return database.getAll(
    `${SELECT_APPOINTMENT_SUMMARIES}
     WHERE ${REPORT_OVERDUE_CONDITION}
     ORDER BY appointment.start DESC`,
    [currentTime.toISOString()],
  );
}

export async function countOverdueAppointments(database: Database, currentTime: Date): Promise<number> {
  const row = await database.getFirst<{ overdueCount: number }>(
    `SELECT count(*) AS overdueCount
     FROM appointments AS appointment
     WHERE ${REPORT_OVERDUE_CONDITION}`,
    [currentTime.toISOString()],
  );
  return row?.overdueCount ?? 0;
}

/** The scheduled appointments that start within the interval. */
export function listScheduledAppointments(
  database: Database,
  { start, end }: TimeInterval,
): Promise<AppointmentSummary[]> {
  return database.getAll(
    `${SELECT_APPOINTMENT_SUMMARIES}
     WHERE appointment.start >= ?
       AND appointment.start < ?
       AND appointment.status = 'scheduled'
       AND appointment.deletedAt IS NULL
     ORDER BY appointment.start`,
    [start.toISOString(), end.toISOString()],
  );
}
