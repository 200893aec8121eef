import {scanReferences} from '../references';
import {createTextNode} from './nodes';

const VIDEO_MACRO_NAMES = new Set(['video', 'youtube', 'vimeo']);

function getEmbedWidget(argument) {
  const [reference] = scanReferences(argument, 'markdown');
  if (reference?.kind !== 'page' && reference?.kind !== 'block') {
    return null;
  }
  return {type: 'embed', target: {kind: reference.kind, target: reference.target}};
}

function getMacroWidget({name, argumentText: argument}) {
  if (name === 'query') {
    return {type: 'query', queryText: argument};
  }
  if (name === 'embed') {
    return getEmbedWidget(argument);
  }
  return VIDEO_MACRO_NAMES.has(name) ? {type: 'video', macroName: name, argument} : null;
}

function getWidget(node) {
  if (node.type === 'macro') {
    return getMacroWidget(node);
  }
  return node.type === 'asset' ? node : null;
}

function trimEdges(nodes) {
  return nodes
    .map((node, index) => {
      if (node.type !== 'text') {
        return node;
      }
      const text = index === 0 ? node.text.trimStart() : node.text;
      return createTextNode(index === nodes.length - 1 ? text.trimEnd() : text);
    })
    .filter(node => node.text !== '');
}

/**
 * Splits a paragraph's `nodes` into `{inlineNodes}` runs and `{widget}` entries. A widget needs a
 * view of its own: an asset node, `{type: 'embed', target}`, `{type: 'query', queryText}` or
 * `{type: 'video', macroName, argument}`.
 */
export function splitAtWidgets(nodes) {
  const segments = [];
  let runStart = 0;
  const appendRun = end => {
    const inlineNodes = trimEdges(nodes.slice(runStart, end));
    if (inlineNodes.length > 0) {
      segments.push({inlineNodes});
    }
  };
  nodes.forEach((node, index) => {
    const widget = getWidget(node);
    if (widget) {
      appendRun(index);
      segments.push({widget});
      runStart = index + 1;
    }
  });
  appendRun(nodes.length);
  return segments;
}
