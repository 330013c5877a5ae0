import isDeepEqual from 'fast-deep-equal';
import type { LocalRecord, RecordMetadata, RecordType } from '../../types/records';
import type { Database } from './database';
import { getTableName, listSyncedColumns, RECORD_TABLES } from './recordTables';

/** Includes deleted records. */
export function findRecords<Type extends RecordType>(
  database: Database,
  recordType: Type,
  ids: string[],
): Promise<LocalRecord<Type>[]> {
  return database.getAll(
    `SELECT *
     FROM ${getTableName(recordType)}
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

/** Includes deleted records. */
export async function findRecordsById<Type extends RecordType>(
  database: Database,
  recordType: Type,
  ids: string[],
): Promise<Map<string, LocalRecord<Type>>> {
  const records = await findRecords(database, recordType, ids);
  return new Map(records.map((record) => [record.id, record]));
}

/** Includes a deleted record. */
export async function findRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  id: string,
): Promise<LocalRecord<Type> | null> {
  const records = await findRecords(database, recordType, [id]);
  return records[0] ?? null;
}

function getColumnValue(recordType: RecordType, row: RecordMetadata, column: string): unknown {
  return Reflect.get(row, column) ?? RECORD_TABLES[recordType].optionalFieldDefaults[column] ?? null;
}

export function hasEqualSyncedColumns(recordType: RecordType, row: RecordMetadata, otherRow: RecordMetadata): boolean {
  return listSyncedColumns(recordType).every((column) =>
    isDeepEqual(getColumnValue(recordType, row, column), getColumnValue(recordType, otherRow, column)),
  );
}

/**
 * Stores `rows` as they are, in one statement, and keeps their device-only columns. Only the write path and the sync
 * engine call this.
 */
export async function upsertRows(database: Database, recordType: RecordType, rows: RecordMetadata[]): Promise<void> {
  if (rows.length === 0) return;
  const tableName = getTableName(recordType);
  const columns = [...listSyncedColumns(recordType), 'syncState', 'syncError'];
  const updatedColumns = columns.filter((column) => column !== 'id');
  // Arrays are smaller than objects, and as materialized JSONB they are parsed once instead of once per column.
  const valueLists = rows.map((row) => columns.map((column) => getColumnValue(recordType, row, column)));

  await database.writeTable(
    tableName,
    `WITH parsed AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${tableName} (${columns.map((column) => `"${column}"`).join(', ')})
     SELECT ${columns.map((_, index) => `value ->> '$[${index}]'`).join(', ')}
     FROM parsed
     WHERE true
     ON CONFLICT (id) DO UPDATE
     SET ${updatedColumns.map((column) => `"${column}" = excluded."${column}"`).join(', ')}`,
    [JSON.stringify(valueLists)],
  );
}
