import {findListItems, formatListItem, isListProperty} from '../../format/properties';

const TRAILING_COMMA = /[,，]\s*$/;
const REFERENCE_SYNTAX = /^#|\[\[|\]\]/g;

const getItemTitle = ({text}) => text.replace(REFERENCE_SYNTAX, '');

/**
 * Returns `{searchText, usedTexts, applySuggestion(text)}` for the property `value` being typed. In
 * a list, a suggestion replaces the item after the last comma, and the earlier items are used.
 */
export function getValueCompletion(key, value, config) {
  if (!isListProperty(key, config)) {
    return {searchText: value.trim(), usedTexts: [value.trim()], applySuggestion: text => text};
  }
  const items = findListItems(value);
  const typedItem = TRAILING_COMMA.test(value) ? undefined : items[items.length - 1];
  const earlierTexts = items.filter(item => item !== typedItem).map(item => item.text);
  return {
    searchText: typedItem ? getItemTitle(typedItem) : '',
    usedTexts: items.map(getItemTitle),
    applySuggestion: title => [...earlierTexts, formatListItem(title)].join(', '),
  };
}
