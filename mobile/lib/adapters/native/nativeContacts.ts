import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactDate,
  type ExistingAddress,
} from 'expo-contacts';
import { Platform } from 'react-native';
import type { Contacts } from '../contacts';
import { runExternalActivity } from '../externalActivity';

function formatBirthday(date: ContactDate | undefined): string {
  if (!date) return '';
  const [month, day] = [date.month, date.day].map((value) => String(value).padStart(2, '0'));
  return `${date.year ?? '-'}-${month}-${day}`;
}

/** "faxWork" becomes "fax work". */
function formatLabel(label: string): string {
  return label.replace(/([a-z]{3})([A-Z])/g, (_, word: string, letter: string) => `${word} ${letter.toLowerCase()}`);
}

function formatAddress({ street, city, state, region, postcode, country }: ExistingAddress): string {
  return [street, city, state ?? region, postcode, country].filter(Boolean).join(', ');
}

export const nativeContacts: Contacts = {
  async requestAccess() {
    await runExternalActivity(requestPermissionsAsync);
  },

  async getAccess() {
    const { granted, accessPrivileges } = await getPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'all';
  },

  async extendAccess() {
    await runExternalActivity(() => Contact.presentAccessPicker());
  },

  async listContacts() {
    // iOS rejects NOTE without an entitlement from Apple. Android has no BIRTHDAY field and lists it among the dates.
    const platformFields = Platform.OS === 'ios' ? [ContactField.BIRTHDAY] : [ContactField.DATES, ContactField.NOTE];
    const commonFields = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS, ContactField.ADDRESSES];
    const contacts = await Contact.getAllDetails([...commonFields, ...platformFields]);

    return contacts.map(({ id, fullName, phones, emails, addresses, birthday, dates, note }) => ({
      id,
      name: fullName ?? '',
      phones: (phones ?? []).map(({ number, label }) => ({ number: number ?? '', label: formatLabel(label ?? '') })),
      emails: (emails ?? []).flatMap((email) => email.address ?? []),
      addresses: (addresses ?? []).map(formatAddress),
      birthday: formatBirthday(birthday ?? dates?.find(({ label }) => label === 'birthday')?.date),
      notes: note ?? '',
    }));
  },
};
