function findHorizontalScroller(element) {
  if (!element) {
    return null;
  }
  const canScroll =
    element.scrollWidth > element.clientWidth && getComputedStyle(element).overflowX === 'auto';
  return canScroll ? element : findHorizontalScroller(element.parentElement);
}

/** A mouse cannot swipe, so its wheel scrolls a horizontal row, such as the editor's toolbar. */
export function scrollRowsWithWheel() {
  window.addEventListener(
    'wheel',
    event => {
      const scroller = findHorizontalScroller(event.target);
      if (scroller && event.deltaX === 0) {
        const previousOffset = scroller.scrollLeft;
        scroller.scrollLeft += event.deltaY;
        // At either end of the row, the wheel scrolls the screen again.
        if (scroller.scrollLeft !== previousOffset) {
          event.preventDefault();
        }
      }
    },
    {capture: true, passive: false},
  );
}
