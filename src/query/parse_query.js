import {normalizePropertyKey} from '../format/properties';
import {checkOperandCount, CONDITION_PARSERS, readName} from './parse_conditions';
import {QueryError} from './query_error';
import {readForms} from './read_forms';

const MODIFIER_PARSERS = new Map([
  ['sort-by', parseSortBy],
  ['sample', parseSample],
]);

function parseSortBy(operands) {
  checkOperandCount(operands, 1, 2, '(sort-by price asc)');
  const direction = operands.length === 2 ? readName(operands[1]).toLowerCase() : 'desc';
  if (direction !== 'asc' && direction !== 'desc') {
    throw new QueryError('The sort order is asc or desc.');
  }
  const key = normalizePropertyKey(readName(operands[0]));
  return {sortBy: {key, isDescending: direction === 'desc'}};
}

function parseSample(operands) {
  checkOperandCount(operands, 1, 1, '(sample 5)');
  const size = readName(operands[0]);
  if (!/^\d{1,9}$/.test(size)) {
    throw new QueryError('The sample size is a whole number.');
  }
  return {sampleSize: Number(size)};
}

function getOperator(form) {
  const head = form.type === 'list' ? form.items[0] : null;
  return head?.type === 'word' ? head.value.toLowerCase() : null;
}

/** Parses the operands of `and`, moving `sort-by` and `sample` into `context.modifiers`. */
function parseConjunction(operands, context) {
  const nodes = [];
  for (const form of operands) {
    const parseModifier = MODIFIER_PARSERS.get(getOperator(form));
    if (parseModifier) {
      Object.assign(context.modifiers, parseModifier(form.items.slice(1)));
    } else {
      nodes.push(parseForm(form, context));
    }
  }
  checkOperandCount(nodes, 1, Infinity, '(and (task TODO) #work)');
  return {type: 'and', operands: nodes};
}

function parseList(form, context) {
  const operator = getOperator(form);
  const operands = form.items.slice(1);
  if (operator === 'and') {
    return parseConjunction(operands, context);
  }
  if (operator === 'or' || operator === 'not') {
    checkOperandCount(operands, 1, Infinity, `(${operator} #work #home)`);
    const nodes = operands.map(operand => parseForm(operand, context));
    if (operator === 'or') {
      return {type: 'or', operands: nodes};
    }
    return {type: 'not', operand: nodes.length === 1 ? nodes[0] : {type: 'and', operands: nodes}};
  }
  if (CONDITION_PARSERS.has(operator)) {
    return CONDITION_PARSERS.get(operator)(operands, context.config);
  }
  if (MODIFIER_PARSERS.has(operator)) {
    throw new QueryError(`(${operator} …) belongs inside (and …).`);
  }
  throw new QueryError(
    operator ? `“${operator}” is not a known condition.` : 'A condition starts with its name.',
  );
}

function parseForm(form, context) {
  switch (form.type) {
    case 'list':
      return parseList(form, context);
    case 'reference':
    case 'tag':
      return {type: 'reference', title: form.value, isTag: form.type === 'tag'};
    case 'string':
      return {type: 'text', text: form.value};
    case 'word':
      throw new QueryError(`Put “${form.value}” in quotes, or in [[ ]] if it is a page.`);
    default:
      throw new QueryError('Conditions are written in round brackets.');
  }
}

function parseFilter(forms, context) {
  if (forms.length === 0) {
    throw new QueryError('It has no conditions yet.');
  }
  if (forms.every(form => form.type === 'word')) {
    return {type: 'search', text: forms.map(form => form.value).join(' ')};
  }
  if (forms.length > 1) {
    throw new QueryError('Put several conditions inside (and …) or (or …).');
  }
  return parseForm(forms[0], context);
}

/**
 * Parses the text between `{{query` and `}}` into `{filter, sortBy, sampleSize}`, where `filter`
 * is the root of the syntax tree. Throws QueryError instead of ignoring any part of the text.
 */
export function parseQuery(text, config) {
  const context = {config, modifiers: {sortBy: null, sampleSize: null}};
  const filter = parseFilter(readForms(text), context);
  return {filter, ...context.modifiers};
}
