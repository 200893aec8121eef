import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS, MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

/** A card that states what is wrong with a page. `actions` are `{label, onPress}`. */
export function StatusBanner({icon, title, message, actions = [], isError = false}) {
  const styles = useStyles();
  const color = isError ? 'danger' : 'accentText';
  return (
    <View role="alert" style={[styles.card, isError && styles.errorCard]}>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={color} />
      </View>
      <View style={styles.body}>
        <Text variant="listTitle">{title}</Text>
        <Text variant="metadata">{message}</Text>
        <View style={styles.actions}>
          {actions.map(({label, onPress}) => (
            <Touchable key={label} aria-label={label} onPress={onPress} style={styles.action}>
              <Text variant="listTitle" color={color}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    gap: 10,
    marginVertical: 8,
    marginHorizontal: MARGIN,
    paddingTop: 12,
    paddingHorizontal: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.accentTint,
  },
  errorCard: {backgroundColor: colors.dangerTint},
  icon: {paddingTop: 2},
  body: {flex: 1},
  actions: {minHeight: 12, flexDirection: 'row', flexWrap: 'wrap', columnGap: 24},
  action: {minHeight: MIN_TOUCH_SIZE, paddingVertical: 8, justifyContent: 'center'},
}));
