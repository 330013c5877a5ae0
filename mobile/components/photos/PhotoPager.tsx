import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useZoom } from '../../hooks/useZoom';
import { fitInsideFrame, type Size } from '../../lib/domain/geometry';
import { ANIMATION_DURATION_MS } from '../../lib/theme/tokens';
import type { Photo } from '../../types/records';
import { ZoomablePhoto } from './ZoomablePhoto';
import { ZoomButton } from './ZoomButton';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
/** A swipe selects the page where it would end if it kept its velocity for this time. */
const PROJECTION_SECONDS = 0.2;

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  size: Size;
  onChangeIndex(index: number): void;
}

/** Mounts the current photo and its two neighbours. They share the zoom, so one area can be followed across photos. */
export function PhotoPager({ photos, index, size, onChangeIndex }: PhotoPagerProps): ReactNode {
  const zoom = useZoom(size, fitInsideFrame(photos[index] ?? size, size));
  const pagePosition = useSharedValue(index);
  const firstIndex = Math.max(0, index - 1);
  const lastIndex = Math.min(photos.length - 1, index + 1);

  useEffect(() => pagePosition.set(withTiming(index, ANIMATION_CONFIG)), [index, pagePosition]);

  const swipe = Gesture.Pan()
    .enabled(!zoom.isZoomed)
    .maxPointers(1)
    .onChange(({ changeX }) => pagePosition.set(pagePosition.get() - changeX / size.width))
    .onEnd(({ velocityX }, isCompleted) => {
      const projectedPosition = pagePosition.get() - (velocityX * PROJECTION_SECONDS) / size.width;
      const nextIndex = isCompleted ? clamp(Math.round(projectedPosition), firstIndex, lastIndex) : index;
      pagePosition.set(withTiming(nextIndex, ANIMATION_CONFIG));
      scheduleOnRN(onChangeIndex, nextIndex);
    });
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -pagePosition.get() * size.width }] }));

  return (
    <View style={size}>
      <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, swipe)}>
        <View collapsable={false} style={size}>
          <Animated.View style={[size, trackStyle]}>
            {photos.slice(firstIndex, lastIndex + 1).map((photo, offset) => (
              <View
                key={photo.id}
                aria-hidden={firstIndex + offset !== index}
                style={[styles.page, size, { left: (firstIndex + offset) * size.width }]}
              >
                <ZoomablePhoto photo={photo} contentSize={fitInsideFrame(photo, size)} zoom={zoom} />
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomButton zoom={zoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0 },
});
