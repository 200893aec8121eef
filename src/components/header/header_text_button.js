import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

/** The confirming action at the right of a header, such as "Done" or "Insert". */
export function HeaderTextButton({label, ...touchableProps}) {
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <Text variant="listTitle" color="accentText" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12, justifyContent: 'center'},
});
