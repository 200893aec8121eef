import {createAtom} from 'mobx';
import sortedLastIndex from 'lodash/sortedLastIndex';
import {MIN_ROW_HEIGHT} from './row_geometry';

/**
 * The vertical layout of a list's rows: measured heights, and an estimate for rows that have not
 * been mounted. The list sizes its spacers from the same numbers, so an offset is exact even when
 * the rows before it were never rendered.
 */
export class RowLayouts {
  rows = [];
  heights = new Map();
  /** The tops of the leading rows. It is cut off where a height changes, and extended on demand. */
  offsets = [0];
  measurements = createAtom('RowLayouts.measurements');

  setRows(rows) {
    const previousRows = this.rows;
    if (rows !== previousRows) {
      this.rows = rows;
      this.discardOffsetsAfter(
        previousRows.findIndex((row, index) => row.key !== rows[index]?.key),
      );
    }
  }

  setHeight(key, height) {
    if (height !== this.getHeight(key)) {
      this.heights.set(key, height);
      this.discardOffsetsAfter(this.rows.findIndex(row => row.key === key));
      this.measurements.reportChanged();
    }
  }

  getHeight(key) {
    return this.heights.get(key) ?? MIN_ROW_HEIGHT;
  }

  /** Does nothing for an `index` of -1. */
  discardOffsetsAfter(index) {
    if (index !== -1) {
      this.offsets.splice(index + 1);
    }
  }

  /** Returns `offsets`, filled up to `lastIndex`. At `rows.length` it holds the total height. */
  computeOffsets(lastIndex) {
    const {rows, offsets} = this;
    const end = Math.min(lastIndex, rows.length);
    for (let index = offsets.length - 1; index < end; index += 1) {
      offsets.push(offsets[index] + this.getHeight(rows[index].key));
    }
    return offsets;
  }

  /** Returns the top of the row at `index`. An observer that calls it follows new measurements. */
  getOffset(index) {
    this.measurements.reportObserved();
    return this.computeOffsets(index)[index];
  }

  /** Returns the index of the row at `offset`, which is `rows.length` below the last row. */
  findIndexAt(offset) {
    return Math.max(0, sortedLastIndex(this.computeOffsets(this.rows.length), offset) - 1);
  }

  getItemLayout = (_rows, index) => {
    const offsets = this.computeOffsets(index + 1);
    return {index, offset: offsets[index], length: offsets[index + 1] - offsets[index]};
  };
}
