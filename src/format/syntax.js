import {MARKER_SOURCE} from './markers';
import {REGION_OPENERS} from './regions';

// A block's "indent" is the text that sets its nesting: the whitespace before a Markdown bullet,
// or the stars of an Org headline. Its "prefix" is everything on line 1 before the content.

const WORD_END = '(?![^ \\t\\r\\n])';

/** Matches a line that starts a block (groups 1, 2) or opens a region (group 3), or both. */
function createBoundaryPattern(blockStart, regionOpeners) {
  const opener = `[ \\t]*(?:(?:${MARKER_SOURCE}) +)?(${regionOpeners})`;
  return new RegExp(`\\n(?:${blockStart}${WORD_END}(?:${opener})?|[ \\t]*(${regionOpeners}))`, 'g');
}

const MARKDOWN_PREFIX = /^([ \t]*)(-[ \t]?)?/;
const ORG_PREFIX = /^(\**) ?/;

const MARKDOWN = {
  format: 'markdown',
  rootIndent: '',
  boundaryPattern: createBoundaryPattern('([ \\t]*)(-|#+)', REGION_OPENERS.markdown),
  emphasis: {bold: '**', italic: '*', strikethrough: '~~', highlight: '^^', code: '`'},
  getChildIndent: (indent, indentUnit) => indent + indentUnit,
  formatPrefix: indent => `${indent}- `,
  formatContinuationIndent: indent => `${indent}  `,
  readPrefix(source) {
    const match = MARKDOWN_PREFIX.exec(source);
    const hasBullet = match[2] !== undefined;
    return {
      prefix: match[0],
      indent: hasBullet ? match[1] : '',
      continuationIndent: hasBullet ? `${match[1]}  ` : '',
      hasBullet,
    };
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
    const match = ORG_PREFIX.exec(source);
    return {prefix: match[0], indent: match[1], continuationIndent: '', hasBullet: true};
  },
};

const PREAMBLE_PREFIX = {prefix: '', indent: '', continuationIndent: '', hasBullet: false};

/** Returns the operations in which Markdown and Org differ. */
export function getSyntax(format) {
  return format === 'org' ? ORG : MARKDOWN;
}

/** Returns `{prefix, indent, continuationIndent, hasBullet}` for a block's source. */
export function readBlockPrefix(block) {
  return block.isPreamble ? PREAMBLE_PREFIX : getSyntax(block.format).readPrefix(block.source);
}
