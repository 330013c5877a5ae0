import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { MAX_PHOTOS_PER_REPORT, type DisplayedPhoto } from '../../lib/domain/photos';
import type { ReportDraft } from '../../lib/domain/reportDraft';
import { usePendingImportCounts } from '../../lib/photos/importImages';
import { spacing } from '../../lib/theme/tokens';
import type { Photo } from '../../types/records';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { DraftPhotoSheet } from './DraftPhotoSheet';
import { DraftPhotoStrip } from './DraftPhotoStrip';
import { PhotoSourceButton } from './PhotoSourceButton';

interface ReportPhotosSectionProps {
  draft: ReportDraft;
  photos: DisplayedPhoto[];
  /** The photos of all the client's saved reports. */
  savedPhotos: Photo[];
  /** Runs one picker at a time, and lets the editor wait for it. */
  runPicker(openPicker: () => Promise<void>): void;
}

export function ReportPhotosSection({ draft, photos, savedPhotos, runPicker }: ReportPhotosSectionProps): ReactNode {
  const navigation = useNavigation();
  const { requestCameraAccess, importFromPicker } = usePhotoImport();
  const pendingCount = usePendingImportCounts((counts) => counts[draft.reportId] ?? 0);
  const [editedPhoto, setEditedPhoto] = useState<DisplayedPhoto | null>(null);
  const clientPhotos = [...photos, ...savedPhotos];
  const isEmpty = photos.length + pendingCount === 0;
  const isFull = photos.length + pendingCount >= MAX_PHOTOS_PER_REPORT;

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    if (!(await requestCameraAccess())) return;
    if (clientPhotos.length > 0) navigation.navigate('FramingCamera', { draft });
    else await importFromPicker('camera', { draft });
  }

  return (
    <>
      <SectionHeader title={`Photos · ${photos.length} of ${MAX_PHOTOS_PER_REPORT}`} />
      <View style={styles.row}>
        {!isEmpty && <DraftPhotoStrip photos={photos} pendingCount={pendingCount} onPressPhoto={setEditedPhoto} />}
        <View style={[styles.sources, isEmpty && styles.wideSources]}>
          <PhotoSourceButton
            icon="camera-outline"
            label="Camera"
            isDisabled={isFull}
            onPress={() => runPicker(openCamera)}
          />
          <PhotoSourceButton
            icon="image-outline"
            label="Gallery"
            isDisabled={isFull}
            onPress={() => runPicker(() => importFromPicker('gallery', { draft }))}
          />
        </View>
      </View>
      {isFull && (
        <Text variant="caption" color="secondaryText">
          A report holds up to {MAX_PHOTOS_PER_REPORT} photos. Remove one to add another.
        </Text>
      )}
      {editedPhoto && (
        <DraftPhotoSheet
          draft={draft}
          photo={editedPhoto}
          clientPhotos={clientPhotos}
          onClose={() => setEditedPhoto(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  sources: { gap: spacing.sm },
  wideSources: { flex: 1, flexDirection: 'row', minHeight: 84 },
});
