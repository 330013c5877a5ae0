import { strFromU8 } from 'fflate';
import type { Photo } from '../../types/records';
import type { PhotoPicker } from '../adapters/photoPicker';
import type { Session } from '../auth/authService';
import { resolvePhotoUri } from '../sync/resolvePhotoUri';
import { formatPhotoProgress, type ExportTask } from './exportTask';
import { createPhotoResolver } from './photoResolver';

const MAX_SIDE_PX = 900;
/** The print engine holds the whole document in memory, so the photos shrink as their number grows. */
const TOTAL_PIXEL_BUDGET = 60 * MAX_SIDE_PX ** 2;

/** Returns a downscaled data URI, by photo id, for each photo that is available. */
export async function embedPhotos(
  session: Pick<Session, 'api' | 'photoFiles'>,
  encodePhoto: PhotoPicker['encodePhoto'],
  photos: Photo[],
  { signal, onProgress }: ExportTask,
): Promise<Map<string, string>> {
  const resolveUri = createPhotoResolver(session, signal);
  const sidePx = Math.min(MAX_SIDE_PX, Math.round(Math.sqrt(TOTAL_PIXEL_BUDGET / photos.length)));
  const dataUris = new Map<string, string>();

  for (const [index, photo] of photos.entries()) {
    onProgress({ label: formatPhotoProgress(index, photos.length), fraction: index / photos.length });
    // Falls back to the cached thumbnail when the full size cannot be downloaded.
    const uri =
      (await resolveUri(photo)) ?? (await resolvePhotoUri(session, { ...photo, remotePath: null }, 'thumbnail'));
    const encodedPhoto = uri && (await encodePhoto(uri, sidePx));
    if (!encodedPhoto) continue;
    const binaryString = strFromU8(await session.photoFiles.readFile(encodedPhoto.uri), true);
    await session.photoFiles.deleteTemporaryFile(encodedPhoto.uri);
    dataUris.set(photo.id, `data:image/jpeg;base64,${btoa(binaryString)}`);
  }
  return dataUris;
}
