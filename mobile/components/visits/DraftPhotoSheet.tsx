import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import { fitInsideFrame } from '../../lib/domain/geometry';
import { describePhoto, type DisplayedPhoto, type PhotoTag } from '../../lib/domain/photos';
import type { ReportDraft } from '../../lib/domain/reportDraft';
import type { PhotoFormOutput } from '../../lib/forms/reportForm';
import { removeDraftPhoto } from '../../lib/photos/cleanUpPhotoFiles';
import { updateDraftPhotos } from '../../lib/repositories/reportDrafts';
import { requestConfirmation } from '../../lib/stores/confirmationStore';
import { radii, spacing } from '../../lib/theme/tokens';
import { PhotoImage } from '../photos/PhotoImage';
import { PhotoTagSheet } from '../photos/PhotoTagSheet';

/** The height of the sheet without its preview, including the safe areas. */
const FIELDS_HEIGHT = 540;
const MIN_PREVIEW_HEIGHT = 100;

interface DraftPhotoSheetProps {
  draft: ReportDraft;
  photo: DisplayedPhoto;
  clientPhotos: PhotoTag[];
  onClose(): void;
}

export function DraftPhotoSheet({ draft, photo, clientPhotos, onClose }: DraftPhotoSheetProps): ReactNode {
  const session = useSession();
  const { width, height } = useWindowDimensions();
  const previewFrame = { width: width - 2 * spacing.gutter, height: height - FIELDS_HEIGHT };

  function saveTag({ takenAt, ...tag }: PhotoFormOutput): Promise<void> {
    // An unchanged date keeps following the visit's.
    const changes = takenAt === photo.takenAt ? tag : { ...tag, takenAt };
    return updateDraftPhotos(session.database, draft, (photos) =>
      photos.map((draftPhoto) => (draftPhoto.id === photo.id ? { ...draftPhoto, ...changes } : draftPhoto)),
    );
  }

  async function removePhoto(): Promise<boolean> {
    const isSaved = draft.initialValues.photos.some(({ id }) => id === photo.id);
    const isConfirmed = await requestConfirmation({
      title: 'Remove photo?',
      message: isSaved
        ? 'It will be deleted when you save the report.'
        : 'It isn’t backed up, so this can’t be undone.',
      confirmLabel: 'Remove photo',
      isDestructive: true,
    });
    if (isConfirmed) await removeDraftPhoto(session, draft, photo);
    return isConfirmed;
  }

  const preview = previewFrame.height >= MIN_PREVIEW_HEIGHT && (
    <View style={[styles.preview, fitInsideFrame(photo, previewFrame)]}>
      <PhotoImage photo={photo} size="full" accessibilityLabel={describePhoto(photo)} />
    </View>
  );
  return (
    <PhotoTagSheet
      photo={photo}
      clientPhotos={clientPhotos}
      preview={preview}
      saveTag={saveTag}
      removePhoto={removePhoto}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', borderRadius: radii.card, overflow: 'hidden' },
});
