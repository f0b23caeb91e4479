import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits.ts';
import {
  type CellRange,
  formatColumnName,
  parseColumnName,
} from './address.ts';

export interface Coordinate {
  index: number;
  /** Written with `$`, so it stays the same when the formula is copied. */
  isAnchored: boolean;
}

/** `row` is null in a whole-column reference, and `column` in a whole-row reference. */
export interface Corner {
  row: Coordinate | null;
  column: Coordinate | null;
}

export interface Reference {
  tabName: string | null;
  /** One corner for a cell, two for a range. */
  corners: Corner[];
}

export const BROKEN_REFERENCE = '#REF!';

const CORNER = /^(?:(\$?)([A-Z]+))?(?:(\$?)(\d+))?$/i;

/** Reads `B2`, `$A$1:C9`, `A:C` or `2:3`. Returns null for an address outside the grid. */
export function parseReference(
  tabName: string | null,
  address: string,
): Reference | null {
  const corners = address.split(':').map(parseCorner);
  return corners.every(isInsideGrid) ? { tabName, corners } : null;
}

export function formatReference({ tabName, corners }: Reference): string {
  if (!corners.every(isInsideGrid)) {
    return BROKEN_REFERENCE;
  }
  return qualifyAddress(tabName, corners.map(formatCorner).join(':'));
}

export function qualifyAddress(
  tabName: string | null,
  address: string,
): string {
  return tabName === null ? address : `${quoteTabName(tabName)}!${address}`;
}

export function formatRowLabel({ index, isAnchored }: Coordinate): string {
  return `${isAnchored ? '$' : ''}${index + 1}`;
}

export function formatColumnLabel({ index, isAnchored }: Coordinate): string {
  return (isAnchored ? '$' : '') + formatColumnName(index);
}

export function shiftReference(
  { tabName, corners }: Reference,
  rowOffset: number,
  columnOffset: number,
): Reference {
  return {
    tabName,
    corners: corners.map(({ row, column }) => ({
      row: shiftCoordinate(row, rowOffset),
      column: shiftCoordinate(column, columnOffset),
    })),
  };
}

/** The cells that `reference` covers after its formula moves down by `rowOffset`. */
export function getReferenceRange(
  { corners }: Reference,
  rowOffset = 0,
): CellRange {
  const first = corners[0];
  const last = corners[corners.length - 1];
  const firstRowIndex = first.row
    ? first.row.index + (first.row.isAnchored ? 0 : rowOffset)
    : 0;
  const lastRowIndex = last.row
    ? last.row.index + (last.row.isAnchored ? 0 : rowOffset)
    : MAX_ROW_COUNT - 1;
  const firstColumnIndex = first.column?.index ?? 0;
  const lastColumnIndex = last.column?.index ?? MAX_COLUMN_COUNT - 1;
  const isTopDown = firstRowIndex <= lastRowIndex;
  const isLeftToRight = firstColumnIndex <= lastColumnIndex;
  return {
    startRowIndex: isTopDown ? firstRowIndex : lastRowIndex,
    startColumnIndex: isLeftToRight ? firstColumnIndex : lastColumnIndex,
    endRowIndex: isTopDown ? lastRowIndex : firstRowIndex,
    endColumnIndex: isLeftToRight ? lastColumnIndex : firstColumnIndex,
  };
}

function parseCorner(text: string): Corner {
  const [, columnAnchor, letters, rowAnchor, digits] = CORNER.exec(text) ?? [];
  return {
    row: digits
      ? { index: Number(digits) - 1, isAnchored: rowAnchor === '$' }
      : null,
    column: letters
      ? { index: parseColumnName(letters), isAnchored: columnAnchor === '$' }
      : null,
  };
}

function formatCorner({ row, column }: Corner): string {
  return (
    (column ? formatColumnLabel(column) : '') + (row ? formatRowLabel(row) : '')
  );
}

function isInsideGrid({ row, column }: Corner): boolean {
  return (
    (!row || (row.index >= 0 && row.index < MAX_ROW_COUNT)) &&
    (!column || (column.index >= 0 && column.index < MAX_COLUMN_COUNT))
  );
}

function shiftCoordinate(
  coordinate: Coordinate | null,
  offset: number,
): Coordinate | null {
  return !coordinate || coordinate.isAnchored
    ? coordinate
    : { index: coordinate.index + offset, isAnchored: false };
}

function quoteTabName(name: string): string {
  const isPlainWord =
    /^[A-Z_]\w*$/i.test(name) && !/^[A-Z]{1,3}\d+$/i.test(name);
  return isPlainWord ? name : `'${name.replaceAll("'", "''")}'`;
}
