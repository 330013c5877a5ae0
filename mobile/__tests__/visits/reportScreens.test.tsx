import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deleteRecords } from '../../lib/repositories/deletion';
import { findDraft, setPickerTarget } from '../../lib/repositories/reportDrafts';
import { findVisit } from '../../lib/repositories/visitReports';
import { installDeviceClock } from '../support/deviceClock';
import { failInserts, openAppointmentDraft, PICKED_IMAGE } from '../support/reportDrafts';
import { renderScreen } from '../support/renderScreen';
import { layOutPhotoArea, pressControl } from '../support/screenActions';
import { createTestAdapters } from '../support/testAdapters';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

installDeviceClock();

let database, adapters;
beforeEach(async () => {
  database = await createTestDatabase();
  adapters = createTestAdapters();
});

async function renderEditor({ clientId, appointmentId }) {
  await renderScreen(database, 'VisitReportEditor', { clientId, appointmentId }, adapters);
  await screen.findByRole('button', { name: 'Save report' });
}

async function renderNewReport(appointmentOverrides) {
  const draft = await openAppointmentDraft(database, appointmentOverrides);
  await renderEditor(draft);
  return draft;
}

async function saveReport() {
  await pressControl('Save report');
  await screen.findByText('Book next visit');
}

async function insertPeel(productOverrides) {
  const product = await insertRecord(database, 'product', productOverrides);
  return insertRecord(database, 'procedure', { productIds: [product.id] });
}

describe('the report editor', () => {
  test('warns about an ingredient among the allergies', async () => {
    const { id: clientId } = await insertRecord(database, 'client', { allergies: 'Lidocaine' });
    const peel = await insertPeel({ name: 'Numbing cream', ingredients: 'Aqua, lidocaïne 5%' });

    await renderNewReport({ clientId, procedureIds: [peel.id] });

    expect(screen.getByText('Check Numbing cream. This client’s allergies mention “Lidocaine”.')).toBeOnTheScreen();
  });

  test.each([
    ['an appointment', (clientId) => openAppointmentDraft(database, { clientId })],
    ['a walk-in', async (clientId) => ({ clientId })],
  ])('is not opened twice for the draft of %s', async (_description, createTarget) => {
    const { clientId } = await insertCompletedVisit(database, { date: new Date(2027, 0, 10, 10).toISOString() });
    await renderEditor(await createTarget(clientId));
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Redness');

    await pressControl(/10 January/);
    await pressControl(/Anna/);
    await pressControl(/Continue report/);

    await screen.findByDisplayValue('Redness');
    expect(screen.getAllByText('Save report', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('asks before dropping a product without a quantity', async () => {
    await renderNewReport({ procedureIds: [(await insertPeel()).id] });

    await pressControl('Save report');

    expect(await screen.findByText('No quantity is entered for Glycolic solution.')).toBeOnTheScreen();
  });

  test('saves the last quantity and batch from their chips', async () => {
    const peel = await insertPeel();
    const { id, clientId } = await insertCompletedVisit(database, { date: '2027-01-10T10:00:00.000Z' });
    await insertRecord(database, 'productUsage', {
      reportId: id,
      productId: peel.productIds[0],
      quantity: 1.5,
      batch: 'GL-1',
    });
    const { reportId } = await renderNewReport({ clientId, procedureIds: [peel.id] });

    await pressControl(/Add quantity/);
    await pressControl('Last time: 1.5 ml');
    await pressControl('Last batch: GL-1');
    await pressControl('Done');
    await screen.findByText('Draft saved', { includeHiddenElements: true });

    expect((await findDraft(database, reportId)).values.usages).toMatchObject([{ quantity: 1.5, batch: 'GL-1' }]);
  });

  test.each([
    ['follows the procedures', '0', '80'],
    ['stays as typed', '65', '65'],
  ])('the price of a walk-in visit %s', async (_description, enteredPrice, expectedPrice) => {
    await insertPeel();
    await renderEditor({ clientId: (await insertRecord(database, 'client')).id });
    const priceInput = screen.getByLabelText('Price paid');
    fireEvent.changeText(priceInput, enteredPrice);

    await pressControl('Add procedure');
    await pressControl(/Glycolic peel/, 'checkbox');

    await screen.findByText('Draft saved', { includeHiddenElements: true });
    expect(priceInput).toHaveDisplayValue(expectedPrice);
  });

  test('opens the system settings when the gallery is denied', async () => {
    adapters.photoPicker.pickFromGallery.mockResolvedValueOnce('denied');
    await renderNewReport();

    await pressControl('Gallery');
    await pressControl('Open Settings');

    expect(adapters.links.openSystemSettings).toHaveBeenCalled();
  });

  test('explains an unreadable image', async () => {
    adapters.photoPicker.encodePhoto.mockResolvedValueOnce(null);
    await renderNewReport();

    await pressControl('Gallery');

    expect(await screen.findByText('1 photo not added. The image couldn’t be read.')).toBeOnTheScreen();
  });

  test('asks before leaving when the draft cannot be written', async () => {
    await renderNewReport();
    await failInserts(database, 'reportDrafts');
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Redness');
    await screen.findByText(/^Draft not saved. Check/);

    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('saves a photo that was still being encoded', async () => {
    let finishEncoding;
    adapters.photoPicker.encodePhoto.mockReturnValueOnce(new Promise((resolve) => (finishEncoding = resolve)));
    const { reportId } = await renderNewReport();
    await pressControl('Gallery');
    await pressControl('Save report');

    finishEncoding({ uri: 'file:///cache/slow.jpg', width: 3, height: 4 });

    await screen.findByText('Book next visit');
    expect((await findVisit(database, reportId)).photos).toHaveLength(1);
  });

  test('discards the draft with its files', async () => {
    const { reportId } = await renderNewReport();
    await pressControl('Gallery');

    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(await findDraft(database, reportId)).toBeNull();
    expect(await adapters.openPhotoFiles().listFileNames()).toEqual([]);
  });

  test('leads to the aftercare message of the procedures', async () => {
    const { id: clientId } = await insertRecord(database, 'client', { phone: '+1 202 555 0142' });
    await renderNewReport({
      clientId,
      procedureIds: [(await insertRecord(database, 'procedure', { aftercare: 'Use SPF 50.' })).id],
    });
    await saveReport();

    await pressControl(/Send aftercare/);
    await pressControl('SMS');

    expect(adapters.links.openUrl).toHaveBeenCalledWith(expect.stringContaining(encodeURIComponent('Use SPF 50.')));
  });
});

test('the framing camera overlays the earlier photo and tags the new one with its zone', async () => {
  const { id: reportId, clientId } = await insertCompletedVisit(database);
  await insertRecord(database, 'photo', { reportId, clientId, zone: 'Lips' });
  await database.writeTable('photos', `UPDATE photos SET remotePath = 'uploaded.jpg'`);
  await renderNewReport({ clientId });

  await pressControl('Camera');
  await layOutPhotoArea();
  await screen.findByLabelText(/^Framing guide: Before photo, Lips/);
  await pressControl('Take photo');

  expect(await screen.findByRole('button', { name: /^Before photo, Lips.*not backed up/ })).toBeOnTheScreen();
});

describe('after Android terminated the app during a capture', () => {
  beforeEach(() => adapters.photoPicker.recoverImages.mockResolvedValueOnce([PICKED_IMAGE]));

  test('the report that opened the camera reopens with the photo', async () => {
    await setPickerTarget(database, await openAppointmentDraft(database));

    await renderScreen(database, 'Library', undefined, adapters);

    expect(await screen.findByText('Photos · 1 of 20')).toBeOnTheScreen();
  });

  test('a photo that no report was waiting for is not imported', async () => {
    await renderNewReport();

    expect(adapters.photoPicker.recoverImages).toHaveBeenCalled();
    expect(adapters.photoPicker.encodePhoto).not.toHaveBeenCalled();
  });
});

describe('a saved report', () => {
  test('names a deleted procedure', async () => {
    const procedure = await insertRecord(database, 'procedure');
    const report = await insertCompletedVisit(database, { procedureIds: [procedure.id] });
    await deleteRecords(database, 'procedure', [procedure.id]);

    await renderScreen(database, 'VisitReport', { reportId: report.id });

    expect(await screen.findByText('(deleted) Glycolic peel')).toBeOnTheScreen();
  });

  test('keeps a deleted procedure and product through an edit', async () => {
    const { id: procedureId, productIds } = await insertPeel();
    const { id: reportId, clientId } = await insertCompletedVisit(database, { procedureIds: [procedureId] });
    const usage = await insertRecord(database, 'productUsage', { reportId, productId: productIds[0] });
    await deleteRecords(database, 'procedure', [procedureId]);
    await deleteRecords(database, 'product', productIds);
    await renderEditor({ clientId, appointmentId: reportId });

    fireEvent.changeText(screen.getByLabelText('Price paid'), '90');
    await pressControl('Save report');
    await screen.findByRole('button', { name: 'Edit client' });

    expect(await findVisit(database, reportId)).toMatchObject({
      report: { amountPaid: 90, procedureIds: [procedureId] },
      usages: [usage],
    });
  });

  test('retries a failed upload', async () => {
    const { id: reportId, clientId } = await insertCompletedVisit(database);
    await insertRecord(database, 'photo', { reportId, clientId });
    await database.writeTable('photos', `UPDATE photos SET queueState = 'failed'`);
    const { session } = await renderScreen(database, 'VisitReport', { reportId });

    await pressControl('Retry');

    expect(await screen.findByText('Not backed up')).toBeOnTheScreen();
    await waitFor(() => expect(session.syncEngine.requestSync).toHaveBeenCalled());
  });

  test('explains that it was deleted on another device', async () => {
    const { id: reportId } = await insertCompletedVisit(database);
    await renderScreen(database, 'VisitReport', { reportId });

    await deleteRecords(database, 'visitReport', [reportId]);

    expect(await screen.findByText('This report was deleted')).toBeOnTheScreen();
  });
});
