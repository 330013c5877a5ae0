import type { Appointment, Client, LocalRecord, Photo, Procedure, Product, RecordType } from '../../types/records';
import type { Database } from '../database/database';
import { getTableName, listSyncedColumns, RECORD_TYPES } from '../database/recordTables';
import type { Catalog } from '../domain/catalog';
import { getProcedureCatalog, getProductCatalog } from './catalog';
import { findVisit, type Visit } from './visitReports';

export type ExportedRecord<Type extends RecordType> = Omit<
  LocalRecord<Type>,
  'fieldUpdatedAt' | 'syncState' | 'syncError'
>;

export type PracticeRecords = { [Type in RecordType]: ExportedRecord<Type>[] };

export interface ClientHistoryExport {
  client: Client;
  /** Oldest first. */
  visits: Visit[];
  /** Those without a visit report, oldest first. */
  appointments: Appointment[];
  procedures: Catalog<Procedure>;
  products: Catalog<Product>;
}

const INTERNAL_COLUMNS = ['fieldUpdatedAt', 'remotePath'];

function listExportedRecords(database: Database, recordType: RecordType): Promise<unknown[]> {
  const columns = listSyncedColumns(recordType).filter((column) => !INTERNAL_COLUMNS.includes(column));
  const includesDeleted = recordType === 'procedure' || recordType === 'product';
  return database.getAll(
    `SELECT ${columns.map((column) => `"${column}"`).join(', ')}
     FROM ${getTableName(recordType)}
     WHERE deletedAt IS NULL OR ?
     ORDER BY rowid`,
    [Number(includesDeleted)],
  );
}

/** One consistent snapshot. It includes deleted procedures and products, which past visits still reference. */
export function getPracticeRecords(database: Database): Promise<PracticeRecords> {
  return database.runTransaction(async (database) => {
    const records: Partial<Record<RecordType, unknown[]>> = {};
    for (const recordType of RECORD_TYPES) records[recordType] = await listExportedRecords(database, recordType);
    return records as PracticeRecords;
  });
}

export function findPhotoSource(
  database: Database,
  photoId: string,
): Promise<Pick<Photo, 'id' | 'localUri' | 'remotePath'> | null> {
  return database.getFirst(
    `SELECT id, localUri, remotePath
     FROM photos
     WHERE id = ?`,
    [photoId],
  );
}

export async function getClientHistoryExport(database: Database, client: Client): Promise<ClientHistoryExport> {
  const reports = await database.getAll<{ id: string }>(
    `SELECT id
     FROM visitReports
     WHERE clientId = ? AND deletedAt IS NULL
     ORDER BY date`,
    [client.id],
  );
  const visits = await Promise.all(reports.map(({ id }) => findVisit(database, id)));
  const appointments = await database.getAll<Appointment>(
    `SELECT *
     FROM appointments
     WHERE clientId = ? AND deletedAt IS NULL AND status != 'completed'
     ORDER BY start`,
    [client.id],
  );
  return {
    client,
    visits: visits.filter((visit) => visit !== null),
    appointments,
    procedures: await getProcedureCatalog(database),
    products: await getProductCatalog(database),
  };
}
