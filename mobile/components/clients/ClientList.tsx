import { useState, type ReactElement, type ReactNode } from 'react';
import { getClientSearchFields } from '../../hooks/useClientSummaries';
import { useDueBack } from '../../hooks/useDueBack';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useSearch } from '../../hooks/useSearch';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { usePullToRefresh } from '../../hooks/useSync';
import { getNextBirthday, selectBirthdayClients } from '../../lib/domain/birthdays';
import { describeVisits } from '../../lib/domain/clientLabels';
import { sortByLastVisit } from '../../lib/domain/collation';
import { selectDueClients, type DueBackByClientId } from '../../lib/domain/dueBack';
import type { ClientSummary } from '../../lib/repositories/clientSummaries';
import type { Preferences } from '../../lib/stores/preferencesStore';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { ListControls } from '../ui/ListControls';
import { NoMatchesState } from '../ui/NoMatchesState';
import { QueryFallback } from '../ui/QueryFallback';
import { SearchField } from '../ui/SearchField';
import { BirthdayRow } from './BirthdayRow';
import { ClientFilterChips, type ClientFilter } from './ClientFilterChips';
import type { ClientListActions } from './clientListActions';
import { ClientRow } from './ClientRow';
import { DueBackRow } from './DueBackRow';

const EMPTY_DUE_BACK: DueBackByClientId = {};

interface ClientListProps {
  /** Sorted by name. */
  clients: ClientSummary[];
  sortOrder: Preferences['clientSortOrder'];
  filter: ClientFilter;
  onChangeFilter(filter: ClientFilter): void;
  actions: ClientListActions;
}

export function ClientList({ clients, sortOrder, filter, onChangeFilter, actions }: ClientListProps): ReactNode {
  const [query, setQuery] = useState('');
  const today = useStartOfToday();
  const pullToRefresh = usePullToRefresh();
  const listRef = useScrollReset<ClientSummary>(`${filter} ${sortOrder} ${query}`);
  const dueBackQuery = useDueBack(today);
  const dueBackByClientId = dueBackQuery.data ?? EMPTY_DUE_BACK;

  const clientsByFilter = {
    all: sortOrder === 'name' ? clients : sortByLastVisit(clients),
    dueBack: selectDueClients(clients, dueBackByClientId),
    birthdays: selectBirthdayClients(clients, today),
  };
  const matchingClients = useSearch(clientsByFilter[filter], getClientSearchFields, query);

  function renderRow(client: ClientSummary): ReactNode {
    const dueBack = dueBackByClientId[client.id];
    if (filter === 'dueBack' && dueBack) return <DueBackRow client={client} dueBack={dueBack} actions={actions} />;
    if (filter === 'birthdays' && client.birthDate) {
      return <BirthdayRow client={client} birthday={getNextBirthday(client.birthDate, today)} actions={actions} />;
    }
    const subtitle = describeVisits(client.lastVisitAt, client.visitCount);
    return (
      <ClientRow client={client} subtitle={subtitle} hasDueBackBadge={Boolean(dueBack)} onOpen={actions.openClient} />
    );
  }

  function renderEmptyState(): ReactElement {
    if (clientsByFilter[filter].length > 0) return <NoMatchesState />;
    if (filter === 'birthdays') {
      const message = 'Clients appear here in the two weeks before their birthday.';
      return <EmptyState isCompact icon="gift-outline" title="No birthdays coming up" message={message} />;
    }
    if (!dueBackQuery.data) return <QueryFallback isCompact queries={[dueBackQuery]} />;
    const message =
      'Give a procedure a repeat interval in the Library. Clients who pass it with nothing booked appear here.';
    return <EmptyState isCompact icon="repeat-outline" title="No one is due back" message={message} />;
  }

  return (
    <>
      <ListControls>
        <SearchField placeholder="Search by name or phone" onChangeQuery={setQuery} />
        <ClientFilterChips
          value={filter}
          dueBackCount={clientsByFilter.dueBack.length}
          birthdayCount={clientsByFilter.birthdays.length}
          onChange={onChangeFilter}
        />
      </ListControls>
      <CardList
        ref={listRef}
        items={matchingClients}
        renderRow={renderRow}
        ListEmptyComponent={renderEmptyState()}
        {...pullToRefresh}
      />
    </>
  );
}
