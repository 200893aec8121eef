import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {createThemedStyles} from '../../theme/theme';
import {MARGIN} from '../../theme/tokens';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

/** A row that opens `version`, `{name, savedAt}`, of the page at `path`. */
export function VersionRow({path, version, title, subtitle}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {name, savedAt} = version;
  return (
    <Touchable
      feedback="highlight"
      aria-label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate('PageVersion', {path, name, savedAt})}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="listTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="metadata" color="secondaryText">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevronRight" size={18} color="secondaryText" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: MARGIN,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  labels: {flex: 1},
}));
