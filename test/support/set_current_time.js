const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Makes `new Date()` return the local time `dateTime`, and keep running. Timers stay real. */
export function setCurrentTime(dateTime = '2025-03-12T10:00') {
  jest.useFakeTimers({now: new Date(dateTime), advanceTimers: true, doNotFake: REAL_TIMER_APIS});
}

afterEach(() => {
  jest.useRealTimers();
});
