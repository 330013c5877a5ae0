import type { ReactNode } from 'react';
import { getClientSearchFields, useClientSummaries } from '../../hooks/useClientSummaries';
import { useSearch } from '../../hooks/useSearch';
import { formatCount } from '../../lib/domain/labels';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/IconTile';
import { QueryFallback } from '../ui/QueryFallback';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const MAX_RESULT_COUNT = 6;

interface ClientSearchResultsProps {
  query: string;
  onSelect(clientId: string): void;
  onCreate(): void;
}

export function ClientSearchResults({ query, onSelect, onCreate }: ClientSearchResultsProps): ReactNode {
  const clientsQuery = useClientSummaries();
  const matches = useSearch(clientsQuery.data ?? [], getClientSearchFields, query);
  if (!clientsQuery.data) return <QueryFallback isCompact queries={[clientsQuery]} />;

  const hiddenCount = matches.length - MAX_RESULT_COUNT;
  return (
    <>
      <RowGroup>
        {matches.slice(0, MAX_RESULT_COUNT).map(({ id, name, phone }) => (
          <Row
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={phone ?? undefined}
            maxLineCount={1}
            onPress={() => onSelect(id)}
          />
        ))}
        <Row
          aria-label="New client"
          leading={<IconTile icon="person-add-outline" />}
          title="New client"
          titleColor="link"
          subtitle={matches.length === 0 ? `No one matches “${query}”` : `Add “${query}”`}
          onPress={onCreate}
        />
      </RowGroup>
      {hiddenCount > 0 && (
        <Text variant="caption" color="mutedText" isCentered>
          {`${formatCount(hiddenCount, 'more match', 'more matches')}. Keep typing to narrow the list.`}
        </Text>
      )}
    </>
  );
}
