import {formatDate, isValidDatePattern, parseDate} from './date_patterns';

export const DEFAULT_JOURNAL_TITLE_FORMAT = 'MMM do, yyyy';

/** File name patterns that desktop Logseq reads as dates in every graph. */
export const STANDARD_JOURNAL_PATTERNS = ['yyyy_MM_dd', 'yyyy-MM-dd'];

const FALLBACK_TITLE_FORMATS = [...STANDARD_JOURNAL_PATTERNS, DEFAULT_JOURNAL_TITLE_FORMAT];
const PAGE_EXTENSION = /\.(?:md|markdown|org)$/i;
const YEAR_DIGITS = /\d\d/;
const INVALID_FILE_NAME = /[/\\:*?"<>|#%]|^[. ]/;

/** Returns the date of the journal that `title` names, or null for an ordinary title. */
export function parseJournalTitle(title, config) {
  if (!YEAR_DIGITS.test(title)) {
    return null;
  }
  return FALLBACK_TITLE_FORMATS.reduce(
    (date, pattern) => date ?? parseDate(title, pattern),
    parseDate(title, config.journalTitleFormat),
  );
}

export function formatJournalTitle(date, config) {
  return formatDate(date, config.journalTitleFormat);
}

/** Returns the journal's file name without an extension. */
export function formatJournalFileName(date, pattern) {
  return formatDate(date, pattern);
}

/** Returns the date of a file in the journals directory; `fileName` includes its extension. */
export function parseJournalFileName(fileName, config) {
  const name = fileName.replace(PAGE_EXTENSION, '');
  return parseDate(name, config.journalFileNameFormat) ?? parseJournalTitle(name, config);
}

/** Returns a message for the user when `pattern` cannot name journal files, otherwise null. */
export function findJournalPatternError(pattern) {
  if (pattern.trim() === '') {
    return 'Enter a pattern, such as yyyy_MM_dd';
  }
  if (INVALID_FILE_NAME.test(pattern)) {
    return 'A file name cannot start with a dot or space, or contain / \\ : * ? " < > | # %';
  }
  const namesEveryDay =
    isValidDatePattern(pattern) &&
    ['2025-01-11', '2025-11-01'].every(
      date => parseDate(formatDate(date, pattern), pattern) === date,
    );
  return namesEveryDay ? null : 'Use yyyy for the year, MM for the month and dd for the day';
}
