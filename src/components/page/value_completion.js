import {findListItems, isListProperty} from '../../format/properties';
import {stripReferenceSyntax} from '../../query/clause_values';

const TRAILING_COMMA = /[,，]\s*$/;
const UNCLOSED_REFERENCE_START = /^\[\[/;

/**
 * Returns `{searchText, usedTexts, applySuggestion(text)}` for the property `value` being typed. In
 * a list, a suggestion replaces only the item after the last comma.
 */
export function getValueCompletion(key, value, config) {
  const isList = isListProperty(key, config);
  const usedTexts = isList ? findListItems(value).map(item => item.text) : [value.trim()];
  const earlierTexts = isList && TRAILING_COMMA.test(value) ? usedTexts : usedTexts.slice(0, -1);
  const typedText = usedTexts[earlierTexts.length] ?? '';
  return {
    searchText: stripReferenceSyntax(typedText).replace(UNCLOSED_REFERENCE_START, ''),
    usedTexts,
    applySuggestion: text => [...earlierTexts, text].join(', '),
  };
}
