import {parseConfig} from '../../../src/format/config';
import {parseDocument} from '../../../src/format/document';
import {
  listVisibleProperties,
  parsePropertyValue,
} from '../../../src/format/markup/property_values';
import {printNodes} from './print_nodes';

const config = parseConfig(
  '{:macros {"wiki" "https://w.org/$1"} :block-hidden-properties #{:secret}}',
);

test.each([
  ['tags', 'home, [[a, b]], #c', '<tag home></> <tag a, b></> <tag c></>'],
  ['alias', 'Bike, [[Cycle]]', '<pageLink Bike>Bike</>, <pageLink Cycle>Cycle</>'],
  ['note', 'plain, **bold**', 'plain, <bold>bold</>'],
  ['note', '"[[quoted]]"', '"[[quoted]]"'],
  ['url', '{{wiki Rome}}', '<link https://w.org/Rome>https://w.org/Rome</>'],
])('parses %s:: %s', (key, value, expected) => {
  expect(printNodes(parsePropertyValue({key, value}, 'markdown', config))).toBe(expected);
});

test('a page lists neither hidden properties nor its title and filters', () => {
  const text = 'title:: A\nfilters:: {}\nsecret:: x\ncollapsed:: true\nstatus:: open\n';
  const [preamble] = parseDocument(text, 'markdown').blocks;
  expect(listVisibleProperties(preamble, config)).toEqual([{key: 'status', value: 'open'}]);
});
