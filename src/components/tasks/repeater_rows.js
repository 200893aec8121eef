import range from 'lodash/range';
import sortedUniq from 'lodash/sortedUniq';
import sortBy from 'lodash/sortBy';
import {parseRepeater} from '../../outline/tasks/repeat_timestamp';
import {formatCount} from '../../utils/format_count';
import {CellGroup} from '../cells/cell_group';
import {FormRow} from '../cells/form_row';
import {ChipMenu} from '../common/chip_menu';
import {UNIT_NAMES} from './timestamp_labels';

const DEFAULT_REPEATER = {kind: '++', count: 1};
const OFFERED_COUNTS = [...range(1, 11), 12, 14, 30];

const UNIT_OPTIONS = [
  {value: null, label: 'Never'},
  {value: 'h', label: 'Hourly'},
  {value: 'd', label: 'Daily'},
  {value: 'w', label: 'Weekly'},
  {value: 'm', label: 'Monthly'},
  {value: 'y', label: 'Yearly'},
];

const KIND_OPTIONS = [
  {value: '++', label: 'Skip missed dates'},
  {value: '+', label: 'Keep every date'},
  {value: '.+', label: 'Count from completion'},
];

function listCountOptions({count, unit}) {
  return sortedUniq(sortBy([...OFFERED_COUNTS, count])).map(value => ({
    value,
    label: formatCount(value, UNIT_NAMES[unit]),
  }));
}

/** Edits the repeater of `timestamp`, and calls `onChange` with its text or null. */
export function RepeaterRows({timestamp, onChange}) {
  const repeater = parseRepeater(timestamp);
  const offersHours = Boolean(timestamp.time) || repeater?.unit === 'h';
  const updateRepeater = changes => {
    const {kind, count, unit} = {...DEFAULT_REPEATER, ...repeater, ...changes};
    onChange(unit && `${kind}${count}${unit}`);
  };
  return (
    <CellGroup>
      <FormRow icon="repeat" label="Repeat">
        <ChipMenu
          label="Repeat"
          options={UNIT_OPTIONS.filter(option => option.value !== 'h' || offersHours)}
          value={repeater?.unit ?? null}
          isSelected={Boolean(repeater)}
          onChange={unit => updateRepeater({unit})}
        />
      </FormRow>
      {repeater && (
        <FormRow icon="schedule" label="Every">
          <ChipMenu
            label="Every"
            options={listCountOptions(repeater)}
            value={repeater.count}
            onChange={count => updateRepeater({count})}
          />
        </FormRow>
      )}
      {repeater && (
        <FormRow icon="history" label="If late">
          <ChipMenu
            label="If late"
            options={KIND_OPTIONS}
            value={repeater.kind}
            onChange={kind => updateRepeater({kind})}
          />
        </FormRow>
      )}
    </CellGroup>
  );
}
