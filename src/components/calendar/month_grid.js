import {View} from 'react-native';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import chunk from 'lodash/chunk';
import {createThemedStyles} from '../../theme/theme';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {formatLocalDate} from '../../utils/local_date';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';

const DAYS_PER_WEEK = 7;
// Enough for any month, and constant so that the sheet keeps its height.
const WEEK_COUNT = 6;
const MAX_FONT_SCALE = 1.3;

function DayCell({day, isToday, isMarked, onPress}) {
  const styles = useStyles();
  const label = format(day, 'EEEE, MMMM d, yyyy');
  return (
    <Touchable
      aria-label={isMarked ? `${label}, has entries` : label}
      onPress={onPress}
      style={styles.cell}>
      <View style={[styles.circle, isMarked && styles.markedCircle, isToday && styles.todayCircle]}>
        <Text
          variant={isMarked || isToday ? 'listTitle' : 'body'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[isMarked && styles.markedText, isToday && styles.todayText]}>
          {day.getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

/** The days of the month that starts at the Date `month`. `markedDates` is a Set of `yyyy-MM-dd`. */
export function MonthGrid({month, today, markedDates, weekStartsOn, onSelect}) {
  const styles = useStyles();
  const start = startOfWeek(month, {weekStartsOn});
  const end = addDays(start, WEEK_COUNT * DAYS_PER_WEEK - 1);
  const weeks = chunk(eachDayOfInterval({start, end}), DAYS_PER_WEEK);

  const renderDay = day => {
    const date = formatLocalDate(day);
    if (!isSameMonth(day, month)) {
      return <View key={date} style={styles.cell} />;
    }
    return (
      <DayCell
        key={date}
        day={day}
        isToday={date === today}
        isMarked={markedDates.has(date)}
        onPress={() => onSelect(date)}
      />
    );
  };

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(day => (
          <Text
            key={day.getDay()}
            variant="sectionLabel"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}>
            {format(day, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0].getTime()} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Seven touch targets fit a 320 pt screen only within the sheet's padding.
  grid: {marginHorizontal: -10},
  week: {flexDirection: 'row'},
  weekday: {flex: 1, paddingVertical: 8, textAlign: 'center'},
  cell: {flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
  circle: {width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: 19},
  markedCircle: {backgroundColor: colors.accentTint},
  markedText: {color: colors.accentText},
  todayCircle: {backgroundColor: colors.accent},
  todayText: {color: colors.onAccent},
}));
