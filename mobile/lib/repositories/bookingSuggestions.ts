import type { Client } from '../../types/records';
import type { Database } from '../database/database';

const RECENT_CLIENT_COUNT = 7;
const POPULARITY_SAMPLE_SIZE = 200;

export type RecentClient = Pick<Client, 'id' | 'name'>;

/** The clients who came last before `currentTime`, then the newest of those who have not come yet. */
export function listRecentClients(database: Database, currentTime: Date): Promise<RecentClient[]> {
  // Only the first clients of each sort key are ranked. DISTINCT keeps the latest row because it scans the index.
  return database.getAll(
    `WITH
       lastBooked AS (
         SELECT DISTINCT clientId
         FROM appointments AS appointment INDEXED BY appointmentsByStart
         CROSS JOIN clients AS client ON client.id = clientId AND client.deletedAt IS NULL
         WHERE start <= ?1 AND appointment.deletedAt IS NULL
         ORDER BY start DESC
         LIMIT ?2
       ),
       lastVisited AS (
         SELECT DISTINCT clientId
         FROM visitReports AS report INDEXED BY visitReportsByDate
         CROSS JOIN clients AS client ON client.id = clientId AND client.deletedAt IS NULL
         WHERE report.deletedAt IS NULL
         ORDER BY date DESC
         LIMIT ?2
       ),
       lastCreated AS (SELECT id FROM clients WHERE deletedAt IS NULL ORDER BY createdAt DESC LIMIT ?2)
     SELECT id, name
     FROM clients AS client
     WHERE id IN lastBooked OR id IN lastVisited OR id IN lastCreated
     ORDER BY
       max(
         (SELECT coalesce(max(start), '') FROM appointments WHERE clientId = client.id AND start <= ?1 AND deletedAt IS NULL),
         (SELECT coalesce(max(date), '') FROM visitReports WHERE clientId = client.id AND deletedAt IS NULL)
       ) DESC,
       createdAt DESC,
       rowid
     LIMIT ?2`,
    [currentTime.toISOString(), RECENT_CLIENT_COUNT],
  );
}

/** The procedures of the client's last visit, or of the last booking when there is no visit. */
async function listLastProcedureIds(database: Database, clientId: string): Promise<string[]> {
  const lastVisit = await database.getFirst<{ procedureIds: string[] }>(
    `SELECT procedureIds, date, true AS isVisit
     FROM visitReports
     WHERE clientId = ? AND deletedAt IS NULL
     UNION ALL
     SELECT procedureIds, start, false
     FROM appointments
     WHERE clientId = ? AND deletedAt IS NULL
     ORDER BY isVisit DESC, date DESC
     LIMIT 1`,
    [clientId, clientId],
  );
  return lastVisit?.procedureIds ?? [];
}

async function listPopularProcedureIds(database: Database): Promise<string[]> {
  const rows = await database.getAll<{ id: string }>(
    `SELECT procedureId.value AS id
     FROM (SELECT procedureIds FROM appointments WHERE deletedAt IS NULL ORDER BY start DESC LIMIT ?) AS appointment
     JOIN json_each(appointment.procedureIds) AS procedureId
     GROUP BY procedureId.value
     ORDER BY count(*) DESC`,
    [POPULARITY_SAMPLE_SIZE],
  );
  return rows.map((row) => row.id);
}

/** The client's last procedures, then those that the practice has booked most often recently. */
export async function listRankedProcedureIds(database: Database, clientId: string): Promise<string[]> {
  const lastIds = await listLastProcedureIds(database, clientId);
  return [...new Set([...lastIds, ...(await listPopularProcedureIds(database))])];
}

export interface VisitTotals {
  lastVisitAt: string | null;
  visitCount: number;
}

export function getVisitTotals(database: Database, clientId: string): Promise<VisitTotals | null> {
  return database.getFirst(
    `SELECT max(date) AS lastVisitAt, count(*) AS visitCount
     FROM visitReports
     WHERE clientId = ? AND deletedAt IS NULL`,
    [clientId],
  );
}
