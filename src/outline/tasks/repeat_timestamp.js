const REPEATER_PATTERN = /^(\+\+|\.\+|\+)(\d{1,4})([hdwmy])/;
const HOUR_MILLISECONDS = 3600000;
const HOURS_BY_UNIT = {h: 1, d: 24, w: 168};
const MONTHS_BY_UNIT = {m: 1, y: 12};

// Instants here are local wall-clock values encoded as UTC, so daylight saving never shifts them.
function toInstant(date, time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(date).setUTCHours(hours, minutes);
}

/** Returns the `{kind, count, unit}` of a timestamp's repeater, or null when it does not repeat. */
export function parseRepeater(timestamp) {
  const [, kind, count, unit] = REPEATER_PATTERN.exec(timestamp?.repeater ?? '') ?? [];
  return Number(count) > 0 ? {kind, count: Number(count), unit} : null;
}

// As in Emacs, a day that the month lacks overflows: January 31 plus one month is March 3.
function addInterval(instant, {count, unit}) {
  if (unit in HOURS_BY_UNIT) {
    return instant + count * HOURS_BY_UNIT[unit] * HOUR_MILLISECONDS;
  }
  const date = new Date(instant);
  return date.setUTCMonth(date.getUTCMonth() + count * MONTHS_BY_UNIT[unit]);
}

function getNextInstant(storedInstant, currentInstant, repeater) {
  let instant = addInterval(repeater.kind === '.+' ? currentInstant : storedInstant, repeater);
  while (repeater.kind === '++' && instant <= currentInstant) {
    instant = addInterval(instant, repeater);
  }
  return instant;
}

export function isRepeating(timestamp) {
  return parseRepeater(timestamp) !== null;
}

/**
 * Returns the occurrence of a repeating `timestamp` that follows its completion on the local date
 * `today` at `currentTime` (`HH:mm`), as Emacs Org computes it: `+` adds one interval, `++` adds
 * intervals until the result is in the future, and `.+` counts one interval from today.
 */
export function repeatTimestamp(timestamp, {today, currentTime}) {
  const repeater = parseRepeater(timestamp);
  const isHourly = repeater.unit === 'h';
  const toRepeaterInstant = (date, time) => toInstant(date, (isHourly && time) || '00:00');
  const storedInstant = toRepeaterInstant(timestamp.date, timestamp.time);
  const instant = getNextInstant(storedInstant, toRepeaterInstant(today, currentTime), repeater);
  const date = new Date(instant).toISOString().slice(0, 10);
  if (!isHourly) {
    return {...timestamp, date};
  }
  const shiftTime = time =>
    new Date(toInstant(timestamp.date, time) + instant - storedInstant).toISOString().slice(11, 16);
  const {time, endTime} = timestamp;
  return {
    ...timestamp,
    date,
    time: shiftTime(time ?? '00:00'),
    endTime: endTime && shiftTime(endTime),
  };
}
