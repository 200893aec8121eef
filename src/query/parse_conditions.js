import {parseJournalTitle} from '../format/journal_dates';
import {normalizePropertyKey} from '../format/properties';
import {isTimeOffset, parseOffset} from './date_bounds';
import {QueryError} from './query_error';

const TIMESTAMP_KEYS = ['created-at', 'last-modified-at'];

/** Throws QueryError that shows `example` unless `operands` has between `min` and `max` items. */
export function checkOperandCount(operands, min, max, example) {
  if (operands.length < min || operands.length > max) {
    throw new QueryError(`Write this condition like ${example}.`);
  }
}

/** Returns the text of a word, keyword, string, reference or tag. */
export function readName(form) {
  if (form.items) {
    throw new QueryError('A word or a page name is expected where there is a bracket.');
  }
  return form.type === 'word' ? form.value.replace(/^:(?=.)/, '') : form.value;
}

function readNames(operands, example) {
  const forms = operands.flatMap(form => (form.type === 'vector' ? form.items : [form]));
  checkOperandCount(forms, 1, Infinity, example);
  return forms.map(readName);
}

function readUpperCaseNames(operands, example) {
  return readNames(operands, example).map(name => name.toUpperCase());
}

function readSingleName(operands, example) {
  checkOperandCount(operands, 1, 1, example);
  return readName(operands[0]);
}

function readProperty(operands, example) {
  checkOperandCount(operands, 1, 2, example);
  const [key, value = null] = operands.map(readName);
  return {key: normalizePropertyKey(key), value};
}

function readBound(form, config) {
  const name = readName(form);
  const isOffset = form.type !== 'reference' && parseOffset(name.toLowerCase());
  const bound = isOffset ? name.toLowerCase() : parseJournalTitle(name, config);
  if (!bound) {
    throw new QueryError(`“${name}” is not a date. Use today, -7d, +2w or [[2025-03-09]].`);
  }
  return bound;
}

function parseBetween(operands, config) {
  const key = operands.length === 3 ? normalizePropertyKey(readName(operands[0])) : null;
  if (TIMESTAMP_KEYS.includes(key)) {
    const bounds = operands.slice(1).map(form => readBound(form, config));
    return {type: 'timestampRange', key, bounds};
  }
  checkOperandCount(operands, 2, 2, '(between -7d today)');
  const bounds = operands.map(form => readBound(form, config));
  if (bounds.some(isTimeOffset)) {
    throw new QueryError('Journal dates count in days, weeks, months or years.');
  }
  return {type: 'journalRange', bounds};
}

function parseTask(operands) {
  return {type: 'task', markers: readUpperCaseNames(operands, '(task TODO DOING)')};
}

/** Maps each operator without subconditions to its `(operands, config) => node` parser. */
export const CONDITION_PARSERS = new Map(
  Object.entries({
    task: parseTask,
    todo: parseTask,
    between: parseBetween,
    priority: operands => ({
      type: 'priority',
      priorities: readUpperCaseNames(operands, '(priority A B)'),
    }),
    property: operands => ({type: 'property', ...readProperty(operands, '(property type book)')}),
    page: operands => ({type: 'page', title: readSingleName(operands, '(page [[Rome]])')}),
    'page-property': operands => ({
      type: 'pageProperty',
      ...readProperty(operands, '(page-property type book)'),
    }),
    'page-tags': operands => ({type: 'pageTags', titles: readNames(operands, '(page-tags food)')}),
    'all-page-tags': operands => {
      checkOperandCount(operands, 0, 0, '(all-page-tags)');
      return {type: 'allPageTags'};
    },
    namespace: operands => ({
      type: 'namespace',
      title: readSingleName(operands, '(namespace [[trip]])'),
    }),
  }),
);
