import type { ReactNode } from 'react';
import { formatItemName } from '../../lib/domain/catalog';
import type { Client } from '../../types/records';
import { AllergyBanner } from '../clients/AllergyBanner';
import { Avatar } from '../ui/Avatar';
import { Row, type RowProps } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

interface AppointmentClientCardProps extends Pick<RowProps, 'subtitle' | 'trailing' | 'hasChevron' | 'onPress'> {
  /** Null while sync has not delivered the client. */
  client: Client | null;
}

/** The client's row, followed by the allergy banner. */
export function AppointmentClientCard({ client, ...rowProps }: AppointmentClientCardProps): ReactNode {
  return (
    <>
      <RowGroup>
        <Row leading={<Avatar name={client?.name ?? ''} />} title={formatItemName(client ?? undefined)} {...rowProps} />
      </RowGroup>
      {client && <AllergyBanner client={client} />}
    </>
  );
}
