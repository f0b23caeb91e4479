import type * as Y from 'yjs';
import {
  type CellRange,
  countRangeCells,
  getRangeSize,
  getRangeStart,
} from '#content/formula/address';
import type { AxisName } from '#content/sheet/axis';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import type { CellFormat } from '#content/sheet/cell-content';
import { clearRange, formatRange } from '#content/sheet/cell-edits';
import { fillDown, SheetClipboard } from '#content/sheet/clipboard';
import {
  deleteLines,
  insertLines,
  setColumnWidth,
} from '#content/sheet/line-edits';
import type { SheetModel } from '#content/sheet/sheet-model';
import { findSortRange } from '#content/sheet/sort-range-detection';
import { sortRange } from '#content/sheet/sorting';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../formatting/formatCount';
import { runStructuralEdit } from './longCalculations';
import { runSheetEdit } from './runSheetEdit';
import type { SelectionControls, SheetSelection } from './useSheetSelection';

const clipboard = new SheetClipboard();

const undoManagers = new WeakMap<SheetModel, Y.UndoManager>();

/** Records this user's edits from the first call until the replica is released. */
export function getUndoManager(model: SheetModel): Y.UndoManager {
  const undoManager = undoManagers.get(model) ?? model.createUndoManager();
  undoManagers.set(model, undoManager);
  return undoManager;
}

export function getLineSpan(range: CellRange, axisName: AxisName) {
  const { rowCount, columnCount } = getRangeSize(range);
  return axisName === 'row'
    ? { index: range.startRowIndex, count: rowCount }
    : { index: range.startColumnIndex, count: columnCount };
}

export type SheetCommands = ReturnType<typeof createSheetCommands>;

/** The edits of the selected cells, for the action sheet and the keyboard. A refused edit shows its reason. */
export function createSheetCommands(
  sheet: CalculatedSheet,
  { anchor, range, axisName: selectedAxisName }: SheetSelection,
  selectCells: SelectionControls['selectCells'],
) {
  const { model } = sheet;
  const { tabId } = anchor;

  return {
    clearCells: () => clearRange(model, tabId, range),
    fillDown: () => runSheetEdit(() => fillDown(model, tabId, range)),
    formatCells: (format: Partial<CellFormat>) =>
      runSheetEdit(() => formatRange(model, tabId, range, format)),

    /** Returns the text for the system clipboard, or undefined when the range is too large. */
    copyCells({ isCut }: { isCut: boolean }): string | undefined {
      let text: string | undefined;
      runSheetEdit(() => {
        text = clipboard.copyRange(sheet, tabId, range, { isCut });
        if (isCut) {
          showToast('Paste to move the cells');
        }
      });
      return text;
    },

    pasteCells: (text: string) =>
      runSheetEdit(() => {
        const pasted = clipboard.pasteText(model, tabId, range, text);
        selectCells(
          {
            tabId,
            rowIndex: pasted.endRowIndex,
            columnIndex: pasted.endColumnIndex,
          },
          getRangeStart(pasted),
        );
      }),

    insertLines(axisName: AxisName, side: 'before' | 'after') {
      const { index, count } = getLineSpan(range, axisName);
      runStructuralEdit(model, () =>
        runSheetEdit(() =>
          insertLines(
            model,
            tabId,
            axisName,
            side === 'before' ? index : index + count,
            count,
          ),
        ),
      );
    },

    deleteLines(axisName: AxisName) {
      const { index, count } = getLineSpan(range, axisName);
      runStructuralEdit(model, () => {
        if (
          runSheetEdit(() => deleteLines(model, tabId, axisName, index, count))
        ) {
          showToast(`Deleted ${formatCount(count, axisName)}`, {
            label: 'Undo',
            onPress: () => getUndoManager(model).undo(),
          });
        }
      });
    },

    resizeColumns(width: number) {
      model.edit(() => {
        for (
          let index = range.startColumnIndex;
          index <= range.endColumnIndex;
          index++
        ) {
          setColumnWidth(model, tabId, index, width);
        }
      });
    },

    /** A block of several columns is sorted by itself; otherwise the table around it is, so that its rows stay whole. */
    sortRows(direction: 'ascending' | 'descending') {
      const { rowCount, columnCount } = getRangeSize(range);
      const table = findSortRange(sheet, anchor);
      let sortedRange = table;
      if (!selectedAxisName && rowCount > 1) {
        const columns = columnCount > 1 ? range : (table ?? range);
        sortedRange = {
          ...columns,
          startRowIndex: range.startRowIndex,
          endRowIndex: range.endRowIndex,
        };
      }
      if (sortedRange && countRangeCells(sortedRange) > 1) {
        runStructuralEdit(model, () =>
          runSheetEdit(() =>
            sortRange(sheet, tabId, sortedRange, anchor.columnIndex, direction),
          ),
        );
      } else {
        showToast('Select a cell in the column to sort by.');
      }
    },
  };
}
