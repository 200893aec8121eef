import {parseDocument} from '../../src/format/document';
import {createLocator, findLocatedBlock} from '../../src/outline/locator';

/** Returns the index in `newText` of the block that was at `position` in `oldText`. */
function findNewIndex(oldText, position, newText) {
  const oldDocument = parseDocument(oldText, 'markdown');
  const locator = createLocator('pages/a.md', oldDocument, oldDocument.blocks[position].key);
  const newDocument = parseDocument(newText, 'markdown');
  return newDocument.blocks.indexOf(findLocatedBlock(newDocument, locator));
}

test('finds a block that shifted', () => {
  expect(findNewIndex('- a\n- b\n', 1, '- x\n- y\n- a\n- b\n')).toBe(3);
});

test('prefers the nearest of identical blocks', () => {
  expect(findNewIndex('- a\n- b\n- a\n', 2, '- a\n- b\n- c\n- a\n')).toBe(3);
});

test('finds a last block that gained a line ending', () => {
  expect(findNewIndex('- a', 0, '- a\n- b\n')).toBe(0);
});

test('does not find a block that was edited', () => {
  expect(findNewIndex('- a\n', 0, '- ab\n')).toBe(-1);
});
