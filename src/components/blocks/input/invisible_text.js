import {StyleSheet, Text} from 'react-native';

// Gives an empty last line its height.
const ZERO_WIDTH_SPACE = '\u200B';

/** Takes the space that `text` takes in the block input, without being seen or announced. */
export function InvisibleText({text, style, onLayout}) {
  return (
    <Text
      aria-hidden
      textBreakStrategy="simple"
      onLayout={onLayout}
      style={[style, styles.invisible]}>
      {text + ZERO_WIDTH_SPACE}
    </Text>
  );
}

const styles = StyleSheet.create({
  invisible: {opacity: 0, pointerEvents: 'none'},
});
