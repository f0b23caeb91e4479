import { type CellRange, WHOLE_GRID } from '../formula/address.ts';
import { MAX_FILLED_CELL_COUNT } from '../limits.ts';
import { type AxisName, LINE_COUNTS } from './axis.ts';
import { clearRange } from './cell-edits.ts';
import { assertWithinLimit, SheetEditError } from './sheet-edit-error.ts';
import { getLineKey, type SheetModel } from './sheet-model.ts';

const DEFAULT_COLUMN_WIDTH = 96;
export const MIN_COLUMN_WIDTH = 48;
export const MAX_COLUMN_WIDTH = 640;

/** Inserts `count` rows or columns before the one at `index`. */
export function insertLines(
  model: SheetModel,
  tabId: string,
  axisName: AxisName,
  index: number,
  count: number,
): void {
  assertLineEdit(model, tabId, axisName, count);
  const maxCount = LINE_COUNTS[axisName];
  const fitsInGrid =
    index + count <= maxCount &&
    model.listKeys(
      model.cells,
      tabId,
      getLinesRange(axisName, maxCount - count, count),
    ).length === 0;
  assertWithinLimit(
    fitsInGrid,
    axisName === 'row' ? 'MAX_ROW_COUNT' : 'MAX_COLUMN_COUNT',
  );
  const ids = model.getAxis(tabId, axisName).createIds(index, count);
  model.editStructure(() =>
    ids.forEach(id => model.lines.set(getLineKey(tabId, axisName, id), true)),
  );
}

export function deleteLines(
  model: SheetModel,
  tabId: string,
  axisName: AxisName,
  index: number,
  count: number,
): void {
  assertLineEdit(model, tabId, axisName, count);
  const axis = model.getAxis(tabId, axisName);
  model.editStructure(() => {
    clearRange(model, tabId, getLinesRange(axisName, index, count));
    for (let offset = 0; offset < count; offset++) {
      model.lines.set(
        getLineKey(tabId, axisName, axis.getId(index + offset)),
        false,
      );
    }
  });
}

export function getColumnWidth(
  model: SheetModel,
  tabId: string,
  columnIndex: number,
): number {
  const width = model.columnWidths.get(getWidthKey(model, tabId, columnIndex));
  return typeof width === 'number' && Number.isFinite(width)
    ? clampWidth(width)
    : DEFAULT_COLUMN_WIDTH;
}

export function setColumnWidth(
  model: SheetModel,
  tabId: string,
  columnIndex: number,
  width: number,
): void {
  model.assertTabExists(tabId);
  model.edit(() =>
    model.columnWidths.set(
      getWidthKey(model, tabId, columnIndex),
      clampWidth(width),
    ),
  );
}

function assertLineEdit(
  model: SheetModel,
  tabId: string,
  axisName: AxisName,
  count: number,
): void {
  model.assertTabExists(tabId);
  if (count > MAX_FILLED_CELL_COUNT) {
    throw new SheetEditError(
      `Select up to ${MAX_FILLED_CELL_COUNT.toLocaleString('en-US')} ${axisName}s at a time.`,
      'MAX_FILLED_CELL_COUNT',
    );
  }
}

function getLinesRange(
  axisName: AxisName,
  index: number,
  count: number,
): CellRange {
  return axisName === 'row'
    ? { ...WHOLE_GRID, startRowIndex: index, endRowIndex: index + count - 1 }
    : {
        ...WHOLE_GRID,
        startColumnIndex: index,
        endColumnIndex: index + count - 1,
      };
}

function getWidthKey(
  model: SheetModel,
  tabId: string,
  columnIndex: number,
): string {
  return `${tabId}:${model.getAxis(tabId, 'column').getId(columnIndex)}`;
}

function clampWidth(width: number): number {
  return Math.min(
    MAX_COLUMN_WIDTH,
    Math.max(MIN_COLUMN_WIDTH, Math.round(width)),
  );
}
