import type { ReactNode } from 'react';
import { UnavailableRecordScreen } from '../../../components/editor/UnavailableRecordScreen';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { ReportEditor } from '../../../components/visits/ReportEditor';
import { useProcedureCatalog, useProductCatalog } from '../../../hooks/useCatalog';
import { useClientPhotos } from '../../../hooks/usePhotos';
import { useRecord } from '../../../hooks/useRecords';
import { useOpenedDraft } from '../../../hooks/useReportDrafts';
import type { ScreenProps } from '../../navigation/stack';

export function VisitReportEditorScreen({ navigation, route }: ScreenProps<'VisitReportEditor'>): ReactNode {
  const draftQuery = useOpenedDraft(route.params);
  const draft = draftQuery.data;
  // The route's clientId is stale when sync has given the draft's appointment to another client.
  const { clientId } = draft ?? route.params;
  const clientQuery = useRecord('client', clientId);
  const photosQuery = useClientPhotos(clientId);
  const proceduresQuery = useProcedureCatalog();
  const productsQuery = useProductCatalog();
  const client = clientQuery.data;

  if (!client) return <UnavailableRecordScreen noun="client" query={clientQuery} />;
  if (!draft || !photosQuery.data || !proceduresQuery.data || !productsQuery.data) {
    return (
      <Screen>
        <StackHeader title="Visit report" />
        <QueryFallback queries={[clientQuery, draftQuery, photosQuery, proceduresQuery, productsQuery]} />
      </Screen>
    );
  }

  return (
    <ReportEditor
      openedDraft={draft}
      client={client}
      savedPhotos={photosQuery.data}
      procedures={proceduresQuery.data}
      products={productsQuery.data}
      // Without a client card in the stack, popTo replaces the editor with one.
      onSaved={() => navigation.popTo('ClientCard', { clientId, savedReportId: draft.reportId })}
      onDiscarded={navigation.goBack}
    />
  );
}
