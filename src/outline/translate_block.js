import {addBlockProperties, createBlock, setBlockProperty} from '../format/block_edits';
import {getBlockFields} from '../format/block_fields';
import {isDisplayedKind, parseLayout} from '../format/block_layout';
import {parseDocument} from '../format/document';
import {findHeadlineTags} from '../format/references';
import {LIST_BULLETS, appendLogbookEntries, getLogbookEntries} from './tasks/logbook';
import {copyPlanningDates} from './tasks/planning_lines';
import {translateInlineText} from './translate_inline_text';

const HEADING_HASHES = /^\s*#+(?:\s+|$)/;

/** Rewrites a body line that would start a block in `format`. */
function escapeBlockStart(line, format) {
  const bullet = LIST_BULLETS[format];
  if (format === 'org') {
    return line.replace(/^(\s*)\*(?=\s|$)/, `$1${bullet}`).replace(/^\*+(?=\s|$)/, ' $&');
  }
  return line.replace(/^(\s*)-(?=\s|$)/, `$1${bullet}`).replace(/^(\s*)(#+)(?=\s|$)/, '$1\\$2');
}

function translateHeadlineTags(line) {
  const tags = findHeadlineTags(line);
  if (tags.length === 0) {
    return line;
  }
  const title = line.slice(0, tags[0].start - 1).trimEnd();
  return [title, ...tags.map(tag => `#${tag.target}`)].join(' ');
}

function translateProseLine(line, kind, isFirstLine, format) {
  if (kind === 'region') {
    return line;
  }
  if (!isFirstLine) {
    return translateInlineText(escapeBlockStart(line, format), format);
  }
  const title = format === 'org' ? line.replace(HEADING_HASHES, '') : translateHeadlineTags(line);
  return translateInlineText(title, format);
}

function createProseBlock({lines, kinds}, document) {
  const {format} = document;
  const proseIndexes = [...lines.keys()].filter(index => isDisplayedKind(kinds[index]));
  const proseLines = proseIndexes.map((lineIndex, index) =>
    translateProseLine(lines[lineIndex], kinds[lineIndex], index === 0, format),
  );
  const block = createBlock({content: proseLines.join('\n')}, document);
  if (parseDocument(block.source, format).blocks.length === 1) {
    return block;
  }
  // Drawers and HTML elements hide block starts in only one of the formats.
  const escapedLines = proseLines.map(line => escapeBlockStart(line, format));
  return createBlock({content: escapedLines.join('\n')}, document);
}

/** Rewrites a Markdown block as Org, or the reverse, for `document`. */
export function translateBlock(block, document) {
  const fields = getBlockFields(block);
  const layout = parseLayout(fields.content, block);
  let result = copyPlanningDates(createProseBlock(layout, document), block, document);
  const properties = layout.properties.map(({rawKey, value}) => ({
    key: rawKey.toLowerCase(),
    value,
  }));
  result = addBlockProperties(result, properties, document);
  if (block.format === 'markdown' && HEADING_HASHES.test(fields.content)) {
    result = setBlockProperty(result, 'heading', fields.headingLevel, document);
  }
  const entries = getLogbookEntries(block).map(entry => escapeBlockStart(entry, document.format));
  return appendLogbookEntries(result, entries, document);
}
