import type { SyncRecord } from '../../types/api';
import type { Database } from '../database/database';
import { getTableName, listSyncedColumns, RECORD_TABLE_NAMES, RECORD_TYPES } from '../database/recordTables';
import { updateSyncMetadata } from '../database/syncMetadata';

/** One consistent snapshot of the pending rows, children first, without device-only columns. */
export function listPendingRecords(database: Database): Promise<SyncRecord[]> {
  return database.runTransaction(async (database) => {
    const recordGroups: SyncRecord[][] = [];
    for (const recordType of RECORD_TYPES) {
      const columns = listSyncedColumns(recordType).map((column) => `"${column}"`);
      const records = await database.getAll<SyncRecord>(
        `SELECT ? AS recordType, ${columns.join(', ')}
         FROM ${getTableName(recordType)}
         WHERE syncState = 'pending'`,
        [recordType],
      );
      recordGroups.push(records);
    }
    return recordGroups.flat();
  });
}

export async function hasPendingRecords(database: Database): Promise<boolean> {
  const queries = RECORD_TABLE_NAMES.map((tableName) => `SELECT 1 FROM ${tableName} WHERE syncState = 'pending'`);
  const row = await database.getFirst(`${queries.join(' UNION ALL ')} LIMIT 1`);
  return row !== null;
}

/**
 * Runs at sign-in. Every row is pushed again with unchanged timestamps and everything is pulled again, so a server
 * that was restored from a backup regains what the backup lacked.
 */
export function resetSyncState(database: Database): Promise<void> {
  return database.runTransaction(async (database) => {
    for (const tableName of RECORD_TABLE_NAMES) {
      await database.writeTable(tableName, `UPDATE ${tableName} SET syncState = 'pending', syncError = NULL`);
    }
    // The id differs when this database was adopted from an account that the server no longer has.
    await database.writeTable('settings', 'UPDATE OR IGNORE settings SET id = ?', [database.accountId]);
    await updateSyncMetadata(database, { cursor: null, lastSyncTime: null, hasSignedIn: true });
  });
}
