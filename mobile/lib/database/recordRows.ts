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

/** Includes a deleted record. */
export async function findRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  id: string,
): Promise<LocalRecord<Type> | null> {
  const records = await findRecords(database, recordType, [id]);
  return records[0] ?? null;
}

/**
 * Stores `rows` as they are, in one statement, and keeps their device-only columns. Only the write path and the sync
 * engine call this.
 */
export async function upsertRows(database: Database, recordType: RecordType, rows: RecordMetadata[]): Promise<void> {
  if (rows.length === 0) return;
  const { tableName, optionalFieldDefaults } = RECORD_TABLES[recordType];
  const columns = [...listSyncedColumns(recordType), 'syncState', 'syncError'];
  const updatedColumns = columns.filter((column) => column !== 'id');
  // Arrays are smaller than objects, and as materialized JSONB they are parsed once instead of once per column.
  const valueLists = rows.map((row) =>
    columns.map((column) => Reflect.get(row, column) ?? optionalFieldDefaults[column]),
  );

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
