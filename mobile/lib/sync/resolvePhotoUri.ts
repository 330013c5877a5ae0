import type { Photo } from '../../types/records';
import type { PhotoFiles } from '../adapters/photoFiles';
import type { AccountApi, PhotoSize } from '../api/accountApi';

export type PhotoSource = Pick<Photo, 'id' | 'localUri' | 'remotePath'>;

/**
 * Returns the URI of a local file, downloading the photo first if this device lacks it. Returns null while the device
 * that took the photo has not uploaded it.
 */
export async function resolvePhotoUri(
  { api, photoFiles }: { api: AccountApi; photoFiles: PhotoFiles },
  photo: PhotoSource,
  size: PhotoSize,
): Promise<string | null> {
  const originalUri = photo.localUri && (await photoFiles.findOriginalUri(photo.localUri));
  if (originalUri) return originalUri;

  const cacheFileName = `${photo.id}.${size}.jpg`;
  const cachedUri = await photoFiles.findCachedUri(cacheFileName);
  if (cachedUri || !photo.remotePath) return cachedUri;
  return photoFiles.writeCachedFile(cacheFileName, await api.downloadPhoto(photo.id, size));
}
