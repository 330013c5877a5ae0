import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import type { Photo } from '../../types/records';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

const MAX_TWO_COLUMN_PHOTO_COUNT = 4;

interface ReportPhotoGridProps {
  photos: Photo[];
  onPressPhoto(photo: Photo): void;
}

export function ReportPhotoGrid({ photos, onPressPhoto }: ReportPhotoGridProps): ReactNode {
  const isLarge = photos.length <= MAX_TWO_COLUMN_PHOTO_COUNT;
  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <View key={photo.id} style={[styles.cell, isLarge && styles.largeCell]}>
          <PhotoThumbnail photo={photo} isLarge={isLarge} onPress={() => onPressPhoto(photo)} style={styles.tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  largeCell: { width: '50%' },
  tile: { width: '100%', aspectRatio: 0.88 },
});
