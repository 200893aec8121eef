import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useApp} from '../app_context';
import {Touchable} from '../common/touchable';
import {DateLabel} from './date_label';
import {listDateLabels} from './timestamp_labels';
import {useEditTaskDate} from './use_edit_task_date';

// Most of the slop is below, so that a tap on the block's text still starts editing.
const HIT_SLOP = {top: 6, bottom: 18, left: 6, right: 6};

/** A block's scheduled date and deadline, relative to today. Tapping one opens the date sheet. */
export const TaskDates = observer(function TaskDates({fields, getLocator, style}) {
  const {today} = useApp().clock;
  const editDate = useEditTaskDate();
  return (
    <View style={[styles.row, style]}>
      {listDateLabels(fields, {today}).map(dateLabel => {
        const {kind, label} = dateLabel;
        return (
          <Touchable
            key={kind}
            aria-label={kind === 'scheduled' ? `Scheduled: ${label}` : label}
            accessibilityHint="Changes the date"
            hitSlop={HIT_SLOP}
            onPress={() => editDate({kind, timestamp: fields[kind], getLocator})}
            style={styles.target}>
            <DateLabel dateLabel={dateLabel} />
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  target: {maxWidth: '100%'},
});
