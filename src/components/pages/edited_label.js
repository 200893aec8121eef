import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {formatShortDate} from '../../utils/date_labels';
import {formatCount} from '../../utils/format_count';
import {formatLocalDate} from '../../utils/local_date';

function formatAge(mtime, now) {
  const minuteCount = differenceInMinutes(now, mtime);
  const dayCount = differenceInCalendarDays(now, mtime);
  if (minuteCount >= 1 && minuteCount < 60) {
    return `${formatCount(minuteCount, 'minute')} ago`;
  }
  if (minuteCount === 0 || dayCount === 0) {
    return minuteCount < 1
      ? 'just now'
      : `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  }
  if (dayCount >= 1 && dayCount < 7) {
    return dayCount === 1 ? 'yesterday' : format(mtime, 'EEEE');
  }
  return formatShortDate(formatLocalDate(mtime), formatLocalDate(now));
}

/** Formats a file's `mtime` as "Edited 5 minutes ago", "Edited Friday" or "Edited Jan 3". */
export function formatEditedLabel(mtime, now) {
  return `Edited ${formatAge(mtime, now)}`;
}
