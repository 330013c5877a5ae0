import { buildClientInput, clientFormSchema } from '../../lib/forms/clientForm';
import { installDeviceClock } from '../support/deviceClock';

jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.' }] }));

installDeviceClock();

function parseInput(overrides) {
  return clientFormSchema.safeParse({ ...buildClientInput(null), name: 'Anna', ...overrides });
}

test('requires only the name', () => {
  expect(parseInput({}).data).toEqual({
    name: 'Anna',
    phone: null,
    birthDate: null,
    skinType: null,
    allergies: '',
    contraindications: '',
    notes: '',
  });
});

test.each([
  [{ name: '  ' }, 'Enter a name'],
  [{ name: 'a'.repeat(101) }, 'Use at most 100 characters'],
  [{ phone: 'none' }, 'Enter a phone number, or leave this empty'],
  [{ birthDate: '2027-03-18' }, 'Choose a date between 1900 and today'],
  [{ birthDate: '1604-07-09' }, 'Choose a date between 1900 and today'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(parseInput(overrides).error.issues).toMatchObject([{ message: expectedMessage }]);
});
