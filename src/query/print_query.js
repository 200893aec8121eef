import {parseOffset} from './date_bounds';
import {quoteString} from './tokenize_query';

// Text that an EDN reader returns unchanged: a plain symbol or an integer without leading zeros.
const EDN_ATOM = /^(?!(?:nil|true|false)$)(?:\p{L}[\p{L}\p{M}\p{N}_-]*|[1-9]\d{0,14})$/u;

/** Reports whether `#title` is a valid way to write a reference to `title` in a query. */
export function isOneWordTag(title) {
  return EDN_ATOM.test(title);
}

function printAtom(value) {
  return EDN_ATOM.test(value) ? value : quoteString(value);
}

function printBound(bound) {
  return parseOffset(bound) ? bound : `[[${bound}]]`;
}

function printList(operator, operands) {
  return `(${[operator, ...operands].join(' ')})`;
}

/** Returns the text of a syntax tree that `convertClausesToFilter` produced. */
export function printFilter(node) {
  switch (node.type) {
    case 'and':
    case 'or':
      return printList(node.type, node.operands.map(printFilter));
    case 'not':
      return printList('not', [printFilter(node.operand)]);
    case 'reference':
      return node.isTag && isOneWordTag(node.title) ? `#${node.title}` : `[[${node.title}]]`;
    case 'text':
      return quoteString(node.text);
    case 'task':
      return printList('task', node.markers.map(printAtom));
    case 'priority':
      return printList('priority', node.priorities.map(printAtom));
    case 'property':
      return printList('property', [node.key, node.value].filter(Boolean).map(printAtom));
    case 'journalRange':
      return printList('between', node.bounds.map(printBound));
    default:
      throw new Error(`printFilter does not support node.type "${node.type}"`);
  }
}

/** Returns the macro call that holds `queryText` in a block. */
export function printQueryMacro(queryText) {
  return `{{query ${queryText}}}`;
}
