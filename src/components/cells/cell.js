import {StyleSheet, View} from 'react-native';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

/**
 * A row of a CellGroup or a sheet. `leading` replaces `icon`; `trailing` follows `value`; `footer`
 * spans the row below the title. Without `onPress` the row is only a drawing.
 */
export function Cell({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  footer,
  hasChevron = false,
  isDestructive = false,
  onPress,
  ...touchableProps
}) {
  const content = (
    <>
      <View style={styles.row}>
        {leading}
        {icon && <Icon name={icon} size={20} color={isDestructive ? 'danger' : 'secondaryText'} />}
        <View style={styles.labels}>
          <View style={styles.titles}>
            <Text color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="metadata" color="secondaryText">
                {subtitle}
              </Text>
            )}
          </View>
          {Boolean(value) && (
            <Text variant="metadata" color="secondaryText" numberOfLines={1}>
              {value}
            </Text>
          )}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevronRight" size={18} color="secondaryText" />}
      </View>
      {footer}
    </>
  );
  if (!onPress) {
    return <View style={styles.cell}>{content}</View>;
  }
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.cell} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {padding: 12},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  titles: {maxWidth: '100%'},
});
