import { create } from 'zustand';
import type { PhotoPicker, PickedImage } from '../adapters/photoPicker';
import { MAX_PHOTOS_PER_REPORT, suggestPhotoTag, type PhotoTag } from '../domain/photos';
import type { ReportDraft } from '../domain/reportDraft';
import { getCurrentDraft, updateDraftPhotos } from '../repositories/reportDrafts';
import { deleteUnreferencedFiles } from './cleanUpPhotoFiles';
import { enqueuePhotoTask, type PhotoStorage } from './photoQueue';

export type ImportOutcome = 'imported' | 'unreadable' | 'storageFailure' | 'limitReached';

export interface ImportRequest {
  /** The target is fixed here, so a slow import is unaffected by the screen that is open when it ends. */
  draft: ReportDraft;
  images: PickedImage[];
  /** Defaults to the zone of the draft's last photo, and the kind that is due in that zone. */
  tag?: PhotoTag;
}

interface ImportDependencies extends PhotoStorage {
  photoPicker: PhotoPicker;
}

/** The number of queued images, by report id. */
export const usePendingImportCounts = create<Record<string, number>>(() => ({}));

function addPendingCount(reportId: string, difference: number): void {
  usePendingImportCounts.setState((counts) => ({ [reportId]: (counts[reportId] ?? 0) + difference }));
}

async function importImage(
  dependencies: ImportDependencies,
  { draft, tag }: ImportRequest,
  image: PickedImage,
): Promise<ImportOutcome> {
  const { database, photoFiles, photoPicker } = dependencies;
  const id = database.createId();
  const localUri = `${id}.jpg`;
  try {
    const { values } = await getCurrentDraft(database, draft);
    if (values.photos.length >= MAX_PHOTOS_PER_REPORT) return 'limitReached';
    const encodedPhoto = await photoPicker.encodePhoto(image.uri);
    if (!encodedPhoto) return 'unreadable';

    await photoFiles.importOriginal(encodedPhoto.uri, localUri);
    const photo = { id, takenAt: image.takenAt, width: encodedPhoto.width, height: encodedPhoto.height, localUri };
    await updateDraftPhotos(database, draft, (photos) => [
      ...photos,
      { ...photo, ...(tag ?? suggestPhotoTag(photos)) },
    ]);
    return 'imported';
  } catch {
    // If this deletion fails too, the cleanup at the next start repeats it.
    await deleteUnreferencedFiles(dependencies, [localUri]).catch(() => undefined);
    return 'storageFailure';
  } finally {
    addPendingCount(draft.reportId, -1);
    // The source may contain a location. If its deletion fails, the system evicts it from the cache later.
    await photoFiles.deleteTemporaryFile(image.uri).catch(() => undefined);
  }
}

/** Encodes the images and adds them to the draft. A failure affects only its own image. */
export function importImages(dependencies: ImportDependencies, request: ImportRequest): Promise<ImportOutcome[]> {
  addPendingCount(request.draft.reportId, request.images.length);
  return Promise.all(request.images.map((image) => enqueuePhotoTask(() => importImage(dependencies, request, image))));
}
