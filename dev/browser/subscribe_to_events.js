/** Listens on `window`, ahead of React, for each of `eventNames`. Returns the unsubscribe function. */
export function subscribeToEvents(eventNames, listener) {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    window.addEventListener(eventName, listener, {capture: true, signal: controller.signal});
  }
  return () => controller.abort();
}
