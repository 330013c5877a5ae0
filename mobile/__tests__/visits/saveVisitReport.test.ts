import { findRecord } from '../../lib/database/recordRows';
import { updateRecord } from '../../lib/database/writeRecords';
import { deleteRecords } from '../../lib/repositories/deletion';
import { openReportDraft } from '../../lib/repositories/openReportDraft';
import { findDraft, updateDraftPhotos } from '../../lib/repositories/reportDrafts';
import { findVisit } from '../../lib/repositories/visitReports';
import { createPhotoContext, failInserts, importPhoto, saveDraft } from '../support/reportDrafts';
import { insertCompletedVisit, insertRecord } from '../support/testDatabase';

const USAGE = { id: 'usage', productId: 'product', quantity: 2, batch: 'GL-1', unit: 'ml', unitCost: 1.5 };

let context, database, draft;
beforeEach(async () => {
  context = await createPhotoContext();
  ({ database, draft } = context);
});

function listIncome() {
  return database.getAll('SELECT amount, date FROM transactions WHERE deletedAt IS NULL');
}

function findSavedVisit() {
  return findVisit(database, draft.reportId);
}

async function saveAndReopenReport(changes = {}) {
  await saveDraft(database, draft, changes);
  return openReportDraft(database, { clientId: draft.clientId, reportId: draft.reportId });
}

describe('a new report', () => {
  test('completes the appointment', async () => {
    await saveDraft(database, draft);

    expect((await findRecord(database, 'appointment', draft.appointmentId)).status).toBe('completed');
  });

  test('books the income on the local date of the visit', async () => {
    await saveDraft(database, draft, { amountPaid: 130, date: new Date(2027, 1, 1, 0, 30).toISOString() });

    expect(await listIncome()).toEqual([{ amount: 130, date: '2027-02-01' }]);
  });

  test('drops usages without a quantity', async () => {
    await saveDraft(database, draft, { usages: [USAGE, { ...USAGE, id: 'empty', quantity: null }] });

    expect((await findSavedVisit()).usages).toMatchObject([USAGE]);
  });

  test('queues its photos for upload', async () => {
    const { id, localUri } = await importPhoto(context);

    await saveDraft(database, draft);

    expect((await findSavedVisit()).photos).toMatchObject([{ id, localUri, uploadState: 'local' }]);
  });

  test('dates a photo without an EXIF date at the visit', async () => {
    await importPhoto(context);

    await saveDraft(database, draft, { date: '2026-12-01T10:00:00.000Z' });

    expect((await findSavedVisit()).photos).toMatchObject([{ takenAt: '2026-12-01T10:00:00.000Z' }]);
  });

  test('replaces its draft', async () => {
    await importPhoto(context);

    await saveDraft(database, draft);

    expect(await findDraft(database, draft.reportId)).toBeNull();
  });

  test('stays a draft when the income cannot be written', async () => {
    await importPhoto(context);
    await failInserts(database, 'transactions');

    await expect(saveDraft(database, draft)).rejects.toThrow('disk is full');

    expect(await findSavedVisit()).toBeNull();
    expect((await findDraft(database, draft.reportId)).values.photos).toHaveLength(1);
  });

  test('merges into the report that another device saved for the appointment', async () => {
    const { reportId: id, clientId } = draft;
    await insertRecord(database, 'visitReport', { id, appointmentId: id, clientId, notes: 'Remote notes' });

    await saveDraft(database, draft, { usages: [USAGE] });

    expect(await findSavedVisit()).toMatchObject({ report: { notes: 'Remote notes' }, usages: [USAGE] });
  });

  test('does not restore the photos of a deleted report of the same appointment', async () => {
    await importPhoto(context);
    await saveDraft(database, draft);
    await deleteRecords(database, 'visitReport', [draft.reportId]);

    await saveDraft(database, await openReportDraft(database, draft));

    expect((await findSavedVisit()).photos).toEqual([]);
  });

  test('restores a client who was deleted meanwhile', async () => {
    await deleteRecords(database, 'client', [draft.clientId]);

    await saveDraft(database, draft);

    expect((await findRecord(database, 'client', draft.clientId)).deletedAt).toBeNull();
  });
});

describe('an edit', () => {
  test.each([
    [130, 90, [{ amount: 90 }]],
    [130, 0, []],
    [0, 130, [{ amount: 130 }]],
  ])('of the amount from %d to %d updates the income', async (initialAmount, amountPaid, expectedIncome) => {
    const editDraft = await saveAndReopenReport({ amountPaid: initialAmount });

    await saveDraft(database, editDraft, { amountPaid });

    expect(await listIncome()).toMatchObject(expectedIncome);
  });

  test('without changes writes nothing', async () => {
    await importPhoto(context);
    const editDraft = await saveAndReopenReport({ usages: [USAGE] });
    const visit = await findSavedVisit();

    await saveDraft(database, editDraft);

    expect(await findSavedVisit()).toEqual(visit);
  });

  test('keeps a field that another device changed', async () => {
    const editDraft = await saveAndReopenReport();
    await updateRecord(database, 'visitReport', draft.reportId, { amountPaid: 90 });

    await saveDraft(database, editDraft, { notes: 'Local notes' });

    expect((await findSavedVisit()).report).toMatchObject({ amountPaid: 90, notes: 'Local notes' });
  });

  test('keeps the photos and usages that another device added', async () => {
    const editDraft = await saveAndReopenReport({ usages: [USAGE] });
    const photo = await insertRecord(database, 'photo', { reportId: draft.reportId, clientId: draft.clientId });
    const usage = await insertRecord(database, 'productUsage', { reportId: draft.reportId });

    await saveDraft(database, editDraft, { usages: [] });

    expect(await findSavedVisit()).toMatchObject({ photos: [photo], usages: [usage] });
  });

  test('merges the fields of a usage that both devices changed', async () => {
    const editDraft = await saveAndReopenReport({ usages: [USAGE] });
    await updateRecord(database, 'productUsage', USAGE.id, { batch: 'GL-2' });

    await saveDraft(database, editDraft, { usages: [{ ...USAGE, quantity: 3 }] });

    expect((await findSavedVisit()).usages).toMatchObject([{ quantity: 3, batch: 'GL-2' }]);
  });

  test('does not restore an unchanged photo that another device deleted', async () => {
    const photo = await importPhoto(context);
    const editDraft = await saveAndReopenReport();
    await deleteRecords(database, 'photo', [photo.id]);

    await saveDraft(database, editDraft, { notes: 'Local notes' });

    expect((await findSavedVisit()).photos).toEqual([]);
  });

  test('deletes a photo that was removed from the draft', async () => {
    await importPhoto(context);
    const editDraft = await saveAndReopenReport();
    await updateDraftPhotos(database, editDraft, () => []);

    await saveDraft(database, editDraft);

    expect((await findSavedVisit()).photos).toEqual([]);
  });

  test('restores a report that was deleted meanwhile, with its photos', async () => {
    const { id } = await importPhoto(context);
    const editDraft = await saveAndReopenReport();
    await deleteRecords(database, 'visitReport', [draft.reportId]);

    await saveDraft(database, editDraft, { notes: 'Local notes' });

    expect(await findSavedVisit()).toMatchObject({ report: { notes: 'Local notes' }, photos: [{ id }] });
  });

  test('keeps the income date that a device in another time zone derived', async () => {
    const report = await insertCompletedVisit(database, {
      date: new Date(2027, 1, 1, 9).toISOString(),
      incomeDate: '2027-01-31',
    });
    const editDraft = await openReportDraft(database, { clientId: report.clientId, reportId: report.id });

    await saveDraft(database, editDraft, { amountPaid: 90 });

    expect(await listIncome()).toEqual([{ amount: 90, date: '2027-01-31' }]);
  });

  test('of the date moves the income', async () => {
    const editDraft = await saveAndReopenReport();

    await saveDraft(database, editDraft, { date: new Date(2027, 3, 2, 9).toISOString() });

    expect(await listIncome()).toMatchObject([{ date: '2027-04-02' }]);
  });
});
