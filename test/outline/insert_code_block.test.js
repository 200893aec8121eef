import {insertCodeBlock} from '../../src/outline/insert_code_block';
import {createRunners} from '../support/run_command';

const {runMarkdown, runOrg} = createRunners(insertCodeBlock);

test('starts a fence in an empty block', () => {
  expect(runMarkdown('- |\n')).toEqual({text: '- ```\n\n  ```\n', caret: '```\n|\n```'});
});

test('starts a source block below the headline', () => {
  expect(runOrg('* a|\n')).toEqual({
    text: '* a\n#+BEGIN_SRC\n\n#+END_SRC\n',
    caret: 'a\n#+BEGIN_SRC\n|\n#+END_SRC',
  });
});
