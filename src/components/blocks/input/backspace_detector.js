// A key event and the text change of the same keystroke arrive within this time.
const PAIRING_TIMEOUT_MS = 30;

/**
 * Calls `onBackspaceAtStart` for a Backspace that changed no text. iOS reports a key before its
 * text change; Android may report it after the change, and reports false ones while composing. So a
 * key event counts only when no text change comes directly before or after it.
 */
export function createBackspaceDetector(onBackspaceAtStart) {
  let unpairedEvent = null;
  let timeout = null;

  function cancel() {
    clearTimeout(timeout);
    unpairedEvent = null;
  }

  function settle() {
    const isBackspaceAtStart = unpairedEvent?.isBackspaceAtStart;
    cancel();
    if (isBackspaceAtStart) {
      onBackspaceAtStart();
    }
  }

  function record(event) {
    if (unpairedEvent !== null && unpairedEvent.type !== event.type) {
      cancel();
      return;
    }
    settle();
    unpairedEvent = event;
    timeout = setTimeout(settle, PAIRING_TIMEOUT_MS);
  }

  return {
    recordKey: isBackspaceAtStart => record({type: 'key', isBackspaceAtStart}),
    recordTextChange: () => record({type: 'change'}),
    cancel,
  };
}
