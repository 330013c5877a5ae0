import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatShortDate } from '../../lib/domain/dates';
import { joinDetails, PHOTO_KIND_LABELS } from '../../lib/domain/labels';
import { describePhoto, type DisplayedPhoto } from '../../lib/domain/photos';
import { applyOpacity } from '../../lib/theme/colors';
import { spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Badge } from '../ui/Badge';
import { PhotoImage } from './PhotoImage';
import { PhotoOverlayButton } from './PhotoOverlayButton';

/** Covers a camera preview with a translucent earlier photo and a rule-of-thirds grid. */
export function FramingOverlay({ referencePhoto }: { referencePhoto: DisplayedPhoto | undefined }): ReactNode {
  const styles = useStyles();
  const [isReferenceVisible, setIsReferenceVisible] = useState(true);
  const caption = referencePhoto
    ? joinDetails(PHOTO_KIND_LABELS[referencePhoto.kind], formatShortDate(new Date(referencePhoto.takenAt)))
    : 'No earlier photo to match';

  return (
    <>
      {referencePhoto && isReferenceVisible && (
        <View style={styles.reference}>
          <PhotoImage
            photo={referencePhoto}
            size="full"
            contentFit="contain"
            accessibilityLabel={`Framing guide: ${describePhoto(referencePhoto)}`}
          />
        </View>
      )}
      <View style={[styles.gridCell, styles.middleColumn]} />
      <View style={[styles.gridCell, styles.middleRow]} />
      <Badge isOnPhoto color="onPhoto" icon="layers-outline" label={caption} style={styles.caption} />
      {referencePhoto && (
        <PhotoOverlayButton
          icon={isReferenceVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isReferenceVisible ? 'Hide earlier photo' : 'Show earlier photo'}
          onPress={() => setIsReferenceVisible(!isReferenceVisible)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  reference: { position: 'absolute', inset: 0, opacity: 0.4 },
  gridCell: { position: 'absolute', borderColor: applyOpacity(colors.onPhoto, 0.45) },
  middleColumn: { top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  middleRow: { left: 0, right: 0, top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
  caption: { position: 'absolute', top: spacing.md, left: spacing.md },
}));
