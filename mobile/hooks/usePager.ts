import { useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playSelectionHaptic } from '../utils/haptics';

/** The state of an endless pager. Several `Pager` views that share one move together. */
export interface PagerController {
  /** Only swipes change it; any other navigation replaces the content of the current page. */
  pageIndex: number;
  /** The current page, and during a swipe the pages that are partly on screen. In ascending order. */
  mountedIndexes: number[];
  /** The fractional index that is on screen. */
  position: SharedValue<number>;
  /** `pageIndex` on the UI thread, where a swipe changes it before React has rendered. */
  targetIndex: SharedValue<number>;
  shiftPage(pageOffset: number): void;
}

export function usePager(onShiftPage: (pageOffset: number) => void): PagerController {
  const [pageIndex, setPageIndex] = useState(0);
  const [visibleIndexes, setVisibleIndexes] = useState([0]);
  const position = useSharedValue(0);
  const targetIndex = useSharedValue(0);

  useAnimatedReaction(
    () => ({ first: Math.floor(position.get()), last: Math.ceil(position.get()) }),
    ({ first, last }, previous) => {
      const hasChanged = previous !== null && (first !== previous.first || last !== previous.last);
      if (hasChanged) scheduleOnRN(setVisibleIndexes, [first, last]);
    },
  );

  function shiftPage(pageOffset: number): void {
    playSelectionHaptic();
    setPageIndex((index) => index + pageOffset);
    onShiftPage(pageOffset);
  }

  const mountedIndexes = [...new Set([pageIndex, ...visibleIndexes])].sort((index, otherIndex) => index - otherIndex);
  return { pageIndex, mountedIndexes, position, targetIndex, shiftPage };
}
