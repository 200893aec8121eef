import {findDropTarget, getDropPosition} from '../../../src/components/blocks/drag/drop_target';
import {createOutlineRows} from '../../../src/components/blocks/outline_rows';
import {getIndentOffset, TEXT_INSET} from '../../../src/components/blocks/row_geometry';
import {getEditableText} from '../../../src/format/block_edits';
import {parseDocument} from '../../../src/format/document';
import {getSelectedSubtrees} from '../../../src/outline/selection';
import {findBlock} from '../../../src/outline/tree';

/** Returns `{after, depth}` for dragging the block `dragged` to the gap before row `gapIndex`. */
function findDrop(text, {dragged, gapIndex, offsetX = 0, zoomed}) {
  const document = parseDocument(text, 'markdown');
  const findKey = content => document.blocks.find(block => getEditableText(block) === content)?.key;
  const section = {
    key: 'a',
    openDocument: {state: 'ready', document},
    zoomBlockKey: findKey(zoomed),
  };
  const rows = createOutlineRows([section], {expandedKeys: new Set()});
  const subtrees = getSelectedSubtrees(document, {blockKeys: [findKey(dragged)]});
  const target = findDropTarget(rows, {
    gapIndex,
    offsetX,
    draggedRow: rows.find(row => row.block?.key === findKey(dragged)),
    draggedKeys: new Set(subtrees.map(({key}) => key)),
  });
  if (!target) {
    return null;
  }
  const {afterKey, depth} = getDropPosition(target);
  return {after: afterKey && getEditableText(findBlock(document, afterKey)), depth};
}

test.each([
  [0, 0],
  [22, 1],
  [44, 2],
  [200, 2],
])('an offset of %i gives depth %i', (offsetX, depth) => {
  const drop = findDrop('- a\n\t- b\n- c\n- d\n', {dragged: 'd', gapIndex: 3, offsetX});
  expect(drop).toEqual({after: 'b', depth});
});

test('a drop above a first child becomes the first child', () => {
  expect(findDrop('- a\n\t- b\n- c\n', {dragged: 'c', gapIndex: 2})).toEqual({
    after: 'a',
    depth: 1,
  });
});

test('a drop among the block’s own descendants is refused', () => {
  expect(findDrop('- a\n\t- b\n\t- c\n', {dragged: 'a', gapIndex: 3})).toBeNull();
});

test('a drop below a collapsed block follows its hidden children', () => {
  const text = '- a\n- b\n  collapsed:: true\n\t- c\n';
  expect(findDrop(text, {dragged: 'a', gapIndex: 9})).toEqual({after: 'c', depth: 0});
});

test('a drop above the page properties goes below them', () => {
  const drop = findDrop('tags:: x\n\n- a\n- b\n', {dragged: 'b', gapIndex: 0});
  expect(drop).toEqual({after: 'tags:: x', depth: 0});
});

test('a drop stays inside the zoomed block', () => {
  const text = '- a\n\t- b\n\t\t- c\n\t\t- d\n';
  const drop = findDrop(text, {dragged: 'c', gapIndex: 4, offsetX: -200, zoomed: 'b'});
  expect(drop).toEqual({after: 'd', depth: 2});
});

test('text keeps half the width at any depth', () => {
  expect(getIndentOffset(100, 320) + TEXT_INSET).toBeLessThanOrEqual(160);
});
