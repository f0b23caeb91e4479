import { comparePositions } from '../content/formula/address.ts';
import {
  type CalculatedSheet,
  getCalculatedSheet,
} from '../content/sheet/calculated-sheet.ts';
import type { SheetCell } from '../content/sheet/sheet-cell.ts';
import type {
  CellAddress,
  RangeReference,
} from '../content/sheet/sheet-model.ts';
import { createDocFromState } from '../content/yjs-state.ts';
import { defineWorkerTask } from '../workers/worker-task.ts';
import type { LiveRange } from '../content/document/render-blocks.ts';
import type { RenderedStates } from './render-document.task.ts';
import type {
  RenderedSheetCell,
  RenderedTab,
  Rendering,
} from './rendering.schemas.ts';

const MAX_RANGE_ROW_COUNT = 200;
const MAX_RANGE_COLUMN_COUNT = 26;

type PositionedCell = RenderedSheetCell & CellAddress;

/** A changed cell counts as one deletion and one insertion. Cells of deleted rows, columns and tabs are only counted. */
export function renderSheet({
  state,
  previousState,
}: RenderedStates): Rendering {
  const sheet = calculateSheet(state);
  const cells = readFilledCells(sheet);
  const counts = { insertionCount: 0, deletionCount: 0, modificationCount: 0 };
  if (previousState) {
    const previousCells = readFilledCells(calculateSheet(previousState));
    for (const key of new Set([...cells.keys(), ...previousCells.keys()])) {
      const [previousCell, cell] = [previousCells.get(key), cells.get(key)];
      const previousText = previousCell?.text ?? '';
      const text = cell?.text ?? '';
      const address = sheet.model.findCell(key);
      if (text === previousText) {
        if (cell && cell.bold !== previousCell?.bold) {
          cell.isFormatChanged = true;
          counts.modificationCount += 1;
        }
        continue;
      }
      counts.insertionCount += text ? 1 : 0;
      counts.deletionCount += previousText ? 1 : 0;
      if (address) {
        cells.set(key, {
          align: 'left',
          ...previousCell,
          ...cell,
          ...address,
          text,
          previousText,
        });
      }
    }
  }
  const sortedCells = [...cells.values()].sort(comparePositions);
  const tabs = sheet.model.listTabs().map(({ id, name }) => ({
    id,
    name,
    rows: groupByRow(sortedCells.filter(cell => cell.tabId === id)),
  }));
  return { content: { type: 'sheet', tabs }, ...counts };
}

export function renderRanges({
  state,
  ranges,
}: {
  state: Uint8Array;
  ranges: RangeReference[];
}): LiveRange['rows'][] {
  const sheet = calculateSheet(state);
  return ranges.map(reference => {
    const range = sheet.model.findRange(reference);
    if (!range) {
      return undefined;
    }
    const rows = sheet.readRange(reference.tabId, {
      ...range,
      endRowIndex: Math.min(
        range.endRowIndex,
        range.startRowIndex + MAX_RANGE_ROW_COUNT - 1,
      ),
      endColumnIndex: Math.min(
        range.endColumnIndex,
        range.startColumnIndex + MAX_RANGE_COLUMN_COUNT - 1,
      ),
    });
    return rows.map(row =>
      row.map(cell => ({
        id: '',
        isHeader: false,
        align: getAlignment(cell),
        spans: [{ text: cell.text, bold: cell.isBold }],
      })),
    );
  });
}

export const renderSheetTask = defineWorkerTask(import.meta.url, renderSheet);
export const renderRangesTask = defineWorkerTask(import.meta.url, renderRanges);

function calculateSheet(state: Uint8Array): CalculatedSheet {
  return getCalculatedSheet(createDocFromState(state));
}

/** By cell key, which stays the same when rows and columns are inserted. */
function readFilledCells(sheet: CalculatedSheet): Map<string, PositionedCell> {
  const addresses = sheet.model
    .listTabs()
    .flatMap(tab => sheet.listFilledCells(tab.id));
  return new Map(
    addresses.map(address => {
      const cell = sheet.getCell(address);
      return [
        sheet.model.getCellKey(address),
        {
          ...address,
          text: cell.text,
          align: getAlignment(cell),
          bold: cell.isBold || undefined,
        },
      ];
    }),
  );
}

function getAlignment({ value, error }: SheetCell): RenderedSheetCell['align'] {
  return typeof value === 'number' || error ? 'right' : 'left';
}

function groupByRow(sortedCells: PositionedCell[]): RenderedTab['rows'] {
  const rows: RenderedTab['rows'] = [];
  for (const { tabId: _tabId, rowIndex, ...cell } of sortedCells) {
    if (rows.at(-1)?.rowIndex !== rowIndex) {
      rows.push({ rowIndex, cells: [] });
    }
    rows[rows.length - 1].cells.push(cell);
  }
  return rows;
}
