import {StyleSheet} from 'react-native';
import {Text} from './text';
import {Touchable} from './touchable';

const HIT_SLOP = {top: 8, bottom: 8, left: 10, right: 10};

/** A compact accent-coloured action inside a card or a block. */
export function TextAction({label, accessibilityLabel = label, onPress}) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={styles.target}>
      <Text variant="control" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {alignSelf: 'flex-start', paddingVertical: 6},
});
