import {getBlockFields} from '../block_fields';
import {findHeadlineTags, scanReferences} from '../references';
import {parseInlineMarkup, parseMarkup} from './parse_markup';

/** Returns the block's display text, with the tags of an Org headline respelled as inline tags. */
export function getMarkupText(block) {
  const {displayText} = getBlockFields(block);
  const tags = block.format === 'org' && !block.isPreamble ? findHeadlineTags(displayText) : [];
  if (tags.length === 0) {
    return displayText;
  }
  const headline = displayText.slice(0, tags[0].start - 1).trimEnd();
  const inlineTags = tags.map(tag => ` #[[${tag.target}]]`).join('');
  return headline + inlineTags + displayText.slice(tags[tags.length - 1].end + 1);
}

/** Replaces each call of a config macro with its template. Expansions are not expanded again. */
export function expandMacros(text, format, macros) {
  if (!text.includes('{{')) {
    return text;
  }
  const calls = scanReferences(text, format).filter(
    ({kind, name}) => kind === 'macro' && typeof macros[name] === 'string',
  );
  let expandedText = '';
  let offset = 0;
  for (const {start, end, name, args} of calls) {
    const expansion = macros[name].replace(/\$(\d)/g, (_, number) => args[number - 1] ?? '');
    expandedText += text.slice(offset, start) + expansion;
    offset = end;
  }
  return expandedText + text.slice(offset);
}

/**
 * Parses a block's `displayText` for display: the config's `macros` are expanded, and with a
 * `headingLevel` the first line is a heading.
 */
export function parseBlockMarkup(displayText, format, {headingLevel, macros}) {
  const text = expandMacros(displayText, format, macros);
  if (!headingLevel) {
    return parseMarkup(text, format);
  }
  const [firstLine] = text.split('\n', 1);
  return [
    {type: 'heading', level: headingLevel, children: parseInlineMarkup(firstLine, format)},
    ...parseMarkup(text.slice(firstLine.length + 1), format),
  ];
}
