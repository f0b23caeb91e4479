import {
  type CellRange,
  containsPosition,
  getRangeStart,
} from '../formula/address.ts';
import { compareValues } from '../formula/coercion.ts';
import {
  formatReference,
  getReferenceRange,
  type Reference,
  shiftReference,
} from '../formula/references.ts';
import type { CalculatedSheet } from './calculated-sheet.ts';
import {
  type CellWrite,
  EMPTY_CONTENT,
  readCellContent,
  replaceFormulaReferences,
  writeCells,
} from './cell-content.ts';
import type { SheetCell } from './sheet-cell.ts';

type SortDirection = 'ascending' | 'descending';

/**
 * Reorders the rows of `range` by the values in `columnIndex`, with errors and blanks last.
 * Rows keep their ids and the cells are rewritten, so formulas outside the range do not change.
 */
export function sortRange(
  sheet: CalculatedSheet,
  tabId: string,
  range: CellRange,
  columnIndex: number,
  direction: SortDirection,
): void {
  const { model } = sheet;
  const endRowIndex = Math.min(
    range.endRowIndex,
    sheet.getUsedSize(tabId).rowCount - 1,
  );
  const sortedRows = sheet
    .readRange(tabId, {
      ...range,
      endRowIndex,
      startColumnIndex: columnIndex,
      endColumnIndex: columnIndex,
    })
    .map(([cell], offset) => ({ cell, rowIndex: range.startRowIndex + offset }))
    .sort((left, right) => compareCells(left.cell, right.cell, direction));
  const newRowIndexes = new Map(
    sortedRows.map(({ rowIndex }, offset) => [
      rowIndex,
      range.startRowIndex + offset,
    ]),
  );
  const getRowOffset = (rowIndex: number) =>
    (newRowIndexes.get(rowIndex) ?? rowIndex) - rowIndex;

  /** A reference within one sorted row follows that row, and a running range such as B$2:B5 follows its formula. */
  function moveReference(
    reference: Reference,
    ownRowIndex: number,
  ): string | null {
    if (
      reference.tabName !== null &&
      model.findTabByName(reference.tabName)?.id !== tabId
    ) {
      return null;
    }
    const target = getReferenceRange(reference);
    if (!containsPosition(range, getRangeStart(target))) {
      return null;
    }
    if (
      reference.corners.every(
        ({ row }) => row?.isAnchored || row?.index === ownRowIndex,
      )
    ) {
      return formatReference(
        shiftReference(reference, getRowOffset(ownRowIndex), 0),
      );
    }
    return target.startRowIndex === target.endRowIndex
      ? formatReference(
          shiftReference(reference, getRowOffset(target.startRowIndex), 0),
        )
      : null;
  }

  const sources = model.listUsedCells(tabId, range);
  const moves = sources.map((source): CellWrite => {
    const content = readCellContent(model, tabId, source);
    return {
      ...content,
      raw: replaceFormulaReferences(content, reference =>
        moveReference(reference, source.rowIndex),
      ),
      rowIndex: source.rowIndex + getRowOffset(source.rowIndex),
      columnIndex: source.columnIndex,
    };
  });
  writeCells(model, tabId, [
    ...sources.map(source => ({ ...source, ...EMPTY_CONTENT })),
    ...moves,
  ]);
}

function compareCells(
  left: SheetCell,
  right: SheetCell,
  direction: SortDirection,
): number {
  const getGroup = ({ text, error }: SheetCell) =>
    text === '' ? 2 : Number(error !== null);
  return (
    getGroup(left) - getGroup(right) ||
    compareValues(left.value, right.value) *
      (direction === 'ascending' ? 1 : -1)
  );
}
