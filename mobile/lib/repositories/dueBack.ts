import type { Database } from '../database/database';
import { getDeviceTimestamp, updateRecord } from '../database/writeRecords';
import { collectDueBack, type DueBackByClientId, type RepeatableTreatment } from '../domain/dueBack';

/**
 * The clients who are past a repeat interval, and were neither booked nor dismissed since their last visit. A booking
 * that awaits its report counts. A procedure stops counting once the client has visited after its due date without it.
 */
export async function getDueBack(database: Database, today: Date): Promise<DueBackByClientId> {
  // CROSS JOIN fixes the join order, and the bound on report.date limits the index scan to each client's last visits.
  const treatments = await database.getAll<RepeatableTreatment>(
    `WITH bookings AS MATERIALIZED (
       SELECT clientId, max(start) AS lastStart
       FROM appointments INDEXED BY scheduledAppointmentsByStart
       WHERE status = 'scheduled' AND deletedAt IS NULL
       GROUP BY clientId
     ),
     activeClients AS MATERIALIZED (
       SELECT
         id,
         dueBackDismissedAt,
         coalesce(bookings.lastStart, '') AS lastBookedAt,
         (SELECT max(date) FROM visitReports WHERE clientId = clients.id AND deletedAt IS NULL) AS lastVisitAt
       FROM clients
       LEFT JOIN bookings ON bookings.clientId = clients.id
       WHERE deletedAt IS NULL
     )
     SELECT
       client.id AS clientId,
       procedure.id AS procedureId,
       procedure.name AS procedureName,
       procedure.repeatIntervalDays,
       max(report.date) AS performedAt
     FROM activeClients AS client
     CROSS JOIN visitReports AS report ON report.clientId = client.id AND report.deletedAt IS NULL
     CROSS JOIN json_each(report.procedureIds) AS performed
     CROSS JOIN procedures AS procedure ON procedure.id = performed.value AND procedure.deletedAt IS NULL
     WHERE coalesce(client.dueBackDismissedAt, '') < client.lastVisitAt
       AND client.lastBookedAt < client.lastVisitAt
       AND report.date > date(julianday(client.lastVisitAt) - (SELECT max(repeatIntervalDays) FROM procedures))
       AND julianday(report.date) + procedure.repeatIntervalDays > julianday(client.lastVisitAt)
     GROUP BY client.id, procedure.id`,
  );
  return collectDueBack(treatments, today);
}

/** A dismissal lasts until the client's next visit. It uses the device's clock, as the dates of visits do. */
export function setDueBackDismissed(database: Database, clientId: string, isDismissed: boolean): Promise<void> {
  const dueBackDismissedAt = isDismissed ? getDeviceTimestamp(database) : null;
  return updateRecord(database, 'client', clientId, { dueBackDismissedAt });
}
