import {joinWithoutCommonIndent} from './lines';

const ADMONITION_KINDS = new Set(['note', 'tip', 'important', 'caution', 'warning', 'pinned']);
const VERBATIM_KINDS = new Set(['export', 'comment']);

function createDirectiveNodes(kind, parameters, text, parseFlow) {
  if (kind === 'src' || kind === 'example') {
    return [{type: 'codeBlock', language: parameters, text}];
  }
  if (VERBATIM_KINDS.has(kind)) {
    return [{type: 'codeBlock', language: `${kind} ${parameters}`.trim(), text}];
  }
  if (kind === 'query') {
    return [{type: 'advancedQuery', text: `${parameters}\n${text}`.trim()}];
  }
  const children = parseFlow(`${parameters}\n${text}`);
  if (ADMONITION_KINDS.has(kind)) {
    return [{type: 'admonition', kind, children}];
  }
  return kind === 'quote' ? [{type: 'quote', children}] : children;
}

/**
 * Returns the flow nodes of a closed region: a fence, a `#+BEGIN` block or a formula. `source` runs
 * from `opener` to the end of the closer, and `parseFlow(text)` parses the body of a quote.
 */
export function createRegionNodes(opener, source, parseFlow) {
  if (opener === '$$') {
    return [{type: 'mathBlock', text: source.slice(2, -2).trim()}];
  }
  if (opener.startsWith('\\')) {
    return [{type: 'mathBlock', text: source}];
  }
  const lines = source.split('\n');
  const parameters = lines[0].slice(opener.length).trim();
  const text = joinWithoutCommonIndent(lines.slice(1, -1));
  if (opener.startsWith('#')) {
    const kind = opener.slice('#+BEGIN_'.length).toLowerCase();
    return createDirectiveNodes(kind, parameters, text, parseFlow);
  }
  return [{type: 'codeBlock', language: parameters.replace(/^[`~]+/, ''), text}];
}
