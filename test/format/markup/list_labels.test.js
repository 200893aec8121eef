import {parseDocument} from '../../../src/format/document';
import {getListLabels} from '../../../src/format/markup/list_labels';

const createItem = depth => `${'\t'.repeat(depth)}- logseq.order-list-type:: number\n`;

function listLabels(text, format = 'markdown') {
  const {blocks} = parseDocument(text, format);
  const labelByKey = getListLabels(blocks);
  return blocks.map(block => labelByKey.get(block.key) ?? null);
}

test('nested lists rotate through digits, letters and Roman numerals', () => {
  const text = [0, 1, 1, 2, 2, 3, 0, 1].map(createItem).join('');
  expect(listLabels(text)).toEqual(['1.', 'a.', 'b.', 'i.', 'ii.', '1.', '2.', 'a.']);
});

test('an unnumbered sibling restarts the count', () => {
  expect(listLabels(`${createItem(0)}- x\n${createItem(0)}`)).toEqual(['1.', null, '1.']);
});

test('letters continue after z', () => {
  expect(listLabels(createItem(0) + createItem(1).repeat(27)).slice(-2)).toEqual(['z.', 'aa.']);
});

test('an Org drawer numbers a block', () => {
  const item = '* a\n:PROPERTIES:\n:logseq.order-list-type: number\n:END:\n';
  expect(listLabels(item + item, 'org')).toEqual(['1.', '2.']);
});
