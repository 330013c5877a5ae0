import { startOfDay } from 'date-fns';
import type { Database } from '../database/database';
import { getDeviceTimestamp, updateRecord } from '../database/writeRecords';
import { collectDueBack, type DueBackByClientId, type RepeatableTreatment } from '../domain/dueBack';

/**
 * The clients who are past a repeat interval, have nothing scheduled from `today` on, and were not dismissed since
 * their last visit. A procedure stops counting once the client has visited after its due date without having it.
 */
export async function getDueBack(database: Database, today: Date): Promise<DueBackByClientId> {
  // CROSS JOIN fixes the join order, and the bound on report.date limits the index scan to each client's last visits.
  const treatments = await database.getAll<RepeatableTreatment>(
    `WITH unbookedClients AS MATERIALIZED (
       SELECT
         id,
         dueBackDismissedAt,
         (SELECT max(date) FROM visitReports WHERE clientId = clients.id AND deletedAt IS NULL) AS lastVisitAt
       FROM clients
       WHERE deletedAt IS NULL
         AND id NOT IN (SELECT clientId FROM appointments WHERE status = 'scheduled' AND deletedAt IS NULL AND start >= ?)
     )
     SELECT
       client.id AS clientId,
       procedure.id AS procedureId,
       procedure.name AS procedureName,
       procedure.repeatIntervalDays,
       max(report.date) AS performedAt
     FROM unbookedClients AS client
     CROSS JOIN visitReports AS report ON report.clientId = client.id AND report.deletedAt IS NULL
     CROSS JOIN json_each(report.procedureIds) AS performed
     CROSS JOIN procedures AS procedure ON procedure.id = performed.value AND procedure.deletedAt IS NULL
     WHERE coalesce(client.dueBackDismissedAt, '') < client.lastVisitAt
       AND report.date > date(julianday(client.lastVisitAt) - (SELECT max(repeatIntervalDays) FROM procedures))
       AND julianday(report.date) + procedure.repeatIntervalDays > julianday(client.lastVisitAt)
     GROUP BY client.id, procedure.id`,
    [startOfDay(today).toISOString()],
  );
  return collectDueBack(treatments, today);
}

/** A dismissal lasts until the client's next visit. It uses the device's clock, as the dates of visits do. */
export function setDueBackDismissed(database: Database, clientId: string, isDismissed: boolean): Promise<void> {
  const dueBackDismissedAt = isDismissed ? getDeviceTimestamp(database) : null;
  return updateRecord(database, 'client', clientId, { dueBackDismissedAt });
}
