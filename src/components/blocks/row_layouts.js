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
  offsets = null;
  measurements = createAtom('RowLayouts.measurements');

  setRows(rows) {
    this.rows = rows;
    this.offsets = null;
  }

  setHeight(key, height) {
    if (height !== (this.heights.get(key) ?? MIN_ROW_HEIGHT)) {
      this.heights.set(key, height);
      this.offsets = null;
      this.measurements.reportChanged();
    }
  }

  /** Returns the offset of each row, followed by the total height. */
  getOffsets() {
    if (this.offsets === null) {
      this.offsets = [0];
      this.rows.forEach(({key}, index) => {
        this.offsets.push(this.offsets[index] + (this.heights.get(key) ?? MIN_ROW_HEIGHT));
      });
    }
    return this.offsets;
  }

  /** Returns the top of the row at `index`. An observer that calls it follows new measurements. */
  getOffset(index) {
    this.measurements.reportObserved();
    return this.getOffsets()[index];
  }

  /** Returns the index of the row at `offset`, which is `rows.length` below the last row. */
  findIndexAt(offset) {
    return Math.max(0, sortedLastIndex(this.getOffsets(), offset) - 1);
  }

  getItemLayout = (_rows, index) => {
    const offsets = this.getOffsets();
    return {index, offset: offsets[index], length: offsets[index + 1] - offsets[index]};
  };
}
