import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackupBadge } from '../../../components/photos/BackupBadge';
import { MeasuredArea } from '../../../components/photos/MeasuredArea';
import { PhotoCaption } from '../../../components/photos/PhotoCaption';
import { PhotoPager } from '../../../components/photos/PhotoPager';
import { PhotoTagSheet } from '../../../components/photos/PhotoTagSheet';
import { UploadFailureBanner } from '../../../components/photos/UploadFailureBanner';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { PinnedFooter } from '../../../components/ui/PinnedFooter';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useSession } from '../../../contexts/SessionContext';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useClientPhotos } from '../../../hooks/usePhotos';
import { useDeleteWithUndo } from '../../../hooks/useRecords';
import { updateRecord } from '../../../lib/database/writeRecords';
import { spacing } from '../../../lib/theme/tokens';
import type { Photo } from '../../../types/records';
import type { ScreenProps } from '../../navigation/stack';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { database } = useSession();
  const photosQuery = useClientPhotos(route.params.clientId);
  const photos = photosQuery.data ?? [];
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const [lastKnownIndex, setLastKnownIndex] = useState(0);
  const [editedPhoto, setEditedPhoto] = useState<Photo | null>(null);
  const deleteWithUndo = useDeleteWithUndo();
  const [deletePhoto] = useAsyncHandler((id: string) => {
    setPhotoId(id);
    return deleteWithUndo({ recordType: 'photo', ids: [id], message: 'Photo deleted' });
  });

  // While the selected photo is deleted its successor is shown, and undo returns to it.
  const selectedIndex = photos.findIndex(({ id }) => id === photoId);
  if (selectedIndex !== -1 && selectedIndex !== lastKnownIndex) setLastKnownIndex(selectedIndex);
  const index = Math.min(lastKnownIndex, photos.length - 1);
  const photo = photos[index];
  const selectIndex = (nextIndex: number): void => setPhotoId(photos[nextIndex]?.id ?? photoId);

  if (!photo) {
    return (
      <Screen>
        <StackHeader title="Photos" />
        {photosQuery.data ? (
          <EmptyState
            icon="images-outline"
            title="No photos left"
            message="Add photos in a visit report."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        ) : (
          <QueryFallback queries={[photosQuery]} />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={`Photo ${index + 1} of ${photos.length}`}>
        <IconButton icon="trash-outline" label="Delete photo" onPress={() => deletePhoto(photo.id)} />
      </StackHeader>
      <MeasuredArea>
        {(size) => (
          <>
            <PhotoPager photos={photos} index={index} size={size} onChangeIndex={selectIndex} />
            <View style={styles.badge}>
              <BackupBadge uploadState={photo.uploadState} hasIcon />
            </View>
          </>
        )}
      </MeasuredArea>
      <PinnedFooter>
        <UploadFailureBanner photos={[photo]} />
        <PhotoCaption
          photo={photo}
          hasPrevious={index > 0}
          hasNext={index < photos.length - 1}
          onStep={(step) => selectIndex(index + step)}
          onEdit={() => setEditedPhoto(photo)}
        />
      </PinnedFooter>
      {editedPhoto && (
        <PhotoTagSheet
          photo={editedPhoto}
          clientPhotos={photos}
          saveTag={(values) => updateRecord(database, 'photo', editedPhoto.id, values, editedPhoto)}
          onClose={() => setEditedPhoto(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
