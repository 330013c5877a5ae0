import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { formatFullDate } from '../../lib/domain/dates';
import { joinDetails, NOT_DOWNLOADED_LABEL } from '../../lib/domain/labels';
import type { BatchClient } from '../../lib/repositories/productBatches';
import type { MessageDraft } from '../clients/clientListActions';
import { ContactButtons } from '../clients/ContactButtons';
import { Row } from '../ui/Row';
import { RowWithActions } from '../ui/RowWithActions';

interface BatchClientRowProps {
  client: BatchClient;
  onOpenClient(clientId: string): void;
  onComposeMessage(draft: MessageDraft): void;
}

export function BatchClientRow({ client, onOpenClient, onComposeMessage }: BatchClientRowProps): ReactNode {
  const { formatQuantity } = useFormatters();
  const name = client.name ?? NOT_DOWNLOADED_LABEL;
  const usageLines = client.usages.map(({ date, quantity, unit }) =>
    joinDetails(formatFullDate(new Date(date)), formatQuantity(quantity, unit)),
  );
  return (
    <RowWithActions actions={<ContactButtons name={name} phone={client.phone} onComposeMessage={onComposeMessage} />}>
      <Row title={name} subtitle={usageLines.join('\n')} maxLineCount={0} onPress={() => onOpenClient(client.id)} />
    </RowWithActions>
  );
}
