import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { DisplayedPhoto } from '../../lib/domain/photos';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook, useTheme } from '../../lib/theme/useTheme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

interface DraftPhotoStripProps {
  photos: DisplayedPhoto[];
  /** The number of images that are still being imported. */
  pendingCount: number;
  onPressPhoto(photo: DisplayedPhoto): void;
}

/** Scrolls to the newest photo whenever one is added. */
export function DraftPhotoStrip({ photos, pendingCount, onPressPhoto }: DraftPhotoStripProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const tileStyle = [styles.tile, photos.length + pendingCount > 2 && styles.narrowTile];

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      contentContainerStyle={styles.tiles}
    >
      {photos.map((photo) => (
        <PhotoThumbnail key={photo.id} photo={photo} isLarge onPress={() => onPressPhoto(photo)} style={tileStyle} />
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <View key={index} style={[tileStyle, styles.pendingTile]}>
          <ActivityIndicator aria-label="Adding photo" color={colors.link} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tiles: { gap: spacing.sm },
  tile: { width: 128, height: 144 },
  // Leaves part of a third tile visible, which indicates that the strip scrolls.
  narrowTile: { width: 120 },
  pendingTile: { justifyContent: 'center', borderRadius: radii.input, backgroundColor: colors.inputBackground },
}));
