import { startOfDay } from 'date-fns';
import type { Appointment, VisitReport } from '../../types/records';
import type { Database } from '../database/database';
import { sumAmounts } from '../domain/money';
import { collectSubtrees } from './recordHierarchy';

export type ClientVisit = Pick<VisitReport, 'id' | 'date' | 'procedureIds' | 'amountPaid'>;
export type UpcomingAppointment = Pick<Appointment, 'id' | 'start' | 'procedureIds'>;

export interface ClientHistory {
  /** Latest first. */
  visits: ClientVisit[];
  /** Scheduled from the start of today on, earliest first. */
  upcomingAppointments: UpcomingAppointment[];
  totalSpent: number;
  noShowCount: number;
}

/** What deleting a client removes. */
export interface ClientDeletionSummary {
  appointmentCount: number;
  reportCount: number;
  photoCount: number;
  totalSpent: number;
}

function listClientVisits(database: Database, clientId: string): Promise<ClientVisit[]> {
  return database.getAll(
    `SELECT id, date, procedureIds, amountPaid
     FROM visitReports
     WHERE clientId = ? AND deletedAt IS NULL
     ORDER BY date DESC`,
    [clientId],
  );
}

function sumPayments(visits: ClientVisit[]): number {
  return sumAmounts(visits.map((visit) => visit.amountPaid));
}

export async function getClientHistory(database: Database, clientId: string, today: Date): Promise<ClientHistory> {
  const visits = await listClientVisits(database, clientId);
  const appointments = await database.getAll<UpcomingAppointment & Pick<Appointment, 'status'>>(
    `SELECT id, start, procedureIds, status
     FROM appointments
     WHERE clientId = ?
       AND deletedAt IS NULL
       AND (status = 'no_show' OR (status = 'scheduled' AND start >= ?))
     ORDER BY start`,
    [clientId, startOfDay(today).toISOString()],
  );
  return {
    visits,
    upcomingAppointments: appointments.filter(({ status }) => status === 'scheduled'),
    totalSpent: sumPayments(visits),
    noShowCount: appointments.filter(({ status }) => status === 'no_show').length,
  };
}

export async function getClientDeletionSummary(database: Database, clientId: string): Promise<ClientDeletionSummary> {
  const idsByType = await collectSubtrees(database, 'client', [clientId]);
  return {
    appointmentCount: idsByType.get('appointment')?.length ?? 0,
    reportCount: idsByType.get('visitReport')?.length ?? 0,
    photoCount: idsByType.get('photo')?.length ?? 0,
    totalSpent: sumPayments(await listClientVisits(database, clientId)),
  };
}
