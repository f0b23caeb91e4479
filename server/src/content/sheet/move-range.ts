import {
  type CellRange,
  createRangeOfSize,
  getRangeSize,
} from '../formula/address.ts';
import {
  type Corner,
  formatReference,
  getReferenceRange,
  type Reference,
} from '../formula/references.ts';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits.ts';
import {
  type AddressedCellWrite,
  decodeCellInput,
  EMPTY_CONTENT,
  readCellContent,
  replaceFormulaReferences,
  writeCellsInTabs,
} from './cell-content.ts';
import { assertWithinLimit } from './sheet-edit-error.ts';
import type { CellAddress, SheetModel } from './sheet-model.ts';

interface Move {
  sourceTabId: string;
  targetTabId: string;
  source: CellRange;
  rowOffset: number;
  columnOffset: number;
}

/**
 * Moves the text and formats of `source` so that it starts at `start`, in one transaction. Every
 * formula keeps reading the same cells. Returns the range that was written.
 */
export function moveRange(
  model: SheetModel,
  sourceTabId: string,
  source: CellRange,
  start: CellAddress,
): CellRange {
  const target = createRangeOfSize(start, getRangeSize(source));
  assertWithinLimit(target.endRowIndex < MAX_ROW_COUNT, 'MAX_ROW_COUNT');
  assertWithinLimit(
    target.endColumnIndex < MAX_COLUMN_COUNT,
    'MAX_COLUMN_COUNT',
  );
  const move: Move = {
    sourceTabId,
    targetTabId: start.tabId,
    source,
    rowOffset: start.rowIndex - source.startRowIndex,
    columnOffset: start.columnIndex - source.startColumnIndex,
  };
  const sources = model.listUsedCells(sourceTabId, source);
  const clearingWrites = [
    ...sources,
    ...model.listUsedCells(start.tabId, target),
  ].map(address => ({ ...address, ...EMPTY_CONTENT }));
  const movingWrites = sources.map(address => {
    const content = readCellContent(model, sourceTabId, address);
    return {
      ...content,
      tabId: start.tabId,
      rowIndex: address.rowIndex + move.rowOffset,
      columnIndex: address.columnIndex + move.columnOffset,
      raw: replaceFormulaReferences(content, reference =>
        followMove(model, move, reference, sourceTabId, start.tabId),
      ),
    };
  });
  writeCellsInTabs(model, [
    ...listDependentWrites(model, move),
    ...clearingWrites,
    ...movingWrites,
  ]);
  return target;
}

function listDependentWrites(
  model: SheetModel,
  move: Move,
): AddressedCellWrite[] {
  const writes: AddressedCellWrite[] = [];
  model.cells.forEach((stored, key) => {
    const address = model.findCell(key);
    if (address) {
      const { tabId } = address;
      const input = decodeCellInput(model, tabId, stored);
      const raw = replaceFormulaReferences(input, reference =>
        followMove(model, move, reference, tabId, tabId),
      );
      if (raw !== input.raw) {
        writes.push({ ...address, raw });
      }
    }
  });
  return writes;
}

/** The text of `reference` after the move, in a formula that goes from `oldTabId` to `newTabId`. */
function followMove(
  model: SheetModel,
  move: Move,
  reference: Reference,
  oldTabId: string,
  newTabId: string,
): string | null {
  const { tabName } = reference;
  const tabId = tabName === null ? oldTabId : model.findTabByName(tabName)?.id;
  const corners =
    tabId === move.sourceTabId ? moveCorners(reference, move) : null;
  const tab = model.findTab(corners ? move.targetTabId : (tabId ?? ''));
  if (!tab || (!corners && oldTabId === newTabId)) {
    return null;
  }
  return formatReference({
    tabName: tabName === null && tab.id === newTabId ? null : tab.name,
    corners: corners ?? reference.corners,
  });
}

/**
 * As in Excel, a reference inside the source moves, anchored or not, and a range stretches when a
 * whole edge of it moves straight toward or away from the opposite edge. Null when it does neither.
 */
function moveCorners(
  reference: Reference,
  { source, rowOffset, columnOffset, sourceTabId, targetTabId }: Move,
): Corner[] | null {
  const range = getReferenceRange(reference);
  const isRowMoved = (index: number) =>
    index >= source.startRowIndex && index <= source.endRowIndex;
  const isColumnMoved = (index: number) =>
    index >= source.startColumnIndex && index <= source.endColumnIndex;
  const coversRows =
    isRowMoved(range.startRowIndex) && isRowMoved(range.endRowIndex);
  const coversColumns =
    isColumnMoved(range.startColumnIndex) &&
    isColumnMoved(range.endColumnIndex);
  const isAlongAxis =
    sourceTabId === targetTabId &&
    ((coversColumns && columnOffset === 0) || (coversRows && rowOffset === 0));
  const moveRow = (index: number) =>
    isRowMoved(index) ? index + rowOffset : index;
  const moveColumn = (index: number) =>
    isColumnMoved(index) ? index + columnOffset : index;
  const isInverted =
    moveRow(range.startRowIndex) > moveRow(range.endRowIndex) ||
    moveColumn(range.startColumnIndex) > moveColumn(range.endColumnIndex);
  if (isInverted || !(isAlongAxis || (coversRows && coversColumns))) {
    return null;
  }
  return reference.corners.map(({ row, column }) => ({
    row: row && { ...row, index: moveRow(row.index) },
    column: column && { ...column, index: moveColumn(column.index) },
  }));
}
