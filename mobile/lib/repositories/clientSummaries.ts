import type { Database } from '../database/database';
import { sortByName } from '../domain/collation';

/** SQL over `clients AS client`. */
export const HEALTH_WARNING_CONDITION = `(client.allergies != '' OR client.contraindications != '')`;

export interface ClientSummary {
  id: string;
  name: string;
  phone: string | null;
  birthDate: string | null;
  hasHealthWarning: boolean;
  lastVisitAt: string | null;
  visitCount: number;
}

/** Every non-deleted client, sorted by name. */
export async function listClientSummaries(database: Database): Promise<ClientSummary[]> {
  const summaries = await database.getAll<ClientSummary>(
    `SELECT
       client.id,
       client.name,
       client.phone,
       client.birthDate,
       ${HEALTH_WARNING_CONDITION} AS hasHealthWarning,
       max(report.date) AS lastVisitAt,
       count(report.date) AS visitCount
     FROM clients AS client
     LEFT JOIN visitReports AS report ON report.clientId = client.id AND report.deletedAt IS NULL
     WHERE client.deletedAt IS NULL
     GROUP BY client.rowid`,
  );
  return sortByName(summaries);
}
