import {parseConfig} from '../../src/format/config';
import {getConflictOriginalPath} from '../../src/storage/graph_paths';
import {deleteStaleTemporaryFiles, scanGraph} from '../../src/storage/graph_scanner';
import {createMemoryFiles} from '../fakes/memory_files';

function createFiles(paths) {
  return createMemoryFiles(Object.fromEntries(paths.map(path => [path, '- a\n'])));
}

async function scanProblemByPath(paths, configText = null) {
  const {entryByPath} = await scanGraph(createFiles(paths), parseConfig(configText));
  return Object.fromEntries([...entryByPath].map(([path, entry]) => [path, entry.problem]));
}

test('finds Markdown and Org files at any depth', async () => {
  const paths = ['a.md', 'pages/b.org', 'x/y/c.markdown', 'assets/d.png'];
  expect(await scanProblemByPath(paths)).toEqual({
    'a.md': null,
    'pages/b.org': null,
    'x/y/c.markdown': null,
  });
});

test.each([
  '.git',
  '.stversions',
  'logseq/bak',
  'logseq/.recycle',
  'logseq/version-files',
  'x/node_modules',
  'archive',
])('never lists %s', async directory => {
  const files = createFiles([`${directory}/a.md`]);
  await scanGraph(files, parseConfig('{:hidden ["/archive/"]}'));
  expect(files.listCalledPaths('list')).not.toContain(directory);
});

test('a hidden entry is a prefix of the path', async () => {
  const paths = ['older.md', 'pages/old.md'];
  expect(await scanProblemByPath(paths, '{:hidden ["old"]}')).toEqual({'pages/old.md': null});
});

test('reports an iCloud placeholder under the path of its file', async () => {
  expect(await scanProblemByPath(['pages/.Kiln.md.icloud'])).toEqual({
    'pages/Kiln.md': 'notDownloaded',
  });
});

test('ignores a placeholder beside its downloaded file', async () => {
  expect(await scanProblemByPath(['Kiln.md', '.Kiln.md.icloud'])).toEqual({'Kiln.md': null});
});

test.each([
  ['pages/Kiln.sync-conflict-20250312-101500-ABCDEFG.md', 'pages/Kiln.md'],
  ["pages/Kiln (Ana's conflicted copy 2025-03-12).org", 'pages/Kiln.org'],
  ['pages/Kiln (old) (conflicted copy 2025-03-12 101500).md', 'pages/Kiln (old).md'],
  ['a.sync-conflict-20250312-101500-AAAAAAA.sync-conflict-20250313-101500-BBBBBBB.md', 'a.md'],
  ['pages/What a conflicted copy is.md', null],
])('the original of %s is %s', (path, expected) => {
  expect(getConflictOriginalPath(path)).toBe(expected);
});

test('reports a directory that cannot be listed', async () => {
  const files = createFiles(['pages/a.md']);
  files.failCalls('list', {path: 'pages', code: 'permissionDenied'});
  expect((await scanGraph(files, parseConfig(null))).unreadableDirectories).toEqual(['pages']);
});

test('deletes only its own temporary files, once they are stale', async () => {
  const files = createMemoryFiles({});
  ['.a.md.tmp', '.syncthing.a.md.tmp', '.a.psd.tmp'].forEach(path => {
    files.setText(path, '', {mtime: Date.now() - 120000});
  });
  files.setText('.b.md.tmp', '', {mtime: Date.now()});

  const {temporaryFiles} = await scanGraph(files, parseConfig(null));
  await deleteStaleTemporaryFiles(files, temporaryFiles);

  expect(files.listCalledPaths('delete')).toEqual(['.a.md.tmp']);
});
