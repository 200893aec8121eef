import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {set} from 'date-fns/set';

const PATTERNS_BY_MODE = {
  date: {input: 'yyyy-MM-dd', label: 'MMM d, yyyy'},
  time: {input: 'HH:mm', label: 'HH:mm'},
};

/** Stands in for the compact system picker: a label under the browser's own, transparent, input. */
export function DatePicker({mode, value, onChange, accessibilityLabel}) {
  const patterns = PATTERNS_BY_MODE[mode];

  function handleChange({target}) {
    if (target.value) {
      const date = parse(target.value, patterns.input, value);
      const timeOfDay = {hours: value.getHours(), minutes: value.getMinutes()};
      onChange(mode === 'date' ? set(date, timeOfDay) : date);
    }
  }

  return (
    <div className="date-picker">
      <span aria-hidden>{format(value, patterns.label)}</span>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={format(value, patterns.input)}
        onChange={handleChange}
        onClick={event => event.target.showPicker()}
      />
    </div>
  );
}
