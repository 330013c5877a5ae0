import type { Database } from '../database/database';

/** Matches the predicate of the photosAwaitingUpload index. */
export const AWAITING_UPLOAD_CONDITION = 'remotePath IS NULL AND localUri IS NOT NULL AND deletedAt IS NULL';

export interface QueuedPhoto {
  id: string;
  localUri: string;
  queueState: 'local' | 'uploading' | 'failed';
  uploadFailureCount: number;
  /** The device time before which the next attempt does not start. */
  nextUploadTime: number;
}

/** The photo with the earliest `nextUploadTime` among those whose record the server has. */
export function findNextQueuedPhoto(database: Database): Promise<QueuedPhoto | null> {
  return database.getFirst(
    `SELECT id, localUri, queueState, uploadFailureCount, nextUploadTime
     FROM photos
     WHERE ${AWAITING_UPLOAD_CONDITION} AND queueState = 'local' AND syncState = 'synced'
     ORDER BY nextUploadTime
     LIMIT 1`,
  );
}

export function saveQueueState(database: Database, photo: QueuedPhoto): Promise<void> {
  return database.writeTable(
    'photos',
    `UPDATE photos
     SET queueState = ?, uploadFailureCount = ?, nextUploadTime = ?
     WHERE id = ?`,
    [photo.queueState, photo.uploadFailureCount, photo.nextUploadTime, photo.id],
  );
}

/** Also resets the queue columns, so the photo is uploaded again if the server ever clears `remotePath`. */
export function markPhotoUploaded(database: Database, photoId: string, remotePath: string): Promise<void> {
  return database.writeTable(
    'photos',
    `UPDATE photos
     SET remotePath = ?, queueState = 'local', uploadFailureCount = 0, nextUploadTime = 0
     WHERE id = ?`,
    [remotePath, photoId],
  );
}

/** For a refusal that an automatic retry cannot change. `message` is the server's. */
export function markUploadRefused(database: Database, photoId: string, message: string): Promise<void> {
  return database.writeTable(
    'photos',
    `UPDATE photos
     SET queueState = 'failed', syncError = ?
     WHERE id = ?`,
    [message, photoId],
  );
}

export function retryPhotoUploads(database: Database, photoIds: string[]): Promise<void> {
  return database.writeTable(
    'photos',
    `UPDATE photos
     SET queueState = 'local', uploadFailureCount = 0, nextUploadTime = 0,
         syncError = iif(syncState = 'error', syncError, NULL)
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(photoIds)],
  );
}

/** Requeues the uploads that were running when the app was terminated. */
export async function requeueInterruptedUploads(database: Database): Promise<void> {
  const photos = await database.getAll<{ id: string }>(
    `SELECT id
     FROM photos
     WHERE ${AWAITING_UPLOAD_CONDITION} AND queueState = 'uploading'`,
  );
  const photoIds = photos.map((photo) => photo.id);
  if (photoIds.length > 0) await retryPhotoUploads(database, photoIds);
}
