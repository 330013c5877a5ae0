import type { Dependencies } from './dependencies.js';
import { formatRemotePath } from './photos/photoService.js';
import type { StoredRecord } from './sync/storedRecord.js';

type RecoveryDependencies = Pick<Dependencies, 'repositories' | 'photoStorage'>;

interface RecoveryResult {
  revokedSessionCount: number;
  /** Non-deleted photos that a device must upload. */
  missingPhotoCount: number;
}

/** Makes `remotePath` and the storage usage agree with the files. Returns the number of missing photos. */
function reconcilePhotoFiles(
  { repositories, photoStorage }: RecoveryDependencies,
  ownerId: string,
  photoIds: string[],
): Promise<number> {
  return repositories.records.runWithAccountLock(ownerId, async ({ usage, findRecords, saveRecords }) => {
    const changedPhotos: StoredRecord[] = [];
    let photoBytes = 0;
    let missingPhotoCount = 0;

    for (const photo of await findRecords(photoIds.map((id) => ({ recordType: 'photo', id })))) {
      const fileBytes = await photoStorage.getByteCount(ownerId, photo.id, 'full');
      const thumbnailBytes = await photoStorage.getByteCount(ownerId, photo.id, 'thumbnail');
      const remotePath = fileBytes > 0 && thumbnailBytes > 0 ? formatRemotePath(photo.id) : null;
      if (remotePath) photoBytes += fileBytes;
      if (!remotePath && !photo.deletedAt) missingPhotoCount += 1;
      if (remotePath !== photo.remotePath) changedPhotos.push({ ...photo, remotePath });
    }
    await saveRecords(changedPhotos, { ...usage, photoBytes });
    return missingPhotoCount;
  });
}

/**
 * Makes the devices return what a restored backup lacks: a revoked device signs in again, pushes every row and
 * uploads each photo that has no `remotePath`. Idempotent.
 */
export async function recoverFromRestore(dependencies: RecoveryDependencies): Promise<RecoveryResult> {
  const { sessions, records } = dependencies.repositories;
  const revokedSessionCount = await sessions.deleteAllSessions();
  let missingPhotoCount = 0;
  for (const { ownerId, photoIds } of await records.listPhotoIdsByOwner()) {
    missingPhotoCount += await reconcilePhotoFiles(dependencies, ownerId, photoIds);
  }
  return { revokedSessionCount, missingPhotoCount };
}
