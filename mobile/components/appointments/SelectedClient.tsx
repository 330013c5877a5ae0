import type { ReactNode } from 'react';
import { useVisitTotals } from '../../hooks/useBookingSuggestions';
import { useRecord } from '../../hooks/useRecords';
import { formatShortDate } from '../../lib/domain/dates';
import { formatCount, joinDetails } from '../../lib/domain/labels';
import type { VisitTotals } from '../../lib/repositories/bookingSuggestions';
import { QueryFallback } from '../ui/QueryFallback';
import { TextButton } from '../ui/TextButton';
import { AppointmentClientCard } from './AppointmentClientCard';

function describeVisits({ lastVisitAt, visitCount }: VisitTotals): string {
  if (lastVisitAt === null) return 'No visits yet';
  return joinDetails(`Last visit ${formatShortDate(new Date(lastVisitAt))}`, formatCount(visitCount, 'visit'));
}

export function SelectedClient({ clientId, onClear }: { clientId: string; onClear(): void }): ReactNode {
  const clientQuery = useRecord('client', clientId);
  const { data: visitTotals } = useVisitTotals(clientId);
  if (clientQuery.data === undefined) return <QueryFallback isCompact queries={[clientQuery]} />;
  return (
    <AppointmentClientCard
      client={clientQuery.data}
      subtitle={visitTotals ? describeVisits(visitTotals) : undefined}
      trailing={<TextButton label="Change" accessibilityLabel="Change client" onPress={onClear} />}
    />
  );
}
