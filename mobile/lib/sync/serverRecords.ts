import type { SyncRecord } from '../../types/api';
import type { RecordMetadata } from '../../types/records';
import { groupItems } from '../../utils/collections';
import type { Database } from '../database/database';
import { upsertRows } from '../database/recordRows';
import { getTableName, RECORD_TYPES } from '../database/recordTables';
import { updateSyncMetadata } from '../database/syncMetadata';

type LocalVersion = Pick<RecordMetadata, 'id' | 'updatedAt' | 'syncState'>;

/** Call this on receipt of the response, before waiting for the database queue. */
export function computeServerOffset(database: Database, serverTime: string): number {
  return Date.parse(serverTime) - database.getDeviceTime();
}

function convertToSyncedRow(record: SyncRecord): RecordMetadata {
  return { ...record, fieldUpdatedAt: record.fieldUpdatedAt ?? {}, syncState: 'synced', syncError: null };
}

/** Stores each of `records` as synced, if it has no local row or `isReplaceable` accepts that row. */
export async function storeServerRecords(
  database: Database,
  records: SyncRecord[],
  isReplaceable: (localVersion: LocalVersion, record: SyncRecord) => boolean,
): Promise<void> {
  let storedCount = 0;
  for (const [recordType, typeRecords] of groupItems(records, (record) => record.recordType)) {
    // A newer app on another device can write types that this version lacks.
    if (!RECORD_TYPES.includes(recordType)) continue;
    const localVersions = await database.getAll<LocalVersion>(
      `SELECT id, updatedAt, syncState
       FROM ${getTableName(recordType)}
       WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(typeRecords.map((record) => record.id))],
    );
    const localVersionsById = new Map(localVersions.map((version) => [version.id, version]));
    const acceptedRecords = typeRecords.filter((record) => {
      const localVersion = localVersionsById.get(record.id);
      return !localVersion || isReplaceable(localVersion, record);
    });
    await upsertRows(database, recordType, acceptedRecords.map(convertToSyncedRow));
    storedCount += acceptedRecords.length;
  }
  if (storedCount > 0) await updateSyncMetadata(database, { isReconcileRequired: true });
}
