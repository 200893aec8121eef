import {findValueError} from './clause_values';
import {parseQuery} from './parse_query';
import {printFilter} from './print_query';
import {QueryError} from './query_error';

// The builder edits `{combinator: 'and' | 'or', clauses}`. A clause is `{field, isNegated, values}`:
//   task         markers          tag, page    [title]
//   priority     priorities       text         [text]
//   property     [key, value?]    journalDate  [start bound, end bound]

const NODE_CREATORS = {
  task: markers => ({type: 'task', markers}),
  priority: priorities => ({type: 'priority', priorities}),
  tag: ([title]) => ({type: 'reference', title, isTag: true}),
  page: ([title]) => ({type: 'reference', title, isTag: false}),
  text: ([text]) => ({type: 'text', text}),
  property: ([key, value = null]) => ({type: 'property', key, value}),
  journalDate: bounds => ({type: 'journalRange', bounds}),
};

const CLAUSE_CREATORS = {
  task: node => ({field: 'task', values: node.markers}),
  priority: node => ({field: 'priority', values: node.priorities}),
  reference: node => ({field: node.isTag ? 'tag' : 'page', values: [node.title]}),
  text: node => ({field: 'text', values: [node.text]}),
  property: ({key, value}) => ({field: 'property', values: value === null ? [key] : [key, value]}),
  journalRange: node => ({field: 'journalDate', values: node.bounds}),
};

function negateClause(clause) {
  return {...clause, isNegated: !clause.isNegated};
}

function convertClauseToNode({field, isNegated, values}) {
  const node = NODE_CREATORS[field](values);
  return isNegated ? {type: 'not', operand: node} : node;
}

/** Returns the syntax tree of one or more clauses. */
export function convertClausesToFilter({combinator, clauses}) {
  if (clauses.length === 1) {
    return convertClauseToNode(clauses[0]);
  }
  if (combinator === 'or' && clauses.some(clause => clause.isNegated)) {
    // Logseq rejects `not` inside a top-level `or`, so De Morgan's law gives the equivalent.
    const operands = clauses.map(negateClause).map(convertClauseToNode);
    return {type: 'not', operand: {type: 'and', operands}};
  }
  return {type: combinator, operands: clauses.map(convertClauseToNode)};
}

function convertNodeToClause(node) {
  const isNegated = node.type === 'not';
  const condition = isNegated ? node.operand : node;
  const clause = CLAUSE_CREATORS[condition.type]?.(condition);
  const isWritable = clause?.values.every(value => !findValueError(clause.field, value));
  return isWritable ? {...clause, isNegated} : null;
}

function convertNodesToClauses(combinator, nodes) {
  const clauses = nodes.map(convertNodeToClause);
  return clauses.includes(null) ? null : {combinator, clauses};
}

function convertFilterToClauses(filter) {
  if (filter.type === 'and' || filter.type === 'or') {
    return convertNodesToClauses(filter.type, filter.operands);
  }
  if (filter.type === 'not' && filter.operand.type === 'and') {
    const inverse = convertNodesToClauses('or', filter.operand.operands);
    return inverse && {...inverse, clauses: inverse.clauses.map(negateClause)};
  }
  return convertNodesToClauses('and', [filter]);
}

/** Returns the query text of `{combinator, clauses}`, or '' when there are no clauses. */
export function printClauses(clauseGroup) {
  return clauseGroup.clauses.length === 0 ? '' : printFilter(convertClausesToFilter(clauseGroup));
}

/** Returns `{combinator, clauses}`, or null when clauses cannot express all of `text`. */
export function parseClauses(text, config) {
  if (text.trim() === '') {
    return {combinator: 'and', clauses: []};
  }
  try {
    const {filter, sortBy, sampleSize} = parseQuery(text, config);
    const hasVariables = text.includes('<%');
    return sortBy || sampleSize !== null || hasVariables ? null : convertFilterToClauses(filter);
  } catch (error) {
    if (error instanceof QueryError) {
      return null;
    }
    throw error;
  }
}
