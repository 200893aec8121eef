import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

/** A file or link inside a block. Without `onPress` it is dimmed, and a tap reaches the row. */
export function MediaCard({icon, title, detail, onPress}) {
  const styles = useStyles();
  const content = (
    <>
      <View style={[styles.badge, !onPress && styles.inactiveBadge]}>
        <Icon name={icon} size={20} color={onPress ? 'accentText' : 'secondaryText'} />
      </View>
      <View style={styles.labels}>
        <Text variant="control" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="metadata" color="secondaryText" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </>
  );
  if (!onPress) {
    return <View style={styles.card}>{content}</View>;
  }
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginVertical: 2,
    padding: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.accentTint,
  },
  inactiveBadge: {backgroundColor: colors.background},
  labels: {flex: 1},
}));
