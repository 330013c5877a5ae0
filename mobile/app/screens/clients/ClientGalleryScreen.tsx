import type { ReactNode } from 'react';
import { PhotoRow } from '../../../components/clients/PhotoRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { VirtualList } from '../../../components/ui/VirtualList';
import { useProcedureCatalog } from '../../../hooks/useCatalog';
import { useClientHistory } from '../../../hooks/useClientHistory';
import { useClientPhotos } from '../../../hooks/usePhotos';
import { formatItemNames } from '../../../lib/domain/catalog';
import { buildGalleryRows, GALLERY_COLUMN_COUNT } from '../../../lib/domain/clientGallery';
import { formatLongDate } from '../../../lib/domain/dates';
import type { ScreenProps } from '../../navigation/stack';

export function ClientGalleryScreen({ route, navigation }: ScreenProps<'ClientGallery'>): ReactNode {
  const { clientId } = route.params;
  const photosQuery = useClientPhotos(clientId);
  const historyQuery = useClientHistory(clientId);
  const proceduresQuery = useProcedureCatalog();
  const rows = historyQuery.data && photosQuery.data && buildGalleryRows(historyQuery.data.visits, photosQuery.data);
  const procedures = proceduresQuery.data;

  return (
    <Screen>
      <StackHeader title="All photos">
        <IconButton
          icon="images-outline"
          label="Compare photos"
          onPress={() => navigation.navigate('PhotoComparison', { clientId })}
        />
      </StackHeader>
      {rows && procedures ? (
        <VirtualList
          data={rows}
          keyExtractor={(row) => row.id}
          ListEmptyComponent={
            <EmptyState
              isCompact
              icon="images-outline"
              title="No photos yet"
              message="Photos that you add to a visit report appear here."
            />
          }
          renderItem={({ item: { visit, isFirstOfVisit, photos } }) => (
            <>
              {isFirstOfVisit && (
                <Row
                  title={formatLongDate(new Date(visit.date))}
                  subtitle={formatItemNames(procedures, visit.procedureIds)}
                  hasChevron
                  onPress={() => navigation.navigate('VisitReport', { reportId: visit.id })}
                />
              )}
              <PhotoRow
                photos={photos}
                columnCount={GALLERY_COLUMN_COUNT}
                isLarge
                onOpenPhoto={(photoId) => navigation.navigate('PhotoViewer', { clientId, photoId })}
              />
            </>
          )}
        />
      ) : (
        <QueryFallback queries={[photosQuery, historyQuery, proceduresQuery]} />
      )}
    </Screen>
  );
}
