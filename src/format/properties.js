const HIDDEN_KEYS = new Set([
  'id',
  'collapsed',
  'heading',
  'background-color',
  'created-at',
  'updated-at',
  'last-modified-at',
  'query-table',
  'query-properties',
  'query-sort-by',
  'query-sort-desc',
  'logseq.order-list-type',
  'ls-type',
  'hl-type',
  'hl-page',
  'hl-stamp',
  'hl-color',
  'todo',
  'doing',
  'now',
  'later',
  'done',
  'card-repeats',
  'card-last-interval',
  'card-last-reviewed',
  'card-next-schedule',
  'card-ease-factor',
  'card-last-score',
]);
const HIDDEN_KEY_PREFIX = /^logseq\.(?:macro-|tldraw\.)/;

const EDITABLE_BUILT_IN_KEYS = new Set([
  'title',
  'icon',
  'filters',
  'alias',
  'aliases',
  'tags',
  'template',
  'template-including-parent',
  'public',
  'exclude-from-graph-view',
  'filetags',
  'macro',
  'logseq.color',
  'logseq.query/nlp-date',
]);

const LIST_KEYS = ['tags', 'alias', 'aliases'];
const VALID_KEY = /^[^\s:"^(){}|#][^\s:"^(){}|]*$/;
const UNSAFE_IN_LIST = /[,，#"`[\]({]/;
const LIST_ITEM = /(?:\[\[[^[\]\n]*\]\]|[^,，]){1,1000}/g;

export function normalizePropertyKey(rawKey) {
  const lowerCaseKey = rawKey.toLowerCase();
  const key = lowerCaseKey.includes('_') ? lowerCaseKey.replace(/_/g, '-') : lowerCaseKey;
  return key === 'custom-id' ? 'id' : key;
}

export function isValidPropertyKey(key) {
  return VALID_KEY.test(key);
}

/** Whether the normalized `key` is not displayed. Without `config`, only built-in keys count. */
export function isHiddenProperty(key, config) {
  return (
    HIDDEN_KEYS.has(key) ||
    HIDDEN_KEY_PREFIX.test(key) ||
    (config !== undefined && config.hiddenPropertyKeys.includes(key))
  );
}

export function isBuiltInProperty(key) {
  return (
    EDITABLE_BUILT_IN_KEYS.has(key) || isHiddenProperty(key) || key.startsWith('logseq.table.')
  );
}

/** Whether the plain text in a value of `key` is a comma-separated list of page titles. */
export function isListProperty(key, config) {
  return LIST_KEYS.includes(key) || config.commaSeparatedKeys.includes(key);
}

export function isQuotedValue(value) {
  return value.length >= 2 && value[0] === '"' && value[value.length - 1] === '"';
}

/** Splits `value` at the commas outside `[[...]]`. Returns trimmed `{text, start}` items. */
export function findListItems(value) {
  const items = [];
  LIST_ITEM.lastIndex = 0;
  for (let match = LIST_ITEM.exec(value); match; match = LIST_ITEM.exec(value)) {
    const text = match[0].trim();
    if (text !== '') {
      items.push({text, start: match.index + match[0].indexOf(text)});
    }
  }
  return items;
}

/** Returns `title` as an item of a list property, in `[[ ]]` when bare text would read otherwise. */
export function formatListItem(title) {
  return UNSAFE_IN_LIST.test(title) ? `[[${title}]]` : title;
}

/** Returns the items of a list property as written, or `[value]` for any other property. */
export function splitPropertyValue(key, value, config) {
  if (isListProperty(key, config) && !isQuotedValue(value)) {
    return findListItems(value).map(item => item.text);
  }
  return value === '' ? [] : [value];
}
