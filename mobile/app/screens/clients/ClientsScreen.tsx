import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppointmentEditorSheet } from '../../../components/appointments/AppointmentEditorSheet';
import type { ClientFilter } from '../../../components/clients/ClientFilterChips';
import { ClientList } from '../../../components/clients/ClientList';
import type { BookingRequest, MessageDraft } from '../../../components/clients/clientListActions';
import { MessageSheet } from '../../../components/clients/MessageSheet';
import { TabScreen } from '../../../components/navigation/TabScreen';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FloatingButton } from '../../../components/ui/FloatingButton';
import { IconButton } from '../../../components/ui/IconButton';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { useClientSummaries } from '../../../hooks/useClientSummaries';
import { useDueBackDismissal } from '../../../hooks/useDueBack';
import { formatCount } from '../../../lib/domain/labels';
import { updatePreferences, usePreferences } from '../../../lib/stores/preferencesStore';

const SORT_ORDER_LABELS = { name: 'Name', lastVisit: 'Last visit' };

export function ClientsScreen(): ReactNode {
  const navigation = useNavigation();
  const clientsQuery = useClientSummaries();
  const dismissDueBack = useDueBackDismissal();
  const sortOrder = usePreferences((preferences) => preferences.clientSortOrder);
  const [filter, setFilter] = useState<ClientFilter>('all');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [bookingRequest, setBookingRequest] = useState<BookingRequest | null>(null);
  const [messageDraft, setMessageDraft] = useState<MessageDraft | null>(null);
  const clients = clientsQuery.data;
  const hasClients = clients !== undefined && clients.length > 0;

  function addClient(): void {
    navigation.navigate('ClientEditor', {});
  }

  function openClient(clientId: string): void {
    Keyboard.dismiss();
    navigation.navigate('ClientCard', { clientId });
  }

  // The other filters have an order of their own.
  const sortButton = hasClients && filter === 'all' && (
    <IconButton icon="swap-vertical-outline" label="Sort clients" onPress={() => setIsSortSheetOpen(true)} />
  );

  return (
    <TabScreen
      overline={hasClients ? formatCount(clients.length, 'client') : 'Client base'}
      title="Clients"
      headerActions={sortButton}
    >
      {!clients && <QueryFallback queries={[clientsQuery]} />}
      {clients?.length === 0 && (
        <EmptyState
          icon="people-outline"
          title="No clients yet"
          message="Add your first client, or bring the list you already have."
          action={{ label: 'Add client', icon: 'add', onPress: addClient }}
          secondaryAction={{
            label: 'Import clients',
            onPress: () => navigation.navigate('Import', { recordType: 'client' }),
          }}
        />
      )}
      {hasClients && (
        <>
          <ClientList
            clients={clients}
            sortOrder={sortOrder}
            filter={filter}
            onChangeFilter={setFilter}
            actions={{ openClient, dismissDueBack, bookClient: setBookingRequest, composeMessage: setMessageDraft }}
          />
          <FloatingButton label="Add client" onPress={addClient} />
        </>
      )}
      {isSortSheetOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_ORDER_LABELS}
          value={sortOrder}
          onChange={(clientSortOrder) => updatePreferences({ clientSortOrder })}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
      {bookingRequest && <AppointmentEditorSheet prefill={bookingRequest} onClose={() => setBookingRequest(null)} />}
      {messageDraft && <MessageSheet {...messageDraft} onClose={() => setMessageDraft(null)} />}
    </TabScreen>
  );
}
