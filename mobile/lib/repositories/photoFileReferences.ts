import { subDays } from 'date-fns';
import type { Database } from '../database/database';
import { getSyncMetadata } from '../database/syncMetadata';

const DELETED_FILE_RETENTION_DAYS = 30;

/**
 * Deletions before this instant no longer retain their files. It counts back from the last complete sync, so a phone
 * that has been offline first learns of any restore. Null, which matches no row, before the first sync.
 */
async function getRetentionCutoff(database: Database): Promise<string | null> {
  const { lastSyncTime, serverOffsetMs } = await getSyncMetadata(database);
  if (lastSyncTime === null) return null;
  return subDays(lastSyncTime + serverOffsetMs, DELETED_FILE_RETENTION_DAYS).toISOString();
}

/** Deletes the drafts of long-deleted clients, and detaches the originals of long-deleted photos. */
export function releaseExpiredFiles(database: Database): Promise<void> {
  return database.runTransaction(async (database) => {
    const cutoff = await getRetentionCutoff(database);
    await database.writeTable(
      'reportDrafts',
      `DELETE FROM reportDrafts
       WHERE clientId IN (SELECT id FROM clients WHERE deletedAt < ? AND syncState = 'synced')`,
      [cutoff],
    );
    await database.writeTable(
      'photos',
      `UPDATE photos
       SET localUri = NULL
       WHERE localUri IS NOT NULL AND deletedAt < ? AND syncState = 'synced'`,
      [cutoff],
    );
  });
}

/** The names among `fileNames` that no photo or draft needs. A cached file's name starts with its photo's id. */
export async function listUnreferencedFileNames(database: Database, fileNames: string[]): Promise<string[]> {
  const rows = await database.getAll<{ fileName: string }>(
    `SELECT file.value AS fileName
     FROM json_each(?) AS file
     WHERE file.value NOT IN (SELECT localUri FROM photos WHERE localUri IS NOT NULL)
       AND file.value NOT IN (
         SELECT photo.value ->> 'localUri'
         FROM reportDrafts, json_each(content, '$.values.photos') AS photo
         WHERE photo.value ->> 'localUri' IS NOT NULL
       )
       AND NOT EXISTS (
         SELECT 1
         FROM photos
         WHERE photos.id = substr(file.value, 1, instr(file.value, '.') - 1) AND (deletedAt < ?) IS NOT TRUE
       )`,
    [JSON.stringify(fileNames), await getRetentionCutoff(database)],
  );
  return rows.map((row) => row.fileName);
}
