import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { joinDetails, PHOTO_KIND_LABELS } from '../../lib/domain/labels';
import { describePhoto, type DisplayedPhoto } from '../../lib/domain/photos';
import { radii, spacing } from '../../lib/theme/tokens';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { BackupBadge } from './BackupBadge';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  photo: DisplayedPhoto;
  /** For tiles of at least 120 points: adds the zone and the backup icon. */
  isLarge?: boolean;
  onPress(): void;
  /** Replaces the default size of 92 × 104 points. */
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({ photo, isLarge, onPress, style }: PhotoThumbnailProps): ReactNode {
  const description = describePhoto(photo);
  return (
    <Touchable
      aria-label={photo.uploadState === 'uploaded' ? description : `${description}, not backed up`}
      onPress={() => onPress()}
      style={[styles.tile, style ?? styles.defaultSize]}
    >
      <PhotoImage photo={photo} size="thumbnail" accessibilityLabel={description} />
      <View style={[styles.overlay, isLarge && styles.largeOverlay]}>
        <BackupBadge uploadState={photo.uploadState} hasIcon={isLarge} />
        <Badge
          isOnPhoto
          color="onPhoto"
          label={joinDetails(PHOTO_KIND_LABELS[photo.kind], isLarge && photo.zone)}
          style={styles.tag}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.input, overflow: 'hidden' },
  defaultSize: { width: 92, height: 104 },
  overlay: { position: 'absolute', inset: spacing.xs },
  largeOverlay: { inset: spacing.xs + spacing.xxs },
  tag: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 'auto' },
});
