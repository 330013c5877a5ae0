import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { isExternalActivityRunning } from '../../lib/adapters/externalActivity';
import { nativeContacts } from '../../lib/adapters/native/nativeContacts';
import { nativeDocumentPicker } from '../../lib/adapters/native/nativeDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-contacts', () => ({
  ContactField: {
    FULL_NAME: 'fullName',
    PHONES: 'phones',
    EMAILS: 'emails',
    ADDRESSES: 'addresses',
    BIRTHDAY: 'birthday',
    DATES: 'dates',
    NOTE: 'note',
  },
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

/** Like the native module, returns only the requested fields. */
function mockStoredContact(details) {
  Contact.getAllDetails.mockImplementation(async (fields) => [
    { id: '1', ...Object.fromEntries(fields.map((field) => [field, details[field]])) },
  ]);
}

function mockPickedFile(text) {
  const file = new File(Paths.cache, 'copy.csv');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'clients.csv', uri: file.uri }] });
  return file;
}

test.each([
  [{ granted: true }, 'all'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('the permission %j is %s access', async (permission, expectedAccess) => {
  getPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeContacts.getAccess()).toBe(expectedAccess);
});

test('a contact has its name, phones, emails and addresses', async () => {
  const phones = [{ number: '0172', label: 'mobile' }];
  mockStoredContact({
    fullName: 'Zoë',
    phones,
    emails: [{ address: 'zoe@example.com' }],
    addresses: [{ street: '1 High St', city: 'Bath' }],
  });

  expect(await nativeContacts.listContacts()).toEqual([
    {
      id: '1',
      name: 'Zoë',
      phones,
      emails: ['zoe@example.com'],
      addresses: ['1 High St, Bath'],
      birthday: '',
      notes: '',
    },
  ]);
});

test.each([
  [{ year: 1990, month: 3, day: 5 }, '1990-03-05'],
  [{ year: null, month: 7, day: 9 }, '--07-09'],
])('the birthday %j is %s', async (date, expectedBirthday) => {
  const dates = [
    { label: 'anniversary', date: { month: 1, day: 1 } },
    { label: 'birthday', date },
  ];
  mockStoredContact(Platform.select({ ios: { birthday: date }, android: { dates } }));

  expect(await nativeContacts.listContacts()).toMatchObject([{ birthday: expectedBirthday }]);
});

test('the field that the platform rejects is not requested', async () => {
  mockStoredContact({});

  await nativeContacts.listContacts();

  expect(Contact.getAllDetails.mock.lastCall[0]).not.toContain(Platform.select({ ios: 'note', android: 'birthday' }));
});

test('a picked document has its original name, its size and its content', async () => {
  mockPickedFile('Name');

  const pickedDocument = await nativeDocumentPicker.pickDocument();

  expect(pickedDocument).toMatchObject({ name: 'clients.csv', byteCount: 4 });
  expect(String.fromCharCode(...(await pickedDocument.readContent()))).toBe('Name');
});

test('deleteCopy deletes the cached file', async () => {
  const file = mockPickedFile('Name');

  (await nativeDocumentPicker.pickDocument()).deleteCopy();

  expect(file.exists).toBe(false);
});

test('a cancelled picker gives no document', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});

test.each([
  ['permission prompt', requestPermissionsAsync, nativeContacts.requestAccess],
  ['access picker', Contact.presentAccessPicker, nativeContacts.extendAccess],
  ['document picker', getDocumentAsync, nativeDocumentPicker.pickDocument],
])('the %s is exempt from the app lock', async (_, libraryFunction, adapterFunction) => {
  libraryFunction.mockImplementationOnce(isExternalActivityRunning);

  await adapterFunction();

  expect(libraryFunction).toHaveReturnedWith(true);
});
