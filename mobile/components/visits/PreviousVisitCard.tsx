import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProcedureCatalog, useProductCatalog } from '../../hooks/useCatalog';
import { usePreviousVisit } from '../../hooks/useVisitReports';
import { formatItemNames } from '../../lib/domain/catalog';
import { formatLongDate } from '../../lib/domain/dates';
import type { PreviousVisitFilter } from '../../lib/repositories/visitReports';
import { spacing } from '../../lib/theme/tokens';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { UsageRow } from './UsageRow';

/** A section with the notes and products of the client's last visit before `beforeDate`, or nothing without one. */
export function PreviousVisitCard(filter: PreviousVisitFilter): ReactNode {
  const navigation = useNavigation();
  const { data: visit } = usePreviousVisit(filter);
  const { data: procedures } = useProcedureCatalog();
  const { data: products } = useProductCatalog();
  if (!visit || !procedures || !products) return null;

  const { report, usages } = visit;
  return (
    <>
      <SectionHeader title="Previous visit" />
      <RowGroup>
        <Row
          leading={<IconTile icon="time-outline" />}
          title={formatLongDate(new Date(report.date))}
          subtitle={formatItemNames(procedures, report.procedureIds)}
          hasChevron
          onPress={() => navigation.navigate('VisitReport', { reportId: report.id })}
        />
        {report.notes !== '' && <Text style={styles.notes}>{report.notes}</Text>}
        {usages.map((usage) => (
          <UsageRow key={usage.id} usage={usage} product={products.itemsById[usage.productId]} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingVertical: spacing.md },
});
