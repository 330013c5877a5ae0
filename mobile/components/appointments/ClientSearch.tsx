import { useState, type ReactNode } from 'react';
import { Field } from '../ui/Field';
import { SearchField } from '../ui/SearchField';
import { ClientSearchResults } from './ClientSearchResults';
import { RecentClients } from './RecentClients';

interface ClientSearchProps {
  error?: string;
  onSelect(clientId: string): void;
  onCreate(query: string): void;
}

export function ClientSearch({ error, onSelect, onCreate }: ClientSearchProps): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <>
      <Field label="Client" isLabelHidden error={error}>
        <SearchField placeholder="Search clients" onChangeQuery={(text) => setQuery(text.trim())} />
      </Field>
      {query === '' ? (
        <RecentClients onSelect={onSelect} onCreate={() => onCreate('')} />
      ) : (
        <ClientSearchResults query={query} onSelect={onSelect} onCreate={() => onCreate(query)} />
      )}
    </>
  );
}
