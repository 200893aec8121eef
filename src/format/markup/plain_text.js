import {parseMarkup} from './parse_markup';

const FLOW_CONTAINER_TYPES = new Set(['quote', 'admonition', 'list', 'listItem', 'table']);

function joinChildren(node) {
  if (node.type === 'tableRow' || FLOW_CONTAINER_TYPES.has(node.type)) {
    return flattenToInline(node.children);
  }
  return node.children;
}

function getInlineContent(node) {
  switch (node.type) {
    case 'codeBlock':
    case 'advancedQuery':
      return [{type: 'code', text: node.text}];
    case 'mathBlock':
      return [{type: 'math', text: node.text}];
    case 'rule':
      return [];
    default:
      return joinChildren(node);
  }
}

/** Returns the inline nodes of all `flowNodes` as one run, with a space between two flow nodes. */
export function flattenToInline(flowNodes) {
  return flowNodes.flatMap((node, index) =>
    index === 0 ? getInlineContent(node) : [{type: 'text', text: ' '}, ...getInlineContent(node)],
  );
}

function getNodeText(node) {
  switch (node.type) {
    case 'tag':
      return `#${node.title}`;
    case 'asset':
      return node.label || node.source.slice(node.source.lastIndexOf('/') + 1);
    case 'footnoteLink':
      return `[${node.label}]`;
    case 'blockLink':
      return node.children.length > 0 ? getInlineText(node.children) : '(…)';
    default:
      return node.text ?? getInlineText(node.children);
  }
}

/** Returns what `inlineNodes` read as, without any markup. */
export function getInlineText(inlineNodes) {
  return inlineNodes.map(getNodeText).join('');
}

/** Returns `displayText` as one line without markup, for breadcrumbs and accessibility labels. */
export function getPlainText(displayText, format) {
  return getInlineText(flattenToInline(parseMarkup(displayText, format)))
    .replace(/\s+/g, ' ')
    .trim();
}
