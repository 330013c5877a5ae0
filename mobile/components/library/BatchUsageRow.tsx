import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { formatFullDate } from '../../lib/domain/dates';
import { formatUnit, joinDetails } from '../../lib/domain/labels';
import type { BatchUsage } from '../../lib/repositories/productBatches';
import type { MessageDraft } from '../clients/clientListActions';
import { ContactButtons } from '../clients/ContactButtons';
import { Row } from '../ui/Row';
import { RowWithActions } from '../ui/RowWithActions';

interface BatchUsageRowProps {
  usage: BatchUsage;
  onOpenClient(clientId: string): void;
  onComposeMessage(draft: MessageDraft): void;
}

export function BatchUsageRow({ usage, onOpenClient, onComposeMessage }: BatchUsageRowProps): ReactNode {
  const { formatDecimal } = useFormatters();
  const { clientId, phone, date, quantity, unit } = usage;
  const name = usage.clientName ?? 'Not downloaded yet';
  return (
    <RowWithActions actions={<ContactButtons name={name} phone={phone} onComposeMessage={onComposeMessage} />}>
      <Row
        title={name}
        subtitle={joinDetails(
          formatFullDate(new Date(date)),
          `${formatDecimal(quantity)} ${formatUnit(unit, quantity)}`,
        )}
        onPress={() => onOpenClient(clientId)}
      />
    </RowWithActions>
  );
}
