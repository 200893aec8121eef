import {useState} from 'react';
import union from 'lodash/union';
import upperFirst from 'lodash/upperFirst';
import {observer} from 'mobx-react-lite';
import {parseOffset, resolveBoundDate} from '../../../query/date_bounds';
import {formatLocalDate, parseLocalDate} from '../../../utils/local_date';
import {useApp, useServices} from '../../app_context';
import {CellGroup} from '../../cells/cell_group';
import {FormRow} from '../../cells/form_row';
import {Button} from '../../common/button';
import {ChipMenu} from '../../common/chip_menu';
import {describeBound} from '../clause_labels';

const DEFAULT_BOUNDS = ['-7d', 'today'];
const OFFERED_BOUNDS = ['-1y', '-3m', '-1m', '-7d', 'yesterday', 'today', 'tomorrow', '+7d', '+1m'];
const FIXED_DATE_OPTION = {value: null, label: 'Date'};

function BoundRow({label, bound, today, onChange}) {
  const {DatePicker} = useServices().components;
  const relativeBound = parseOffset(bound) ? bound : null;
  const options = union(OFFERED_BOUNDS, relativeBound ? [relativeBound] : []).map(value => ({
    value,
    label: upperFirst(describeBound(value, today)),
  }));
  return (
    <FormRow label={label}>
      {!relativeBound && (
        <DatePicker
          mode="date"
          accessibilityLabel={`${label} date`}
          value={parseLocalDate(bound)}
          onChange={value => onChange(formatLocalDate(value))}
        />
      )}
      <ChipMenu
        label={label}
        options={[FIXED_DATE_OPTION, ...options]}
        value={relativeBound}
        isSelected
        onChange={value => onChange(value ?? resolveBoundDate(bound, parseLocalDate(today)))}
      />
    </FormRow>
  );
}

/** Edits the two bounds of a journal date clause; each is relative to today or a fixed date. */
export const DateRangeEditor = observer(function DateRangeEditor({initialValues, onSubmit}) {
  const {today} = useApp().clock;
  const [[start, end], setBounds] = useState(
    initialValues.length > 0 ? initialValues : DEFAULT_BOUNDS,
  );
  return (
    <>
      <CellGroup>
        <BoundRow
          label="From"
          bound={start}
          today={today}
          onChange={bound => setBounds([bound, end])}
        />
        <BoundRow
          label="To"
          bound={end}
          today={today}
          onChange={bound => setBounds([start, bound])}
        />
      </CellGroup>
      <Button label="Done" onPress={() => onSubmit([start, end])} />
    </>
  );
});
