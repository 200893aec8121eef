import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {lightFormat} from 'date-fns/lightFormat';
import {observer} from 'mobx-react-lite';
import {getWarningStartDate} from '../../format/timestamps';
import {formatShortDate} from '../../utils/date_labels';
import {formatLocalDate, parseLocalDate} from '../../utils/local_date';
import {useApp, useServices} from '../app_context';
import {CellGroup} from '../cells/cell_group';
import {FormRow} from '../cells/form_row';
import {Button} from '../common/button';
import {Chip} from '../common/chip';
import {IconButton} from '../common/icon_button';
import {DateShortcuts} from '../tasks/date_shortcuts';
import {RepeaterRows} from '../tasks/repeater_rows';
import {Sheet} from './sheet';

const TITLES = {scheduled: 'Schedule', deadline: 'Deadline'};
const DEFAULT_TIME = '09:00';

// The day is fixed because the task's own day can lack the hour that daylight saving skips.
function convertTimeToDate(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2001, 0, 15, hours, minutes);
}

/** Edits `payload.timestamp` of `payload.kind`, and closes with `{timestamp}`; null clears it. */
export const DateSheet = observer(function DateSheet({payload: {kind, timestamp}}) {
  const sheetRef = useSheetRef();
  const {today} = useApp().clock;
  const {DatePicker} = useServices().components;
  const [draft, setDraft] = useState(
    timestamp ?? {date: today, time: null, repeater: null, warning: null},
  );
  const updateDraft = changes => setDraft(current => ({...current, ...changes}));
  const closeSheet = result => sheetRef.current.hide({timestamp: result});
  const updateTime = time => updateDraft({time, endTime: undefined});
  const warningDate = kind === 'deadline' && getWarningStartDate(draft);

  return (
    <Sheet
      title={TITLES[kind]}
      message={warningDate && `Listed under Today from ${formatShortDate(warningDate, today)}.`}>
      <View style={styles.form}>
        <DateShortcuts
          today={today}
          selectedDate={timestamp && draft.date}
          onSelect={date => closeSheet({...draft, date})}
        />
        <CellGroup>
          <FormRow icon="calendar" label="Date">
            <DatePicker
              mode="date"
              accessibilityLabel="Date"
              value={parseLocalDate(draft.date)}
              onChange={value => updateDraft({date: formatLocalDate(value)})}
            />
          </FormRow>
          <FormRow icon="clock" label="Time">
            {draft.time ? (
              <>
                <IconButton
                  icon="clear"
                  label="Remove time"
                  size={18}
                  color="secondaryText"
                  onPress={() => updateTime(null)}
                />
                <DatePicker
                  mode="time"
                  accessibilityLabel="Time"
                  value={convertTimeToDate(draft.time)}
                  onChange={value => updateTime(lightFormat(value, 'HH:mm'))}
                />
              </>
            ) : (
              <Chip label="Add time" onPress={() => updateTime(DEFAULT_TIME)} />
            )}
          </FormRow>
        </CellGroup>
        <RepeaterRows timestamp={draft} onChange={repeater => updateDraft({repeater})} />
        <View>
          <Button label="Save" onPress={() => closeSheet(draft)} />
          {timestamp && (
            <Button variant="destructive" label="Clear date" onPress={() => closeSheet(null)} />
          )}
        </View>
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  form: {gap: 12},
});
