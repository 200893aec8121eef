import {findCompletion} from '../../src/outline/find_completion';

function findMarkedCompletion(markedText, format = 'markdown') {
  return findCompletion(markedText.replace('|', ''), markedText.indexOf('|'), format);
}

test.each([
  ['a [[ca|]]', 'page', 'ca'],
  ['#[[road t|', 'page', 'road t'],
  ['【【陶|', 'page', '陶'],
  ['[[a]] [[|', 'page', ''],
  ['((glaze mix|))', 'block', 'glaze mix'],
  ['#陶|', 'tag', '陶'],
  ['今天#陶|', 'tag', '陶'],
  ['a /code b|', 'command', 'code b'],
  ['a\n::ro|', 'propertyKey', 'ro'],
  ['tags:: clay, gl|', 'propertyValue', 'gl'],
  ['author:: [[An|]]', 'page', 'An'],
])('%s completes a %s with the query "%s"', (markedText, kind, query) => {
  expect(findMarkedCompletion(markedText)).toMatchObject({kind, query});
});

test.each([
  '[[a]]|',
  '#clay |',
  'C#|',
  '## |',
  '[#A|',
  '#+BEGIN|',
  'https://example.com/#to|',
  'and/or|',
  '1 / 2|',
  '`[[a|',
  '```\n#incl|\n```',
  '[[a\nb|',
  '（注）|',
])('%j completes nothing', markedText => {
  expect(findMarkedCompletion(markedText)).toBeNull();
});

test('a page completion replaces the whole reference', () => {
  expect(findMarkedCompletion('a [[ca|fe]] b')).toMatchObject({start: 2, end: 10});
});

test('a value in an Org drawer completes for its key', () => {
  expect(findMarkedCompletion('a\n:PROPERTIES:\n:Room: k|\n:END:', 'org')).toMatchObject({
    key: 'room',
    query: 'k',
  });
});

test('the target of an Org link with a label is not completed', () => {
  expect(findCompletion('[[Kiln][oven]]', 4, 'org')).toBeNull();
});
