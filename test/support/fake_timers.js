import {act} from '@testing-library/react-native';

const SETTLE_DURATION_MS = 5000;

let areTimersFake = false;

/** Replaces the timers until the end of the test. Time then passes only in `advanceTime`. */
export function startFakeTimers() {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
  areTimersFake = true;
}

export const advanceTime = duration => act(() => jest.advanceTimersByTimeAsync(duration));

// Import this module before open_test_graph.js, whose own hook waits for work on these timers.
afterEach(async () => {
  if (areTimersFake) {
    await advanceTime(SETTLE_DURATION_MS);
    jest.useRealTimers();
    areTimersFake = false;
  }
});
