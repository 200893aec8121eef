import {getPlaceholderTargetName, readListedPage} from '../../src/storage/page_reader';
import {createMemoryFiles} from '../fakes/memory_files';

const ENTRY = {path: 'a.org', size: 4};

const createNestedText = levelCount =>
  Array.from({length: levelCount}, (_, depth) => `${'*'.repeat(depth + 1)} a\n`).join('');

test('a listed page costs one read', async () => {
  const files = createMemoryFiles({'a.org': '* a\n'});
  await readListedPage(files, ENTRY);
  expect(files.calls).toEqual([{method: 'read', path: 'a.org'}]);
});

test('a page over 10 MB is refused without a read', async () => {
  const files = createMemoryFiles();
  const result = await readListedPage(files, {...ENTRY, size: 10 * 1024 * 1024 + 1});
  expect([result, files.calls]).toEqual([{problem: 'tooLarge'}, []]);
});

test.each([
  [200, undefined],
  [201, 'tooDeep'],
])('%i levels give the problem %s', async (levelCount, expectedProblem) => {
  const files = createMemoryFiles({'a.org': createNestedText(levelCount)});
  expect((await readListedPage(files, ENTRY)).problem).toBe(expectedProblem);
});

test('a page that vanished after the listing gives null', async () => {
  expect(await readListedPage(createMemoryFiles(), ENTRY)).toBeNull();
});

test('an iCloud placeholder names its file', () => {
  expect(['.Kiln.md.icloud', 'Kiln.md'].map(getPlaceholderTargetName)).toEqual(['Kiln.md', null]);
});
