const MAX_CLICK_DISTANCE = 12;

/** On a phone, a swipe cancels the press under the finger. A browser still sends a click when a mouse drag ends. */
export function installDragClickSuppression(): void {
  let pointerDownEvent: PointerEvent | null = null;

  function suppressClickAfterDrag(event: MouseEvent): void {
    const isKeyboardClick = event.detail === 0;
    if (!pointerDownEvent || isKeyboardClick) return;
    const distance = Math.hypot(event.clientX - pointerDownEvent.clientX, event.clientY - pointerDownEvent.clientY);
    if (pointerDownEvent.pointerType === 'mouse' && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  document.addEventListener('pointerdown', (event) => (pointerDownEvent = event), { capture: true });
  document.addEventListener('click', suppressClickAfterDrag, { capture: true });
}
