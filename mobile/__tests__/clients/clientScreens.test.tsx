import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { findRecord } from '../../lib/database/recordRows';
import { createRecords, updateRecord } from '../../lib/database/writeRecords';
import { deleteRecords } from '../../lib/repositories/deletion';
import { dismissAllToasts } from '../../lib/stores/toastStore';
import { DEVICE_TIME, installDeviceClock } from '../support/deviceClock';
import { buildFields } from '../support/recordFields';
import { renderScreen } from '../support/renderScreen';
import { pressControl } from '../support/screenActions';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

installDeviceClock();

let database;
let clientId;

beforeEach(async () => {
  dismissAllToasts();
  database = await createTestDatabase();
  clientId = (await insertRecord(database, 'client', { name: 'Anna Petrova', phone: '07400 123456' })).id;
});

describe('client list', () => {
  test('shows the last visit and the visit count', async () => {
    await insertCompletedVisit(database, { clientId, date: new Date(2020, 2, 17, 10).toISOString() });

    await renderScreen(database, 'Clients');

    expect(await screen.findByText('Last visit 17 Mar 2020 · 1 visit')).toBeOnTheScreen();
  });

  test('shows the empty state without clients', async () => {
    await renderScreen(await createTestDatabase(), 'Clients');

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  });

  test('says when a search has no results', async () => {
    await renderScreen(database, 'Clients');

    fireEvent.changeText(await screen.findByLabelText('Search by name or phone'), 'qqqq');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('offers a greeting for an upcoming birthday', async () => {
    await updateRecord(database, 'client', clientId, { birthDate: '1987-03-20' });
    await renderScreen(database, 'Clients');

    fireEvent.press(await screen.findByRole('radio', { name: 'Birthdays · 1' }));
    await pressControl('Send birthday wishes to Anna Petrova');

    expect(await screen.findByText(/^Happy birthday, Anna!/)).toBeOnTheScreen();
  });
});

describe('client card', () => {
  test('shows the allergy banner', async () => {
    await updateRecord(database, 'client', clientId, { allergies: 'Latex\nNickel' });

    await renderScreen(database, 'ClientCard', { clientId });

    expect(await screen.findByRole('alert')).toHaveTextContent(/Allergies Latex, Nickel/);
  });

  test('calls the client', async () => {
    const { adapters } = await renderScreen(database, 'ClientCard', { clientId });

    await pressControl('Call Anna Petrova');

    expect(adapters.links.openUrl).toHaveBeenCalledWith('tel:07400123456');
  });

  test.each([
    ['SMS', 'sms:07400123456'],
    ['WhatsApp', 'https://wa.me/447400123456'],
  ])('opens %s', async (channel, expectedUrl) => {
    const { adapters } = await renderScreen(database, 'ClientCard', { clientId });

    await pressControl('Message Anna Petrova');
    await pressControl(channel);

    await waitFor(() => expect(adapters.links.openUrl).toHaveBeenCalledWith(expectedUrl));
  });

  test('mounts only the first of 300 visits', async () => {
    const reports = Array.from({ length: 300 }, (_, index) =>
      buildFields('visitReport', { clientId, amountPaid: 80, date: subDays(DEVICE_TIME, index).toISOString() }),
    );
    await createRecords(database, 'visitReport', reports);

    await renderScreen(database, 'ClientCard', { clientId });

    expect((await screen.findAllByText('€80.00')).length).toBeLessThan(40);
  });

  test('says when sync has deleted the client', async () => {
    await renderScreen(database, 'ClientCard', { clientId });
    await screen.findByText('No visits yet');

    await act(() => deleteRecords(database, 'client', [clientId]));

    expect(await screen.findByText('This client was deleted')).toBeOnTheScreen();
  });
});

describe('client gallery', () => {
  test('shows the photos of a visit', async () => {
    const { id: reportId } = await insertCompletedVisit(database, { clientId });
    await insertRecord(database, 'photo', { reportId, clientId, zone: 'Chin' });

    await renderScreen(database, 'ClientGallery', { clientId });

    expect(await screen.findByRole('button', { name: /^Before photo, Chin/ })).toBeOnTheScreen();
  });

  test('shows the empty state without photos', async () => {
    await renderScreen(database, 'ClientGallery', { clientId });

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });
});

describe('client editor', () => {
  async function saveClient() {
    await pressControl('Save client');
    await screen.findByRole('tab', { name: 'Clients' });
  }

  async function confirmDeletion() {
    await pressControl('Delete');
    await screen.findByRole('tab', { name: 'Clients' });
  }

  test('keeps an allergy that sync added while the editor was open', async () => {
    await renderScreen(database, 'ClientEditor', { clientId });
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'Prefers mornings');

    await act(() => updateRecord(database, 'client', clientId, { allergies: 'Latex' }));
    await saveClient();

    expect(await findRecord(database, 'client', clientId)).toMatchObject({
      notes: 'Prefers mornings',
      allergies: 'Latex',
    });
  });

  test('clears the birth date', async () => {
    await updateRecord(database, 'client', clientId, { birthDate: '1990-03-15' });
    await renderScreen(database, 'ClientEditor', { clientId });

    await pressControl('Clear birth date');
    await saveClient();

    expect(await findRecord(database, 'client', clientId)).toMatchObject({ birthDate: null });
  });

  test('keeps the typed text when sync deletes the client', async () => {
    await renderScreen(database, 'ClientEditor', { clientId });
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'Prefers mornings');

    await act(() => deleteRecords(database, 'client', [clientId]));

    expect(await screen.findByText(/deleted on another device/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Prefers mornings');
  });

  test('deletion keeps the payments by default, detached from their reports', async () => {
    const report = await insertCompletedVisit(database, { clientId, amountPaid: 130 });
    await renderScreen(database, 'ClientEditor', { clientId });

    await pressControl('Delete client');
    await confirmDeletion();

    expect(await findRecord(database, 'transaction', report.id)).toMatchObject({
      amount: 130,
      reportId: null,
      deletedAt: null,
    });
  });

  test('deletion removes the payments when the switch is off', async () => {
    const report = await insertCompletedVisit(database, { clientId });
    await renderScreen(database, 'ClientEditor', { clientId });

    await pressControl('Delete client');
    fireEvent.press(await screen.findByRole('switch', { name: /Keep payments in Finance/ }));
    await confirmDeletion();

    expect(await findRecord(database, 'transaction', report.id)).toMatchObject({ deletedAt: expect.any(String) });
  });
});
