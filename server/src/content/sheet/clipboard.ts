import {
  type CellPosition,
  type CellRange,
  countRangeCells,
  createRangeOfSize,
  getRangeSize,
  getRangeStart,
  type GridSize,
  listRangeRows,
} from '../formula/address.ts';
import { completeDate } from '../formula/input.ts';
import { formatReference, shiftReference } from '../formula/references.ts';
import { MAX_FILLED_CELL_COUNT } from '../limits.ts';
import type { CalculatedSheet } from './calculated-sheet.ts';
import {
  type CellContent,
  type CellWrite,
  readCellContent,
  replaceFormulaReferences,
  writeCells,
} from './cell-content.ts';
import { moveRange } from './move-range.ts';
import type { SheetCell } from './sheet-cell.ts';
import { assertRangeSize } from './sheet-edit-error.ts';
import type { RangeReference, SheetModel } from './sheet-model.ts';
import { formatTsv, parseTsv } from './tsv.ts';

type SourceCell = CellContent & CellPosition;

interface CopiedRange {
  text: string;
  rows: SourceCell[][];
  /** Set by a cut until its cells have moved. */
  cutSource?: RangeReference & { docGuid: string };
}

/** The system clipboard holds only displayed values. This keeps the formulas and formats of the last copy. */
export class SheetClipboard {
  private copied?: CopiedRange;

  /** Returns tab-separated text for the system clipboard. A cut changes no cell until it is pasted. */
  copyRange(
    sheet: CalculatedSheet,
    tabId: string,
    selection: CellRange,
    { isCut = false } = {},
  ): string {
    const { model } = sheet;
    // Whole rows or columns are copied only as far as the tab is filled.
    const range =
      countRangeCells(selection) > MAX_FILLED_CELL_COUNT
        ? trimRange(selection, sheet.getUsedSize(tabId))
        : selection;
    assertRangeSize(range);
    this.copied = {
      text: formatTsv(
        sheet.readRange(tabId, range).map(row => row.map(getClipboardText)),
      ),
      rows: readSourceCells(model, tabId, range),
      cutSource: isCut
        ? {
            ...model.createRangeReference(tabId, selection),
            docGuid: model.doc.guid,
          }
        : undefined,
    };
    return this.copied.text;
  }

  /**
   * Pastes the last copy or cut if `text` is still its text, and otherwise the values of
   * tab-separated `text`. Returns the range that was written.
   */
  pasteText(
    model: SheetModel,
    tabId: string,
    target: CellRange,
    text: string,
  ): CellRange {
    const { copied } = this;
    if (copied?.text !== text.replaceAll('\r\n', '\n')) {
      return pasteRows(
        model,
        tabId,
        target,
        parseTsv(text),
        (raw: string | undefined, position) => ({
          ...position,
          raw: completeDate(raw ?? ''),
        }),
      );
    }
    const { cutSource } = copied;
    const source =
      cutSource?.docGuid === model.doc.guid && model.findRange(cutSource);
    if (!source) {
      return pasteRows(model, tabId, target, copied.rows, copyCellTo);
    }
    const range = moveRange(model, cutSource.tabId, source, {
      ...getRangeStart(target),
      tabId,
    });
    copied.cutSource = undefined;
    return range;
  }
}

/** Copies the first row of `range` into its other rows; a single row is filled from the row above. */
export function fillDown(
  model: SheetModel,
  tabId: string,
  range: CellRange,
): void {
  assertRangeSize(range);
  const rowIndex =
    range.startRowIndex === range.endRowIndex
      ? Math.max(0, range.startRowIndex - 1)
      : range.startRowIndex;
  const sourceRows = readSourceCells(model, tabId, {
    ...range,
    startRowIndex: rowIndex,
    endRowIndex: rowIndex,
  });
  pasteRows(model, tabId, range, sourceRows, copyCellTo);
}

/** The source is repeated when the target's size is a multiple of its own. */
function pasteRows<Source>(
  model: SheetModel,
  tabId: string,
  target: CellRange,
  rows: Source[][],
  createWrite: (source: Source, position: CellPosition) => CellWrite,
): CellRange {
  const size = {
    rowCount: rows.length,
    columnCount: rows.reduce((count, row) => Math.max(count, row.length), 1),
  };
  const targetSize = getRangeSize(target);
  const isRepeated =
    countRangeCells(target) <= MAX_FILLED_CELL_COUNT &&
    targetSize.rowCount % size.rowCount === 0 &&
    targetSize.columnCount % size.columnCount === 0;
  const range = isRepeated
    ? target
    : createRangeOfSize(getRangeStart(target), size);
  assertRangeSize(range);
  const writes = listRangeRows(range).flatMap((positions, rowOffset) =>
    positions.map((position, columnOffset) =>
      createWrite(
        rows[rowOffset % size.rowCount][columnOffset % size.columnCount],
        position,
      ),
    ),
  );
  writeCells(model, tabId, writes);
  return range;
}

function readSourceCells(
  model: SheetModel,
  tabId: string,
  range: CellRange,
): SourceCell[][] {
  return listRangeRows(range).map(row =>
    row.map(position => ({
      ...readCellContent(model, tabId, position),
      ...position,
    })),
  );
}

function copyCellTo(source: SourceCell, position: CellPosition): CellWrite {
  const rowOffset = position.rowIndex - source.rowIndex;
  const columnOffset = position.columnIndex - source.columnIndex;
  const raw = replaceFormulaReferences(source, reference =>
    formatReference(shiftReference(reference, rowOffset, columnOffset)),
  );
  return { ...source, ...position, raw };
}

/** An apostrophe keeps another spreadsheet from running a text cell as a formula. */
function getClipboardText({ value, text }: SheetCell): string {
  return typeof value === 'string' && /^[=+\-@]./s.test(text)
    ? `'${text}`
    : text;
}

function trimRange(range: CellRange, usedSize: GridSize): CellRange {
  return {
    ...range,
    endRowIndex: Math.max(
      range.startRowIndex,
      Math.min(range.endRowIndex, usedSize.rowCount - 1),
    ),
    endColumnIndex: Math.max(
      range.startColumnIndex,
      Math.min(range.endColumnIndex, usedSize.columnCount - 1),
    ),
  };
}
