const ATTRIBUTE_NAMES = [
  'level',
  'kind',
  'language',
  'label',
  'title',
  'id',
  'url',
  'source',
  'name',
];

function printNode(node) {
  if (node.type === 'text') {
    return node.text;
  }
  const attributes = ATTRIBUTE_NAMES.map(name => node[name]).filter(Boolean);
  const content = node.children ? printNodes(node.children) : (node.text ?? '');
  return `<${[node.type, ...attributes].join(' ')}>${content}</>`;
}

/** Prints markup nodes as `<type attributes>content</>`, so that a test reads as text in, text out. */
export function printNodes(nodes) {
  return nodes.map(printNode).join('');
}
