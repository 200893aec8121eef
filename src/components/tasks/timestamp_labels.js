import upperFirst from 'lodash/upperFirst';
import {isClosedState} from '../../format/markers';
import {parseRepeater} from '../../outline/tasks/repeat_timestamp';
import {formatRelativeDate} from '../../utils/date_labels';
import {formatCount} from '../../utils/format_count';

export const UNIT_NAMES = {h: 'hour', d: 'day', w: 'week', m: 'month', y: 'year'};

const DATE_ICONS = {scheduled: 'calendar', deadline: 'deadline'};

/** Formats a repeater as "every week" or "every 2 weeks". */
function formatRepeater({count, unit}) {
  return `every ${count === 1 ? UNIT_NAMES[unit] : formatCount(count, UNIT_NAMES[unit])}`;
}

function describeTimestamp(kind, timestamp, {today, sectionDate}) {
  const {date, time, endTime} = timestamp;
  const repeater = parseRepeater(timestamp);
  const isDayImplied = kind === 'scheduled' && date === sectionDate && (time || repeater);
  const dayAndTime = [
    kind === 'deadline' && 'due',
    !isDayImplied && formatRelativeDate(date, today),
    endTime ? `${time}–${endTime}` : time,
  ];
  const parts = [dayAndTime.filter(Boolean).join(' '), repeater && formatRepeater(repeater)];
  return upperFirst(parts.filter(Boolean).join(', '));
}

/**
 * Returns `[{kind, icon, label, isOverdue}]` for the dates in a block's fields. Under a heading
 * for `sectionDate`, a time or a repeater replaces the name of that day.
 */
export function listDateLabels(fields, {today, sectionDate}) {
  const isOpenTask = Boolean(fields.taskState) && !isClosedState(fields.taskState);
  return Object.keys(DATE_ICONS)
    .filter(kind => fields[kind])
    .map(kind => ({
      kind,
      icon: parseRepeater(fields[kind]) ? 'repeat' : DATE_ICONS[kind],
      label: describeTimestamp(kind, fields[kind], {today, sectionDate}),
      isOverdue: isOpenTask && fields[kind].date < today,
    }));
}
