import {setBlockText} from '../../src/outline/set_block_text';
import {createRunners} from '../support/run_command';

const ID = '6f1c2a3e-0b4d-4e5f-8a9b-1c2d3e4f5a6b';
const {runMarkdown, runOrg} = createRunners(setBlockText);

test('keeps hidden properties', () => {
  expect(runMarkdown(`- a|\n  id:: ${ID}\n`, {text: 'b'}).text).toBe(`- b\n  id:: ${ID}\n`);
});

test('adds no bullet to plain Markdown', () => {
  expect(runMarkdown('# Kiln\n\nProse.|\n\n* one\n', {text: '# Kiln\n\nNew.\n\n* one'}).text).toBe(
    '# Kiln\n\nNew.\n\n* one\n',
  );
});

test('turns typed bullets into children', () => {
  expect(runMarkdown('- a|\n\t- z\n', {text: 'a\n- b\n  - c'})).toEqual({
    text: '- a\n\t- b\n\t\t- c\n\t- z\n',
    caret: 'c|',
  });
});

test('turns a typed headline into a sibling after the children', () => {
  expect(runOrg('* a|\n** z\n', {text: 'a\n* b'}).text).toBe('* a\n** z\n* b\n');
});

test('keeps a typed heading at the depth of the block', () => {
  expect(runMarkdown('- a\n\t- b|\n\t- z\n', {text: 'b\n# c\nd'}).text).toBe(
    '- a\n\t- b\n\t- # c\n\t  d\n\t- z\n',
  );
});

test('turns a bullet typed in the preamble into a block', () => {
  expect(runMarkdown('a|\n', {text: '- b'}).text).toBe('- b\n');
});

test('closes an open fence', () => {
  expect(runMarkdown('- a|\n- b\n', {text: '```js\n- x'}).text).toBe(
    '- ```js\n  - x\n  ```\n- b\n',
  );
});

test('leaves an open fence when the text is unchanged', () => {
  expect(runMarkdown('- ```js|\n', {text: '```js'}).text).toBe('- ```js\n');
});

test('closes a comment that a later block would end', () => {
  expect(runMarkdown('- a|\n- b -->\n', {text: '<!-- a'}).text).toBe('- <!-- a\n  -->\n- b -->\n');
});

test('leaves an HTML tag that nothing closes', () => {
  expect(runMarkdown('- a|\n- b\n', {text: '<br>'}).text).toBe('- <br>\n- b\n');
});

test('leaves a fence that was open before the edit', () => {
  expect(runMarkdown('- ```a```|\n- b\n', {text: '```a``` c'}).text).toBe('- ```a``` c\n- b\n');
});

test('closes every earlier element that a typed end tag would end', () => {
  expect(runMarkdown('- <b>a\n- <b>b\n- c|\n', {text: 'c</b>'}).text).toBe(
    '- <b>a\n  </b>\n- <b>b\n  </b>\n- c</b>\n',
  );
});

test('keeps the spelling of a hidden key that has to move', () => {
  expect(
    runOrg('* a|\n:PROPERTIES:\n:CUSTOM_ID: intro\n:END:\n', {text: '```\nb\n```'}).text,
  ).toContain(':CUSTOM_ID: intro\n');
});

test('closes 20,000 regions that one typed closer would end', () => {
  const {text} = runOrg(`${'* #+BEGIN_A\n'.repeat(20000)}* |\n`, {text: 'a\n#+END_A'});
  expect(text).toBe(`${'* #+BEGIN_A\n#+END_A\n'.repeat(20000)}* a\n#+END_A\n`);
});
