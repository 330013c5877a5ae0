import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import type { Photo } from '../../types/records';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

interface PhotoRowProps {
  /** Only the first `columnCount` are shown. */
  photos: Photo[];
  columnCount: number;
  isLarge?: boolean;
  onOpenPhoto(photoId: string): void;
}

export function PhotoRow({ photos, columnCount, isLarge, onOpenPhoto }: PhotoRowProps): ReactNode {
  const cells = Array.from({ length: columnCount }, (_, columnIndex) => photos[columnIndex]);
  return (
    <View style={styles.row}>
      {cells.map((photo, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {photo && (
            <PhotoThumbnail
              photo={photo}
              isLarge={isLarge}
              onPress={() => onOpenPhoto(photo.id)}
              style={styles.thumbnail}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { flex: 1 },
  thumbnail: { width: '100%', aspectRatio: 7 / 8 },
});
