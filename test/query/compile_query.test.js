import fc from 'fast-check';

import {openTestGraph, stopTestApp} from '../support/open_test_graph';
import {setCurrentTime} from '../support/set_current_time';
import {DATE_BY_BOUND, listMatchingBlocks, listMatchingTitles} from './evaluate_naively';
import {
  graphModel,
  marker,
  plainValue,
  printGraph,
  priority,
  propertyKey,
  title,
  word,
} from './random_graph';

const CONFIG = {
  'logseq/config.edn': '{:file/name-format :triple-lowbar :journal/page-title-format "yyyy-MM-dd"}',
};
const OPTIONS = {locator: {path: 'pages/none.md'}, limit: 1000};

const createForm = (operator, ...operands) => fc.tuple(fc.constant(operator), ...operands);
const bound = fc.constantFrom(...Object.keys(DATE_BY_BOUND));
const propertyValue = fc.oneof(plainValue, title);
const blockCondition = fc.oneof(
  createForm('reference', title),
  createForm('text', fc.oneof(word, fc.constantFrom('- ', '* ', '%', '_', 'price'))),
  createForm('task', marker, marker),
  createForm('priority', priority),
  createForm('property', propertyKey),
  createForm('property', propertyKey, propertyValue),
  createForm('between', bound, bound),
  createForm('page', title),
);
const pageCondition = fc.oneof(
  createForm('page-property', propertyKey),
  createForm('page-property', propertyKey, propertyValue),
  createForm('page-tags', title, title),
  createForm('all-page-tags'),
  createForm('namespace', title),
);
const operator = fc.constantFrom('and', 'or', 'not');

function combineConditions(condition, depth) {
  if (depth === 0) {
    return condition;
  }
  const operand = combineConditions(condition, depth - 1);
  return fc.oneof(condition, fc.tuple(operator, operand), fc.tuple(operator, operand, operand));
}

const blockQuery = fc.oneof(
  combineConditions(blockCondition, 3),
  fc.tuple(operator, combineConditions(blockCondition, 2), combineConditions(pageCondition, 1)),
);

function printForm([name, ...operands]) {
  if (name === 'reference') {
    return `[[${operands[0]}]]`;
  }
  if (name === 'text') {
    return `"${operands[0]}"`;
  }
  const texts = operands.map(operand => (Array.isArray(operand) ? printForm(operand) : operand));
  return `(${[name, ...texts].join(' ')})`;
}

function checkOnRandomGraphs(query, checkQuery) {
  return fc.assert(
    fc.asyncProperty(
      graphModel,
      fc.array(query, {minLength: 20, maxLength: 20}),
      async (pages, forms) => {
        const {app, graph} = await openTestGraph({files: {...CONFIG, ...printGraph(pages)}});
        const listItems = async text => (await graph.queries.runQuery(text, OPTIONS)).items;
        for (const form of forms) {
          await checkQuery(form, pages, listItems);
        }
        await stopTestApp(app);
      },
    ),
    {numRuns: 30, endOnFailure: true},
  );
}

beforeEach(() => setCurrentTime());

test('SQL finds the same blocks as a naive evaluation', () =>
  checkOnRandomGraphs(blockQuery, async (form, pages, listItems) => {
    const text = printForm(form);
    const ids = (await listItems(text)).map(({path, position}) => `${path}:${position}`);
    expect([text, ids.sort()]).toEqual([text, listMatchingBlocks(form, pages).sort()]);
  }));

test('SQL finds the same pages as a naive evaluation', () =>
  checkOnRandomGraphs(combineConditions(pageCondition, 2), async (form, pages, listItems) => {
    const text = printForm(form);
    const listTitles = async queryText => (await listItems(queryText)).map(item => item.title);
    const allTitles = await listTitles('(not (namespace unused))');
    expect([text, await listTitles(text)]).toEqual([
      text,
      listMatchingTitles(form, pages, allTitles),
    ]);
  }));
