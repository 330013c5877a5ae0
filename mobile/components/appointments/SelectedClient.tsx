import type { ReactNode } from 'react';
import { useClientSummaries } from '../../hooks/useClientSummaries';
import { useRecord } from '../../hooks/useRecords';
import { formatItemName } from '../../lib/domain/catalog';
import { formatShortDate } from '../../lib/domain/dates';
import { formatCount, joinDetails } from '../../lib/domain/labels';
import type { ClientSummary } from '../../lib/repositories/clientSummaries';
import { AllergyBanner } from '../clients/AllergyBanner';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { TextButton } from '../ui/TextButton';

function describeVisits({ lastVisitAt, visitCount }: ClientSummary): string {
  if (lastVisitAt === null) return 'No visits yet';
  return joinDetails(`Last visit ${formatShortDate(new Date(lastVisitAt))}`, formatCount(visitCount, 'visit'));
}

export function SelectedClient({ clientId, onClear }: { clientId: string; onClear(): void }): ReactNode {
  const { data: client, isPending } = useRecord('client', clientId);
  const summary = useClientSummaries().data?.find(({ id }) => id === clientId);
  const name = isPending ? '' : formatItemName(client ?? undefined);
  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={client?.name ?? ''} />}
          title={name}
          subtitle={summary && describeVisits(summary)}
          trailing={<TextButton label="Change" accessibilityLabel="Change client" onPress={onClear} />}
        />
      </RowGroup>
      {client && <AllergyBanner client={client} />}
    </>
  );
}
