import type { ReactNode } from 'react';
import { useVisitTotals } from '../../hooks/useBookingSuggestions';
import { useRecord } from '../../hooks/useRecords';
import { describeVisits } from '../../lib/domain/clientLabels';
import { QueryFallback } from '../ui/QueryFallback';
import { TextButton } from '../ui/TextButton';
import { AppointmentClientCard } from './AppointmentClientCard';

export function SelectedClient({ clientId, onClear }: { clientId: string; onClear(): void }): ReactNode {
  const clientQuery = useRecord('client', clientId);
  const { data: visitTotals } = useVisitTotals(clientId);
  if (clientQuery.data === undefined) return <QueryFallback isCompact queries={[clientQuery]} />;
  return (
    <AppointmentClientCard
      client={clientQuery.data}
      subtitle={visitTotals ? describeVisits(visitTotals.lastVisitAt, visitTotals.visitCount) : undefined}
      trailing={<TextButton label="Change" accessibilityLabel="Change client" onPress={onClear} />}
    />
  );
}
