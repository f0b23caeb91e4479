import * as Y from 'yjs';
import {
  type CellRange,
  containsPosition,
  countRangeCells,
  listRangeRows,
} from '../formula/address.ts';
import type { CellAddress, TabInfo } from '../formula/engine.ts';
import { MAX_FILLED_CELL_COUNT } from '../limits.ts';
import { Axis, type AxisName } from './axis.ts';
import { assertWithinLimit, SheetEditError } from './sheet-edit-error.ts';
import { FIRST_TAB_ID, readTabs } from './stored-tabs.ts';

export type { CellAddress, TabInfo };
export { FIRST_TAB_ID };

/** A range by the ids of its corners, which follows inserted and deleted rows and columns. */
export interface RangeReference {
  tabId: string;
  startRowId: string;
  startColumnId: string;
  endRowId: string;
  endColumnId: string;
}

/** Below this many cells, looking up each key is cheaper than scanning a map. */
const MAX_LOOKUP_CELL_COUNT = 2000;

const models = new WeakMap<Y.Doc, SheetModel>();

export function getSheetModel(doc: Y.Doc): SheetModel {
  const model = models.get(doc) ?? new SheetModel(doc);
  models.set(doc, model);
  return model;
}

/**
 * The stored form of a sheet, and the conversion between its ids and indexes. The maps are flat,
 * so that concurrent edits never race to create a container. Any client can write any value into
 * them, hence `unknown`.
 */
export class SheetModel {
  readonly doc: Y.Doc;
  /** These three are keyed by `tabId:rowId:columnId`. */
  readonly cells: Y.Map<unknown>;
  readonly boldCells: Y.Map<unknown>;
  readonly numberFormats: Y.Map<unknown>;
  /** `tabId:row:rowId` or `tabId:column:columnId` to true (inserted) or false (deleted). */
  readonly lines: Y.Map<unknown>;
  /** Keyed by `tabId:columnId`. */
  readonly columnWidths: Y.Map<unknown>;
  /** Tab id to `{ name, order }`. */
  readonly tabs: Y.Map<unknown>;
  readonly deletedTabs: Y.Map<unknown>;
  readonly cellMaps: Y.Map<unknown>[];
  readonly structureMaps: Y.Map<unknown>[];

  private structure: {
    tabs: TabInfo[];
    axes: Map<string, Record<AxisName, Axis>>;
  } | null = null;
  /** At least the number of filled cells. Counting them is linear, so it is done only near the limit. */
  private filledCellBound = Infinity;

  constructor(doc: Y.Doc) {
    this.doc = doc;
    this.cells = doc.getMap('cells');
    this.boldCells = doc.getMap('bold');
    this.numberFormats = doc.getMap('formats');
    this.lines = doc.getMap('lines');
    this.columnWidths = doc.getMap('widths');
    this.tabs = doc.getMap('tabs');
    this.deletedTabs = doc.getMap('deletedTabs');
    this.cellMaps = [this.cells, this.boldCells, this.numberFormats];
    this.structureMaps = [this.lines, this.tabs, this.deletedTabs];
    for (const map of this.structureMaps) {
      map.observe(() => {
        this.structure = null;
      });
    }
    this.cells.observe(event => {
      this.filledCellBound += event.keysChanged.size;
    });
  }

  /** Runs `mutate` as one local, undoable transaction. */
  edit(mutate: () => void): void {
    this.doc.transact(mutate, this);
  }

  /** As `edit`, for a change of tabs or lines. Observers run too late for an enclosing transaction. */
  editStructure(mutate: () => void): void {
    this.edit(() => {
      mutate();
      this.structure = null;
    });
  }

  /** Undoes the edits made through this model, one step for each, and no remote ones. */
  createUndoManager(): Y.UndoManager {
    return new Y.UndoManager(
      [...this.cellMaps, ...this.structureMaps, this.columnWidths],
      { trackedOrigins: new Set([this]), captureTimeout: 0 },
    );
  }

  /** Call before filling `addedCount` empty cells. Throws if they do not fit. */
  reserveCells(addedCount: number): void {
    if (addedCount <= 0) {
      return;
    }
    if (this.filledCellBound + addedCount > MAX_FILLED_CELL_COUNT) {
      this.filledCellBound = this.cells.size;
    }
    assertWithinLimit(
      this.filledCellBound + addedCount <= MAX_FILLED_CELL_COUNT,
      'MAX_FILLED_CELL_COUNT',
    );
    this.filledCellBound += addedCount;
  }

  /** Never empty, and the names are unique. The array is the same until the structure changes. */
  listTabs(): TabInfo[] {
    return this.getStructure().tabs;
  }

  findTab(tabId: string): TabInfo | undefined {
    return this.listTabs().find(tab => tab.id === tabId);
  }

  findTabByName(name: string): TabInfo | undefined {
    return this.listTabs().find(
      tab => tab.name.toLowerCase() === name.toLowerCase(),
    );
  }

  assertTabExists(tabId: string): void {
    if (!this.findTab(tabId)) {
      throw new SheetEditError('This tab was deleted.');
    }
  }

  getAxis(tabId: string, axisName: AxisName): Axis {
    return (
      this.getStructure().axes.get(tabId)?.[axisName] ?? new Axis(axisName, [])
    );
  }

  /** A cell's stable identity, which anchors comments and search results. */
  getCellKey({ tabId, rowIndex, columnIndex }: CellAddress): string {
    return `${tabId}:${this.getAxis(tabId, 'row').getId(rowIndex)}:${this.getAxis(tabId, 'column').getId(columnIndex)}`;
  }

  /** Null when the key is malformed or its row, column or tab was deleted. */
  findCell(key: string): CellAddress | null {
    // Opening a sheet reads every key, and without a JIT `split` is slower than these slices.
    const rowStart = key.indexOf(':') + 1;
    const columnStart = key.indexOf(':', rowStart) + 1;
    const tabId = key.slice(0, rowStart - 1);
    const axes = this.getStructure().axes.get(tabId);
    if (!axes || columnStart === 0) {
      return null;
    }
    const rowIndex = axes.row.findIndex(key.slice(rowStart, columnStart - 1));
    const columnIndex = axes.column.findIndex(key.slice(columnStart));
    return rowIndex === null || columnIndex === null
      ? null
      : { tabId, rowIndex, columnIndex };
  }

  /** The keys that `map`, one of `cellMaps`, holds within `range`. */
  listKeys(map: Y.Map<unknown>, tabId: string, range: CellRange): string[] {
    if (countRangeCells(range) <= MAX_LOOKUP_CELL_COUNT) {
      return listRangeRows(range)
        .flat()
        .map(position => this.getCellKey({ ...position, tabId }))
        .filter(key => map.has(key));
    }
    return [...map.keys()].filter(key => {
      const address = this.findCell(key);
      return address?.tabId === tabId && containsPosition(range, address);
    });
  }

  /** The cells of `range` that have text or a format. */
  listUsedCells(tabId: string, range: CellRange): CellAddress[] {
    const keys = new Set(
      this.cellMaps.flatMap(map => this.listKeys(map, tabId, range)),
    );
    return [...keys].flatMap(key => this.findCell(key) ?? []);
  }

  /** `listUsedCells` for every tab, in one pass. */
  listAllUsedCells(): CellAddress[] {
    const keys = new Set(this.cellMaps.flatMap(map => [...map.keys()]));
    return [...keys].flatMap(key => this.findCell(key) ?? []);
  }

  createRangeReference(tabId: string, range: CellRange): RangeReference {
    const rows = this.getAxis(tabId, 'row');
    const columns = this.getAxis(tabId, 'column');
    return {
      tabId,
      startRowId: rows.getId(range.startRowIndex),
      startColumnId: columns.getId(range.startColumnIndex),
      endRowId: rows.getId(range.endRowIndex),
      endColumnId: columns.getId(range.endColumnIndex),
    };
  }

  /** Null when the tab, or every row or column of the range, was deleted. */
  findRange(reference: RangeReference): CellRange | null {
    const axes = this.getStructure().axes.get(reference.tabId);
    const rowSpan = axes?.row.findSpan(
      reference.startRowId,
      reference.endRowId,
    );
    const columnSpan = axes?.column.findSpan(
      reference.startColumnId,
      reference.endColumnId,
    );
    if (!rowSpan || !columnSpan) {
      return null;
    }
    return {
      startRowIndex: Math.min(...rowSpan),
      startColumnIndex: Math.min(...columnSpan),
      endRowIndex: Math.max(...rowSpan),
      endColumnIndex: Math.max(...columnSpan),
    };
  }

  private getStructure() {
    if (!this.structure) {
      const tabs = readTabs(this.tabs, this.deletedTabs);
      const axes = new Map(
        tabs.map(({ id }) => [
          id,
          {
            row: this.readAxis(id, 'row'),
            column: this.readAxis(id, 'column'),
          },
        ]),
      );
      this.structure = { tabs, axes };
    }
    return this.structure;
  }

  private readAxis(tabId: string, axisName: AxisName): Axis {
    const prefix = getLineKey(tabId, axisName, '');
    const storedLines: [string, boolean][] = [];
    this.lines.forEach((isPresent, key) => {
      if (key.startsWith(prefix) && typeof isPresent === 'boolean') {
        storedLines.push([key.slice(prefix.length), isPresent]);
      }
    });
    return new Axis(axisName, storedLines);
  }
}

export function getLineKey(
  tabId: string,
  axisName: AxisName,
  lineId: string,
): string {
  return `${tabId}:${axisName}:${lineId}`;
}
