import {parseDocument, printDocument} from '../../src/format/document';
import {transferBlocks} from '../../src/outline/transfer_blocks';
import {parseMarkedText} from '../support/run_command';

const ID = '6f1c2a3e-0b4d-4e5f-8a9b-1c2d3e4f5a6b';

function transferText(markedText, sourceFormat, targetText, targetFormat) {
  const {document, selection} = parseMarkedText(markedText, sourceFormat);
  const result = transferBlocks(document, selection, parseDocument(targetText, targetFormat));
  return {
    source: printDocument(result.sourceDocument),
    target: printDocument(result.targetDocument),
  };
}

const translateToOrg = markedText => transferText(markedText, 'markdown', '', 'org').target;
const translateToMarkdown = markedText => transferText(markedText, 'org', '', 'markdown').target;

test('moves a subtree to the end of another page', () => {
  expect(transferText('- a\n\t- b|\n\t\t- c\n', 'markdown', '- x\n  - y', 'markdown')).toEqual({
    source: '- a\n',
    target: '- x\n  - y\n- b\n  - c\n',
  });
});

test('uses the line ending of the target', () => {
  expect(transferText('- a|\n  b\n', 'markdown', '- x\r\n', 'markdown').target).toBe(
    '- x\r\n- a\r\n  b\r\n',
  );
});

describe('from Markdown to Org', () => {
  test('translates structure, dates and properties', () => {
    expect(
      translateToOrg(`- TODO a|\n  id:: ${ID}\n  SCHEDULED: <2025-03-12 Wed +1w>\n\t- b\n`),
    ).toBe(`* TODO a\nSCHEDULED: <2025-03-12 Wed +1w>\n:PROPERTIES:\n:id: ${ID}\n:END:\n** b\n`);
  });

  test('turns heading hashes into a property', () => {
    expect(translateToOrg('## Plan|\n')).toBe('* Plan\n:PROPERTIES:\n:heading: 2\n:END:\n');
  });

  test('keeps a list in the body from starting headlines', () => {
    expect(translateToOrg('- a|\n  * x\n')).toBe('* a\n- x\n');
  });

  test('leaves code as it is', () => {
    expect(translateToOrg('- a|\n  ```\n  * **x**\n  ```\n')).toBe('* a\n```\n* **x**\n```\n');
  });

  test.each([
    ['![map](../assets/map.png)', '[[../assets/map.png]]'],
    ['[site](https://example.com)', '[[https://example.com][site]]'],
    ['[pots]([[Kiln]])', '[[Kiln][pots]]'],
    ['**a** *b* `c`', '*a* /b/ ~c~'],
    ['2 * 3 * 4 [[a *b* c]]', '2 * 3 * 4 [[a *b* c]]'],
  ])('translates %s to %s', (markdown, org) => {
    expect(translateToOrg(`- ${markdown}|\n`)).toBe(`* ${org}\n`);
  });
});

describe('from Org to Markdown', () => {
  test('translates structure, dates and properties', () => {
    const org = `* a|\nDEADLINE: <2025-03-14 Fri> SCHEDULED: <2025-03-12 Wed>\n:PROPERTIES:\n:ID: ${ID}\n:END:\n*** b\n`;
    expect(translateToMarkdown(org)).toBe(
      `- a\n  SCHEDULED: <2025-03-12 Wed>\n  DEADLINE: <2025-03-14 Fri>\n  id:: ${ID}\n\t- b\n`,
    );
  });

  test('keeps lists and comments in the body from starting blocks', () => {
    expect(translateToMarkdown('* a|\n- x\n# y\n')).toBe('- a\n  * x\n  \\# y\n');
  });

  test('keeps the logbook', () => {
    expect(translateToMarkdown('* a|\n:LOGBOOK:\n- State "DONE"\n:END:\n')).toBe(
      '- a\n  :LOGBOOK:\n  * State "DONE"\n  :END:\n',
    );
  });

  test.each([
    ['Call Ana :home:phone:', 'Call Ana #home #phone'],
    ['[[../assets/map.png]]', '![map.png](../assets/map.png)'],
    ['[[Kiln][pots]] [[Kiln]]', '[pots]([[Kiln]]) [[Kiln]]'],
    ['*a* /b/ ~c~', '**a** *b* `c`'],
    ['see /usr/bin/ and a/b/c', 'see /usr/bin/ and a/b/c'],
  ])('translates %s to %s', (org, markdown) => {
    expect(translateToMarkdown(`* |${org}\n`)).toBe(`- ${markdown}\n`);
  });
});

test('a translation keeps both an Org custom id and an id', () => {
  expect(translateToMarkdown(`* a|\n:PROPERTIES:\n:CUSTOM_ID: intro\n:ID: ${ID}\n:END:\n`)).toBe(
    `- a\n  custom_id:: intro\n  id:: ${ID}\n`,
  );
});
