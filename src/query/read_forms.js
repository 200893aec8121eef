import {QueryError} from './query_error';
import {tokenizeQuery} from './tokenize_query';

export const MAX_NESTING_DEPTH = 50;
const MAX_TOKEN_COUNT = 500;

const OPENED_TYPES = {'(': 'list', '[': 'vector'};
const CLOSED_TYPES = {')': 'list', ']': 'vector'};

/**
 * Returns the top-level forms of query text. A form is a token or `{type: 'list' | 'vector', items}`.
 * Throws QueryError for unbalanced delimiters and for text past either limit.
 */
export function readForms(text) {
  const tokens = tokenizeQuery(text);
  const openForms = [{type: 'root', items: []}];
  for (const token of tokens) {
    const parent = openForms[openForms.length - 1];
    if (token.type in OPENED_TYPES) {
      if (openForms.length > MAX_NESTING_DEPTH) {
        throw new QueryError(`It is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
      }
      const form = {type: OPENED_TYPES[token.type], items: []};
      parent.items.push(form);
      openForms.push(form);
    } else if (token.type in CLOSED_TYPES) {
      if (parent.type !== CLOSED_TYPES[token.type]) {
        throw new QueryError(`There is a “${token.type}” with nothing to close.`);
      }
      openForms.pop();
    } else {
      parent.items.push(token);
    }
  }
  if (openForms.length > 1) {
    throw new QueryError('A closing bracket is missing.');
  }
  if (tokens.length > MAX_TOKEN_COUNT) {
    throw new QueryError(`It has more than ${MAX_TOKEN_COUNT} words and brackets.`);
  }
  return openForms[0].items;
}
