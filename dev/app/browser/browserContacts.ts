import type { ContactAccess, Contacts, DeviceContact } from '@dermafolio/mobile/lib/adapters/contacts';

const ACCESS_KEY = 'contactAccess';
const LIMITED_CONTACT_COUNT = 2;
const NAMES = ['Amara Okafor', 'Beatriz Lima', 'Chloé Martin', 'Dana Weiss', 'Hana Sato', 'Marta Kowalska'];

const CONTACTS: DeviceContact[] = NAMES.map((name, index) => ({
  id: String(index),
  name,
  phones: [{ number: `+1 202 555 015${index}`, label: 'mobile' }],
  emails: [],
  addresses: [],
  birthday: `199${index}-04-12`,
  notes: index === 0 ? 'Allergic to latex' : '',
}));

function getAccess(): ContactAccess {
  return (localStorage.getItem(ACCESS_KEY) ?? 'all') as ContactAccess;
}

/** A fixed address book. Set `localStorage.contactAccess` to "limited" or "denied" to preview those states. */
export const browserContacts: Contacts = {
  requestAccess: async () => undefined,
  getAccess: async () => getAccess(),
  extendAccess: async () => localStorage.removeItem(ACCESS_KEY),
  listContacts: async () => (getAccess() === 'limited' ? CONTACTS.slice(0, LIMITED_CONTACT_COUNT) : CONTACTS),
};
