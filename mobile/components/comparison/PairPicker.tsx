import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ComparisonSide, PhotoPair } from '../../lib/domain/comparison';
import { formatShortDate } from '../../lib/domain/dates';
import { describePhoto } from '../../lib/domain/photos';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import type { Photo } from '../../types/records';
import { PhotoImage } from '../photos/PhotoImage';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const THUMBNAIL_SIZE = 62;

interface PairPickerProps {
  photos: Photo[];
  pair: PhotoPair;
  activeSide: ComparisonSide;
  onSelect(photo: Photo): void;
}

export function PairPicker({ photos, pair, activeSide, onSelect }: PairPickerProps): ReactNode {
  const styles = useStyles();

  function renderPhoto({ item: photo }: { item: Photo }): ReactElement {
    const isCompared = photo.id === pair.before.id || photo.id === pair.after.id;
    return (
      <Touchable
        role="radio"
        aria-label={describePhoto(photo)}
        aria-checked={photo.id === pair[activeSide].id}
        onPress={() => onSelect(photo)}
        style={styles.item}
      >
        <View aria-hidden style={[styles.ring, isCompared ? styles.comparedRing : styles.dimmedRing]}>
          <View style={styles.thumbnail}>
            <PhotoImage photo={photo} size="thumbnail" accessibilityLabel="" placeholderContent="icon" />
          </View>
        </View>
        <Text variant="smallBold" color={isCompared ? 'link' : 'mutedText'}>
          {formatShortDate(new Date(photo.takenAt))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={`Photo for the ${activeSide} side`} style={styles.strip}>
      <FlashList
        horizontal
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={renderPhoto}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The minimum height keeps the comparison from resizing once the list has measured its items.
  strip: { minHeight: THUMBNAIL_SIZE + spacing.xl, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter - spacing.xxs },
  item: { alignItems: 'center', paddingRight: spacing.xxs },
  ring: { padding: spacing.xxs, borderRadius: radii.input + spacing.xs, borderWidth: 2 },
  comparedRing: { borderColor: colors.link },
  dimmedRing: { borderColor: 'transparent', opacity: 0.6 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.input, overflow: 'hidden' },
}));
