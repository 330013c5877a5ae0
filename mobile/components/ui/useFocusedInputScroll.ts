import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';
import { ANIMATION_DURATION_MS, spacing } from '../../lib/theme/tokens';

/** Leaves room for the input's error text. */
const BOTTOM_MARGIN = spacing.xxl;

function scrollToFocusedInput(scrollView: ScrollView | null): void {
  const viewport = scrollView?.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;

  const clippedHeight = input.getBoundingClientRect().bottom + BOTTOM_MARGIN - viewport.getBoundingClientRect().bottom;
  if (clippedHeight > 0) scrollView?.scrollTo({ y: viewport.scrollTop + clippedHeight });
}

/**
 * Returns the ref for a sheet's scroll view, which then scrolls to its focused input when the keyboard opens. The
 * library only shrinks the view, and so clips an input near its bottom.
 */
export function useFocusedInputScroll(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    // On Android the shrinking animation starts at this event.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      setTimeout(() => scrollToFocusedInput(scrollViewRef.current), ANIMATION_DURATION_MS);
    });
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
