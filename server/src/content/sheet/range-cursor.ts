import {
  type CellRange,
  createRange,
  getRangeStart,
} from '../formula/address.ts';
import type { SheetModel } from './sheet-model.ts';

/** The presence cursor of a selection or of an agent's edit: its two corner keys, separated by a space. */
export function createRangeCursor(
  model: SheetModel,
  tabId: string,
  range: CellRange,
): string {
  const end = {
    rowIndex: range.endRowIndex,
    columnIndex: range.endColumnIndex,
  };
  return [getRangeStart(range), end]
    .map(position => model.getCellKey({ ...position, tabId }))
    .join(' ');
}

/** Also reads a single cell key. Null when the cursor is malformed or a corner was deleted. */
export function findCursorRange(
  model: SheetModel,
  cursor: string,
): { tabId: string; range: CellRange } | null {
  const [start, end = start] = cursor
    .split(' ')
    .map(key => model.findCell(key));
  return start && end?.tabId === start.tabId
    ? { tabId: start.tabId, range: createRange(start, end) }
    : null;
}
