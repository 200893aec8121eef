import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {MARGIN, MIN_TOUCH_SIZE} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {DisclosureHeader} from '../common/disclosure_header';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';
import {useIndexQuery} from '../hooks/use_index_query';
import {useOpenTargets} from '../hooks/use_open_targets';

function NamespaceRow({child, parentKey}) {
  const {openPath, openTag} = useOpenTargets();
  const relativeTitle = child.title.split('/').slice(parentKey.split('/').length).join(' / ');
  return (
    <Touchable
      role="link"
      aria-label={child.title}
      feedback="highlight"
      onPress={() => (child.path ? openPath(child.path) : openTag(child.title))}
      style={styles.row}>
      <Icon name="page" size={18} color="secondaryText" />
      <Text
        color={child.path ? 'accentText' : 'missingLink'}
        numberOfLines={2}
        style={styles.title}>
        {relativeTitle}
      </Text>
    </Touchable>
  );
}

/** Returns the `{key, element}` rows that list the pages in the namespace of `pageKey`. */
export function useNamespaceRows(pageKey) {
  const {index} = useGraph();
  const [isExpanded, setIsExpanded] = useState(true);
  const {data: children = []} = useIndexQuery(() => index.listNamespacePages(pageKey), [pageKey]);
  if (children.length === 0) {
    return [];
  }
  const header = (
    <DisclosureHeader
      title="Subpages"
      count={children.length}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
    />
  );
  const childRows = (isExpanded ? children : []).map(child => ({
    key: `namespace:child:${child.pageKey}`,
    element: <NamespaceRow child={child} parentKey={pageKey} />,
  }));
  return [{key: 'namespace:header', element: header}, ...childRows];
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MARGIN,
  },
  title: {flex: 1},
});
