import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { useClientDeletionSummary } from '../../hooks/useClientHistory';
import { formatCount } from '../../lib/domain/labels';
import type { ClientDeletionSummary } from '../../lib/repositories/clientHistory';
import type { Client } from '../../types/records';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorState } from '../ui/ErrorState';
import { SwitchRow } from '../ui/SwitchRow';

interface DeleteClientDialogProps {
  client: Client;
  onConfirm(isIncomeRetained: boolean): void;
  onDismiss(): void;
}

function describeDeletion({ appointmentCount, reportCount, photoCount }: ClientDeletionSummary): string {
  if (appointmentCount + reportCount === 0) return 'This client has no appointments or visits.';
  const appointments = formatCount(appointmentCount, 'appointment');
  const reports = formatCount(reportCount, 'visit report');
  return `This also deletes ${appointments}, ${reports} and ${formatCount(photoCount, 'photo')}.`;
}

export function DeleteClientDialog({ client, onConfirm, onDismiss }: DeleteClientDialogProps): ReactNode {
  const { formatMoney } = useFormatters();
  const { data: summary, isPending, isError, refetch } = useClientDeletionSummary(client.id);
  const [isIncomeRetained, setIsIncomeRetained] = useState(true);
  if (isPending) return null;

  const incomeOutcome = isIncomeRetained ? 'stays in your income, without a name.' : 'is removed from your income.';
  return (
    <Dialog title={`Delete ${client.name}?`} message={summary && describeDeletion(summary)} onDismiss={onDismiss}>
      {isError && <ErrorState isCompact onRetry={refetch} />}
      {summary && summary.totalSpent > 0 && (
        <SwitchRow
          title="Keep payments in Finance"
          subtitle={`${formatMoney(summary.totalSpent)} ${incomeOutcome}`}
          isOn={isIncomeRetained}
          onChange={setIsIncomeRetained}
        />
      )}
      {summary && <Button label="Delete" variant="danger" onPress={() => onConfirm(isIncomeRetained)} />}
      <Button label="Cancel" variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}
