import type { SyncRecord } from '../../types/api';
import type { RecordMetadata, RecordType } from '../../types/records';
import { groupItems } from '../../utils/collections';
import type { Database } from '../database/database';
import { findRecordsById, hasEqualSyncedColumns, upsertRows } from '../database/recordRows';
import { getTableName, RECORD_TYPES } from '../database/recordTables';
import { updateSyncMetadata } from '../database/syncMetadata';

/** Call this on receipt of the response, before waiting for the database queue. */
export function computeServerOffset(database: Database, serverTime: string): number {
  return Date.parse(serverTime) - database.getDeviceTime();
}

function convertToSyncedRow(record: SyncRecord): RecordMetadata {
  return { ...record, fieldUpdatedAt: record.fieldUpdatedAt ?? {}, syncState: 'synced', syncError: null };
}

function markRowsSynced(database: Database, recordType: RecordType, rows: RecordMetadata[]): Promise<void> {
  return database.writeTable(
    'syncState',
    `UPDATE ${getTableName(recordType)}
     SET syncState = 'synced', syncError = NULL
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map((row) => row.id))],
  );
}

/**
 * Stores each of `records` as synced, if it has no local row or `isReplaceable` accepts that row. A record that equals
 * its row is not written, so the echo of this device's own edit reruns no screen's query.
 */
export async function storeServerRecords(
  database: Database,
  records: SyncRecord[],
  isReplaceable: (localRow: RecordMetadata, record: SyncRecord) => boolean,
): Promise<void> {
  let storedCount = 0;
  for (const [recordType, typeRecords] of groupItems(records, (record) => record.recordType)) {
    // A newer app on another device can write types that this version lacks.
    if (!RECORD_TYPES.includes(recordType)) continue;
    const ids = typeRecords.map((record) => record.id);
    const localRowsById = await findRecordsById(database, recordType, ids);
    const changedRows: RecordMetadata[] = [];
    const acknowledgedRows: RecordMetadata[] = [];

    for (const record of typeRecords) {
      const localRow = localRowsById.get(record.id);
      if (localRow && !isReplaceable(localRow, record)) continue;
      const row = convertToSyncedRow(record);
      if (!localRow || !hasEqualSyncedColumns(recordType, localRow, row)) changedRows.push(row);
      else if (localRow.syncState !== 'synced') acknowledgedRows.push(row);
    }
    await upsertRows(database, recordType, changedRows);
    if (acknowledgedRows.length > 0) await markRowsSynced(database, recordType, acknowledgedRows);
    storedCount += changedRows.length + acknowledgedRows.length;
  }
  if (storedCount > 0) await updateSyncMetadata(database, { isReconcileRequired: true });
}
