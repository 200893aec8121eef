// Each pattern is text that would end the macro or that Logseq would read with another meaning.
const VALUE_RULES = [
  {pattern: /^\s*$/, message: 'Enter a value.'},
  {pattern: /[\r\n]/, message: 'A query cannot hold a line break.'},
  {pattern: /[{}]/, message: 'A query cannot hold { or }.'},
  {pattern: /\[\[|\]\]|<%/, message: 'A value cannot hold [[, ]] or <%.'},
  {
    pattern: /\s,|,(?! \S)/,
    message: 'In a query, a comma needs one space after it and none before.',
  },
];
const TITLE_RULES = [
  ...VALUE_RULES,
  {pattern: /["\\]/, message: 'In a query, a page name cannot hold " or \\.'},
  {pattern: /^\[|\]$/, message: 'In a query, a page name cannot start with [ or end with ].'},
];
const PROPERTY_RULES = [
  ...VALUE_RULES,
  {pattern: /^#/, message: 'Write the value without the leading #.'},
];
const RULES_BY_FIELD = {tag: TITLE_RULES, page: TITLE_RULES, property: PROPERTY_RULES};

/** Returns why `value` cannot be written in a clause of `field`, or null when it can. */
export function findValueError(field, value) {
  const rules = RULES_BY_FIELD[field] ?? VALUE_RULES;
  return rules.find(({pattern}) => pattern.test(value))?.message ?? null;
}

/** Returns typed text without the `#` or `[[ ]]` that a user may put around a page name. */
export function stripReferenceSyntax(text) {
  return text
    .trim()
    .replace(/^#/, '')
    .replace(/^\[\[(.*)\]\]$/, '$1');
}
