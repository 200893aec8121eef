import {add} from 'date-fns/add';
import {startOfDay} from 'date-fns/startOfDay';
import {formatLocalDate, parseLocalDate} from '../utils/local_date';

// A bound is a named day, a signed offset from now such as `-7d`, or a `yyyy-MM-dd` date.
const NAMED_BOUND_OFFSETS = new Map([
  ['today', '+0d'],
  ['now', '+0d'],
  ['yesterday', '-1d'],
  ['tomorrow', '+1d'],
]);
const OFFSET = /^([+-]\d{1,5})([dwmyhn])$/;
const DURATION_KEYS = {d: 'days', w: 'weeks', m: 'months', y: 'years', h: 'hours', n: 'minutes'};
const TIME_UNITS = ['h', 'n'];
const FIRST_DATE = '0001-01-01';
const LAST_DATE = '9999-12-31';

/** Returns `{amount, unit}` for a named day or an offset, and null for any other text. */
export function parseOffset(bound) {
  const match = OFFSET.exec(NAMED_BOUND_OFFSETS.get(bound) ?? bound);
  return match && {amount: Number(match[1]), unit: match[2]};
}

/** Reports whether `bound` is an offset in hours or minutes. */
export function isTimeOffset(bound) {
  return TIME_UNITS.includes(parseOffset(bound)?.unit);
}

/** Returns the local Date of `bound`: midnight, except for `now` and offsets in hours or minutes. */
export function resolveBoundTime(bound, now) {
  const offset = parseOffset(bound);
  if (!offset) {
    return parseLocalDate(bound);
  }
  const isExactTime = bound === 'now' || isTimeOffset(bound);
  const origin = isExactTime ? now : startOfDay(now);
  return add(origin, {[DURATION_KEYS[offset.unit]]: offset.amount});
}

/** Returns the `yyyy-MM-dd` date of `bound`, clamped to four-digit years so that it sorts as text. */
export function resolveBoundDate(bound, now) {
  const time = resolveBoundTime(bound, now);
  if (time.getFullYear() < 1) {
    return FIRST_DATE;
  }
  return time.getFullYear() > 9999 ? LAST_DATE : formatLocalDate(time);
}
