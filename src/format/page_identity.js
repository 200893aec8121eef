import {getBlockFields} from './block_fields';
import {parseLayout, readProperty} from './block_layout';
import {getBlockContent} from './block_lines';
import {decodeFileName, splitPagePath} from './file_names';
import {formatJournalTitle, parseJournalFileName, parseJournalTitle} from './journal_dates';
import {getPageKey, normalizeUnicode} from './page_keys';
import {scanPropertyReferences} from './references';

export {getPageKey} from './page_keys';

const CONTENTS_PATH = /^pages\/contents\.[^./]+$/;
const TITLE_KEY = /title:/i;
const DIRECTIVE_LINE = /[\r\n][ \t]*#\+[^\s:]+:/;

function mayHoldBodyDirective({isPreamble, source}) {
  return !isPreamble && source.includes('#+') && DIRECTIVE_LINE.test(source);
}

/** Returns the `#+key: value` lines below line 1 of a block, which count as page properties. */
function findBodyDirectives(block) {
  const {lines, kinds} = parseLayout(getBlockContent(block), block);
  return lines
    .map(
      (line, index) =>
        index > 0 && kinds[index] === 'text' && readProperty(line, 'directive', index),
    )
    .filter(Boolean);
}

/** Returns the property that sets the page's title, with the `block` that holds it, or null. */
export function findTitleProperty({blocks}) {
  const preamble = blocks[0]?.isPreamble ? blocks[0] : null;
  const bodyDirectiveBlocks = blocks.filter(mayHoldBodyDirective);
  if (bodyDirectiveBlocks.length === 0 && !(preamble && TITLE_KEY.test(preamble.source))) {
    return null;
  }
  const layout = preamble && parseLayout(getBlockContent(preamble), preamble);
  const leading = (layout?.properties ?? []).map(property => ({...property, block: preamble}));
  const directives = leading.filter(({form}) => form === 'directive' || form === 'frontMatter');
  bodyDirectiveBlocks.forEach(block => {
    findBodyDirectives(block).forEach(property => directives.push({...property, block}));
  });

  const groupOnFirstLine = layout?.propertyGroup?.firstIndex === 0 ? leading : [];
  const candidates = directives.length > 0 ? directives : groupOnFirstLine;
  return candidates.filter(({key, value}) => key === 'title' && value !== '').pop() ?? null;
}

function readTitle(path, pageDocument, config) {
  if (CONTENTS_PATH.test(path)) {
    return {title: 'Contents', journalDate: null};
  }
  const declaredTitle = findTitleProperty(pageDocument)?.value;
  const {name, extension} = splitPagePath(path);
  const title = declaredTitle ? normalizeUnicode(declaredTitle) : decodeFileName(name, config);
  const isNamedJournal = !declaredTitle && path.startsWith(`${config.journalsDirectory}/`);
  const journalDate =
    (isNamedJournal ? parseJournalFileName(name + extension, config) : null) ??
    parseJournalTitle(title, config);
  return {title: journalDate ? formatJournalTitle(journalDate, config) : title, journalDate};
}

/**
 * Returns `{title, pageKey, journalDate, aliases, properties}` of the page in a file.
 * `aliases` are titles as written, and `properties` are the `{key, value}` of the preamble.
 */
export function getPageIdentity(path, pageDocument, config) {
  const {title, journalDate} = readTitle(path, pageDocument, config);
  const pageKey = getPageKey(title, config);
  const [firstBlock] = pageDocument.blocks;
  const properties = firstBlock?.isPreamble ? getBlockFields(firstBlock).properties : [];
  const aliases = properties
    .filter(property => property.key === 'alias')
    .flatMap(property => scanPropertyReferences(property, pageDocument.format, config))
    .filter(span => span.kind === 'page' || span.kind === 'tag')
    .map(span => span.target)
    .filter(alias => getPageKey(alias, config) !== pageKey);
  return {title, pageKey, journalDate, aliases, properties};
}
