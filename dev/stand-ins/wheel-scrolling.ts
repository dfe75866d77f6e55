function findHorizontalScroller(target: EventTarget | null): Element | null {
  let element = target instanceof Element ? target : null;
  for (; element; element = element.parentElement) {
    const isScrollable = getComputedStyle(element).overflowX === 'auto';
    if (isScrollable && element.scrollWidth > element.clientWidth) return element;
  }
  return null;
}

/** A mouse cannot swipe a row of chips, colours or pages, so its wheel scrolls the row. */
export function enableWheelScrollingOfRows(): void {
  window.addEventListener(
    'wheel',
    (event) => {
      const row = findHorizontalScroller(event.target);
      if (!row) return;
      const previousOffset = row.scrollLeft;
      row.scrollLeft += event.deltaX + event.deltaY;
      // At the row's end, the wheel scrolls the screen again.
      if (row.scrollLeft !== previousOffset) event.preventDefault();
    },
    { capture: true, passive: false },
  );
}
