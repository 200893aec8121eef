import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

/** Returns the local calendar date of `instant` as `yyyy-MM-dd`. */
export function formatLocalDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the Date at the local start of the day `date` (`yyyy-MM-dd`). */
export function parseLocalDate(date) {
  return parseISO(date);
}
