import {useEffect, useMemo, useState} from 'react';
import {autorun, observable, untracked, when} from 'mobx';
import {getBlockFields} from '../../format/block_fields';
import {findBlockIndex, getAncestors} from '../../outline/tree';
import {findBlockRowIndex} from './outline_rows';
import {HIGHLIGHT_DURATION_MS} from './reveal_highlight';

// The rows above the revealed one replace their estimated heights within this time.
const SETTLE_DURATION_MS = 700;
const TOP_MARGIN = 120;
// The list renders the rows before `initialScrollIndex` only after a scroll, so it must need one.
const MIN_INITIAL_SCROLL_INDEX = 40;

/** Returns the keys of the collapsed blocks in `sections` that hide the block with `blockKey`. */
export function findCollapsedAncestorKeys(sections, blockKey) {
  return sections.flatMap(({openDocument: {state, document}}) => {
    const index = blockKey == null || state !== 'ready' ? -1 : findBlockIndex(document, blockKey);
    return (index === -1 ? [] : getAncestors(document.blocks, index))
      .filter(ancestor => getBlockFields(ancestor).isCollapsed)
      .map(ancestor => ancestor.key);
  });
}

/**
 * Returns the observable state of revealing the block with `blockKey`: `expandedKeys`, its
 * collapsed ancestors, which are displayed open without a write, and `highlightedKey`.
 */
export function useBlockReveal(sections, blockKey) {
  return useMemo(
    () =>
      observable({
        highlightedKey: blockKey,
        expandedKeys: new Set(untracked(() => findCollapsedAncestorKeys(sections, blockKey))),
        isRowMounted: false,
        markRowMounted() {
          this.isRowMounted = true;
        },
        endHighlight() {
          this.highlightedKey = null;
        },
        /** Returns false when `block` was not opened by the reveal. */
        collapseBlock(block) {
          return this.expandedKeys.delete(block.key) && getBlockFields(block).isCollapsed;
        },
      }),
    // A reveal happens once per `blockKey`; later edits to `sections` do not repeat it.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [blockKey],
  );
}

/**
 * Scrolls to the revealed block, and holds it there while the rows above it are measured. Returns
 * the list's `initialScrollIndex`, with which a distant block is among the first rows rendered.
 */
export function useScrollToReveal(reveal, rowLayouts, listRef) {
  useEffect(() => {
    const timeouts = [];
    const stopScrolling = autorun(() => {
      const index = findBlockRowIndex(rowLayouts.rows, reveal.highlightedKey);
      if (index !== -1) {
        const offset = Math.max(0, rowLayouts.getOffset(index) - TOP_MARGIN);
        listRef.current?.scrollToOffset({offset, animated: false});
      }
    });
    const stopWaiting = when(
      () => reveal.isRowMounted,
      () =>
        timeouts.push(
          setTimeout(stopScrolling, SETTLE_DURATION_MS),
          setTimeout(() => reveal.endHighlight(), HIGHLIGHT_DURATION_MS),
        ),
    );
    return () => {
      stopScrolling();
      stopWaiting();
      timeouts.forEach(clearTimeout);
    };
  }, [reveal, rowLayouts, listRef]);

  const [initialScrollIndex] = useState(() => {
    const index = findBlockRowIndex(
      rowLayouts.rows,
      untracked(() => reveal.highlightedKey),
    );
    return index >= MIN_INITIAL_SCROLL_INDEX ? index : undefined;
  });
  return initialScrollIndex;
}
