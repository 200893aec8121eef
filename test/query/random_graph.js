import fc from 'fast-check';

// A page model is `{title, format, journalDate, tags, properties, blocks}`. Its file is printed
// from the model, so the naive evaluator needs none of the app's parsers.
const PAGES = [
  {title: 'Rome'},
  {title: 'trip'},
  {title: 'trip/food'},
  {title: 'trip/food/pasta'},
  {title: '2025-03-05', journalDate: '2025-03-05'},
  {title: '2025-03-11', journalDate: '2025-03-11'},
  {title: '2025-03-12', journalDate: '2025-03-12'},
  {title: '2025-04-01', journalDate: '2025-04-01'},
];

export const title = fc.constantFrom('Rome', 'rome', 'trip', 'trip/food', 'work', '陶器', 'x_y%');
export const marker = fc.constantFrom('TODO', 'DOING', 'DONE', 'WAITING', 'CANCELED', 'CANCELLED');
export const priority = fc.constantFrom('A', 'B', 'C');
export const word = fc.constantFrom('kiln', 'Kiln', "it's", '50%', 'a_b', 'a - b');
export const propertyKey = fc.constantFrom('type', 'price');
export const plainValue = fc.constantFrom('book', 'Book', '5', '40');

const makeOptional = arbitrary => fc.option(arbitrary, {freq: 2});
const property = fc.oneof(
  fc.record({key: propertyKey, value: plainValue}),
  fc.record({
    key: propertyKey,
    titles: fc.uniqueArray(title, {
      minLength: 1,
      maxLength: 2,
      selector: value => value.toLowerCase(),
    }),
  }),
);
const properties = fc.uniqueArray(property, {maxLength: 2, selector: ({key}) => key});
const block = fc.record({
  depth: fc.nat(3),
  marker: makeOptional(marker),
  priority: makeOptional(priority),
  word,
  titles: fc.array(title, {maxLength: 2}),
  properties,
});

function clampDepths(blocks) {
  let previousDepth = -1;
  return blocks.map(item => {
    previousDepth = Math.min(item.depth, previousDepth + 1);
    return {...item, depth: previousDepth};
  });
}

const pageContent = fc.record({
  format: fc.constantFrom('markdown', 'org'),
  tags: fc.uniqueArray(title, {maxLength: 2, selector: value => value.toLowerCase()}),
  properties,
  blocks: fc.array(block, {minLength: 1, maxLength: 7}).map(clampDepths),
});

/** An arbitrary array of page models. */
export const graphModel = fc
  .subarray(PAGES, {minLength: 3})
  .chain(pages =>
    fc.tuple(...pages.map(page => pageContent.map(content => ({...page, ...content})))),
  );

const printLinks = titles => titles.map(value => `[[${value}]]`);
const printValue = ({value, titles}) => value ?? printLinks(titles).join(', ');

/** Returns the page's properties, `tags` included. */
export function listPageProperties(page) {
  return page.tags.length > 0
    ? [{key: 'tags', titles: page.tags}, ...page.properties]
    : page.properties;
}

/** Returns the lines of a block without its bullet or stars. */
export function printBlockLines(item, format) {
  const head = [
    item.marker,
    item.priority && `[#${item.priority}]`,
    item.word,
    ...printLinks(item.titles),
  ];
  const lines = item.properties.map(entry =>
    format === 'org'
      ? `:${entry.key}: ${printValue(entry)}`
      : `${entry.key}:: ${printValue(entry)}`,
  );
  const hasDrawer = format === 'org' && lines.length > 0;
  return [
    head.filter(Boolean).join(' '),
    ...(hasDrawer ? [':PROPERTIES:', ...lines, ':END:'] : lines),
  ];
}

/** Returns the lines of the page's preamble. */
export function printPreambleLines(page) {
  return listPageProperties(page).map(entry =>
    page.format === 'org'
      ? `#+${entry.key}: ${printValue(entry)}`
      : `${entry.key}:: ${printValue(entry)}`,
  );
}

function printBlock(item, format) {
  const [firstLine, ...otherLines] = printBlockLines(item, format);
  if (format === 'org') {
    return [`${'*'.repeat(item.depth + 1)} ${firstLine}`, ...otherLines];
  }
  const indent = '\t'.repeat(item.depth);
  return [`${indent}- ${firstLine}`, ...otherLines.map(line => `${indent}  ${line}`)];
}

export function getPagePath(page) {
  return `pages/${page.title.replaceAll('/', '%2F')}.${page.format === 'org' ? 'org' : 'md'}`;
}

/** Returns the text of each page by its path. */
export function printGraph(pages) {
  return Object.fromEntries(
    pages.map(page => {
      const blockLines = page.blocks.flatMap(item => printBlock(item, page.format));
      return [getPagePath(page), `${[...printPreambleLines(page), ...blockLines].join('\n')}\n`];
    }),
  );
}
