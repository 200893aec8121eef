import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, MARGIN} from '../../theme/tokens';

/** The body of a form or of a short screen: it scrolls and stays clear of the keyboard. */
export function ScrollScreen({children, contentStyle}) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={72}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + MARGIN},
        contentStyle,
      ]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {...CONTENT_COLUMN, flexGrow: 1, padding: MARGIN},
});
