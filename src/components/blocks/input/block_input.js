import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {KeyboardController} from 'react-native-keyboard-controller';
import {useTheme} from '../../../theme/theme';
import {useGraph} from '../../app_context';
import {getDirectionStyle} from '../../content/block_text_style';
import {useOutline} from '../outline_context';
import {getTextInsets, ROW_PADDING, useOutlineWidth} from '../row_geometry';
import {createInputHandlers} from './input_handlers';
import {InvisibleText} from './invisible_text';
import {useBlockTextStyle} from './use_block_text_style';

function showKeyboard(input) {
  // Android's Back hides the keyboard but leaves the input focused, and `focus()` then does nothing.
  if (input.isFocused() && !KeyboardController.isVisible()) {
    KeyboardController.setFocusTo('current');
  }
  input.focus();
}

/**
 * The outline's one text input, drawn over the edited `row`. It is not a child of that row: it
 * moves from block to block and is never unmounted, reordered or virtualized, so the keyboard stays
 * up and no keystroke falls between two inputs. `scrollIntoView(top, bottom)` receives the caret's
 * line.
 */
export const BlockInput = observer(function BlockInput({row, rowIndex, scrollIntoView}) {
  const {editor} = useGraph();
  const {rowLayouts} = useOutline();
  const {colors, isDark} = useTheme();
  const inputRef = useRef(null);
  const [handlers] = useState(() => createInputHandlers(editor));
  const [caretBottom, setCaretBottom] = useState(0);
  const textStyle = useBlockTextStyle(row.block);
  const insets = getTextInsets(row, useOutlineWidth());
  const top = rowLayouts.getOffset(rowIndex) + ROW_PADDING;
  const {text, selection, caretRequestCount} = editor;

  useEffect(() => handlers.dispose, [handlers]);

  // A controlled `selection` would end composition, so the caret is set once per app-made edit.
  useLayoutEffect(() => {
    const {start, end} = editor.selection;
    showKeyboard(inputRef.current);
    inputRef.current.setSelection(start, end);
    handlers.expectNativeUpdate();
  }, [editor, handlers, caretRequestCount]);

  useEffect(() => {
    scrollIntoView(top + caretBottom - textStyle.lineHeight, top + caretBottom);
  }, [scrollIntoView, top, caretBottom, textStyle.lineHeight, text]);

  return (
    <View style={[styles.frame, insets, {top}]}>
      <InvisibleText
        text={text.slice(0, selection?.end)}
        onLayout={({nativeEvent}) => setCaretBottom(nativeEvent.layout.height)}
        style={[textStyle, styles.textBeforeCaret]}
      />
      <TextInput
        ref={inputRef}
        aria-label="Block text"
        value={text}
        multiline
        submitBehavior="submit"
        // Android would show its Done key, which reads as ending the edit.
        returnKeyType={Platform.select({android: 'next'})}
        scrollEnabled={false}
        textBreakStrategy="simple"
        disableFullscreenUI
        autoComplete="off"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        selectionColor={Platform.OS === 'ios' ? colors.accent : colors.highlight}
        style={[textStyle, getDirectionStyle(text), styles.input, {color: colors.text}]}
        {...handlers.inputProps}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {position: 'absolute'},
  textBeforeCaret: {position: 'absolute', top: 0, left: 0, right: 0},
  input: {padding: 0, paddingTop: 0, textAlignVertical: 'top'},
});
