import {Pressable, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {parsePropertyValue} from '../../format/markup/property_values';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';
import {InlineNodes} from '../content/inline_nodes';
import {useOpenTargets} from '../hooks/use_open_targets';

const HIT_SLOP = {top: 9, bottom: 9};

function TagPills({nodes}) {
  const styles = useStyles();
  const {openTag} = useOpenTargets();
  return nodes.map(({title}, index) => (
    <Touchable
      key={index}
      role="link"
      hitSlop={HIT_SLOP}
      onPress={() => openTag(title)}
      style={styles.pill}>
      <Text variant="control" color="accentText" numberOfLines={1}>
        {`#${title}`}
      </Text>
    </Touchable>
  ));
}

const PropertyRow = observer(function PropertyRow({property, format, onEdit}) {
  const styles = useStyles();
  const nodes = parsePropertyValue(property, format, useGraph().config);
  const visibleNodes = nodes.filter(node => node.text?.trim() !== '');
  const hasOnlyTags = visibleNodes.every(node => node.type === 'tag');
  // The row holds links, so the name, not the row, is the accessible button.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onEdit}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <Touchable
        aria-label={`Edit property ${property.key}`}
        hitSlop={HIT_SLOP}
        onPress={onEdit}
        style={styles.key}>
        <Text variant="metadata" color="secondaryText" numberOfLines={2} style={styles.keyText}>
          {property.key}
        </Text>
      </Touchable>
      <View style={styles.value}>
        {hasOnlyTags ? (
          <TagPills nodes={visibleNodes} />
        ) : (
          <Text style={styles.valueText}>
            <InlineNodes nodes={nodes} />
          </Text>
        )}
      </View>
    </Pressable>
  );
});

/** The visible page `properties`. A tap outside a link calls `onEdit(property)`. */
export function PropertiesCard({properties, format, onEdit}) {
  const styles = useStyles();
  return (
    <View testID="page-properties" style={styles.card}>
      {properties.map(property => (
        <PropertyRow
          key={property.key}
          property={property}
          format={format}
          onEdit={() => onEdit(property)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingVertical: 4,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', gap: 12, paddingHorizontal: 12, paddingVertical: 6},
  pressed: {backgroundColor: colors.pressed},
  key: {width: '26%'},
  keyText: {paddingVertical: 3},
  value: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  valueText: {flex: 1, paddingVertical: 2, fontSize: 15, lineHeight: 22},
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 999,
    backgroundColor: colors.accentTint,
  },
}));
