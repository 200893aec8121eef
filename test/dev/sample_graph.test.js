import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createDiskFiles} from '../../dev/server/disk_files';
import {writeSampleGraph} from '../../dev/server/sample_graph';
import {createServices} from '../fakes/create_services';
import {startTestApp} from '../support/open_test_graph';

const documentsDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'larch-'));
const graphDirectory = path.join(documentsDirectory, 'Notes');

beforeAll(() => writeSampleGraph(graphDirectory, new Date(2025, 11, 31)));

afterAll(() => fs.rmSync(documentsDirectory, {recursive: true}));

test('its dates are relative to the given day', () => {
  const journalText = fs.readFileSync(path.join(graphDirectory, 'journals/2025_12_31.md'), 'utf8');
  expect(journalText).toContain('DEADLINE: <2026-01-01 Thu>');
});

test('it opens without a problem', async () => {
  const app = await startTestApp(createServices({graphFiles: createDiskFiles(documentsDirectory)}));
  await app.openGraph('Notes');
  await app.graph.index.synchronize();
  expect(app.graph).toMatchObject({configProblem: null, index: {isComplete: true, problems: []}});
});
