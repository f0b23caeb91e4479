import {
  type CellPosition,
  type CellRange,
  containsPosition,
  createRange,
  listRangeRows,
  WHOLE_GRID,
} from '../formula/address.ts';
import { listFormulaReferences } from '../formula/typing.ts';
import type { CalculatedSheet } from './calculated-sheet.ts';
import type { SheetCell } from './sheet-cell.ts';
import type { CellAddress } from './sheet-model.ts';

/** The block of filled cells around `address` without its header and total rows; null if under two rows remain. */
export function findSortRange(
  sheet: CalculatedSheet,
  address: CellAddress,
): CellRange | null {
  const { tabId } = address;
  const table = findSurroundingTable(sheet, address);
  const readRow = (rowIndex: number) =>
    sheet.readRange(tabId, {
      ...table,
      startRowIndex: rowIndex,
      endRowIndex: rowIndex,
    })[0];
  let { startRowIndex, endRowIndex } = table;
  if (
    startRowIndex < endRowIndex &&
    isHeaderRow(readRow(startRowIndex), readRow(startRowIndex + 1))
  ) {
    startRowIndex++;
  }
  for (let rowIndex = startRowIndex + 1; rowIndex <= endRowIndex; rowIndex++) {
    if (
      readRow(rowIndex).some((cell, offset) =>
        isColumnTotal(cell, {
          rowIndex,
          columnIndex: table.startColumnIndex + offset,
        }),
      )
    ) {
      endRowIndex = rowIndex - 1;
    }
  }
  return startRowIndex < endRowIndex
    ? { ...table, startRowIndex, endRowIndex }
    : null;
}

function findSurroundingTable(
  sheet: CalculatedSheet,
  address: CellAddress,
): CellRange {
  const table = createRange(address);
  const isFilled = (position: CellPosition) =>
    containsPosition(WHOLE_GRID, position) &&
    sheet.getCell({ ...position, tabId: address.tabId }).raw !== '';
  const hasFilledCell = (edge: Partial<CellRange>) =>
    listRangeRows({ ...table, ...edge }).some(row => row.some(isFilled));
  const isRowFilled = (index: number) =>
    hasFilledCell({ startRowIndex: index, endRowIndex: index });
  const isColumnFilled = (index: number) =>
    hasFilledCell({ startColumnIndex: index, endColumnIndex: index });
  let previousWidth: number;
  do {
    previousWidth = table.endColumnIndex - table.startColumnIndex;
    while (isRowFilled(table.startRowIndex - 1)) {
      table.startRowIndex--;
    }
    while (isRowFilled(table.endRowIndex + 1)) {
      table.endRowIndex++;
    }
    while (isColumnFilled(table.startColumnIndex - 1)) {
      table.startColumnIndex--;
    }
    while (isColumnFilled(table.endColumnIndex + 1)) {
      table.endColumnIndex++;
    }
  } while (table.endColumnIndex - table.startColumnIndex > previousWidth);
  return table;
}

/** A header is all text, and differs from the row below in weight or in type. */
function isHeaderRow(row: SheetCell[], nextRow: SheetCell[]): boolean {
  const isText = ({ value, error }: SheetCell) =>
    !error && (value === null || typeof value === 'string');
  return (
    row.some((cell, index) => cell.isBold && !nextRow[index].isBold) ||
    (row.every(isText) && !nextRow.every(isText))
  );
}

function isColumnTotal(
  { raw }: SheetCell,
  { rowIndex, columnIndex }: CellPosition,
): boolean {
  return listFormulaReferences(raw).some(
    ({ tabName, range }) =>
      tabName === null &&
      range.startRowIndex < range.endRowIndex &&
      range.endRowIndex < rowIndex &&
      range.startColumnIndex === columnIndex,
  );
}
