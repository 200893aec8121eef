import {subscribeToEvents} from './subscribe_to_events';

const MAX_TAP_DISTANCE = 10;

/** A browser sends `click` at the end of a swipe or drag too, where a phone cancels the press. */
export function cancelClickAfterDrag() {
  let startEvent = null;

  subscribeToEvents(['pointerdown'], event => {
    startEvent = event;
  });
  subscribeToEvents(['click'], event => {
    // `detail` is 0 for a click that the keyboard or a script made.
    const isPointerClick = event.detail > 0 && startEvent;
    if (
      isPointerClick &&
      Math.hypot(event.x - startEvent.x, event.y - startEvent.y) > MAX_TAP_DISTANCE
    ) {
      event.stopPropagation();
    }
  });
}
