import {casual as englishDateParser} from 'chrono-node/en';
import {format} from 'date-fns/format';
import {formatJournalTitle} from '../format/journal_dates';
import {formatLocalDate} from '../utils/local_date';

const VARIABLE_PATTERN = /<%([^\n<%]*)%>/g;

function getVariableValue(variable, {now, pageTitle, config}) {
  const name = variable.toLowerCase();
  if (name === 'time') {
    return format(now, 'HH:mm');
  }
  if (name === 'current page') {
    return `[[${pageTitle}]]`;
  }
  const date = englishDateParser.parseDate(name, now);
  return date ? `[[${formatJournalTitle(formatLocalDate(date), config)}]]` : variable;
}

/**
 * Replaces each `<% variable %>` in `text`: `time`, `current page`, or an English date such as
 * `today` or `next monday`. Any other variable stays as text without its delimiters. `context` is
 * `{now, pageTitle, config}`.
 */
export function expandVariables(text, context) {
  return text.replace(VARIABLE_PATTERN, (_, variable) =>
    getVariableValue(variable.trim(), context),
  );
}
