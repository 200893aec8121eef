import {sub} from 'date-fns/sub';

import {formatLocalDate, parseLocalDate} from '../utils/local_date';
import {createDateString, formatDate} from './date_patterns';

const TIMESTAMP = /^<(\d{4})-(\d\d?)-(\d\d?)((?: [^<>\n]*)?)>$/;
const TIME = /^(\d\d?):(\d\d)(-\d\d?:\d\d)?$/;
const REPEATER = /^(?:\+\+|\.\+|\+)\d+[hdwmy](?:\/\d+[hdwmy])?$/;
const WARNING = /^--?(\d{1,3})([hdwmy])$/;
const DURATION_UNITS = {h: 'hours', d: 'days', w: 'weeks', m: 'months', y: 'years'};

/**
 * Parses `<2025-03-09 Sun 07:30 .+2w -3d>`. The weekday may be localized or absent.
 * @returns {{date, time, repeater, warning} | null} Strings as written (`'07:30'`, `'.+2w'`,
 *   `'-3d'`), null where absent. A time range adds `endTime`.
 */
export function parseTimestamp(text) {
  const match = TIMESTAMP.exec(text);
  const date = match && createDateString(Number(match[1]), Number(match[2]), Number(match[3]));
  if (!date) {
    return null;
  }
  const timestamp = {date, time: null, repeater: null, warning: null};
  for (const word of match[4].split(' ')) {
    const time = TIME.exec(word);
    if (time) {
      timestamp.time = `${time[1].padStart(2, '0')}:${time[2]}`;
      if (time[3]) {
        timestamp.endTime = time[3].slice(1);
      }
    } else if (REPEATER.test(word)) {
      timestamp.repeater = word;
    } else if (WARNING.test(word)) {
      timestamp.warning = word;
    }
  }
  return timestamp;
}

/** Formats a timestamp with the English weekday, which desktop Logseq requires. */
export function formatTimestamp({date, time, endTime, repeater, warning}) {
  const timeRange = time && endTime ? `${time}-${endTime}` : time;
  const words = [formatDate(date, 'yyyy-MM-dd EEE'), timeRange, repeater, warning];
  return `<${words.filter(Boolean).join(' ')}>`;
}

/** Returns the first day of a timestamp's warning period, or null when it has none. */
export function getWarningStartDate({date, warning}) {
  if (!warning) {
    return null;
  }
  const [, count, unit] = WARNING.exec(warning);
  return formatLocalDate(sub(parseLocalDate(date), {[DURATION_UNITS[unit]]: Number(count)}));
}
