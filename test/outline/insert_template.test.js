import {parseConfig} from '../../src/format/config';
import {parseDocument} from '../../src/format/document';
import {insertTemplate} from '../../src/outline/insert_template';
import {createRunners} from '../support/run_command';

const ID = '6f1c2a3e-0b4d-4e5f-8a9b-1c2d3e4f5a6b';
const withTemplate = text => ({
  templateBlocks: parseDocument(text, 'markdown').blocks,
  now: new Date(2025, 2, 12, 10, 20),
  pageTitle: 'Kiln',
  config: parseConfig(null),
});
const {runMarkdown, runOrg} = createRunners(insertTemplate);

test('copies the subtree without its id and template name', () => {
  expect(
    runMarkdown('- |\n', withTemplate(`- Meeting\n  template:: meeting\n  id:: ${ID}\n\t- Notes\n`))
      .text,
  ).toBe('- Meeting\n\t- Notes\n');
});

test('copies only the children when the parent is excluded', () => {
  expect(
    runMarkdown(
      '- a|\n',
      withTemplate('- T\n  template:: t\n  template-including-parent:: false\n\t- x\n\t\t- y\n'),
    ).text,
  ).toBe('- a\n- x\n\t- y\n');
});

test('puts the caret in the first empty block', () => {
  expect(runMarkdown('- |\n', withTemplate('- x\n  template:: t\n\t-\n\t- y\n'))).toEqual({
    text: '- x\n\t-\n\t- y\n',
    caret: '|',
  });
});

test('translates a template for an Org page', () => {
  expect(runOrg('* |\n', withTemplate('- x\n  template:: t\n\t- TODO y\n')).text).toBe(
    '* x\n** TODO y\n',
  );
});

test('replaces variables, ignoring case and spaces', () => {
  expect(
    runMarkdown('- |\n', withTemplate('- <%Tomorrow%> <% time %> <% current page %>\n')).text,
  ).toBe('- [[Mar 13th, 2025]] 10:20 [[Kiln]]\n');
});

test('reads an English date', () => {
  expect(runMarkdown('- |\n', withTemplate('- <% next monday %>\n')).text).toBe(
    '- [[Mar 17th, 2025]]\n',
  );
});

test('keeps an unknown variable as text', () => {
  expect(runMarkdown('- |\n', withTemplate('- <% Glaze %>\n')).text).toBe('- Glaze\n');
});

test('appends to a page without a selection', () => {
  expect(runMarkdown('title:: a\n', withTemplate('- x\n  template:: t\n')).text).toBe(
    'title:: a\n- x\n',
  );
});

test('does not apply to a template without content', () => {
  expect(
    runMarkdown('- |\n', withTemplate('- T\n  template-including-parent:: false\n')),
  ).toBeNull();
});
