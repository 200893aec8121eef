import {getBlockFields} from '../block_fields';
import {isHiddenProperty, isListProperty, isQuotedValue, splitPropertyValue} from '../properties';
import {scanPropertyReferences} from '../references';
import {expandMacros} from './block_markup';
import {createTextNode} from './nodes';
import {parseInlineMarkup} from './parse_markup';

/** Page properties that configure the page's title and panels, and are not listed on it. */
const UNLISTED_PAGE_KEYS = ['title', 'icon', 'filters'];

/** Returns the `{key, value}` properties of `block` that are displayed. */
export function listVisibleProperties(block, config) {
  return getBlockFields(block).properties.filter(
    ({key}) =>
      !isHiddenProperty(key, config) && !(block.isPreamble && UNLISTED_PAGE_KEYS.includes(key)),
  );
}

function parseListItem(key, item, format, config) {
  const [reference] = scanPropertyReferences({key, value: item}, format, config);
  const isWholeItem = reference?.start === 0 && reference.end === item.length;
  if (isWholeItem && key === 'tags' && (reference.kind === 'page' || reference.kind === 'tag')) {
    return [{type: 'tag', title: reference.target}];
  }
  return reference?.isBare
    ? [{type: 'pageLink', title: item, children: [createTextNode(item)]}]
    : parseInlineMarkup(item, format);
}

/** Parses a property's value into inline nodes. Each item of a list property is a link. */
export function parsePropertyValue({key, value}, format, config) {
  if (isQuotedValue(value)) {
    return [createTextNode(value)];
  }
  if (!isListProperty(key, config)) {
    return parseInlineMarkup(expandMacros(value, format, config.macros), format);
  }
  const separator = createTextNode(key === 'tags' ? ' ' : ', ');
  return splitPropertyValue(key, value, config)
    .flatMap(item => [separator, ...parseListItem(key, item, format, config)])
    .slice(1);
}
