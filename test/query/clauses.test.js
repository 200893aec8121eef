import fc from 'fast-check';

import {parseConfig} from '../../src/format/config';
import {scanReferences} from '../../src/format/references';
import {findValueError} from '../../src/query/clause_values';
import {parseClauses, printClauses} from '../../src/query/clauses';
import {isOneWordTag, printQueryMacro} from '../../src/query/print_query';

const config = parseConfig(null);
const createClause = (field, values, isNegated = false) => ({field, isNegated, values});

const character = fc.constantFrom(...'abZ09 -_./:#"\\\'“”()[]é陶', ', ');
const arbitraryValue = field =>
  fc.string({unit: character, minLength: 1}).filter(value => !findValueError(field, value));
const propertyKey = fc.constantFrom('type', 'due-date', '2nd', 'größe');
const bound = fc.constantFrom('today', 'yesterday', '-7d', '+2w', '-1m', '+1y', '2025-03-09');
const VALUES_BY_FIELD = {
  task: fc.subarray(['TODO', 'DOING', 'DONE', 'IN-PROGRESS'], {minLength: 1}),
  priority: fc.subarray(['A', 'B', 'C'], {minLength: 1}),
  tag: fc.tuple(arbitraryValue('tag').filter(isOneWordTag)),
  page: fc.tuple(arbitraryValue('page')),
  text: fc.tuple(arbitraryValue('text')),
  property: fc.oneof(fc.tuple(propertyKey), fc.tuple(propertyKey, arbitraryValue('property'))),
  journalDate: fc.tuple(bound, bound),
};
const clause = fc.oneof(
  ...Object.entries(VALUES_BY_FIELD).map(([field, values]) =>
    fc.record({field: fc.constant(field), isNegated: fc.boolean(), values}),
  ),
);
const clauseGroup = fc.oneof(
  fc.record({combinator: fc.constant('and'), clauses: fc.array(clause, {minLength: 1})}),
  fc.record({combinator: fc.constant('or'), clauses: fc.array(clause, {minLength: 2})}),
);

describe('printClauses', () => {
  const todo = createClause('task', ['TODO']);

  test('prints a conjunction', () => {
    const clauses = [todo, createClause('tag', ['work']), createClause('priority', ['C'], true)];
    expect(printClauses({combinator: 'and', clauses})).toBe(
      '(and (task TODO) #work (not (priority C)))',
    );
  });

  test('prints a disjunction with a negation without or', () => {
    const clauses = [todo, createClause('tag', ['work'], true)];
    expect(printClauses({combinator: 'or', clauses})).toBe('(not (and (not (task TODO)) #work))');
  });

  test.each([
    [createClause('tag', ['road trip']), '[[road trip]]'],
    [createClause('property', ['type', 'sci fi']), '(property type "sci fi")'],
    [createClause('property', ['code', '007']), '(property code "007")'],
    [createClause('journalDate', ['2025-03-09', '+1w']), '(between [[2025-03-09]] +1w)'],
  ])('prints %j as %s', (singleClause, expectedText) => {
    expect(printClauses({combinator: 'and', clauses: [singleClause]})).toBe(expectedText);
  });

  test.each(['markdown', 'org'])('prints text that is one whole macro in %s', format => {
    fc.assert(
      fc.property(clauseGroup, group => {
        const macro = printQueryMacro(printClauses(group));
        expect(scanReferences(macro, format)).toMatchObject([
          {kind: 'macro', name: 'query', start: 0, end: macro.length},
        ]);
      }),
      {numRuns: 300},
    );
  });
});

describe('parseClauses', () => {
  test('returns the clauses that were printed', () => {
    fc.assert(
      fc.property(clauseGroup, group => {
        expect(parseClauses(printClauses(group), config)).toEqual(group);
      }),
      {numRuns: 500},
    );
  });

  test.each([
    '(and #a (or #b #c))',
    '(not (or #a #b))',
    '(not (not #a))',
    '(and #a (sort-by price))',
    '(and #a (sample 0))',
    '(page-tags food)',
    '(and "<% today %>" #a)',
    '[[Hotels in [[Rome]]]]',
    'kiln',
    '(and #a',
  ])('returns null for %s, which clauses cannot express', text => {
    expect(parseClauses(text, config)).toBeNull();
  });
});

describe('findValueError', () => {
  test.each(['a}b', 'a,b', 'a]]', 'say "hi"', ' '])('rejects the page name %j', value => {
    expect(findValueError('page', value)).not.toBeNull();
  });

  test('accepts a journal title with a comma', () => {
    expect(findValueError('page', 'Mar 9th, 2025')).toBeNull();
  });
});
