import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Zoom } from '../../hooks/useZoom';
import type { Size } from '../../lib/domain/geometry';
import { describePhoto } from '../../lib/domain/photos';
import { createStyleHook } from '../../lib/theme/useTheme';
import type { Photo } from '../../types/records';
import { PhotoImage, type PlaceholderContent } from './PhotoImage';

interface ZoomablePhotoProps {
  photo: Photo;
  contentSize: Size;
  zoom: Zoom;
  placeholderContent?: PlaceholderContent;
}

/** A frame that fills its parent and clips the zoomed photo. */
export function ZoomablePhoto({ photo, contentSize, zoom, placeholderContent }: ZoomablePhotoProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Animated.View style={[contentSize, zoom.animatedStyle]}>
        <PhotoImage
          photo={photo}
          size="full"
          contentFit="contain"
          placeholderContent={placeholderContent}
          allowDownscaling={false}
          accessibilityLabel={describePhoto(photo)}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.photoBackground,
  },
}));
