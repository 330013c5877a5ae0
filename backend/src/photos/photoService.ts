import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import type { PhotoSize } from './photoSchemas.js';
import { createThumbnail } from './thumbnail.js';

function createNotFoundError(photoId: string): HttpError {
  return new HttpError('not_found', `id: photo ${photoId} does not exist`);
}

export function formatRemotePath(photoId: string): string {
  return `/photos/${photoId}`;
}

/** Stores the photo and its thumbnail, and returns its `remotePath`. The photo's record must already exist. */
export async function storePhoto(
  { repositories, photoStorage, storageLimits }: Dependencies,
  accountId: string,
  photoId: string,
  content: Buffer,
): Promise<string> {
  const thumbnail = await createThumbnail(content);
  const remotePath = formatRemotePath(photoId);

  await repositories.records.runWithAccountLock(accountId, async ({ usage, findRecords, saveRecords }) => {
    const [photo] = await findRecords([{ recordType: 'photo', id: photoId }]);
    if (!photo || photo.deletedAt) throw createNotFoundError(photoId);

    const replacedBytes = photo.remotePath ? await photoStorage.getByteCount(accountId, photoId, 'full') : 0;
    const photoBytes = usage.photoBytes - replacedBytes + content.length;
    if (photoBytes > storageLimits.photoBytes) {
      const message = `storage: photos must total at most ${storageLimits.photoBytes} bytes`;
      throw new HttpError('storage_limit_exceeded', message);
    }

    await photoStorage.writePhoto(accountId, photoId, 'full', content);
    await photoStorage.writePhoto(accountId, photoId, 'thumbnail', thumbnail);
    await saveRecords([{ ...photo, remotePath }], { ...usage, photoBytes });
  });
  return remotePath;
}

export async function loadPhoto(
  { repositories, photoStorage }: Dependencies,
  accountId: string,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const [photo] = await repositories.records.findRecords(accountId, [{ recordType: 'photo', id: photoId }]);
  if (!photo?.remotePath || photo.deletedAt) throw createNotFoundError(photoId);

  const content = await photoStorage.readPhoto(accountId, photoId, size);
  if (!content) throw createNotFoundError(photoId);
  return content;
}
