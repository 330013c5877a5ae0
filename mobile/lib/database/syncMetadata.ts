import type { Database } from './database';

export interface SyncMetadata {
  /** Null until the first page after sign-in is stored. */
  cursor: string | null;
  /** The server's time minus the device's time. */
  serverOffsetMs: number;
  /** The device time at which the last complete sync ended; null before the first one after sign-in. */
  lastSyncTime: number | null;
  isReconcileRequired: boolean;
  /** The installation marker: false in a database that was recreated by reinstalling the app. */
  hasSignedIn: boolean;
}

export async function getSyncMetadata(database: Database): Promise<SyncMetadata> {
  const metadata = await database.getFirst<SyncMetadata>(
    `SELECT cursor, serverOffsetMs, lastSyncTime, isReconcileRequired, hasSignedIn
     FROM syncMetadata`,
  );
  if (!metadata) throw new Error('Table syncMetadata must have 1 row, found 0');
  return metadata;
}

export function updateSyncMetadata(database: Database, changes: Partial<SyncMetadata>): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?1 ->> '${column}'`);
  return database.writeTable('syncMetadata', `UPDATE syncMetadata SET ${assignments.join(', ')}`, [
    JSON.stringify(changes),
  ]);
}
