import {parseEDNString, toEDNStringFromSimpleObject} from 'edn-data';

import {isValidDatePattern} from './date_patterns';
import {findMapEntries} from './edn_entries';
import {DEFAULT_JOURNAL_TITLE_FORMAT} from './journal_dates';
import {detectLineEnding} from './line_endings';
import {normalizePropertyKey} from './properties';

const PARSE_OPTIONS = {mapAs: 'object', keywordAs: 'string', setAs: 'array', listAs: 'array'};
const INDENT_UNITS = {'two-spaces': '  ', 'four-spaces': '    ', 'eight-spaces': '        '};
const SUNDAY = 6;

const isText = value => typeof value === 'string' && value.trim() !== '';
const toTextList = value => (Array.isArray(value) ? value.filter(isText) : []);
const toKeyList = value => toTextList(value).map(normalizePropertyKey);
const toPattern = (value, fallback) =>
  isText(value) && isValidDatePattern(value) ? value : fallback;

function toDirectory(value, fallback) {
  const segments = isText(value) ? value.split('/').filter(segment => !/^\.?$/.test(segment)) : [];
  return segments.length === 0 || segments.includes('..') ? fallback : segments.join('/');
}

function toMacros(value) {
  const entries = Object.entries(value && typeof value === 'object' ? value : {});
  return Object.fromEntries(entries.filter(([, template]) => typeof template === 'string'));
}

/** Returns `readValue(ednKey)`, which parses only the requested value; undefined when absent. */
function createConfigReader(text) {
  const entries = findMapEntries(text)?.entries;
  return ednKey => {
    const span = entries?.get(ednKey);
    return span && parseEDNString(`[${text.slice(span.start, span.end)}]`, PARSE_OPTIONS)[0];
  };
}

/**
 * Reads the settings that Larch uses from the text of config.edn; null stands for no file.
 * A value of the wrong type counts as absent.
 * @throws {SyntaxError} when `text` is not one EDN map.
 */
export function parseConfig(text) {
  const readValue = createConfigReader(text ?? '{:file/name-format :triple-lowbar}');
  const readName = ednKey => String(readValue(ednKey)).toLowerCase();
  const startOfWeek = readValue('start-of-week');
  const journalTemplate = readValue('default-templates')?.journals;
  const titleFormat = readValue('journal/page-title-format') ?? readValue('date-formatter');
  return {
    preferredFormat: readName('preferred-format') === 'org' ? 'org' : 'markdown',
    workflow: readName('preferred-workflow').startsWith('todo') ? 'todo' : 'now',
    pagesDirectory: toDirectory(readValue('pages-directory'), 'pages'),
    journalsDirectory: toDirectory(readValue('journals-directory'), 'journals'),
    journalFileNameFormat: toPattern(readValue('journal/file-name-format'), 'yyyy_MM_dd'),
    journalTitleFormat: toPattern(titleFormat, DEFAULT_JOURNAL_TITLE_FORMAT),
    fileNameFormat: readName('file/name-format') === 'triple-lowbar' ? 'triple-lowbar' : 'legacy',
    hidden: toTextList(readValue('hidden'))
      .map(prefix => prefix.replace(/^\//, ''))
      .filter(isText),
    favorites: toTextList(readValue('favorites')),
    defaultHome: readValue('default-home') ?? null,
    journalTemplate: isText(journalTemplate) ? journalTemplate : null,
    macros: toMacros(readValue('macros')),
    weekStartsOn: ((Number.isInteger(startOfWeek) ? Math.abs(startOfWeek) : SUNDAY) + 1) % 7,
    indentUnit: INDENT_UNITS[readName('export/bullet-indentation')] ?? '\t',
    commaSeparatedKeys: toKeyList(readValue('property/separated-by-commas')),
    hiddenPropertyKeys: toKeyList(readValue('block-hidden-properties')),
    hasPropertyPages: readValue('property-pages/enabled?') !== false,
    excludedPropertyPageKeys: toKeyList(readValue('property-pages/excludelist')),
  };
}

/** Returns the config of a new graph. */
export function createConfigText(format) {
  return [
    '{:meta/version 1',
    ` :preferred-format "${format === 'org' ? 'Org' : 'Markdown'}"`,
    ' :preferred-workflow :todo',
    ' :file/name-format :triple-lowbar}',
    '',
  ].join('\n');
}

/**
 * Replaces the text of one value, or adds its entry, and keeps every other byte.
 * @param ednKey The keyword without its colon, such as `journal/file-name-format`.
 * @param value A string, number, boolean, array or plain object.
 */
export function setConfigValue(text, ednKey, value) {
  const valueText = toEDNStringFromSimpleObject(value);
  const map = findMapEntries(text);
  const lineEnding = detectLineEnding(text) ?? '\n';
  if (!map) {
    return `${text}${text === '' ? '' : lineEnding}{:${ednKey} ${valueText}}${lineEnding}`;
  }
  const span = map.entries.get(ednKey);
  if (span) {
    return text.slice(0, span.start) + valueText + text.slice(span.end);
  }
  const separator = map.entries.size > 0 ? `${lineEnding} ` : '';
  return `${text.slice(0, map.end)}${separator}:${ednKey} ${valueText}${text.slice(map.end)}`;
}
