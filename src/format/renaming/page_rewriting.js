import {setBlockContent} from '../block_edits';
import {parseHead} from '../block_fields';
import {isDisplayedKind, parseLayout} from '../block_layout';
import {getBlockContent} from '../block_lines';
import {parseDocument, printDocument} from '../document';
import {findTitleProperty} from '../page_identity';
import {getPageKey, normalizeUnicode} from '../page_keys';
import {scanPropertyReferences} from '../references';
import {
  rewriteFilters,
  rewriteHeadlineTags,
  rewriteSpans,
  rewriteText,
} from './reference_rewriting';

function replacePropertyValue(lines, {lineIndex, valueStart, value}, newValue) {
  const line = lines[lineIndex];
  lines[lineIndex] = line.slice(0, valueStart) + newValue + line.slice(valueStart + value.length);
}

function rewritePropertyValue(property, context) {
  if (property.key === 'filters') {
    return rewriteFilters(property.value, context);
  }
  const spans = scanPropertyReferences(property, context.format, context.config);
  return rewriteSpans(property.value, spans, context);
}

/** Scans the displayed lines as one text, as the index does. No rewrite changes the line count. */
function rewriteDisplayedLines({lines, kinds}, block, context) {
  const indexes = lines.map((_, index) => index).filter(index => isDisplayedKind(kinds[index]));
  const text = indexes.map(index => lines[index]).join('\n');
  const headLength =
    indexes[0] === 0 && !block.isPreamble ? parseHead(text, block.format).length : 0;
  const newLines = (text.slice(0, headLength) + rewriteText(text.slice(headLength), context)).split(
    '\n',
  );
  indexes.forEach((lineIndex, index) => {
    lines[lineIndex] = newLines[index];
  });
}

function rewriteContent(block, context) {
  const layout = parseLayout(getBlockContent(block), block);
  const {lines} = layout;
  rewriteDisplayedLines(layout, block, context);
  for (const property of layout.properties) {
    replacePropertyValue(lines, property, rewritePropertyValue(property, context));
  }
  if (block.format === 'org' && !block.isPreamble) {
    lines[0] = rewriteHeadlineTags(lines[0], context);
  }
  return lines.join('\n');
}

/**
 * Creates the functions that apply a rename to text. Applying one twice changes nothing more.
 * @param pages `{oldTitle, newTitle, oldPath, newPath}` of each renamed page. The first is the page
 *   that the user renamed; every other old title contains its old title.
 */
export function createRewriter(pages, config) {
  const pagesByKey = new Map(pages.map(page => [getPageKey(page.oldTitle, config), page]));
  const sharedKey = getPageKey(pages[0].oldTitle, config);

  function rewriteBlock(block) {
    if (!normalizeUnicode(block.source.toLowerCase()).includes(sharedKey)) {
      return block;
    }
    const content = rewriteContent(block, {format: block.format, config, pagesByKey});
    return setBlockContent(block, content, {lineEnding: '\n'});
  }

  function rewriteTitleProperty(pageDocument) {
    const property = findTitleProperty(pageDocument);
    const page = property && pagesByKey.get(getPageKey(property.value, config));
    if (!page) {
      return pageDocument.blocks;
    }
    const lines = getBlockContent(property.block).split('\n');
    replacePropertyValue(lines, property, page.newTitle);
    const newBlock = setBlockContent(property.block, lines.join('\n'), pageDocument);
    return pageDocument.blocks.map(block => (block === property.block ? newBlock : block));
  }

  return {
    /** Returns `block` with its references rewritten, or `block` itself when it has none. */
    rewriteBlock,

    /** Returns a file's text with its references and its title property rewritten. */
    rewritePage(text, format) {
      const pageDocument = parseDocument(text, format);
      const blocks = rewriteTitleProperty(pageDocument).map(rewriteBlock);
      return printDocument({...pageDocument, blocks});
    },

    /** Returns the new title of the page `title`, or `title` when that page is not renamed. */
    rewriteTitle: title => pagesByKey.get(getPageKey(title, config))?.newTitle ?? title,
  };
}
