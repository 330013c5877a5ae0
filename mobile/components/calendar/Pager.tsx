import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, Easing, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PagerController } from '../../hooks/usePager';
import { ANIMATION_DURATION_MS } from '../../lib/theme/tokens';
import { PagerPage } from './PagerPage';

const ACTIVATION_DISTANCE = 16;
/** A swipe shifts the page when its distance, plus this much travel at its release velocity, passes the threshold. */
const PROJECTION_SECONDS = 0.15;
const SWIPE_THRESHOLD_FRACTION = 0.3;
const SETTLE_ANIMATION = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface PagerProps {
  controller: PagerController;
  width: number;
  /** `pageOffset` is 0 for the current page. Another page is mounted only while a swipe reveals it. */
  renderPage(pageOffset: number): ReactNode;
}

export function Pager({ controller, width, renderPage }: PagerProps): ReactNode {
  const { pageIndex, mountedIndexes, position, targetIndex, shiftPage } = controller;

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      'worklet';
      position.set(clamp(position.get() - changeX / width, targetIndex.get() - 1, targetIndex.get() + 1));
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      'worklet';
      const projectedPages = -(translationX + velocityX * PROJECTION_SECONDS) / width;
      if (isReleased && Math.abs(projectedPages) > SWIPE_THRESHOLD_FRACTION) {
        targetIndex.set(targetIndex.get() + Math.sign(projectedPages));
        scheduleOnRN(shiftPage, Math.sign(projectedPages));
      }
      position.set(withTiming(targetIndex.get(), SETTLE_ANIMATION));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={[styles.pager, { width }]}>
        {mountedIndexes.map((index) => (
          <PagerPage key={index} index={index} position={position} width={width} isCurrent={index === pageIndex}>
            {renderPage(index - pageIndex)}
          </PagerPage>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
});
