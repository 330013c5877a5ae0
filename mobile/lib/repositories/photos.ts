import type { Photo } from '../../types/records';
import type { Database } from '../database/database';
import { getDeviceTimestamp, updateRecord } from '../database/writeRecords';

/** Photos without an EXIF date share their visit's time, so the kind breaks the tie. */
const CHRONOLOGICAL_ORDER = `takenAt, kind != 'before', kind = 'after', rowid`;

/** Oldest first. */
export function listClientPhotos(database: Database, clientId: string): Promise<Photo[]> {
  return database.getAll(
    `SELECT *
     FROM photos
     WHERE clientId = ? AND deletedAt IS NULL
     ORDER BY ${CHRONOLOGICAL_ORDER}`,
    [clientId],
  );
}

/** Oldest first. */
export function listReportPhotos(database: Database, reportId: string): Promise<Photo[]> {
  return database.getAll(
    `SELECT *
     FROM photos
     WHERE reportId = ? AND deletedAt IS NULL
     ORDER BY ${CHRONOLOGICAL_ORDER}`,
    [reportId],
  );
}

export async function setPhotoConsent(database: Database, clientId: string, hasConsent: boolean): Promise<void> {
  const photoConsentAt = hasConsent ? getDeviceTimestamp(database) : null;
  await updateRecord(database, 'client', clientId, { photoConsentAt });
}
