import { clamp, scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { FLOATING_BUTTON_CLEARANCE } from '../../lib/theme/tokens';
import type { Drag } from './useBlockDrag';
import { GRID_TOP_PADDING, type GridScroll } from './useGridScroll';

const EDGE_HEIGHT = 48;
const SCROLL_POINTS_PER_MS = 0.25;
/** A block that is picked up near an edge scrolls only after it has been moved this far. */
const MIN_DRAG_DISTANCE = 12;

/** Scrolls the grid while the finger holds a block near its top or bottom edge. */
export function useDragAutoScroll({ distance, dragStartY }: Drag, scroll: GridScroll, dayHeight: number): void {
  const { scrollViewRef, scrollOffset, viewportHeight } = scroll;
  const maxOffset = GRID_TOP_PADDING + dayHeight + FLOATING_BUTTON_CLEARANCE - viewportHeight;
  // Scroll events arrive after the frame that caused them, so `scrollOffset` lags behind while scrolling.
  const requestedOffset = useSharedValue<number | null>(null);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const startY = dragStartY.get();
    const { x, y } = distance.get();
    if (startY === null || (requestedOffset.get() === null && Math.abs(y) < MIN_DRAG_DISTANCE)) return;

    const offset = requestedOffset.get() ?? scrollOffset.get();
    const pointerY = GRID_TOP_PADDING + startY + y - offset;
    const direction = Math.sign(pointerY - clamp(pointerY, EDGE_HEIGHT, viewportHeight - EDGE_HEIGHT));
    if (direction === 0) return;

    const nextOffset = clamp(offset + direction * SCROLL_POINTS_PER_MS * (timeSincePreviousFrame ?? 0), 0, maxOffset);
    requestedOffset.set(nextOffset);
    distance.set({ x, y: y + nextOffset - offset });
    scrollTo(scrollViewRef, 0, nextOffset, false);
  });
}
