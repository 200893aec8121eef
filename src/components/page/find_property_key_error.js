import {isHiddenProperty, isValidPropertyKey, normalizePropertyKey} from '../../format/properties';

/** Returns the message for a `key` that a page with `otherKeys` cannot take, or null. */
export function findPropertyKeyError(key, otherKeys, config) {
  const normalizedKey = normalizePropertyKey(key);
  if (key === '') {
    return 'Enter a name';
  }
  if (!isValidPropertyKey(key)) {
    return 'Use one word, without : " ^ ( ) { } | or a leading #';
  }
  if (normalizedKey === 'title') {
    return 'Use Rename in the page menu to change the title';
  }
  if (normalizedKey === 'filters' || isHiddenProperty(normalizedKey, config)) {
    return 'This name is reserved';
  }
  return otherKeys.includes(normalizedKey) ? 'This page already has that property' : null;
}
