import {getPagePath, listPageProperties, printBlockLines, printPreambleLines} from './random_graph';

/** The date of each bound when today is 2025-03-12. */
export const DATE_BY_BOUND = {
  '-7d': '2025-03-05',
  yesterday: '2025-03-11',
  today: '2025-03-12',
  '+1m': '2025-04-12',
  '[[2025-03-06]]': '2025-03-06',
};

const toKey = title => title.toLowerCase();
const getParentKey = key => key.split('/').slice(0, -1).join('/');
const withNamespaceParents = key =>
  key === '' ? [] : [key, ...withNamespaceParents(getParentKey(key))];

function listOwnReferences({titles, properties}) {
  const propertyTitles = properties.flatMap(property => property.titles ?? []);
  return [...titles, ...propertyTitles].map(toKey).flatMap(withNamespaceParents);
}

function listBlockSubjects(page) {
  const pageProperties = listPageProperties(page);
  const preamble = {
    depth: 0,
    titles: [],
    properties: pageProperties,
    lines: printPreambleLines(page),
  };
  const blocks = page.blocks.map(block => ({...block, lines: printBlockLines(block, page.format)}));
  const lineage = [];
  return (pageProperties.length > 0 ? [preamble, ...blocks] : blocks).map((block, position) => {
    lineage.splice(block.depth, Infinity, block);
    const references = [toKey(page.title), ...lineage.flatMap(listOwnReferences)];
    return {id: `${getPagePath(page)}:${position}`, page, block, references};
  });
}

function hasProperty(properties, key, value) {
  return properties.some(
    property =>
      property.key === key &&
      (value === undefined || (property.titles ?? [property.value]).includes(value)),
  );
}

function isMatch([operator, ...operands], subject, pages) {
  const {page, block, references} = subject;
  const isOperandMatch = operand => isMatch(operand, subject, pages);
  switch (operator) {
    case 'and':
      return operands.every(isOperandMatch);
    case 'or':
      return operands.some(isOperandMatch);
    case 'not':
      return !operands.every(isOperandMatch);
    case 'reference':
      return references.includes(toKey(operands[0]));
    case 'text':
      return block.lines.join('\n').includes(operands[0]);
    case 'task':
      return operands.includes(block.marker);
    case 'priority':
      return operands.includes(block.priority);
    case 'property':
      return hasProperty(block.properties, ...operands);
    case 'between': {
      const [start, end] = operands.map(bound => DATE_BY_BOUND[bound]).sort();
      return page.journalDate >= start && page.journalDate <= end;
    }
    case 'page':
      return toKey(page.title) === toKey(operands[0]);
    case 'page-property':
      return hasProperty(listPageProperties(page), ...operands);
    case 'page-tags':
      return page.tags.some(tag => operands.map(toKey).includes(toKey(tag)));
    case 'all-page-tags':
      return pages.some(({tags}) => tags.map(toKey).includes(toKey(page.title)));
    case 'namespace':
      return getParentKey(toKey(page.title)) === toKey(operands[0]);
    default:
      throw new Error(`Unknown operator "${operator}"`);
  }
}

/** Returns `path:position` of each block that matches `form`, an array `[operator, ...operands]`. */
export function listMatchingBlocks(form, pages) {
  return pages
    .flatMap(listBlockSubjects)
    .filter(subject => isMatch(form, subject, pages))
    .map(subject => subject.id);
}

/** Returns those of `titles` that match `form`. A title without a model is a page without a file. */
export function listMatchingTitles(form, pages, titles) {
  return titles.filter(title => {
    const page = pages.find(model => toKey(model.journalDate ?? model.title) === toKey(title));
    return isMatch(form, {page: page ?? {title, tags: [], properties: []}}, pages);
  });
}
