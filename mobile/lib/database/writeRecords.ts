// The single write path: every change to a synced field goes through this module, which sets its timestamps and
// marks the row pending.
import type { RecordFields, RecordMetadata, RecordType } from '../../types/records';
import { computeFormChanges } from './changedFields';
import type { Database } from './database';
import { findRecordsById, upsertRows } from './recordRows';
import { RECORD_TABLES } from './recordTables';
import { getSyncMetadata } from './syncMetadata';
import { applyRepair, applyUserEdit, buildNewRow } from './timestampRules';

type NewRecord<Type extends RecordType> = RecordFields<Type> & { id?: string };

type RecordChanges<Type extends RecordType> = Partial<RecordFields<Type>> & { deletedAt?: string | null };

export interface RecordEdit<Type extends RecordType> {
  id: string;
  changes: RecordChanges<Type>;
}

/** `repair` is for the consistency fixes that follow a sync; see `applyRepair`. */
export type WriteOrigin = 'user' | 'repair';

/** The current time on the server's clock, as estimated at the last sync. */
export async function getCurrentTimestamp(database: Database): Promise<string> {
  const { serverOffsetMs } = await getSyncMetadata(database);
  return new Date(database.getDeviceTime() + serverOffsetMs).toISOString();
}

/** The device's clock without the server offset, for the instants that sync does not compare. */
export function getDeviceTimestamp(database: Database): string {
  return new Date(database.getDeviceTime()).toISOString();
}

function getRequiredRow(rowsById: Map<string, RecordMetadata>, recordType: RecordType, id: string): RecordMetadata {
  const row = rowsById.get(id);
  if (!row) throw new Error(`Cannot edit ${recordType} ${id}: the record does not exist`);
  return row;
}

/**
 * Returns the ids, in the order of `records`. Creating a record whose `id` exists edits every field, including the
 * empty ones and `deletedAt`. `createdAt` defaults to the current time.
 */
export function createRecords<Type extends RecordType>(
  database: Database,
  recordType: Type,
  records: NewRecord<Type>[],
  createdAt?: string,
): Promise<string[]> {
  return database.runTransaction(async (database) => {
    const timestamp = createdAt ?? (await getCurrentTimestamp(database));
    const requestedIds = records.flatMap((record) => record.id ?? []);
    const existingRows = await findRecordsById(database, recordType, requestedIds);

    const rows = records.map(({ id = database.createId(), ...providedFields }) => {
      const fields = { ...RECORD_TABLES[recordType].optionalFieldDefaults, ...providedFields };
      const existingRow = existingRows.get(id);
      if (existingRow) return applyUserEdit(existingRow, { ...fields, deletedAt: null }, timestamp);
      return buildNewRow(id, fields, timestamp);
    });
    await upsertRows(database, recordType, rows);
    return rows.map((row) => row.id);
  });
}

/** Returns the record's id. */
export async function createRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  record: NewRecord<Type>,
): Promise<string> {
  const id = record.id ?? database.createId();
  await createRecords(database, recordType, [{ ...record, id }]);
  return id;
}

/** Writes and timestamps every field in `changes`, whether or not its value differs. */
export async function editRecords<Type extends RecordType>(
  database: Database,
  recordType: Type,
  edits: RecordEdit<Type>[],
  origin: WriteOrigin = 'user',
): Promise<void> {
  if (edits.length === 0) return;
  await database.runTransaction(async (database) => {
    const timestamp = await getCurrentTimestamp(database);
    const editedIds = edits.map((edit) => edit.id);
    const existingRows = await findRecordsById(database, recordType, editedIds);

    const rows = edits.map(({ id, changes }) => {
      const row = getRequiredRow(existingRows, recordType, id);
      return origin === 'user' ? applyUserEdit(row, changes, timestamp) : applyRepair(row, changes);
    });
    await upsertRows(database, recordType, rows);
  });
}

/**
 * Writes only the fields of `values` that differ from `initialValues`, which defaults to the stored row. A form
 * passes the record that it opened with, so that it does not revert what sync changed meanwhile.
 */
export function updateRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  id: string,
  values: Partial<RecordFields<Type>>,
  initialValues?: Partial<RecordFields<Type>>,
): Promise<void> {
  return database.runTransaction(async (database) => {
    const storedValues = { ...getRequiredRow(await findRecordsById(database, recordType, [id]), recordType, id) };
    const changes = computeFormChanges(values, initialValues ?? storedValues, storedValues);
    if (Object.keys(changes).length === 0) return;
    const row = applyUserEdit(storedValues, changes, await getCurrentTimestamp(database));
    await upsertRows(database, recordType, [row]);
  });
}
