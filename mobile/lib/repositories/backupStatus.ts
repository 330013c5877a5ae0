import type { RecordType } from '../../types/records';
import type { Database } from '../database/database';
import { findRecords } from '../database/recordRows';
import { getTableName, RECORD_TYPES } from '../database/recordTables';
import type { BackupStatus, FailedItem } from '../domain/backup';
import { groupItems } from '../../utils/collections';
import { AWAITING_UPLOAD_CONDITION, retryPhotoUploads } from './photoUploads';

/** The columns that identify a row to the user; each record type has some of them. */
interface FailedRow {
  id: string;
  syncError: string | null;
  name?: string;
  category?: string;
  clientId?: string;
  reportId?: string | null;
}

/** Selects the rows in `syncState`, and for photos also the synced rows whose file matches `uploadCondition`. */
function buildRowQuery(recordType: RecordType, syncState: 'pending' | 'error', uploadCondition: string): string {
  const recordQuery = `SELECT * FROM ${getTableName(recordType)} WHERE syncState = '${syncState}'`;
  if (recordType !== 'photo') return recordQuery;
  return `${recordQuery}
    UNION ALL
    SELECT * FROM photos INDEXED BY photosAwaitingUpload
    WHERE ${AWAITING_UPLOAD_CONDITION} AND syncState = 'synced' AND ${uploadCondition}`;
}

function listWaitingCounts(database: Database): Promise<BackupStatus['waitingCounts']> {
  const countQueries = RECORD_TYPES.map(
    (recordType) =>
      `SELECT '${recordType}' AS recordType, count(*) AS count
       FROM (${buildRowQuery(recordType, 'pending', "queueState != 'failed'")})`,
  );
  return database.getAll(`SELECT * FROM (${countQueries.join(' UNION ALL ')}) WHERE count > 0`);
}

async function listFailedItems(database: Database, recordType: RecordType): Promise<FailedItem[]> {
  const rows = await database.getAll<FailedRow>(buildRowQuery(recordType, 'error', "queueState = 'failed'"));
  if (rows.length === 0) return [];

  const clients = await findRecords(
    database,
    'client',
    rows.flatMap((row) => row.clientId ?? []),
  );
  const clientNamesById = new Map(clients.map((client) => [client.id, client.name]));
  return rows.map(({ id, syncError, name, category, clientId = '', reportId = null }) => ({
    recordType,
    id,
    name: name ?? category ?? clientNamesById.get(clientId) ?? null,
    reportId,
    syncError,
  }));
}

export async function getBackupStatus(database: Database): Promise<BackupStatus> {
  const failedItemGroups = await Promise.all(RECORD_TYPES.map((recordType) => listFailedItems(database, recordType)));
  const drafts = await database.getAll(
    `SELECT 1
     FROM reportDrafts AS draft
     JOIN clients AS client ON client.id = draft.clientId AND client.deletedAt IS NULL`,
  );
  return {
    waitingCounts: await listWaitingCounts(database),
    failedItems: failedItemGroups.flat(),
    draftCount: drafts.length,
  };
}

/** Queues `items` again with unchanged timestamps. */
export function requeueFailedItems(database: Database, items: FailedItem[]): Promise<void> {
  return database.runTransaction(async (database) => {
    for (const [recordType, typeItems] of groupItems(items, (item) => item.recordType)) {
      const tableName = getTableName(recordType);
      const ids = typeItems.map((item) => item.id);
      await database.writeTable(
        tableName,
        `UPDATE ${tableName}
         SET syncState = 'pending', syncError = NULL
         WHERE syncState = 'error' AND id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids)],
      );
      if (recordType === 'photo') await retryPhotoUploads(database, ids);
    }
  });
}
