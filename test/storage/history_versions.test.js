import {
  listAllVersions,
  listPageVersions,
  pruneVersions,
  readVersion,
  writeVersion,
} from '../../src/storage/history_versions';
import {createMemoryFiles} from '../fakes/memory_files';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOW = 100 * DAY_MS;

async function pruneAndListAges(versions) {
  const files = createMemoryFiles();
  for (const {ageInDays, reason = 'edited'} of versions) {
    await writeVersion(files, {savedAt: NOW - ageInDays * DAY_MS, reason, path: 'a.md', text: ''});
  }
  (await listAllVersions(files)).forEach(({name}, index) =>
    files.setText(`history/${name}`, '', {size: (versions[index].megabytes ?? 0) * 1024 * 1024}),
  );
  await pruneVersions(files, NOW);
  return (await listAllVersions(files)).map(({savedAt}) => (NOW - savedAt) / DAY_MS);
}

test('reads a version stored in format 1', async () => {
  const files = createMemoryFiles({
    'history/1741773600000_deleted_385972dc-2661-562e-92c7-74173f44acd5.json':
      '{"version":1,"path":"pages/Kiln.md","text":"- a\\r\\n"}',
  });
  const [{name}] = await listPageVersions(files, 'pages/Kiln.md');
  expect((await readVersion(files, name)).text).toBe('- a\r\n');
});

test('pruning removes versions older than 90 days', async () => {
  expect(await pruneAndListAges([{ageInDays: 90}, {ageInDays: 91}])).toEqual([90]);
});

test('pruning removes the oldest versions beyond 100 MB', async () => {
  const versions = [1, 2, 3].map(ageInDays => ({ageInDays, megabytes: 40}));
  expect(await pruneAndListAges(versions)).toEqual([1, 2]);
});

test('pruning for size spares a deleted page', async () => {
  const versions = [
    {ageInDays: 1, megabytes: 60},
    {ageInDays: 2, megabytes: 60, reason: 'deleted'},
  ];
  expect(await pruneAndListAges(versions)).toEqual([2]);
});
