import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { installDeviceClock } from '../support/deviceClock';
import { renderScreen } from '../support/renderScreen';
import { pressControl } from '../support/screenActions';
import { createTestAdapters } from '../support/testAdapters';
import { createTestDatabase, insertRecord } from '../support/testDatabase';
import { listActiveRows } from './importFixtures';

installDeviceClock();

let database;
let adapters;

beforeEach(async () => {
  database = await createTestDatabase();
  adapters = createTestAdapters();
});

async function chooseFile(text, byteCount = text.length) {
  const pickedDocument = {
    name: 'list.csv',
    byteCount,
    readContent: jest.fn(async () => Buffer.from(text)),
    deleteCopy: jest.fn(),
  };
  adapters.documentPicker.pickDocument.mockResolvedValue(pickedDocument);
  await renderScreen(database, 'Import', { recordType: 'client' }, adapters);
  await pressControl(/From a file/);
  return pickedDocument;
}

async function importOneClient() {
  await pressControl('Import 1 client');
  await screen.findByText('1 client imported');
  return listActiveRows(database, 'clients');
}

function buildContact(name) {
  return { id: name, name, phones: [], emails: [], addresses: [], birthday: '', notes: '' };
}

describe('a file', () => {
  test('an existing client’s new allergy is announced above the new clients', async () => {
    await insertRecord(database, 'client', { name: 'Zoë' });
    await chooseFile('Name,Allergies\nZoë,Lidocaine\nMaria,');

    await pressControl('Show');

    expect(await screen.findByText('Not on her card: Lidocaine')).toBeOnTheScreen();
  });

  test('one tap copies an allergy from the notes', async () => {
    await chooseFile('Name,Notes\nZoë,Allergic to latex');

    await pressControl('Copy to Allergies for Zoë', 'checkbox');

    expect(await importOneClient()).toMatchObject([{ allergies: 'Allergic to latex', notes: 'Allergic to latex' }]);
  });

  test('a deselected row is not imported', async () => {
    await chooseFile('Name\nZoë\nAnna');

    await pressControl(/Anna/, 'checkbox');

    expect(await importOneClient()).toMatchObject([{ name: 'Zoë' }]);
  });

  test('the answer decides an ambiguous date', async () => {
    await chooseFile('Name,Birthday\nZoë,3/4/1975');

    await pressControl('Month first: 4 Mar 1975', 'radio');

    expect(await importOneClient()).toMatchObject([{ birthDate: '1975-03-04' }]);
  });

  test('unknown headers are matched by the user', async () => {
    await chooseFile('Nimi,Puhelin\nZoë,0172');

    await pressControl(/Nimi/);
    await pressControl('Full name', 'radio');
    await pressControl('Continue');

    expect(await importOneClient()).toMatchObject([{ name: 'Zoë', notes: 'Puhelin: 0172' }]);
  });

  test('Back returns from the preview to the choice of a source', async () => {
    await chooseFile('Name\nZoë');
    await screen.findByRole('button', { name: 'Import 1 client' });

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /From a file/ })).toBeOnTheScreen();
  });

  test('an oversized file is deleted without being read', async () => {
    const pickedDocument = await chooseFile('Name\nZoë', 60_000_000);

    expect(await screen.findByRole('alert')).toHaveTextContent(/larger than 50 MB/);
    expect(pickedDocument.readContent).not.toHaveBeenCalled();
    expect(pickedDocument.deleteCopy).toHaveBeenCalled();
  });
});

describe('contacts', () => {
  beforeEach(() => adapters.contacts.listContacts.mockResolvedValue([buildContact('Zoë'), buildContact('Plumber')]));

  test('only the selected contact is imported', async () => {
    await renderScreen(database, 'Import', { recordType: 'client' }, adapters);

    await pressControl(/From your contacts/);
    await pressControl(/Zoë/, 'checkbox');
    await pressControl('Review 1 contact');

    expect(await importOneClient()).toMatchObject([{ name: 'Zoë' }]);
  });

  test('access that is granted in the system settings applies on return', async () => {
    adapters.contacts.getAccess.mockResolvedValue('denied');
    adapters.links.openSystemSettings.mockImplementation(async () =>
      adapters.contacts.getAccess.mockResolvedValue('all'),
    );
    await renderScreen(database, 'ImportContacts', undefined, adapters);

    await pressControl('Open Settings');
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByRole('checkbox', { name: /Zoë/ })).toBeOnTheScreen();
  });

  test('limited access can be extended', async () => {
    adapters.contacts.getAccess.mockResolvedValue('limited');
    adapters.contacts.listContacts.mockResolvedValueOnce([]);
    await renderScreen(database, 'ImportContacts', undefined, adapters);

    await pressControl('Share more');

    expect(await screen.findByRole('checkbox', { name: /Zoë/ })).toBeOnTheScreen();
    expect(adapters.contacts.extendAccess).toHaveBeenCalled();
  });
});

describe('exports', () => {
  test('a failed archive is reported and deleted', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    adapters.sharing.shareContent.mockRejectedValue(new Error('Disk full'));
    await renderScreen(database, 'Settings', undefined, adapters);
    await pressControl('Export everything');
    adapters.sharing.deleteSharedFiles.mockClear();

    await pressControl('Share zip');

    expect(await screen.findByRole('alert')).toHaveTextContent(/free space/);
    expect(adapters.sharing.deleteSharedFiles).toHaveBeenCalled();
    consoleError.mockRestore();
  });

  test('the client card shares a PDF under a safe name', async () => {
    const client = await insertRecord(database, 'client', { name: '../Zoë Hart' });
    await renderScreen(database, 'ClientCard', { clientId: client.id }, adapters);

    await pressControl('Export history');
    await pressControl('Share PDF');

    await waitFor(() => expect(screen.queryByText('Share PDF')).not.toBeOnTheScreen());
    expect(adapters.sharing.sharePdf).toHaveBeenCalledWith('Zoë-Hart-history-2027-03-17.pdf', expect.any(String));
  });
});
