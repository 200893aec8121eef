// The page property `filters` is an EDN map from page titles to true (required) or false (excluded).

const FILTER_ENTRY = /"((?:[^"\\]|\\.)*)"[\s,]*(true|false)/g;

/** Parses the value of `filters`, or null, into `[{title, isIncluded}]`. Skips malformed entries. */
export function parseReferenceFilters(value) {
  return Array.from((value ?? '').matchAll(FILTER_ENTRY), ([, title, isIncluded]) => ({
    title: title.replace(/\\(.)/g, '$1'),
    isIncluded: isIncluded === 'true',
  }));
}

/** Returns the value of the `filters` property, or null when there are no filters. */
export function printReferenceFilters(filters) {
  const entries = filters.map(({title, isIncluded}) => `${JSON.stringify(title)} ${isIncluded}`);
  return entries.length > 0 ? `{${entries.join(', ')}}` : null;
}
