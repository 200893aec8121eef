import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseLocalDate} from './local_date';

const NEAR_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);
const MAX_DAYS_AGO = 13;

/** Formats `date` as "Jan 15", adding the year when it differs from that of `today`. */
export function formatShortDate(date, today) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseLocalDate(date), isSameYear ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats `date` for the middle of a sentence: "3 days ago", "tomorrow" or "Jan 15". */
export function formatRelativeDate(date, today) {
  const dayCount = differenceInCalendarDays(parseLocalDate(date), parseLocalDate(today));
  if (NEAR_DAY_NAMES.has(dayCount)) {
    return NEAR_DAY_NAMES.get(dayCount);
  }
  const isRecent = dayCount < 0 && -dayCount <= MAX_DAYS_AGO;
  return isRecent ? `${-dayCount} days ago` : formatShortDate(date, today);
}
