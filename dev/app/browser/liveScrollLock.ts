/** The browser's own rule: `touch-action` applies from the touched element up to its nearest scroll container. */
function isScrollLocked(element: Element | null): boolean {
  if (!element) return false;
  const { touchAction, overflowX, overflowY } = getComputedStyle(element);
  if (touchAction === 'none') return true;
  const isScrollContainer = /auto|scroll/.test(overflowX + overflowY);
  return !isScrollContainer && isScrollLocked(element.parentElement);
}

/**
 * On a phone, `scrollEnabled={false}` also applies to the current touch. A browser reads `touch-action` only when a
 * touch starts, so it would cancel a drag that follows a long press.
 */
export function installLiveScrollLock(): void {
  function preventLockedScroll(event: TouchEvent): void {
    if (event.cancelable && event.target instanceof Element && isScrollLocked(event.target)) event.preventDefault();
  }
  document.addEventListener('touchmove', preventLockedScroll, { passive: false });
}
