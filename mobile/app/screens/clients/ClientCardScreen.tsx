import { useState, type ReactNode } from 'react';
import { VisitHistoryCard } from '../../../components/clients/VisitHistoryCard';
import { UnavailableRecordScreen } from '../../../components/editor/UnavailableRecordScreen';
import { ClientExportSheet } from '../../../components/export/ClientExportSheet';
import { Chip } from '../../../components/ui/Chip';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { VirtualList } from '../../../components/ui/VirtualList';
import { useProcedureCatalog } from '../../../hooks/useCatalog';
import { useClientHistory } from '../../../hooks/useClientHistory';
import { useOpenReportEditor } from '../../../hooks/useOpenReportEditor';
import { useClientPhotos } from '../../../hooks/usePhotos';
import { useRecord } from '../../../hooks/useRecords';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { usePullToRefresh } from '../../../hooks/useSync';
import { formatItemNames } from '../../../lib/domain/catalog';
import { groupPhotosByReport } from '../../../lib/domain/clientGallery';
import type { ClientVisit } from '../../../lib/repositories/clientHistory';
import type { ScreenProps } from '../../navigation/stack';
import { ClientOverview } from './ClientOverview';

export function ClientCardScreen({ route, navigation }: ScreenProps<'ClientCard'>): ReactNode {
  const { clientId, savedReportId } = route.params;
  const clientQuery = useRecord('client', clientId);
  const historyQuery = useClientHistory(clientId);
  const photosQuery = useClientPhotos(clientId);
  const proceduresQuery = useProcedureCatalog();
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);
  const pullToRefresh = usePullToRefresh();
  const openReportEditor = useOpenReportEditor();
  const listRef = useScrollReset<ClientVisit>(`${clientId} ${savedReportId}`);

  const client = clientQuery.data;
  if (!client || client.deletedAt !== null) return <UnavailableRecordScreen noun="client" query={clientQuery} />;

  const history = historyQuery.data;
  const procedures = proceduresQuery.data;
  const photosByReportId = photosQuery.data && groupPhotosByReport(photosQuery.data);
  const addReport = (): void => openReportEditor({ clientId });

  return (
    <Screen>
      <StackHeader>
        <Chip label="New report" icon="document-text-outline" onPress={addReport} />
        <IconButton icon="share-outline" label="Export history" onPress={() => setIsExportSheetOpen(true)} />
        <IconButton
          icon="create-outline"
          label="Edit client"
          onPress={() => navigation.navigate('ClientEditor', { clientId })}
        />
      </StackHeader>
      {history && procedures && photosByReportId ? (
        <VirtualList
          ref={listRef}
          data={history.visits}
          keyExtractor={(visit) => visit.id}
          ListHeaderComponent={
            <ClientOverview
              client={client}
              history={history}
              procedures={procedures}
              hasPhotos={photosByReportId.size > 0}
              savedReportId={savedReportId}
            />
          }
          ListEmptyComponent={
            <EmptyState
              isCompact
              icon="sparkles-outline"
              title="No visits yet"
              message="Each visit report appears here with its photos."
              secondaryAction={{ label: 'Write a report', onPress: addReport }}
            />
          }
          renderItem={({ item: visit }) => (
            <VisitHistoryCard
              visit={visit}
              procedureNames={formatItemNames(procedures, visit.procedureIds)}
              photos={photosByReportId.get(visit.id) ?? []}
              onOpenReport={(reportId) => navigation.navigate('VisitReport', { reportId })}
              onOpenPhoto={(photoId) => navigation.navigate('PhotoViewer', { clientId, photoId })}
            />
          )}
          {...pullToRefresh}
        />
      ) : (
        <QueryFallback queries={[historyQuery, photosQuery, proceduresQuery]} />
      )}
      {isExportSheetOpen && <ClientExportSheet client={client} onClose={() => setIsExportSheetOpen(false)} />}
    </Screen>
  );
}
