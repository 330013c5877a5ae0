import { addDays } from 'date-fns';
import { updateSyncMetadata } from '../../lib/database/syncMetadata';
import { cleanUpPhotoFiles, discardDraft, removeDraftPhoto } from '../../lib/photos/cleanUpPhotoFiles';
import { deleteRecords, undoDeletion } from '../../lib/repositories/deletion';
import { openReportDraft } from '../../lib/repositories/openReportDraft';
import { DEVICE_TIME, installDeviceClock } from '../support/deviceClock';
import { createPhotoContext, importPhoto, saveDraft } from '../support/reportDrafts';

installDeviceClock();

let context, database, draft, photoFiles, photo;
beforeEach(async () => {
  context = await createPhotoContext();
  ({ database, draft, photoFiles } = context);
  photo = await importPhoto(context);
});

async function markAllSynced() {
  await database.writeTable('photos', `UPDATE photos SET syncState = 'synced'`);
  await database.writeTable('clients', `UPDATE clients SET syncState = 'synced'`);
}

/** Runs the cleanup after a sync that ended `dayCount` days after `DEVICE_TIME`, and returns the remaining files. */
async function runCleanupAfterDays(dayCount) {
  await updateSyncMetadata(database, { lastSyncTime: addDays(DEVICE_TIME, dayCount).getTime() });
  await cleanUpPhotoFiles(context);
  return photoFiles.listFileNames();
}

describe('the file of a draft', () => {
  test('is deleted with the draft', async () => {
    await discardDraft(context, draft.reportId);

    expect(await photoFiles.listFileNames()).toEqual([]);
  });

  test('is deleted when its photo is removed', async () => {
    await removeDraftPhoto(context, draft, photo);

    expect(await photoFiles.listFileNames()).toEqual([]);
  });

  test('is kept for as long as the draft exists', async () => {
    expect(await runCleanupAfterDays(365)).toEqual([photo.localUri]);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])('%d days after the deletion of its client leaves %d files', async (dayCount, expectedFileCount) => {
    await deleteRecords(database, 'client', [draft.clientId]);
    await markAllSynced();

    expect(await runCleanupAfterDays(dayCount)).toHaveLength(expectedFileCount);
  });
});

describe('the file of a saved photo', () => {
  beforeEach(() => saveDraft(database, draft));

  test('is kept when a draft of its report is discarded', async () => {
    await importPhoto({ ...context, draft: await openReportDraft(database, draft) });

    await discardDraft(context, draft.reportId);

    expect(await photoFiles.listFileNames()).toEqual([photo.localUri]);
  });

  test.each([
    [29, 2],
    [31, 0],
  ])('with its thumbnail, %d days after the deletion leaves %d files', async (dayCount, expectedFileCount) => {
    photoFiles.originalNames.add(`${photo.id}.thumbnail.jpg`);
    await deleteRecords(database, 'photo', [photo.id]);
    await markAllSynced();

    expect(await runCleanupAfterDays(dayCount)).toHaveLength(expectedFileCount);
  });

  test('is kept while the server has not accepted the deletion', async () => {
    await deleteRecords(database, 'photo', [photo.id]);

    expect(await runCleanupAfterDays(365)).toEqual([photo.localUri]);
  });

  test('is kept after an undo', async () => {
    await undoDeletion(database, await deleteRecords(database, 'visitReport', [draft.reportId]));
    await markAllSynced();

    expect(await runCleanupAfterDays(365)).toEqual([photo.localUri]);
  });
});

test('a file that nothing references is deleted', async () => {
  photoFiles.originalNames.add('interrupted-import.jpg');

  expect(await runCleanupAfterDays(0)).toEqual([photo.localUri]);
});

test('a cleanup that starts during an import keeps the new file', async () => {
  let cleanup;
  photoFiles.importOriginal.mockImplementationOnce(async (_sourceUri, fileName) => {
    photoFiles.originalNames.add(fileName);
    cleanup = cleanUpPhotoFiles(context);
    await new Promise(setImmediate);
  });

  const newPhoto = await importPhoto(context);
  await cleanup;

  expect(await photoFiles.listFileNames()).toContain(newPhoto.localUri);
});
