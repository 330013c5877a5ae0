import type { Dependencies } from '../dependencies.js';
import { AccountDeletedError } from '../sync/recordRepository.js';
import { PhotoStorageError } from './photoStorage.js';

/** The files of a deleted photo are kept this long, so that an undo never races the purge. */
const RETENTION_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

async function purgePhoto(
  { repositories, photoStorage }: Dependencies,
  ownerId: string,
  photoId: string,
  deletedBefore: string,
): Promise<void> {
  await repositories.records.runWithAccountLock(ownerId, async ({ usage, findRecords, saveRecords }) => {
    // A push may have restored the photo since it was listed.
    const [photo] = await findRecords([{ recordType: 'photo', id: photoId }]);
    if (!photo?.deletedAt || photo.deletedAt >= deletedBefore) return;

    const photoBytes = usage.photoBytes - (await photoStorage.getByteCount(ownerId, photoId, 'full'));
    await saveRecords([{ ...photo, remotePath: null }], { ...usage, photoBytes });
    await photoStorage.deletePhoto(ownerId, photoId, 'thumbnail');
    await photoStorage.deletePhoto(ownerId, photoId, 'full');
  });
}

export async function purgeDeletedPhotos(dependencies: Dependencies): Promise<void> {
  const deletedBefore = new Date(dependencies.getCurrentTime().getTime() - RETENTION_PERIOD_MS).toISOString();
  for (const { ownerId, id } of await dependencies.repositories.records.listPurgeablePhotos(deletedBefore)) {
    try {
      await purgePhoto(dependencies, ownerId, id, deletedBefore);
    } catch (error) {
      if (error instanceof AccountDeletedError) continue;
      if (!(error instanceof PhotoStorageError)) throw error;
      // One file that cannot be deleted must not retain all later ones.
      dependencies.logger.error({ err: error, photoId: id }, 'Photo purge failed');
    }
  }
}
