import {duplicateBlocks} from '../../src/outline/duplicate_blocks';
import {createRunners} from '../support/run_command';

const ID = '6f1c2a3e-0b4d-4e5f-8a9b-1c2d3e4f5a6b';
const {runMarkdown, runOrg} = createRunners(duplicateBlocks);

test('copies a subtree without its ids', () => {
  expect(runMarkdown(`- a|\n\t- b\n\t  id:: ${ID}\n`)).toEqual({
    text: `- a\n\t- b\n\t  id:: ${ID}\n- a\n\t- b\n`,
    caret: 'a|',
  });
});

test('drops a drawer that held only the id', () => {
  expect(runOrg(`* a|\n:PROPERTIES:\n:ID: ${ID}\n:END:\n`).text).toBe(
    `* a\n:PROPERTIES:\n:ID: ${ID}\n:END:\n* a\n`,
  );
});
