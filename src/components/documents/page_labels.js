import {format} from 'date-fns/format';
import upperFirst from 'lodash/upperFirst';
import {parseDocument} from '../../format/document';
import {getFileFormat} from '../../format/file_names';
import {getPageIdentity} from '../../format/page_identity';
import {formatRelativeDate} from '../../utils/date_labels';
import {formatLocalDate} from '../../utils/local_date';

/** Returns the title of the page whose file at `path` holds `text`. */
export function getPageTitle(path, text, config) {
  return getPageIdentity(path, parseDocument(text ?? '', getFileFormat(path)), config).title;
}

/** Formats epoch milliseconds as "9:38". */
export function formatTime(time) {
  return format(time, 'H:mm');
}

/** Formats epoch milliseconds as "Today", "3 days ago" or "Jan 15". */
export function formatDay(time, today) {
  return upperFirst(formatRelativeDate(formatLocalDate(new Date(time)), today));
}

/** Formats epoch milliseconds as "Yesterday, 9:38". */
export function formatDayAndTime(time, today) {
  return `${formatDay(time, today)}, ${formatTime(time)}`;
}

/** Formats epoch milliseconds as "9:38" on the day `today`, and otherwise as "Yesterday, 9:38". */
export function formatMoment(time, today) {
  const isToday = formatLocalDate(new Date(time)) === today;
  return isToday ? formatTime(time) : formatDayAndTime(time, today);
}
