import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import { formatFullDate } from '../../lib/domain/dates';
import { joinDetails, PHOTO_KIND_LABELS } from '../../lib/domain/labels';
import { sizes, spacing } from '../../lib/theme/tokens';
import type { Photo } from '../../types/records';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PhotoCaptionProps {
  photo: Photo;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
  onEdit(): void;
}

/** The viewer's editable caption, between the buttons that are the alternative to a swipe. */
export function PhotoCaption({ photo, hasPrevious, hasNext, onStep, onEdit }: PhotoCaptionProps): ReactNode {
  const { formatTime } = useFormatters();
  const takenAt = new Date(photo.takenAt);
  return (
    <View style={styles.row}>
      <IconButton icon="arrow-back" label="Previous photo" isDisabled={!hasPrevious} onPress={() => onStep(-1)} />
      <Touchable aria-label="Edit photo details" onPress={() => onEdit()} style={styles.caption}>
        <View style={styles.row}>
          <Text variant="subheading" numberOfLines={1} style={styles.tag}>
            {joinDetails(PHOTO_KIND_LABELS[photo.kind], photo.zone)}
          </Text>
          <Icon name="create-outline" size={18} color="link" />
        </View>
        <Text variant="caption" color="secondaryText">
          {joinDetails(formatFullDate(takenAt), formatTime(takenAt))}
        </Text>
      </Touchable>
      <IconButton icon="arrow-forward" label="Next photo" isDisabled={!hasNext} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1, minHeight: sizes.button, alignItems: 'center', justifyContent: 'center' },
  tag: { flexShrink: 1 },
});
