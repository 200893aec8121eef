import {ensureBlockId} from '../../src/outline/ensure_block_id';
import {createRunners} from '../support/run_command';

const ID = '6f1c2a3e-0b4d-4e5f-8a9b-1c2d3e4f5a6b';
const {runMarkdown, runOrg} = createRunners(ensureBlockId);

test('adds the id', () => {
  expect(runMarkdown('- a|\n', {id: ID}).text).toBe(`- a\n  id:: ${ID}\n`);
});

test('keeps the indent of an Org drawer', () => {
  expect(runOrg('* a|\n  :PROPERTIES:\n  :room: 4\n  :END:\n', {id: ID}).text).toBe(
    `* a\n  :PROPERTIES:\n  :room: 4\n  :id: ${ID}\n  :END:\n`,
  );
});

test('keeps an existing id', () => {
  expect(runMarkdown('- a|\n  id:: 00000000-0000-4000-8000-000000000001\n', {id: ID}).text).toBe(
    '- a\n  id:: 00000000-0000-4000-8000-000000000001\n',
  );
});

test('keeps an Org custom id that is no UUID', () => {
  expect(runOrg('* a|\n:PROPERTIES:\n:CUSTOM_ID: intro\n:END:\n', {id: ID}).text).toBe(
    `* a\n:PROPERTIES:\n:CUSTOM_ID: intro\n:id: ${ID}\n:END:\n`,
  );
});
