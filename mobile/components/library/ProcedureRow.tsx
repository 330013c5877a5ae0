import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { describeProcedure } from '../../lib/domain/catalog';
import type { Procedure } from '../../types/records';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function ProcedureRow({
  procedure,
  onOpen,
}: {
  procedure: Procedure;
  onOpen(procedureId: string): void;
}): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <Row
      leading={<IconTile icon="sparkles-outline" />}
      title={procedure.name}
      subtitle={describeProcedure(procedure)}
      trailing={
        <Text variant="bodyBold" isTabular>
          {formatMoney(procedure.price)}
        </Text>
      }
      onPress={() => onOpen(procedure.id)}
    />
  );
}
