import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {getBlockProperty} from '../../format/block_fields';
import {listVisibleProperties} from '../../format/markup/property_values';
import {getBlockLabel} from '../../format/markup/summary';
import {getNamespaceParents} from '../../format/namespaces';
import {createLocator} from '../../outline/locator';
import {findBlockIndex, getAncestors} from '../../outline/tree';
import {MARGIN} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';
import {getDirectionStyle} from '../content/block_text_style';
import {useOpenTargets} from '../hooks/use_open_targets';
import {Breadcrumbs} from './breadcrumbs';
import {PropertiesCard} from './properties_card';

const MAX_CRUMB_LENGTH = 32;
const ICON_HIT_SLOP = 10;

/** The namespace parents, the icon, the title and the properties card of a page. */
export const PageHeader = observer(function PageHeader({title, openDocument, onEditProperty}) {
  const {config} = useGraph();
  const {openTag} = useOpenTargets();
  const {format, blocks} = openDocument.document;
  const preamble = blocks[0]?.isPreamble ? blocks[0] : null;
  const properties = preamble ? listVisibleProperties(preamble, config) : [];
  const icon = preamble && getBlockProperty(preamble, 'icon');
  const crumbs = getNamespaceParents(title, config).map(parentTitle => ({
    label: parentTitle.split('/').pop(),
    onPress: () => openTag(parentTitle),
  }));
  return (
    <View style={styles.header}>
      <View>
        {crumbs.length > 0 && <Breadcrumbs crumbs={crumbs} />}
        <View style={styles.titleRow}>
          {Boolean(icon) && (
            <Touchable
              aria-label="Edit page icon"
              hitSlop={ICON_HIT_SLOP}
              onPress={() => onEditProperty({key: 'icon', value: icon})}
              style={styles.icon}>
              <Text variant="pageTitle" numberOfLines={1}>
                {icon}
              </Text>
            </Touchable>
          )}
          <Text variant="pageTitle" role="heading" style={[styles.title, getDirectionStyle(title)]}>
            {title}
          </Text>
        </View>
      </View>
      {properties.length > 0 && (
        <PropertiesCard properties={properties} format={format} onEdit={onEditProperty} />
      )}
    </View>
  );
});

/** The page and the ancestors of the zoomed block. `onZoom` takes a locator, or null for the page. */
export const ZoomHeader = observer(function ZoomHeader({
  title,
  openDocument,
  zoomBlockKey,
  onZoom,
}) {
  const {path, document} = openDocument;
  const zoomIndex = findBlockIndex(document, zoomBlockKey);
  const ancestors = zoomIndex === -1 ? [] : getAncestors(document.blocks, zoomIndex);
  const crumbs = ancestors.map(ancestor => ({
    label: getBlockLabel(ancestor, MAX_CRUMB_LENGTH),
    onPress: () => onZoom(createLocator(path, document, ancestor.key)),
  }));
  return (
    <View style={styles.header}>
      <Breadcrumbs crumbs={[{label: title, onPress: () => onZoom(null)}, ...crumbs]} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {gap: 10, paddingHorizontal: MARGIN, paddingTop: 14, paddingBottom: 8},
  titleRow: {flexDirection: 'row', gap: 8},
  icon: {maxWidth: '30%'},
  title: {flex: 1},
});
