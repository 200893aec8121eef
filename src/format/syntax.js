import {HEAD_SOURCE} from './markers';
import {REGION_OPENERS} from './regions';

// A block's "indent" is the text that sets its nesting: the whitespace before a Markdown bullet,
// or the stars of an Org headline. Its "prefix" is everything on line 1 before the content.

const WORD_END = '(?=[ \\t\\r\\n]|$)';

/** Matches a line that starts a block (groups 1, 2) or opens a region (group 3), or both. */
function createBoundaryPattern(blockStart, regionOpeners) {
  const opener = `[ \\t]*${HEAD_SOURCE}(${regionOpeners})`;
  return new RegExp(`\\n(?:${blockStart}${WORD_END}(?:${opener})?|[ \\t]*(${regionOpeners}))`, 'g');
}

const NO_PREFIX = {prefix: '', indent: '', continuationIndent: '', hasBullet: false};

/** Returns the length of the run of `characters` that starts `text`. */
export function countLeadingCharacters(text, characters) {
  let length = 0;
  while (length < text.length && characters.includes(text[length])) {
    length += 1;
  }
  return length;
}

const MARKDOWN = {
  format: 'markdown',
  rootIndent: '',
  boundaryPattern: createBoundaryPattern('([ \\t]*)(-|#+)', REGION_OPENERS.markdown),
  emphasis: {bold: '**', italic: '*', strikethrough: '~~', highlight: '^^', code: '`'},
  getChildIndent: (indent, indentUnit) => indent + indentUnit,
  formatPrefix: indent => `${indent}- `,
  formatContinuationIndent: indent => `${indent}  `,
  readPrefix(source) {
    const indentEnd = countLeadingCharacters(source, ' \t');
    if (source[indentEnd] !== '-') {
      return {...NO_PREFIX, prefix: source.slice(0, indentEnd)};
    }
    const indent = source.slice(0, indentEnd);
    const separator = source[indentEnd + 1];
    const prefix = source.slice(0, indentEnd + (separator === ' ' || separator === '\t' ? 2 : 1));
    return {prefix, indent, continuationIndent: `${indent}  `, hasBullet: true};
  },
};

const ORG = {
  format: 'org',
  rootIndent: '*',
  boundaryPattern: createBoundaryPattern('(\\*+)()(?!\\t)', REGION_OPENERS.org),
  emphasis: {bold: '*', italic: '/', strikethrough: '+', highlight: '^^', code: '~'},
  getChildIndent: indent => `${indent}*`,
  formatPrefix: indent => `${indent} `,
  formatContinuationIndent: () => '',
  readPrefix(source) {
    const indent = source.slice(0, countLeadingCharacters(source, '*'));
    const prefix = source[indent.length] === ' ' ? `${indent} ` : indent;
    return {prefix, indent, continuationIndent: '', hasBullet: true};
  },
};

/** Returns the operations in which Markdown and Org differ. */
export function getSyntax(format) {
  return format === 'org' ? ORG : MARKDOWN;
}

/** Returns `{prefix, indent, continuationIndent, hasBullet}` for a block's source. */
export function readBlockPrefix(block) {
  return block.isPreamble ? NO_PREFIX : getSyntax(block.format).readPrefix(block.source);
}
