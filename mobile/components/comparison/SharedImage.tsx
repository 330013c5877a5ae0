import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { COMPARISON_SIDES, formatPairInterval, type ComparisonSide, type PhotoPair } from '../../lib/domain/comparison';
import { formatFullDate } from '../../lib/domain/dates';
import { PHOTO_KIND_LABELS } from '../../lib/domain/labels';
import { describePhoto } from '../../lib/domain/photos';
import { spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { PhotoImage } from '../photos/PhotoImage';
import { Text } from '../ui/Text';
import { EyeBar, type EyeBarSize } from './EyeBar';

const PHOTO_GAP = spacing.xxs;

interface SharedImageProps {
  ref: Ref<View>;
  pair: PhotoPair;
  width: number;
  /** Null removes the bars. */
  eyeBarSize: EyeBarSize | null;
  onLoadPhoto(side: ComparisonSide): void;
}

/** Exactly the pixels that are shared: both uncropped photos at one height, and their dates. It shows no user text. */
export function SharedImage({ ref, pair, width, eyeBarSize, onLoadPhoto }: SharedImageProps): ReactNode {
  const styles = useStyles();
  const getAspectRatio = (side: ComparisonSide): number => pair[side].width / pair[side].height;
  const height = (width - PHOTO_GAP) / (getAspectRatio('before') + getAspectRatio('after'));

  function renderPhoto(side: ComparisonSide): ReactNode {
    // A fractional height would leave a blank row at the bottom of the capture.
    const photoSize = { width: height * getAspectRatio(side), height: Math.round(height) };
    return (
      <View key={side} style={photoSize}>
        <PhotoImage
          photo={pair[side]}
          size="full"
          accessibilityLabel={describePhoto(pair[side])}
          onLoad={() => onLoadPhoto(side)}
        />
        {eyeBarSize && <EyeBar label={`Eye bar on the ${side} photo`} photoSize={photoSize} barSize={eyeBarSize} />}
      </View>
    );
  }

  function renderCaption(side: ComparisonSide): ReactNode {
    return (
      <View style={side === 'after' && styles.afterCaption}>
        <Text variant="overline" color="mutedText" allowFontScaling={false}>
          {PHOTO_KIND_LABELS[side]}
        </Text>
        <Text variant="captionBold" allowFontScaling={false}>
          {formatFullDate(new Date(pair[side].takenAt))}
        </Text>
      </View>
    );
  }

  return (
    <View ref={ref} role="group" aria-label="Image to share" collapsable={false} style={styles.image}>
      <View style={styles.photos}>{COMPARISON_SIDES.map(renderPhoto)}</View>
      <View style={styles.captions}>
        {renderCaption('before')}
        <Text variant="captionBold" color="accent" allowFontScaling={false}>
          {formatPairInterval(pair)}
        </Text>
        {renderCaption('after')}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  image: { backgroundColor: colors.surface },
  photos: { flexDirection: 'row', gap: PHOTO_GAP },
  captions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: spacing.md },
  afterCaption: { alignItems: 'flex-end' },
}));
