import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { playSelectionHaptic } from '../utils/haptics';

/** The state of an endless pager. Several `Pager` views that share one move together. */
export interface PagerController {
  /** Only swipes change it; any other navigation replaces the content of the current page. */
  pageIndex: number;
  /** The fractional index that is on screen. */
  position: SharedValue<number>;
  /** `pageIndex` on the UI thread, where a swipe changes it before React has rendered. */
  targetIndex: SharedValue<number>;
  /** True from the start of a swipe until its page has settled. */
  isSwiping: boolean;
  setIsSwiping(isSwiping: boolean): void;
  turnPage(pageOffset: number): void;
}

export function usePager(onTurnPage: (pageOffset: number) => void): PagerController {
  const [pageIndex, setPageIndex] = useState(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const position = useSharedValue(0);
  const targetIndex = useSharedValue(0);

  function turnPage(pageOffset: number): void {
    playSelectionHaptic();
    setPageIndex((index) => index + pageOffset);
    onTurnPage(pageOffset);
  }

  return { pageIndex, position, targetIndex, isSwiping, setIsSwiping, turnPage };
}
