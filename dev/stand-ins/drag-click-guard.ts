const MAX_CLICK_TRAVEL_PIXELS = 10;

/**
 * On a phone, a swipe cancels the press that began it. A browser sends a click after a mouse drag
 * if the element moved with the pointer, so swiping a draft away would also open it.
 */
export function suppressClicksAfterDrags(): void {
  let startPoint = { x: 0, y: 0 };

  function recordStartPoint(event: PointerEvent): void {
    startPoint = { x: event.clientX, y: event.clientY };
  }

  function stopClickAfterDrag(event: PointerEvent): void {
    const isFromMouse = event.pointerType === 'mouse';
    const travel = Math.hypot(event.clientX - startPoint.x, event.clientY - startPoint.y);
    if (isFromMouse && travel > MAX_CLICK_TRAVEL_PIXELS) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordStartPoint, { capture: true });
  window.addEventListener('click', stopClickAfterDrag, { capture: true });
}
