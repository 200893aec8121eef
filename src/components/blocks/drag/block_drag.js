import {makeAutoObservable, observableRef} from 'mobx';
import {getSelectedSubtrees} from '../../../outline/selection';
import {findDropTarget, getDropPosition, isDraggableRow} from './drop_target';

const NO_KEYS = new Set();

/** The state of the drag and swipe gestures of one outline. Offsets are in the list's content. */
export class BlockDrag {
  row = null;
  selectedKeys = [];
  /** The dragged blocks and their descendants. */
  blockKeys = NO_KEYS;
  target = null;

  constructor({editor, notices, rowLayouts}) {
    this.editor = editor;
    this.notices = notices;
    this.rowLayouts = rowLayouts;
    makeAutoObservable(
      this,
      {
        editor: false,
        notices: false,
        rowLayouts: false,
        selectedKeys: false,
        row: observableRef,
        blockKeys: observableRef,
        target: observableRef,
      },
      {autoBind: true},
    );
  }

  findRowAt(offsetY) {
    return this.rowLayouts.rows[this.rowLayouts.findIndexAt(offsetY)];
  }

  /** Lifts the block at `offsetY`, with the other selected blocks if it is one. Returns its row. */
  begin(offsetY) {
    const row = this.findRowAt(offsetY);
    if (!isDraggableRow(row)) {
      return null;
    }
    const {editor} = this;
    const {openDocument, block} = row;
    this.selectedKeys = editor.selectedSubtreeKeys.has(block.key)
      ? editor.selection.blockKeys
      : [block.key];
    editor.stopEditing();
    const subtrees = getSelectedSubtrees(openDocument.document, {blockKeys: this.selectedKeys});
    this.blockKeys = new Set(subtrees.map(({key}) => key));
    this.row = row;
    return row;
  }

  /** `offsetX` is the pointer's horizontal distance from where the drag began. */
  move(offsetX, offsetY) {
    const {rowLayouts} = this;
    const index = rowLayouts.findIndexAt(offsetY);
    const middle = (rowLayouts.getOffset(index) + rowLayouts.getOffset(index + 1)) / 2;
    this.target = findDropTarget(rowLayouts.rows, {
      gapIndex: offsetY < middle ? index : index + 1,
      offsetX,
      draggedRow: this.row,
      draggedKeys: this.blockKeys,
    });
  }

  /** Ends the drag, and moves the blocks when `isDropped` and the target accepts them. */
  end(isDropped) {
    if (isDropped && this.target) {
      this.moveBlocks();
    }
    this.row = null;
    this.blockKeys = NO_KEYS;
    this.target = null;
  }

  moveBlocks() {
    const edit = this.editor.moveBlocks(
      {openDocument: this.row.openDocument, blockKeys: this.selectedKeys},
      this.target.previousRow.openDocument,
      getDropPosition(this.target),
    );
    if (edit) {
      const message = this.selectedKeys.length === 1 ? 'Block moved' : 'Blocks moved';
      this.notices.show({message, actionLabel: 'Undo', onAction: edit.undo});
    }
  }

  /** Selects or deselects the block at `offsetY`. */
  toggleSelectionAt(offsetY) {
    const row = this.findRowAt(offsetY);
    if (isDraggableRow(row)) {
      this.editor.toggleBlockSelection(row.openDocument, row.block.key);
    }
  }
}
