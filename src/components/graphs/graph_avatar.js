import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {Text} from '../common/text';

/** The first character of the graph's `name` in an accent circle. */
export function GraphAvatar({name}) {
  const styles = useStyles();
  const [initial] = name.normalize('NFC');
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="sectionLabel" color="onAccent" allowFontScaling={false} style={styles.initial}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.accent,
  },
  initial: {fontWeight: '700'},
}));
