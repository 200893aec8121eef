import {parseDocument} from '../../../src/format/document';
import {getInlineText, getPlainText} from '../../../src/format/markup/plain_text';
import {getBlockLabel, parseSummary} from '../../../src/format/markup/summary';

const parseBlock = text => parseDocument(text, 'markdown').blocks[0];

test('plain text is one line without markup', () => {
  expect(getPlainText('**Fire** the [[Kiln]] #soon\n> at\n\n|9|am|', 'markdown')).toBe(
    'Fire the Kiln #soon at 9 am',
  );
});

test('a summary starts at a word shortly before a late match', () => {
  const nodes = parseSummary(`${'before '.repeat(20)}the café`, 'markdown', ['cafe']);
  expect(getInlineText(nodes)).toBe('…before before the café');
});

test('a summary of a long text ends in an ellipsis', () => {
  expect(getInlineText(parseSummary('a'.repeat(1000), 'org'))).toBe(`${'a'.repeat(400)}…`);
});

test('the label of a block without text lists its visible properties', () => {
  expect(getBlockLabel(parseBlock('- type:: [[Book]]\n  collapsed:: true\n'))).toBe('type: Book');
});

test('a label is cut to maxLength', () => {
  expect(getBlockLabel(parseBlock('- TODO Order the tiles\n'), 10)).toBe('Order the…');
});
