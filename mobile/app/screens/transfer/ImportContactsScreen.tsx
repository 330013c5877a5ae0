import { useState, type ReactNode } from 'react';
import { ContactSelectionList } from '../../../components/import/ContactSelectionList';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListControls } from '../../../components/ui/ListControls';
import { PinnedFooter } from '../../../components/ui/PinnedFooter';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useDeviceContacts } from '../../../hooks/useDeviceContacts';
import { useSourceLoader } from '../../../hooks/useImportSource';
import { formatCount } from '../../../lib/domain/labels';
import { assertRowCount } from '../../../lib/import/importLimits';
import { ImportFlow } from './ImportFlow';

const LIMITED_ACCESS_MESSAGE = { text: 'You’ve shared only some of your contacts.' };

export function ImportContactsScreen(): ReactNode {
  const adapters = useAdapters();
  const contactsQuery = useDeviceContacts();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { access, contacts = [] } = contactsQuery.data ?? {};
  const selectedContacts = contacts.filter(({ id }) => selectedIds.has(id));
  const selectedCount = selectedContacts.length;

  const { loadedSource, errorMessage, loadSource, clearSource } = useSourceLoader(async () => {
    assertRowCount(selectedCount, 'contact');
    const rows = selectedContacts.map((contact, index) => ({ rowNumber: index + 1, contact }));
    return { title: 'From your contacts', recordType: 'client', source: { kind: 'contacts', rows } };
  });

  const openSettings = (): void => void adapters.links.openSystemSettings();
  const [extendAccess] = useAsyncHandler(async () => {
    await adapters.contacts.extendAccess();
    await contactsQuery.refetch();
  }, openSettings);

  if (loadedSource) return <ImportFlow loadedSource={loadedSource} onExit={clearSource} />;
  return (
    <Screen>
      <StackHeader title="Choose contacts" />
      {access === undefined && <QueryFallback queries={[contactsQuery]} />}
      {access === 'denied' && (
        <EmptyState
          icon="lock-closed-outline"
          title="Contacts access is off"
          message="Allow it in Settings to pick clients from your contacts. Only the people you pick are imported."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
      {access === 'limited' && (
        <ListControls>
          <Banner
            color="info"
            icon="information-circle-outline"
            messages={[LIMITED_ACCESS_MESSAGE]}
            action={{ label: 'Share more', onPress: extendAccess }}
          />
        </ListControls>
      )}
      {(access === 'all' || access === 'limited') && contacts.length === 0 && (
        <EmptyState
          icon="people-outline"
          title="No contacts to show"
          message="Go back to import a CSV or vCard file instead."
        />
      )}
      {contacts.length > 0 && (
        <>
          <ContactSelectionList contacts={contacts} selectedIds={selectedIds} onChangeSelection={setSelectedIds} />
          <PinnedFooter>
            {errorMessage !== null && <Banner color="danger" icon="alert-circle" messages={[{ text: errorMessage }]} />}
            <Button
              label={selectedCount > 0 ? `Review ${formatCount(selectedCount, 'contact')}` : 'Select contacts'}
              isDisabled={selectedCount === 0}
              onPress={loadSource}
            />
          </PinnedFooter>
        </>
      )}
    </Screen>
  );
}
