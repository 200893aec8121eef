import {useWindowDimensions} from 'react-native';
import {MARGIN, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE} from '../../theme/tokens';

export const INDENT = 22;
export const ROW_PADDING = 6;
export const MIN_ROW_HEIGHT = 36;
export const BULLET_CENTER = 24;
export const TEXT_INSET = 38;

/** Returns the width of the outline's column. */
export function useOutlineWidth() {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
}

/**
 * Returns the horizontal offset of a row at `depth`. Each level takes at most a quarter of the
 * remaining space, so text keeps half of `outlineWidth` at any depth.
 */
export function getIndentOffset(depth, outlineWidth) {
  const maximumOffset = outlineWidth / 2 - TEXT_INSET - MARGIN;
  let offset = 0;
  for (let level = 0; level < depth; level += 1) {
    offset += Math.min(INDENT, (maximumOffset - offset) / 4);
  }
  return Math.round(offset);
}

/** Returns the `{left, right}` distances from the edges of a block row to its text. */
export function getTextInsets({block, depth, hasChildren}, outlineWidth) {
  return {
    left: block.isPreamble ? MARGIN : getIndentOffset(depth, outlineWidth) + TEXT_INSET,
    right: hasChildren ? MIN_TOUCH_SIZE : MARGIN,
  };
}
