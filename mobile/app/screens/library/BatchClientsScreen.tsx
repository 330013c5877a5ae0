import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MessageDraft } from '../../../components/clients/clientListActions';
import { MessageSheet } from '../../../components/clients/MessageSheet';
import { BatchClientRow } from '../../../components/library/BatchClientRow';
import { CardList } from '../../../components/ui/CardList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconTile } from '../../../components/ui/IconTile';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { StackHeader } from '../../../components/ui/StackHeader';
import { SummaryStrip } from '../../../components/ui/SummaryStrip';
import { useBatchClients } from '../../../hooks/useProductBatches';
import { useRecord } from '../../../hooks/useRecords';
import { describeProduct, formatBatchName, formatItemName } from '../../../lib/domain/catalog';
import { formatInteger } from '../../../lib/domain/labels';
import { spacing } from '../../../lib/theme/tokens';
import type { ScreenProps } from '../../navigation/stack';

export function BatchClientsScreen({ route, navigation }: ScreenProps<'BatchClients'>): ReactNode {
  const { productId, batchId, batch } = route.params;
  const productQuery = useRecord('product', productId);
  const clientsQuery = useBatchClients(productId, batchId);
  const [messageDraft, setMessageDraft] = useState<MessageDraft | null>(null);
  const product = productQuery.data;
  const clients = clientsQuery.data;

  return (
    <Screen>
      <StackHeader title={formatBatchName(batch)} />
      {product && clients ? (
        <CardList
          items={clients}
          ListHeaderComponent={
            <View style={styles.header}>
              <Row
                leading={<IconTile icon="flask-outline" color="info" />}
                title={formatItemName(product)}
                subtitle={describeProduct(product)}
              />
              <SummaryStrip
                items={[
                  { label: 'Clients', value: formatInteger(clients.length) },
                  { label: 'Times used', value: formatInteger(clients.flatMap((client) => client.usages).length) },
                ]}
              />
              <SectionHeader title="Who received it" />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              isCompact
              icon="barcode-outline"
              title="No clients"
              message="No visit report lists this batch any more."
            />
          }
          renderRow={(client) => (
            <BatchClientRow
              client={client}
              onOpenClient={(clientId) => navigation.navigate('ClientCard', { clientId })}
              onComposeMessage={setMessageDraft}
            />
          )}
        />
      ) : (
        <QueryFallback queries={[productQuery, clientsQuery]} />
      )}
      {messageDraft && <MessageSheet {...messageDraft} onClose={() => setMessageDraft(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md, gap: spacing.sm },
});
