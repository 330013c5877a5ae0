import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FramingOverlay } from '../../../components/photos/FramingOverlay';
import { MeasuredArea } from '../../../components/photos/MeasuredArea';
import { ShutterButton } from '../../../components/photos/ShutterButton';
import { ZoneChips } from '../../../components/photos/ZoneChips';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { PinnedFooter } from '../../../components/ui/PinnedFooter';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { reportPickerFailure, usePhotoImport } from '../../../hooks/usePhotoImport';
import { useClientPhotos } from '../../../hooks/usePhotos';
import { useCurrentDraft } from '../../../hooks/useReportDrafts';
import type { CameraPreviewHandle } from '../../../lib/adapters/cameraPreview';
import { fitInsideFrame } from '../../../lib/domain/geometry';
import { PHOTO_KIND_LABELS } from '../../../lib/domain/labels';
import { findFramingReference, listZones, suggestPhotoTag, type PhotoTag } from '../../../lib/domain/photos';
import { buildDisplayedPhoto } from '../../../lib/domain/reportDraft';
import { radii, spacing } from '../../../lib/theme/tokens';
import { createStyleHook } from '../../../lib/theme/useTheme';
import { playImpactHaptic } from '../../../utils/haptics';
import type { ScreenProps } from '../../navigation/stack';

const SENSOR_PROPORTIONS = { width: 3, height: 4 };

export function FramingCameraScreen({ navigation, route }: ScreenProps<'FramingCamera'>): ReactNode {
  const styles = useStyles();
  const { CameraPreview } = useAdapters();
  const { startImport, importFromPicker } = usePhotoImport();
  const draft = useCurrentDraft(route.params.draft);
  const { data: savedPhotos = [] } = useClientPhotos(draft.clientId);
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraPreviewHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [selectedTag, setSelectedTag] = useState<PhotoTag | null>(null);

  const draftPhotos = draft.values.photos.map((photo) => buildDisplayedPhoto(photo, draft.values.date, savedPhotos));
  // This visit's "before" takes precedence over those of earlier visits.
  const photos = [...draftPhotos, ...savedPhotos];
  const lastPhoto = draftPhotos.at(-1) ?? savedPhotos.at(-1);
  const tag = selectedTag ?? suggestPhotoTag(draftPhotos, lastPhoto?.zone ?? null);

  const [takePhoto, isTakingPhoto] = useAsyncHandler(
    async () => {
      playImpactHaptic();
      const images = (await cameraRef.current?.takePhoto()) ?? [];
      startImport({ draft, images, tag });
      if (images.length > 0 && navigation.isFocused()) navigation.goBack();
    },
    () => reportPickerFailure('camera'),
  );
  const [openSystemCamera] = useAsyncHandler(() => {
    navigation.goBack();
    return importFromPicker('camera', { draft, tag });
  });

  if (hasCameraFailed) {
    return (
      <Screen>
        <StackHeader title="Match framing" />
        <EmptyState
          icon="camera-outline"
          color="warning"
          title="The camera didn’t start"
          message="You can still take the photo with your phone’s camera app, without the overlay."
          action={{ label: 'Use camera app', onPress: openSystemCamera }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title="Match framing">
        <IconButton icon="camera-outline" label="Use camera app" onPress={openSystemCamera} />
      </StackHeader>
      <MeasuredArea style={styles.area}>
        {(size) => (
          <View style={[styles.viewfinder, fitInsideFrame(SENSOR_PROPORTIONS, size)]}>
            {isFocused && (
              <CameraPreview
                ref={cameraRef}
                onReady={() => setIsCameraReady(true)}
                onError={() => setHasCameraFailed(true)}
              />
            )}
            <FramingOverlay referencePhoto={findFramingReference(photos, tag.zone)} />
          </View>
        )}
      </MeasuredArea>
      <PinnedFooter>
        <ZoneChips
          zones={listZones(photos)}
          emptyLabel="No zone"
          value={tag.zone}
          onChange={(zone) => setSelectedTag(suggestPhotoTag(draftPhotos, zone))}
        />
        <SegmentedControl
          label="Tag"
          options={PHOTO_KIND_LABELS}
          value={tag.kind}
          onChange={(kind) => setSelectedTag({ ...tag, kind })}
        />
        <ShutterButton isDisabled={!isCameraReady || isTakingPhoto} onPress={takePhoto} />
      </PinnedFooter>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  area: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  viewfinder: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.photoBackground },
}));
