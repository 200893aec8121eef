import {pairBrackets} from '../../src/outline/pair_brackets';

/** Returns the input after the change from `previousText` to `markedText`, with the caret as `|`. */
function applyChange(previousText, markedText) {
  const text = markedText.replace('|', '');
  const edit = pairBrackets(previousText, text, markedText.indexOf('|'));
  if (!edit) {
    return markedText;
  }
  const pairedText = text.slice(0, edit.start) + edit.text + text.slice(edit.end);
  return `${pairedText.slice(0, edit.caretOffset)}|${pairedText.slice(edit.caretOffset)}`;
}

test.each([
  ['pairs a page reference', 'a [', 'a [[|', 'a [[|]]'],
  ['pairs a block reference', '(', '((|', '((|))'],
  ['pairs an opener committed in one change', '', '{{|', '{{|}}'],
  ['replaces full-width brackets', '【', '【【|', '[[|]]'],
  ['replaces full-width brackets that the keyboard paired', '【】', '【【|】】', '[[|]]'],
  ['types over the closer', '[[a]]', '[[a]|]]', '[[a]|]'],
  ['deletes the closer of an empty pair', '[[]]', '[|]]', '[|'],
  ['leaves a single bracket', 'a ', 'a (|', 'a (|'],
  ['leaves full-width parentheses', '（注', '（注）|', '（注）|'],
  ['leaves an opener before a word', '[Kiln', '[[|Kiln', '[[|Kiln'],
  ['leaves the closer of a nested pair', '((a (b))', '((a (b)|))', '((a (b)|))'],
])('%s', (_, previousText, markedText, expected) => {
  expect(applyChange(previousText, markedText)).toBe(expected);
});
