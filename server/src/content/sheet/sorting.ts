import {
  type CellPosition,
  type CellRange,
  containsPosition,
  createRange,
  getRangeStart,
  listRangeRows,
  WHOLE_GRID,
} from '../formula/address.ts';
import { compareValues } from '../formula/coercion.ts';
import { isFormula } from '../formula/input.ts';
import {
  formatReference,
  getReferenceRange,
  type Reference,
  shiftReference,
} from '../formula/references.ts';
import { replaceReferences } from '../formula/tokenizer.ts';
import { listFormulaReferences } from '../formula/typing.ts';
import type { CalculatedSheet } from './calculated-sheet.ts';
import {
  type CellWrite,
  NO_FORMAT,
  readCellContent,
  writeCells,
} from './cell-content.ts';
import type { SheetCell } from './sheet-cell.ts';
import type { CellAddress } from './sheet-model.ts';

export type SortDirection = 'ascending' | 'descending';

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

  const keys = new Set(
    model.cellMaps.flatMap(map => model.listKeys(map, tabId, range)),
  );
  const sources = [...keys].flatMap(key => model.findCell(key) ?? []);
  const moves = sources.map((source): CellWrite => {
    const content = readCellContent(model, tabId, source);
    const isLiveFormula =
      isFormula(content.raw) && content.importedValue === undefined;
    const raw = isLiveFormula
      ? replaceReferences(content.raw, reference =>
          moveReference(reference, source.rowIndex),
        )
      : content.raw;
    return {
      ...content,
      raw,
      rowIndex: source.rowIndex + getRowOffset(source.rowIndex),
      columnIndex: source.columnIndex,
    };
  });
  writeCells(model, tabId, [
    ...sources.map(source => ({ ...source, ...NO_FORMAT, raw: '' })),
    ...moves,
  ]);
}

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
