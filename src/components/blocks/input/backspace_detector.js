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

  function cancelDetection() {
    clearTimeout(timeout);
    unpairedEvent = null;
  }

  function evaluateEvents() {
    const isBackspaceAtStart = unpairedEvent?.isBackspaceAtStart;
    cancelDetection();
    if (isBackspaceAtStart) {
      onBackspaceAtStart();
    }
  }

  function recordEvent(event) {
    if (unpairedEvent !== null && unpairedEvent.type !== event.type) {
      cancelDetection();
      return;
    }
    evaluateEvents();
    unpairedEvent = event;
    timeout = setTimeout(evaluateEvents, PAIRING_TIMEOUT_MS);
  }

  return {
    recordKey: isBackspaceAtStart => recordEvent({type: 'key', isBackspaceAtStart}),
    recordTextChange: () => recordEvent({type: 'change'}),
    cancel: cancelDetection,
  };
}
