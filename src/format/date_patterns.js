import {format} from 'date-fns/format';
import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MONTH_ABBREVIATIONS = MONTH_NAMES.map(name => name.slice(0, 3));
const MONTH_NAME_SOURCE = [...MONTH_NAMES, ...MONTH_ABBREVIATIONS].join('|');
const WEEKDAY_SOURCE = '(?:sun|mon|tue|wed|thu|fri|sat)[a-z]{0,6}';

const readMonthName = text => MONTH_ABBREVIATIONS.indexOf(text.slice(0, 3).toLowerCase()) + 1;

const TOKENS = {
  yyyy: {field: 'year', source: '(\\d{4})', readValue: Number},
  yy: {field: 'year', source: '(\\d\\d)', readValue: text => 2000 + Number(text)},
  MMMM: {field: 'month', source: `(${MONTH_NAME_SOURCE})`, readValue: readMonthName},
  MMM: {field: 'month', source: `(${MONTH_NAME_SOURCE})`, readValue: readMonthName},
  MM: {field: 'month', source: '(\\d\\d?)', readValue: Number},
  M: {field: 'month', source: '(\\d\\d?)', readValue: Number},
  do: {field: 'day', source: '(\\d\\d?)(?:st|nd|rd|th)', readValue: Number},
  dd: {field: 'day', source: '(\\d\\d?)', readValue: Number},
  d: {field: 'day', source: '(\\d\\d?)', readValue: Number},
  EEEE: {source: WEEKDAY_SOURCE},
  EEE: {source: WEEKDAY_SOURCE},
  EE: {source: WEEKDAY_SOURCE},
  E: {source: WEEKDAY_SOURCE},
};

const PATTERN_PART = /'[^']+'|do|([A-Za-z])\1*|[^]/g;
const UNSUPPORTED_PART = /^(?:[A-Za-z]+|')$/;

const unquoteLiteral = part => (part[0] === "'" ? part.slice(1, -1) : part);
const padNumber = number => (number < 10 ? `0${number}` : `${number}`);

/** Returns `yyyy-MM-dd`, or null when the calendar has no such day. `month` starts at 1. */
export function createDateString(year, month, day) {
  const isValid =
    year >= 1000 &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    (day <= 28 || day <= new Date(year, month, 0).getDate());
  return isValid ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
}

// In date-fns, `YYYY` is the week-numbering year and `DD` is the day of the year.
const normalizePattern = pattern => pattern.replace(/Y/g, 'y').replace(/D/g, 'd');

// Every page title and reference is tried against several patterns. date-fns's `parse` tokenizes
// its pattern on each call, so each pattern is compiled to one regular expression instead.
const compilePattern = memoize(pattern => {
  const parts = normalizePattern(pattern).match(PATTERN_PART) ?? [];
  if (parts.some(part => !TOKENS[part] && UNSUPPORTED_PART.test(part))) {
    return null;
  }
  const fieldTokens = parts.map(part => TOKENS[part]).filter(token => token?.field);
  if (new Set(fieldTokens.map(token => token.field)).size < 3) {
    return null;
  }
  const hasSeparator = parts.some(part => !TOKENS[part]);
  const source = parts
    .map(part => TOKENS[part]?.source ?? escapeRegExp(unquoteLiteral(part)))
    .join('');
  const exactSource = hasSeparator ? source : source.replace(/\\d\?/g, '\\d');
  return {expression: new RegExp(`^${exactSource}$`, 'i'), fieldTokens, parts};
});

/** Whether `pattern` has a year, a month and a day, and only supported tokens. */
export function isValidDatePattern(pattern) {
  return compilePattern(pattern) !== null;
}

/** Returns the `yyyy-MM-dd` date that `text` spells in `pattern`, or null. Ignores case. */
export function parseDate(text, pattern) {
  const compiled = compilePattern(pattern);
  const match = compiled?.expression.exec(text);
  if (!match) {
    return null;
  }
  const values = {};
  compiled.fieldTokens.forEach((token, index) => {
    values[token.field] = token.readValue(match[index + 1]);
  });
  return createDateString(values.year, values.month, values.day);
}

// date-fns formats each value of a token once: a graph has thousands of journals, but 12 months.
const formatToken = memoize(
  (token, value, year, month, day) => format(new Date(year, month - 1, day, 12), token),
  (token, value) => token + value,
);

/** Formats a `yyyy-MM-dd` date in a valid `pattern`, with English names. */
export function formatDate(date, pattern) {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  const day = Number(date.slice(8));
  const values = {year, month, day};
  const texts = compilePattern(pattern).parts.map(part => {
    if (!TOKENS[part]) {
      return unquoteLiteral(part);
    }
    // A weekday has no field, and depends on the whole date.
    return formatToken(part, values[TOKENS[part].field] ?? date, year, month, day);
  });
  return texts.join('');
}
