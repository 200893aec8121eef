import {StyleSheet, View} from 'react-native';
import {MARGIN} from '../../theme/tokens';
import {ChipMenu} from '../common/chip_menu';

export const DEFAULT_FILTERS = {state: 'open', priority: null};

const STATE_OPTIONS = [
  {value: 'open', label: 'Open'},
  {value: 'notStarted', label: 'Not started'},
  {value: 'inProgress', label: 'In progress'},
  {value: 'done', label: 'Done'},
  {value: 'canceled', label: 'Canceled'},
  {value: 'all', label: 'Any state'},
];

const PRIORITY_OPTIONS = [
  {value: null, label: 'Any priority'},
  ...['A', 'B', 'C'].map(value => ({value, label: `Priority ${value}`})),
];

/** Edits `filters`: `{state, priority}`, where `state` is a key of TASK_STATES_BY_FILTER. */
export function AgendaFilters({filters, onChange}) {
  return (
    <View style={styles.row}>
      <ChipMenu
        label="State"
        options={STATE_OPTIONS}
        value={filters.state}
        isSelected={filters.state !== 'all'}
        onChange={state => onChange({...filters, state})}
      />
      <ChipMenu
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={filters.priority}
        isSelected={filters.priority !== null}
        onChange={priority => onChange({...filters, priority})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: MARGIN,
    paddingTop: 6,
  },
});
