import {
  type CellPosition,
  type CellRange,
  createRange,
  formatCellName,
  formatRangeName,
  parseCellName,
  parseRangeName,
  WHOLE_GRID,
} from '../content/formula/address.ts';
import { getCalculatedSheet } from '../content/sheet/calculated-sheet.ts';
import { setCells } from '../content/sheet/cell-edits.ts';
import { listCellTexts } from '../content/sheet/cell-texts.ts';
import { createRangeCursor } from '../content/sheet/range-cursor.ts';
import { SheetEditError } from '../content/sheet/sheet-edit-error.ts';
import {
  getSheetModel,
  type SheetModel,
} from '../content/sheet/sheet-model.ts';
import { captureUpdate, createDocFromState } from '../content/yjs-state.ts';
import type { ErrorBody } from '../http/api-error.ts';
import type { ContentEdit } from '../sync/content.service.ts';
import { defineWorkerTask } from '../workers/worker-task.ts';
import type {
  CellList,
  ListCellsQuery,
  TabList,
  UpdateCellsInput,
} from './cells.schemas.ts';

type WithState<Input = unknown> = Input & { state: Uint8Array };

export type TaskResult<Value> = { value: Value } | { error: ErrorBody };

export function readTabs({ state }: WithState): TabList {
  const doc = createDocFromState(state);
  const cells = listCellTexts(doc);
  const data = getSheetModel(doc)
    .listTabs()
    .map(({ id, name }) => {
      const bounds = getBounds(cells.filter(cell => cell.tabId === id));
      return {
        id,
        name,
        usedRange:
          bounds &&
          formatRangeName({ ...bounds, startRowIndex: 0, startColumnIndex: 0 }),
      };
    });
  return { data, nextCursor: null };
}

export function readCells({
  state,
  tab,
  range,
}: WithState<ListCellsQuery>): TaskResult<CellList> {
  const doc = createDocFromState(state);
  return runInTab(getSheetModel(doc), tab, tabId => {
    const sheet = getCalculatedSheet(doc);
    const cells = sheet
      .listFilledCells(tabId, parseRangeName(range ?? '') ?? WHOLE_GRID)
      .map(address => {
        const { raw, value, text, error, hasImportedValue } =
          sheet.getCell(address);
        return {
          ref: formatCellName(address),
          raw,
          computed: value,
          formatted: text,
          error: error?.code ?? ('none' as const),
          ...(hasImportedValue && { hasImportedValue }),
        };
      });
    return { cells };
  });
}

export function editCells({
  state,
  tab,
  cells,
}: WithState<UpdateCellsInput>): TaskResult<ContentEdit> {
  const model = getSheetModel(createDocFromState(state));
  const entries = cells.flatMap(({ ref, raw }) => {
    const position = parseCellName(ref);
    return position ? { ...position, raw } : [];
  });
  return runInTab(model, tab, tabId => {
    const update = captureUpdate(model.doc, () =>
      setCells(model, tabId, entries),
    );
    const bounds = getBounds(entries);
    return {
      update,
      cursor: bounds ? createRangeCursor(model, tabId, bounds) : undefined,
    };
  });
}

export const readTabsTask = defineWorkerTask(import.meta.url, readTabs);
export const readCellsTask = defineWorkerTask(import.meta.url, readCells);
export const editCellsTask = defineWorkerTask(import.meta.url, editCells);

/** Resolves `tabName`, and returns an unknown tab or a refused edit as an error body. */
function runInTab<Value>(
  model: SheetModel,
  tabName: string | undefined,
  action: (tabId: string) => Value,
): TaskResult<Value> {
  const tab =
    tabName === undefined ? model.listTabs()[0] : model.findTabByName(tabName);
  if (!tab) {
    const tabNames = model
      .listTabs()
      .map(({ name }) => `"${name}"`)
      .join(', ');
    return {
      error: {
        code: 'not_found',
        message: `tab "${tabName}" not found; the tabs are ${tabNames}`,
      },
    };
  }
  try {
    return { value: action(tab.id) };
  } catch (error) {
    if (!(error instanceof SheetEditError)) {
      throw error;
    }
    return {
      error: {
        code: 'validation_failed',
        message: error.limitName
          ? `cells exceed ${error.limitName}: ${error.message}`
          : error.message,
        reason: error.limitName,
      },
    };
  }
}

function getBounds(positions: CellPosition[]): CellRange | null {
  if (positions.length === 0) {
    return null;
  }
  const findExtreme = (pick: (left: number, right: number) => number) =>
    positions.reduce((left, right) => ({
      rowIndex: pick(left.rowIndex, right.rowIndex),
      columnIndex: pick(left.columnIndex, right.columnIndex),
    }));
  return createRange(findExtreme(Math.min), findExtreme(Math.max));
}
