import {View} from 'react-native';
import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {formatLocalDate, parseLocalDate} from '../../utils/local_date';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

const SHORTCUTS = [
  {label: 'Today', dayCount: 0},
  {label: 'Tomorrow', dayCount: 1},
  {label: 'Next week', dayCount: 7},
];

/** Buttons for the most common dates. The one for `selectedDate` is tinted. */
export function DateShortcuts({today, selectedDate, onSelect}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({label, dayCount}) => {
        const day = addDays(parseLocalDate(today), dayCount);
        const isSelected = formatLocalDate(day) === selectedDate;
        return (
          <Touchable
            key={label}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(formatLocalDate(day))}
            style={[styles.tile, isSelected && styles.selectedTile]}>
            <Text variant="control" color={isSelected ? 'accentText' : 'text'}>
              {label}
            </Text>
            <Text variant="metadata" color={isSelected ? 'accentText' : 'secondaryText'}>
              {format(day, 'EEE, MMM d')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  selectedTile: {backgroundColor: colors.accentTint},
}));
