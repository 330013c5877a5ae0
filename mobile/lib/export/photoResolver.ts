import { ApiError, hasErrorCode } from '../api/apiError';
import type { Session } from '../auth/authService';
import { resolvePhotoUri, type PhotoSource } from '../sync/resolvePhotoUri';
import { runUntilAborted } from './exportTask';

/** After that many, the remaining photos come from this device only, instead of each waiting for its timeout. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/**
 * Returns a function that gives the local URI of a photo's full-size file, or null if it cannot be fetched. That
 * function rejects once `signal` aborts.
 */
export function createPhotoResolver(
  session: Pick<Session, 'api' | 'photoFiles'>,
  signal: AbortSignal,
): (photo: PhotoSource) => Promise<string | null> {
  let consecutiveFailureCount = 0;

  async function findUri(photo: PhotoSource): Promise<string | null> {
    const localUri = await resolvePhotoUri(session, { ...photo, remotePath: null }, 'full');
    if (localUri || !photo.remotePath || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) return localUri;
    try {
      const downloadedUri = await resolvePhotoUri(session, photo, 'full');
      consecutiveFailureCount = 0;
      return downloadedUri;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (hasErrorCode(error, 'unreachable', 'timeout')) consecutiveFailureCount += 1;
      return null;
    }
  }

  return (photo) => runUntilAborted(() => findUri(photo), signal);
}
