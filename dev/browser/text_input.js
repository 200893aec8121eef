import {TextInput} from 'react-native';

import {adaptProps} from './adapt_props';
import {subscribeToEvents} from './subscribe_to_events';

function isSubmitKey({key, shiftKey, nativeEvent}) {
  return key === 'Enter' && !shiftKey && !nativeEvent.isComposing;
}

/** react-native-web ignores `submitBehavior`. */
function convertSubmitBehavior(props) {
  if (props.submitBehavior !== 'submit') {
    return {...props, blurOnSubmit: props.submitBehavior === 'blurAndSubmit' || undefined};
  }
  function handleKeyPress(event) {
    if (isSubmitKey(event)) {
      event.preventDefault();
      props.onSubmitEditing?.({nativeEvent: {text: event.target.value}});
    } else {
      props.onKeyPress?.(event);
    }
  }
  return {...props, onKeyPress: handleKeyPress};
}

/** On a phone, a tap on a button leaves the focus in the text input. */
function keepInputFocused(event) {
  const isEditing = document.activeElement?.matches('input, textarea');
  if (isEditing && !event.target.closest('input, textarea, video')) {
    event.preventDefault();
  }
}

/** A phone puts the caret after the text of an input that gets focus for the first time. */
function focusWithCaretAtEnd(options) {
  if (!this.hasCaretPosition) {
    this.setSelection(this.value.length, this.value.length);
  }
  HTMLElement.prototype.focus.call(this, options);
}

function setSelection(start, end) {
  this.hasCaretPosition = true;
  this.setSelectionRange(start, end);
}

export function emulatePhoneTextInput() {
  adaptProps(TextInput, convertSubmitBehavior);
  subscribeToEvents(['mousedown'], keepInputFocused);
  HTMLInputElement.prototype.setSelection = setSelection;
  HTMLTextAreaElement.prototype.setSelection = setSelection;
  HTMLTextAreaElement.prototype.focus = focusWithCaretAtEnd;
}
