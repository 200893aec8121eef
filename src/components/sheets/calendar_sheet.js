import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {setYear} from 'date-fns/setYear';
import {startOfMonth} from 'date-fns/startOfMonth';
import {observer} from 'mobx-react-lite';
import {useSheetRef} from 'react-native-actions-sheet';
import {formatJournalTitle} from '../../format/journal_dates';
import {parseLocalDate} from '../../utils/local_date';
import {useApp, useGraph} from '../app_context';
import {MonthGrid} from '../calendar/month_grid';
import {Icon} from '../common/icon';
import {IconButton} from '../common/icon_button';
import {MenuAnchor} from '../common/menu_anchor';
import {Text} from '../common/text';
import {useIndexQuery} from '../hooks/use_index_query';
import {useOpenTargets} from '../hooks/use_open_targets';
import {Sheet} from './sheet';

/** Opens the journal of a chosen date. Days that have entries are marked. */
export const CalendarSheet = observer(function CalendarSheet() {
  const {today} = useApp().clock;
  const {config, journals} = useGraph();
  const sheetRef = useSheetRef();
  const {openTag} = useOpenTargets();
  const [month, setMonth] = useState(() => startOfMonth(parseLocalDate(today)));
  const {data: journalDates} = useIndexQuery(journals.listJournalDates, []);
  const markedDates = useMemo(() => new Set(journalDates), [journalDates]);

  const years = [...new Set([today, ...markedDates].map(date => Number(date.slice(0, 4))))];
  const yearActions = years.map(year => ({
    title: String(year),
    isChecked: year === month.getFullYear(),
    onSelect: () => setMonth(setYear(month, year)),
  }));

  const openJournal = date => {
    sheetRef.current.hide();
    openTag(formatJournalTitle(date, config));
  };

  return (
    <Sheet>
      <View style={styles.header}>
        <MenuAnchor label={`${format(month, 'MMMM yyyy')}, choose a year`} actions={yearActions}>
          <View style={styles.title}>
            <Text variant="sheetTitle" maxFontSizeMultiplier={1.2}>
              {format(month, 'MMMM yyyy')}
            </Text>
            <Icon name="chevronDown" size={16} color="secondaryText" />
          </View>
        </MenuAnchor>
        <View style={styles.arrows}>
          <IconButton
            icon="chevronLeft"
            label="Previous month"
            color="accentText"
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <IconButton
            icon="chevronRight"
            label="Next month"
            color="accentText"
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </View>
      </View>
      <MonthGrid
        month={month}
        today={today}
        markedDates={markedDates}
        weekStartsOn={config.weekStartsOn}
        onSelect={openJournal}
      />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  title: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 10},
  arrows: {flexDirection: 'row'},
});
