import {getValueCompletion} from '../../../src/components/page/value_completion';
import {parseConfig} from '../../../src/format/config';

const config = parseConfig(null);

test.each([
  ['replaces the last item', 'tags', 'a, ho', 'home', 'a, home'],
  ['follows a trailing comma', 'tags', 'a，', 'home', 'a, home'],
  ['replaces a whole reference', 'alias', 'a, [[Food, dr]]', 'home', 'a, home'],
  ['replaces a value that is no list', 'status', 'a, b', 'done', 'done'],
])('a suggestion %s', (_, key, value, suggestion, expected) => {
  expect(getValueCompletion(key, value, config).applySuggestion(suggestion)).toBe(expected);
});

test('suggestions are searched without the reference syntax', () => {
  expect(getValueCompletion('tags', 'a, #[[ho', config).searchText).toBe('ho');
});
