import {View} from 'react-native';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {observer} from 'mobx-react-lite';
import {useApp, useGraph} from '../../components/app_context';
import {Text} from '../../components/common/text';
import {Touchable} from '../../components/common/touchable';
import {useOpenTargets} from '../../components/hooks/use_open_targets';
import {formatJournalTitle} from '../../format/journal_dates';
import {createThemedStyles} from '../../theme/theme';
import {MARGIN} from '../../theme/tokens';
import {parseLocalDate} from '../../utils/local_date';

const NAMES_BY_DAYS_AGO = ['Today', 'Yesterday'];

function formatDayLabel(date, today) {
  const day = parseLocalDate(date);
  const name = NAMES_BY_DAYS_AGO[differenceInCalendarDays(parseLocalDate(today), day)];
  const weekday = format(day, 'EEEE');
  return name ? `${name} · ${weekday}` : weekday;
}

/** The heading of one day in Journals. It opens that day's page. */
export const DayHeader = observer(function DayHeader({date, isFirst}) {
  const styles = useStyles();
  const {today} = useApp().clock;
  const {config} = useGraph();
  const {openTag} = useOpenTargets();
  const title = formatJournalTitle(date, config);
  return (
    <View style={[styles.frame, !isFirst && styles.divided]}>
      <Touchable accessibilityHint="Opens this day’s page" onPress={() => openTag(title)}>
        <Text variant="sectionLabel" color={date === today ? 'accentText' : 'secondaryText'}>
          {formatDayLabel(date, today)}
        </Text>
        <Text variant="journalDate" role="heading" style={styles.title}>
          {title}
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  frame: {marginHorizontal: MARGIN, paddingTop: 18, paddingBottom: 6},
  divided: {marginTop: 8, borderTopWidth: 1, borderTopColor: colors.border},
  title: {marginTop: 2},
}));
