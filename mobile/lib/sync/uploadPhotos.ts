import type { PhotoFiles } from '../adapters/photoFiles';
import type { AccountApi } from '../api/accountApi';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { Database } from '../database/database';
import {
  findNextQueuedPhoto,
  markPhotoUploaded,
  markUploadRefused,
  requeueInterruptedUploads,
  saveQueueState,
  type QueuedPhoto,
} from '../repositories/photoUploads';

/** The delay before each of the three retries. */
const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];
const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

export interface UploadDependencies {
  database: Database;
  api: AccountApi;
  photoFiles: Pick<PhotoFiles, 'uploadOriginal'>;
}

function recordFailure(database: Database, photo: QueuedPhoto): Promise<void> {
  const retryDelayMs = RETRY_DELAYS_MS[photo.uploadFailureCount];
  return saveQueueState(database, {
    ...photo,
    queueState: retryDelayMs === undefined ? 'failed' : 'local',
    uploadFailureCount: photo.uploadFailureCount + 1,
    nextUploadTime: database.getDeviceTime() + (retryDelayMs ?? 0),
  });
}

async function uploadPhoto(
  { database, api, photoFiles }: UploadDependencies,
  photo: QueuedPhoto,
): Promise<'uploaded' | 'failed' | 'offline'> {
  await saveQueueState(database, { ...photo, queueState: 'uploading' });
  try {
    const remotePath = await api.uploadPhoto(photo.id, (request) => photoFiles.uploadOriginal(photo.localUri, request));
    await markPhotoUploaded(database, photo.id, remotePath);
    return 'uploaded';
  } catch (error) {
    if (error instanceof ApiError && error.code === 'storage_limit_exceeded') {
      await markUploadRefused(database, photo.id, error.message);
      return 'failed';
    }
    // A failure that does not concern this photo consumes no retry. The photo moves to the end of the queue.
    if (hasErrorCode(error, 'timeout', 'rate_limited', 'unauthorized') || !(await api.isServerAvailable())) {
      await saveQueueState(database, { ...photo, nextUploadTime: database.getDeviceTime() });
      return 'offline';
    }
    await recordFailure(database, photo);
    return 'failed';
  }
}

/**
 * Uploads the photos that are due, one at a time. Returns the milliseconds until the next retry is due, or null when
 * the queue is empty or the server is unreachable. Calls must not overlap.
 */
export async function uploadDuePhotos(dependencies: UploadDependencies): Promise<number | null> {
  const { database } = dependencies;
  await requeueInterruptedUploads(database);

  for (let photo = await findNextQueuedPhoto(database); photo; photo = await findNextQueuedPhoto(database)) {
    const remainingDelayMs = photo.nextUploadTime - database.getDeviceTime();
    // A longer delay means that the device's clock was set back.
    if (remainingDelayMs > 0 && remainingDelayMs <= MAX_RETRY_DELAY_MS) return remainingDelayMs;
    if ((await uploadPhoto(dependencies, photo)) === 'offline') return null;
  }
  return null;
}
