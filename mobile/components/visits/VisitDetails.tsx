import type { ReactNode } from 'react';
import { formatItemName, type Catalog } from '../../lib/domain/catalog';
import type { Visit } from '../../lib/repositories/visitReports';
import type { Procedure, Product } from '../../types/records';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { UsageRow } from './UsageRow';

interface VisitDetailsProps {
  visit: Visit;
  procedures: Catalog<Procedure>;
  products: Catalog<Product>;
}

/** The sections of a saved report below its photos. An empty one is omitted. */
export function VisitDetails({ visit: { report, usages }, procedures, products }: VisitDetailsProps): ReactNode {
  return (
    <>
      {report.procedureIds.length > 0 && (
        <>
          <SectionHeader title="Procedures" />
          <RowGroup>
            {report.procedureIds.map((id) => (
              <Row key={id} icon="sparkles-outline" title={formatItemName(procedures.itemsById[id])} maxLineCount={0} />
            ))}
          </RowGroup>
        </>
      )}
      {usages.length > 0 && (
        <>
          <SectionHeader title="Products used" />
          <RowGroup>
            {usages.map((usage) => (
              <UsageRow key={usage.id} usage={usage} product={products.itemsById[usage.productId]} />
            ))}
          </RowGroup>
        </>
      )}
      {report.notes !== '' && (
        <>
          <SectionHeader title="Notes" />
          <Card>
            <Text selectable>{report.notes}</Text>
          </Card>
        </>
      )}
    </>
  );
}
