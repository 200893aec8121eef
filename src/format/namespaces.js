import {parseJournalTitle} from './journal_dates';

const NOT_A_NAMESPACE = /^(?:\.{1,2}\/|[a-z][a-z0-9+.-]*:\/\/)|\[\[/i;
const MAX_NAMESPACE_DEPTH = 32;

/**
 * Returns `['trip', 'trip/2025']` for `trip/2025/rome`. URLs and relative paths have no parents,
 * and neither has a title that is a date in the journal title format of `config`.
 */
export function getNamespaceParents(title, config) {
  if (!title.includes('/') || NOT_A_NAMESPACE.test(title)) {
    return [];
  }
  if (config && parseJournalTitle(title, config)) {
    return [];
  }
  const segments = title.split('/', MAX_NAMESPACE_DEPTH).filter(Boolean);
  return segments.slice(1).map((_, index) => segments.slice(0, index + 1).join('/'));
}
