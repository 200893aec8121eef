import {StyleSheet, View} from 'react-native';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

const HIT_SLOP = {top: 6, bottom: 6};

/** A wrapping trail of links. A crumb is `{label, onPress}`. */
export function Breadcrumbs({crumbs}) {
  return (
    <View role="navigation" aria-label="Breadcrumbs" style={styles.trail}>
      {crumbs.map(({label, onPress}, index) => (
        <Touchable
          key={index}
          role="link"
          aria-label={label}
          hitSlop={HIT_SLOP}
          onPress={onPress}
          style={styles.crumb}>
          <Text variant="control" color="accentText" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <Icon name="chevronRight" size={14} color="secondaryText" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 4},
  crumb: {flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 32, maxWidth: '100%'},
  label: {flexShrink: 1},
});
