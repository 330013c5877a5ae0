import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { useProcedureTotals } from '../../hooks/useCatalog';
import { ErrorState } from '../ui/ErrorState';
import { formatInteger } from '../../lib/domain/labels';
import { SummaryStrip } from '../ui/SummaryStrip';

/** Keeps the height of the strip while the totals load, so that the form below does not move. */
const PENDING_VALUE = '…';

export function ProcedureTotals({ procedureId }: { procedureId: string }): ReactNode {
  const { formatMoney } = useFormatters();
  const { data: totals, isError, refetch } = useProcedureTotals(procedureId);
  if (isError) return <ErrorState isCompact onRetry={refetch} />;
  return (
    <SummaryStrip
      items={[
        { label: 'Visits', value: totals ? formatInteger(totals.visitCount) : PENDING_VALUE },
        { label: 'Income', value: totals ? formatMoney(totals.income) : PENDING_VALUE },
      ]}
    />
  );
}
