import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits.ts';

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

/** Both ends are included. */
export interface CellRange {
  startRowIndex: number;
  startColumnIndex: number;
  endRowIndex: number;
  endColumnIndex: number;
}

export interface GridSize {
  rowCount: number;
  columnCount: number;
}

const LETTER_COUNT = 26;
const CHAR_CODE_A = 65;
const CELL_NAME = /^([A-Z]{1,3})([1-9]\d{0,6})$/i;

export function createRange(
  first: CellPosition,
  second: CellPosition = first,
): CellRange {
  return {
    startRowIndex: Math.min(first.rowIndex, second.rowIndex),
    startColumnIndex: Math.min(first.columnIndex, second.columnIndex),
    endRowIndex: Math.max(first.rowIndex, second.rowIndex),
    endColumnIndex: Math.max(first.columnIndex, second.columnIndex),
  };
}

export function createRangeOfSize(
  start: CellPosition,
  size: GridSize,
): CellRange {
  return {
    startRowIndex: start.rowIndex,
    startColumnIndex: start.columnIndex,
    endRowIndex: start.rowIndex + size.rowCount - 1,
    endColumnIndex: start.columnIndex + size.columnCount - 1,
  };
}

export function getRangeStart(range: CellRange): CellPosition {
  return { rowIndex: range.startRowIndex, columnIndex: range.startColumnIndex };
}

export function getRangeSize(range: CellRange): GridSize {
  return {
    rowCount: range.endRowIndex - range.startRowIndex + 1,
    columnCount: range.endColumnIndex - range.startColumnIndex + 1,
  };
}

export function countRangeCells(range: CellRange): number {
  const { rowCount, columnCount } = getRangeSize(range);
  return rowCount * columnCount;
}

export function containsPosition(
  range: CellRange,
  { rowIndex, columnIndex }: CellPosition,
): boolean {
  return (
    rowIndex >= range.startRowIndex &&
    rowIndex <= range.endRowIndex &&
    columnIndex >= range.startColumnIndex &&
    columnIndex <= range.endColumnIndex
  );
}

/** The positions of `range`, one array for each row. */
export function listRangeRows(range: CellRange): CellPosition[][] {
  const { rowCount, columnCount } = getRangeSize(range);
  return Array.from({ length: rowCount }, (_row, rowOffset) =>
    Array.from({ length: columnCount }, (_column, columnOffset) => ({
      rowIndex: range.startRowIndex + rowOffset,
      columnIndex: range.startColumnIndex + columnOffset,
    })),
  );
}

export function comparePositions(
  left: CellPosition,
  right: CellPosition,
): number {
  return left.rowIndex - right.rowIndex || left.columnIndex - right.columnIndex;
}

export const WHOLE_GRID = createRangeOfSize(
  { rowIndex: 0, columnIndex: 0 },
  { rowCount: MAX_ROW_COUNT, columnCount: MAX_COLUMN_COUNT },
);

export function formatColumnName(columnIndex: number): string {
  const letter = String.fromCharCode(
    CHAR_CODE_A + (columnIndex % LETTER_COUNT),
  );
  return columnIndex < LETTER_COUNT
    ? letter
    : formatColumnName(Math.floor(columnIndex / LETTER_COUNT) - 1) + letter;
}

export function parseColumnName(name: string): number {
  let columnNumber = 0;
  for (const letter of name.toUpperCase()) {
    columnNumber =
      columnNumber * LETTER_COUNT + letter.charCodeAt(0) - CHAR_CODE_A + 1;
  }
  return columnNumber - 1;
}

export function formatCellName({
  rowIndex,
  columnIndex,
}: CellPosition): string {
  return `${formatColumnName(columnIndex)}${rowIndex + 1}`;
}

export function formatRangeName(range: CellRange): string {
  const startName = formatCellName(getRangeStart(range));
  const endName = formatCellName({
    rowIndex: range.endRowIndex,
    columnIndex: range.endColumnIndex,
  });
  return startName === endName ? startName : `${startName}:${endName}`;
}

export function parseCellName(name: string): CellPosition | null {
  const match = CELL_NAME.exec(name);
  const position = match && {
    rowIndex: Number(match[2]) - 1,
    columnIndex: parseColumnName(match[1]),
  };
  return position && containsPosition(WHOLE_GRID, position) ? position : null;
}

/** Reads `B2` or `A1:C9`. */
export function parseRangeName(name: string): CellRange | null {
  const [first, second = first, ...rest] = name.split(':').map(parseCellName);
  return first && second && rest.length === 0
    ? createRange(first, second)
    : null;
}
