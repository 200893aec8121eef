import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../cells/list_row';
import {Icon} from '../common/icon';
import {Text} from '../common/text';

/** A row that opens `version`, `{name, savedAt}`, of the page at `path`. */
export function VersionRow({path, version, title, subtitle}) {
  const navigation = useNavigation();
  const {name, savedAt} = version;
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}`}
      trailing={<Icon name="chevronRight" size={18} color="secondaryText" />}
      onPress={() => navigation.navigate('PageVersion', {path, name, savedAt})}>
      <Text variant="listTitle" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="metadata" color="secondaryText">
        {subtitle}
      </Text>
    </ListRow>
  );
}
