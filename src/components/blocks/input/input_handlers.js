import {findTextChange} from '../../../utils/text_change';
import {createBackspaceDetector} from './backspace_detector';

// Keystrokes that the native input took before it received an app-made edit arrive in this time.
const LATE_KEYSTROKE_TIMEOUT_MS = 250;

const getChangeSize = ({start, end, text}) => end - start + text.length;

/**
 * Translates the native input's events into editor actions.
 *
 * The native input runs ahead of JavaScript, and drops a new `value` when the user has typed since.
 * After "a", Enter, "b" it can therefore report "ab" although the editor has moved on to an empty
 * block. Such a late keystroke is recognised against the text that the input last reported, and is
 * replayed at the editor's caret.
 */
export function createInputHandlers(editor) {
  const backspaceDetector = createBackspaceDetector(() => editor.mergeWithPrevious());
  let nativeText = editor.text;
  let nativeSelection = editor.selection;
  let expectsStaleSelection = false;
  let timeout = null;

  function isLateKeystroke(nativeChange, editorChange) {
    const {start, end, text} = nativeChange;
    const isTypedAtCaret = end === nativeSelection.end && end - start === (text === '' ? 1 : 0);
    return (
      nativeText !== editor.text &&
      isTypedAtCaret &&
      getChangeSize(nativeChange) < getChangeSize(editorChange)
    );
  }

  function moveToCaret({start, end, text}) {
    const {selection} = editor;
    return {start: Math.max(0, selection.start - (end - start)), end: selection.end, text};
  }

  function onChangeText(text) {
    // iOS reports the unchanged text when only the selection changes.
    if (text === nativeText && text === editor.text) {
      return;
    }
    backspaceDetector.recordTextChange();
    if (editor.mode !== 'text') {
      return;
    }
    const nativeChange = findTextChange(nativeText, text, nativeSelection);
    const editorChange = findTextChange(editor.text, text, editor.selection);
    const isLate = isLateKeystroke(nativeChange, editorChange);
    const reportedChange = isLate ? nativeChange : editorChange;
    const caretOffset = reportedChange.start + reportedChange.text.length;
    nativeText = text;
    nativeSelection = {start: caretOffset, end: caretOffset};

    editor.applyTypedChange(isLate ? moveToCaret(nativeChange) : editorChange);
    expectsStaleSelection = editor.text !== text;
    if (isLate) {
      editor.requestCaret();
    }
  }

  function onSelectionChange({nativeEvent: {selection}}) {
    // The selection event of a keystroke follows its text change, and describes the same text.
    const isStale = expectsStaleSelection && selection.start === nativeSelection.start;
    expectsStaleSelection = false;
    if (isStale || editor.mode !== 'text') {
      return;
    }
    editor.setTextSelection(selection.start, selection.end);
    if (nativeText === editor.text) {
      nativeSelection = editor.selection;
    }
  }

  function onKeyPress({nativeEvent: {key}}) {
    backspaceDetector.recordKey(key === 'Backspace' && editor.selection?.end === 0);
  }

  return {
    inputProps: {
      onChangeText,
      onSelectionChange,
      onKeyPress,
      onSubmitEditing: () => editor.pressEnter(),
      onBlur: () => editor.flush(),
    },

    /** Call when an app-made text and caret have been sent to the native input. */
    expectNativeUpdate() {
      clearTimeout(timeout);
      timeout = setTimeout(() => {
        nativeText = editor.text;
        nativeSelection = editor.selection;
        expectsStaleSelection = false;
      }, LATE_KEYSTROKE_TIMEOUT_MS);
    },

    dispose() {
      clearTimeout(timeout);
      backspaceDetector.cancel();
    },
  };
}
