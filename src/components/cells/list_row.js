import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {MARGIN} from '../../theme/tokens';
import {Icon} from '../common/icon';
import {Touchable} from '../common/touchable';

/**
 * A full-width row of a list, above an inset line. The lines in `children` stand between `icon` or
 * `leading`, and `trailing`.
 */
export function ListRow({icon, leading, trailing, children, style, ...touchableProps}) {
  const styles = useStyles();
  return (
    <Touchable feedback="highlight" {...touchableProps}>
      <View style={[styles.row, style]}>
        {Boolean(icon) && <Icon name={icon} size={20} color="secondaryText" />}
        {leading}
        <View style={styles.body}>{children}</View>
        {trailing}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    marginHorizontal: MARGIN,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  body: {flex: 1},
}));
