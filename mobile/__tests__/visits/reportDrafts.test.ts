import { updateRecord } from '../../lib/database/writeRecords';
import { deleteRecords } from '../../lib/repositories/deletion';
import { openReportDraft } from '../../lib/repositories/openReportDraft';
import { clearPickerTarget, findDraft, setPickerTarget, updateDraft } from '../../lib/repositories/reportDrafts';
import { findPreviousVisit, getLastUsage } from '../../lib/repositories/visitReports';
import { openAppointmentDraft } from '../support/reportDrafts';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

function changeNotes(openedDraft, notes) {
  return updateDraft(database, openedDraft, (draft) => ({ ...draft, values: { ...draft.values, notes } }));
}

describe('openReportDraft', () => {
  test('prefills from the appointment, with empty quantities for the products of its procedures', async () => {
    const product = await insertRecord(database, 'product', { unit: 'g', unitCost: 0.5 });
    const procedure = await insertRecord(database, 'procedure', { productIds: [product.id] });
    const start = '2027-03-17T10:00:00.000Z';

    const { values } = await openAppointmentDraft(database, { start, procedureIds: [procedure.id], price: 95 });

    expect(values).toMatchObject({
      date: start,
      procedureIds: [procedure.id],
      amountPaid: 95,
      usages: [{ productId: product.id, quantity: null, batch: null, unit: 'g', unitCost: 0.5 }],
    });
  });

  test('stores nothing', async () => {
    const { reportId } = await openAppointmentDraft(database);

    expect(await findDraft(database, reportId)).toBeNull();
  });

  test('resumes the unfinished report of a walk-in visit', async () => {
    const { id: clientId } = await insertRecord(database, 'client');
    await changeNotes(await openReportDraft(database, { clientId }), 'Walk-in');

    expect((await openReportDraft(database, { clientId })).values.notes).toBe('Walk-in');
  });

  test('follows an appointment that sync gave to another client', async () => {
    const draft = await openAppointmentDraft(database);
    await changeNotes(draft, 'Redness');
    await updateRecord(database, 'appointment', draft.appointmentId, { clientId: 'maria' });

    expect(await openReportDraft(database, draft)).toMatchObject({ clientId: 'maria', values: { notes: 'Redness' } });
  });

  test('gives the edits of a deleted report to the appointment’s current client', async () => {
    const { id: reportId, clientId } = await insertCompletedVisit(database);
    await changeNotes(await openReportDraft(database, { clientId, reportId }), 'Redness');
    await deleteRecords(database, 'visitReport', [reportId]);
    await updateRecord(database, 'appointment', reportId, { clientId: 'maria' });

    const draft = await openReportDraft(database, { clientId, reportId });

    expect(draft).toMatchObject({ clientId: 'maria', values: { notes: 'Redness' } });
  });

  test('follows an appointment that was moved and repriced since the draft began', async () => {
    const draft = await openAppointmentDraft(database);
    await changeNotes(draft, 'Redness');
    const start = '2027-04-02T10:00:00.000Z';
    await updateRecord(database, 'appointment', draft.appointmentId, { start, price: 180 });

    const { values } = await openReportDraft(database, draft);

    expect(values).toMatchObject({ notes: 'Redness', date: start, amountPaid: 180 });
  });

  test.each([
    ['filled in', (usage) => [{ ...usage, quantity: 2 }]],
    ['removed', () => []],
  ])('does not prefill a product again that was %s', async (_description, changeUsage) => {
    const product = await insertRecord(database, 'product');
    const procedure = await insertRecord(database, 'procedure', { productIds: [product.id] });
    const openedDraft = await openAppointmentDraft(database, { procedureIds: [procedure.id] });
    const usages = openedDraft.values.usages.flatMap(changeUsage);
    await updateDraft(database, openedDraft, (draft) => ({ ...draft, values: { ...draft.values, usages } }));

    expect((await openReportDraft(database, openedDraft)).values.usages).toEqual(usages);
  });

  test('includes what another device saved since the draft began', async () => {
    const { id: reportId, clientId } = await insertCompletedVisit(database, { amountPaid: 130 });
    await changeNotes(await openReportDraft(database, { clientId, reportId }), 'Local edit');
    await updateRecord(database, 'visitReport', reportId, { amountPaid: 90 });

    const { values } = await openReportDraft(database, { clientId, reportId });

    expect(values).toMatchObject({ notes: 'Local edit', amountPaid: 90 });
  });
});

test('reverting every change removes the draft', async () => {
  const draft = await openAppointmentDraft(database);
  await changeNotes(draft, 'Redness');

  await changeNotes(draft, '');

  expect(await findDraft(database, draft.reportId)).toBeNull();
});

describe('the picker target', () => {
  test('is only the draft that opened a picker last', async () => {
    await setPickerTarget(database, await openAppointmentDraft(database));
    const lastDraft = await openAppointmentDraft(database);
    await setPickerTarget(database, lastDraft);

    expect([await clearPickerTarget(database), await clearPickerTarget(database)]).toEqual([lastDraft, null]);
  });

  test('leaves no draft after a cancelled picker', async () => {
    const draft = await openAppointmentDraft(database);
    await setPickerTarget(database, draft);

    await clearPickerTarget(database);

    expect(await findDraft(database, draft.reportId)).toBeNull();
  });
});

test('findPreviousVisit returns the latest visit before the date', async () => {
  const { clientId } = await insertCompletedVisit(database, { date: '2027-01-10T10:00:00.000Z' });
  const expectedReport = await insertCompletedVisit(database, { clientId, date: '2027-02-10T10:00:00.000Z' });
  const { date: beforeDate } = await insertCompletedVisit(database, { clientId, date: '2027-03-10T10:00:00.000Z' });

  expect((await findPreviousVisit(database, { clientId, beforeDate })).report.id).toBe(expectedReport.id);
});

test('getLastUsage takes the dose from this client and the batch from any', async () => {
  const { id: productId } = await insertRecord(database, 'product');
  const report = await insertCompletedVisit(database, { date: '2027-01-10T10:00:00.000Z' });
  const otherReport = await insertCompletedVisit(database, { date: '2027-02-10T10:00:00.000Z' });
  await insertRecord(database, 'productUsage', {
    reportId: report.id,
    productId,
    quantity: 2,
    unit: 'ml',
    batch: 'OLD',
  });
  await insertRecord(database, 'productUsage', { reportId: otherReport.id, productId, quantity: 5, batch: 'NEW' });

  expect(await getLastUsage(database, productId, report.clientId)).toEqual({
    dose: { quantity: 2, unit: 'ml' },
    batch: 'NEW',
  });
});
