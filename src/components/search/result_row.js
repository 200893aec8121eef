import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {Icon} from '../common/icon';
import {Touchable} from '../common/touchable';

/** The frame of a row on the Search screen: an optional `icon` beside the lines in `children`. */
export function ResultRow({icon, label, onPress, children}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} feedback="highlight" onPress={onPress}>
      <View style={styles.row}>
        {Boolean(icon) && <Icon name={icon} size={20} color="secondaryText" />}
        <View style={styles.body}>{children}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE + 4,
    marginHorizontal: MARGIN,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  body: {flex: 1},
}));
