import type { DraftPhoto, ReportDraft } from '../domain/reportDraft';
import { listUnreferencedFileNames, releaseExpiredFiles } from '../repositories/photoFileReferences';
import { deleteDraft, findDraft, updateDraftPhotos } from '../repositories/reportDrafts';
import { enqueuePhotoTask, type PhotoStorage } from './photoQueue';

/** The only deletion of a stored photo file, so a file that a photo or a draft references is never lost. */
export async function deleteUnreferencedFiles(storage: PhotoStorage, fileNames: string[]): Promise<void> {
  for (const fileName of await listUnreferencedFileNames(storage.database, fileNames)) {
    await storage.photoFiles.deleteFile(fileName);
  }
}

function listFileNames(photos: DraftPhoto[]): string[] {
  return photos.flatMap((photo) => photo.localUri ?? []);
}

export function discardDraft(storage: PhotoStorage, reportId: string): Promise<void> {
  return enqueuePhotoTask(async () => {
    const draft = await findDraft(storage.database, reportId);
    await deleteDraft(storage.database, reportId);
    await deleteUnreferencedFiles(storage, listFileNames(draft?.values.photos ?? []));
  });
}

export async function removeDraftPhoto(storage: PhotoStorage, draft: ReportDraft, photo: DraftPhoto): Promise<void> {
  await updateDraftPhotos(storage.database, draft, (photos) => photos.filter(({ id }) => id !== photo.id));
  await deleteUnreferencedFiles(storage, listFileNames([photo]));
}

/** Deletes the files of long-deleted photos and clients, and those that an interrupted import or discard left. */
export function cleanUpPhotoFiles(storage: PhotoStorage): Promise<void> {
  return enqueuePhotoTask(async () => {
    await releaseExpiredFiles(storage.database);
    await deleteUnreferencedFiles(storage, await storage.photoFiles.listFileNames());
  });
}
