import {useCallback, useEffect} from 'react';
import {autorun} from 'mobx';
import {DropLine} from './drag/drop_line';
import {BlockInput} from './input/block_input';
import {useOutline} from './outline_context';

export const EMPTY_RANGE = {top: 0, bottom: 0};
const CARET_MARGIN = 12;

/**
 * What is drawn over the rows and scrolls with them: the input, when `editedRow` is given, and the
 * drop line. `viewport` is the list's `{offset, height}`, and `inputRange` receives the edited
 * row's extent.
 */
export function OutlineOverlay({
  editedRow,
  editedRowIndex,
  listRef,
  viewport,
  coveredHeight,
  inputRange,
}) {
  const {rowLayouts} = useOutline();

  const scrollIntoView = useCallback(
    (top, bottom) => {
      const minimumOffset = bottom + CARET_MARGIN - (viewport.height - coveredHeight);
      const maximumOffset = top - CARET_MARGIN;
      const offset = Math.max(0, minimumOffset, Math.min(viewport.offset, maximumOffset));
      if (viewport.height > 0 && Math.abs(offset - viewport.offset) >= 1) {
        listRef.current.scrollToOffset({offset, animated: false});
      }
    },
    [listRef, viewport, coveredHeight],
  );

  useEffect(
    () =>
      autorun(() => {
        const top = rowLayouts.getOffset(editedRowIndex);
        const bottom = rowLayouts.getOffset(editedRowIndex + 1);
        inputRange.set(editedRow ? {top, bottom} : EMPTY_RANGE);
      }),
    [rowLayouts, inputRange, editedRow, editedRowIndex],
  );

  return (
    <>
      {editedRow && (
        <BlockInput row={editedRow} rowIndex={editedRowIndex} scrollIntoView={scrollIntoView} />
      )}
      <DropLine />
    </>
  );
}
