import upperFirst from 'lodash/upperFirst';
import {parseOffset} from '../../query/date_bounds';
import {formatShortDate} from '../../utils/date_labels';
import {formatCount} from '../../utils/format_count';
import {UNIT_NAMES} from '../tasks/timestamp_labels';

/** The builder's name for each clause field, and for the clause when it holds or is negated. */
export const FIELD_LABELS = {
  task: {name: 'Task', is: 'is', isNot: 'is not'},
  priority: {name: 'Priority', is: 'is', isNot: 'is not'},
  tag: {name: 'Tag', is: 'is', isNot: 'is not'},
  page: {name: 'Page reference', is: 'is', isNot: 'is not'},
  property: {name: 'Property', is: 'is', isNot: 'is not'},
  journalDate: {name: 'Journal date', is: 'is', isNot: 'is not'},
  text: {name: 'Text', is: 'has', isNot: 'lacks'},
};

/** Formats a date bound for the middle of a sentence: "today", "7 days ago" or "Mar 9". */
export function describeBound(bound, today) {
  const offset = parseOffset(bound);
  if (!offset) {
    return formatShortDate(bound, today);
  }
  if (!/^[+-]/.test(bound)) {
    return bound;
  }
  const duration = formatCount(Math.abs(offset.amount), UNIT_NAMES[offset.unit]);
  return offset.amount < 0 ? `${duration} ago` : `${duration} ahead`;
}

/** Returns the label of a clause's values, such as "TODO, DOING" or "type = book". */
export function describeClauseValues({field, values}, today) {
  switch (field) {
    case 'tag':
      return `#${values[0]}`;
    case 'text':
      return `“${values[0]}”`;
    case 'property':
      return values.join(' = ');
    case 'journalDate':
      return upperFirst(values.map(bound => describeBound(bound, today)).join(' to '));
    default:
      return values.join(', ');
  }
}

/** Returns a one-line title for `{combinator, clauses}`, such as "TODO and not #work". */
export function describeClauses({combinator, clauses}, today) {
  const describeClause = clause =>
    [
      clause.isNegated && 'not',
      clause.field === 'priority' && 'priority',
      describeClauseValues(clause, today),
    ]
      .filter(Boolean)
      .join(' ');
  return clauses.map(describeClause).join(` ${combinator} `);
}
