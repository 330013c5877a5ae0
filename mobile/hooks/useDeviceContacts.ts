import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext';
import type { ContactAccess, Contacts, DeviceContact } from '../lib/adapters/contacts';
import { sortByName } from '../lib/domain/collation';

interface AddressBook {
  access: ContactAccess;
  /** Those that have a name, sorted by it. */
  contacts: DeviceContact[];
}

async function readAddressBook(adapter: Contacts): Promise<AddressBook> {
  const access = await adapter.getAccess();
  const contacts = access === 'denied' ? [] : await adapter.listContacts();
  return { access, contacts: sortByName(contacts.filter(({ name }) => name.trim() !== '')) };
}

/** Reads again on return to the app, because the user may have changed its access in the system settings. */
export function useDeviceContacts(): UseQueryResult<AddressBook> {
  const { contacts } = useAdapters();
  const query = useQuery({ queryKey: ['deviceContacts'], queryFn: () => readAddressBook(contacts), gcTime: 0 });
  const { refetch } = query;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
  return query;
}
