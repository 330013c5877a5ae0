import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useSearch } from '../../hooks/useSearch';
import type { DeviceContact } from '../../lib/adapters/contacts';
import { formatCount } from '../../lib/domain/labels';
import type { SearchFields } from '../../lib/domain/search';
import { selectMainPhone } from '../../lib/import/phones';
import { spacing } from '../../lib/theme/tokens';
import { Avatar } from '../ui/Avatar';
import { CardList } from '../ui/CardList';
import { ListControls } from '../ui/ListControls';
import { NoMatchesState } from '../ui/NoMatchesState';
import { SearchField } from '../ui/SearchField';
import { SectionHeader } from '../ui/SectionHeader';
import { SelectableRow } from '../ui/SelectableRow';

interface ContactSelectionListProps {
  contacts: DeviceContact[];
  selectedIds: ReadonlySet<string>;
  onChangeSelection(selectedIds: ReadonlySet<string>): void;
}

function getSearchFields({ name, phones }: DeviceContact): SearchFields {
  return { text: name, phone: selectMainPhone(phones)?.number };
}

export function ContactSelectionList({
  contacts,
  selectedIds,
  onChangeSelection,
}: ContactSelectionListProps): ReactNode {
  const [query, setQuery] = useState('');
  const matchingContacts = useSearch(contacts, getSearchFields, query);
  const listRef = useScrollReset<DeviceContact>(query);
  const areAllSelected = matchingContacts.every(({ id }) => selectedIds.has(id));

  function setContactsSelected(changedContacts: DeviceContact[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const { id } of changedContacts) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    onChangeSelection(nextIds);
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <SectionHeader
        title={formatCount(matchingContacts.length, 'contact')}
        action={{
          label: areAllSelected ? 'Deselect all' : 'Select all',
          onPress: () => setContactsSelected(matchingContacts, !areAllSelected),
        }}
      />
    </View>
  );

  return (
    <>
      <ListControls>
        <SearchField placeholder="Search contacts" onChangeQuery={setQuery} />
      </ListControls>
      <CardList
        ref={listRef}
        items={matchingContacts}
        ListHeaderComponent={matchingContacts.length > 0 ? listHeader : null}
        ListEmptyComponent={NoMatchesState}
        renderRow={(contact) => (
          <SelectableRow
            role="checkbox"
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={selectMainPhone(contact.phones)?.number ?? contact.emails[0]}
            isSelected={selectedIds.has(contact.id)}
            onPress={() => setContactsSelected([contact], !selectedIds.has(contact.id))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
