import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { formatItemName, type Catalog } from '../../lib/domain/catalog';
import type { Appointment, Procedure } from '../../types/records';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

interface BookedProceduresCardProps {
  appointment: Appointment;
  catalog: Catalog<Procedure>;
}

/** An appointment stores only its total, so the procedures have no prices. */
export function BookedProceduresCard({ appointment, catalog }: BookedProceduresCardProps): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <RowGroup>
      {appointment.procedureIds.map((id) => {
        const procedure = catalog.itemsById[id];
        return <Row key={id} title={formatItemName(procedure)} value={procedure && `${procedure.durationMin} min`} />;
      })}
      <Row
        title="Total"
        trailing={
          <Text variant="subheading" isTabular>
            {formatMoney(appointment.price)}
          </Text>
        }
      />
    </RowGroup>
  );
}
