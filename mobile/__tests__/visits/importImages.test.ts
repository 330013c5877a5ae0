import { importImages } from '../../lib/photos/importImages';
import {
  createPhotoContext,
  failInserts,
  importPhoto,
  listDraftPhotos,
  openAppointmentDraft,
  PICKED_IMAGE,
} from '../support/reportDrafts';

let context;
beforeEach(async () => {
  context = await createPhotoContext();
});

function importCopies(imageCount) {
  return importImages(context, { draft: context.draft, images: Array(imageCount).fill(PICKED_IMAGE) });
}

test('tags a photo as after, in the zone of the preceding before photo', async () => {
  await importImages(context, { draft: context.draft, images: [PICKED_IMAGE], tag: { kind: 'before', zone: 'Lips' } });

  expect(await importPhoto(context)).toMatchObject({ kind: 'after', zone: 'Lips' });
});

test('deletes the source file, which may contain a location', async () => {
  await importPhoto(context);

  expect(context.photoFiles.deleteTemporaryFile).toHaveBeenCalledWith(PICKED_IMAGE.uri);
});

test('rejects the 21st photo', async () => {
  expect(await importCopies(21)).toEqual([...Array(20).fill('imported'), 'limitReached']);
});

test('continues after an unreadable image', async () => {
  context.photoPicker.encodePhoto.mockResolvedValueOnce(null);

  expect(await importCopies(2)).toEqual(['unreadable', 'imported']);
});

test('keeps the rest of the draft when the disk is full', async () => {
  const photo = await importPhoto(context);
  context.photoFiles.importOriginal.mockRejectedValueOnce(new Error('ENOSPC'));

  expect(await importCopies(1)).toEqual(['storageFailure']);
  expect(await listDraftPhotos(context)).toEqual([photo]);
});

test('leaves no file when the draft cannot be written', async () => {
  await failInserts(context.database, 'reportDrafts');

  await importCopies(1);

  expect(await context.photoFiles.listFileNames()).toEqual([]);
});

test('adds each photo to its own draft when the imports of two clients overlap', async () => {
  const { database, draft } = context;
  const otherDraft = await openAppointmentDraft(database);
  const takenAt = '2027-03-01T10:00:00.000Z';

  await Promise.all([
    importImages(context, { draft, images: [{ ...PICKED_IMAGE, takenAt }] }),
    importImages(context, { draft: otherDraft, images: [PICKED_IMAGE] }),
  ]);

  expect(await listDraftPhotos({ database, draft })).toMatchObject([{ takenAt }]);
  expect(await listDraftPhotos({ database, draft: otherDraft })).toMatchObject([{ takenAt: null }]);
});
