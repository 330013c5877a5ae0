export interface ContactPhone {
  number: string;
  /** Such as "mobile" or "work fax"; may be empty. */
  label: string;
  isPreferred?: boolean;
}

export interface ContactDetails {
  name: string;
  phones: ContactPhone[];
  emails: string[];
  addresses: string[];
  /** Unparsed text, such as "1990-03-15" or, without a year, "--03-15"; may be empty. */
  birthday: string;
  notes: string;
}

export interface DeviceContact extends ContactDetails {
  id: string;
}

/** With `limited` access, iOS exposes only the contacts that the user selected for the app. */
export type ContactAccess = 'all' | 'limited' | 'denied';

/** Read-only access to the phone's address book. */
export interface Contacts {
  /** Shows the system prompt, unless the user has already answered it. */
  requestAccess(): Promise<void>;
  getAccess(): Promise<ContactAccess>;
  /** Lets the user extend `limited` access to more contacts. */
  extendAccess(): Promise<void>;
  listContacts(): Promise<DeviceContact[]>;
}
