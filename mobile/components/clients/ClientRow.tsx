import type { ReactNode } from 'react';
import { HEALTH_WARNING_LABEL } from '../../lib/domain/clientLabels';
import type { ClientSummary } from '../../lib/repositories/clientSummaries';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

interface ClientRowProps {
  client: ClientSummary;
  subtitle: string;
  hasDueBackBadge?: boolean;
  /** Omits the chevron, for a row that has buttons beside it. */
  isChevronHidden?: boolean;
  onOpen(clientId: string): void;
}

export function ClientRow({ client, subtitle, hasDueBackBadge, isChevronHidden, onOpen }: ClientRowProps): ReactNode {
  const { id, name, hasHealthWarning } = client;
  const labelParts = [name, hasHealthWarning && HEALTH_WARNING_LABEL, subtitle, hasDueBackBadge && 'Due back'];
  return (
    <Row
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={<Avatar name={name} />}
      title={name}
      titleAccessory={hasHealthWarning && <Icon name="warning" size={13} color="danger" />}
      subtitle={subtitle}
      trailing={hasDueBackBadge && <Badge label="Due back" color="accent" />}
      hasChevron={!hasDueBackBadge && !isChevronHidden}
      onPress={() => onOpen(id)}
    />
  );
}
