import type * as Y from 'yjs';
import {
  type CellRange,
  comparePositions,
  type GridSize,
  listRangeRows,
  WHOLE_GRID,
} from '../formula/address.ts';
import { FormulaEngine, getCellAddress } from '../formula/engine.ts';
import { sumNumbers } from '../formula/functions/numbers.ts';
import { decodeCellInput, readCellContent } from './cell-content.ts';
import { formatValue } from './number-formats.ts';
import {
  createSheetCell,
  getDisplayFormat,
  type SheetCell,
} from './sheet-cell.ts';
import {
  type CellAddress,
  getSheetModel,
  type SheetModel,
} from './sheet-model.ts';

export interface SheetChange {
  /** Tabs, rows, columns or column widths changed; `cells` may then be incomplete. */
  isStructural: boolean;
  /** The cells whose text, format or value changed. */
  cells: CellAddress[];
}

interface RangeSummary {
  sum: string;
  average: string;
  numberCount: number;
}

const sheets = new WeakMap<Y.Doc, CalculatedSheet>();

/** Calculates the sheet on the first call; the result then follows every update of `doc`. */
export function getCalculatedSheet(doc: Y.Doc): CalculatedSheet {
  const sheet = sheets.get(doc) ?? new CalculatedSheet(getSheetModel(doc));
  sheets.set(doc, sheet);
  return sheet;
}

export class CalculatedSheet {
  readonly model: SheetModel;
  /** Increases with each change. */
  version = 0;

  private engine: FormulaEngine;
  private readonly cachedCells = new Map<string, SheetCell>();
  private readonly listeners = new Set<(change: SheetChange) => void>();

  constructor(model: SheetModel) {
    this.model = model;
    this.engine = createEngine(model);
    model.doc.on('afterTransaction', transaction =>
      this.applyTransaction(transaction),
    );
  }

  /** Returns the function that unsubscribes. */
  subscribe(listener: (change: SheetChange) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Returns the same object until the cell or the structure changes. */
  getCell(address: CellAddress): SheetCell {
    const cacheKey = getCacheKey(address);
    let cell = this.cachedCells.get(cacheKey);
    if (!cell) {
      cell = createSheetCell(
        readCellContent(this.model, address.tabId, address),
        this.engine.getValue(address),
      );
      this.cachedCells.set(cacheKey, cell);
    }
    return cell;
  }

  /** Every cell of `range`, blank ones too, row by row. */
  readRange(tabId: string, range: CellRange): SheetCell[][] {
    return listRangeRows(range).map(row =>
      row.map(position => this.getCell({ ...position, tabId })),
    );
  }

  /** The addresses of the filled cells, row by row. */
  listFilledCells(tabId: string, range = WHOLE_GRID): CellAddress[] {
    return this.engine
      .listCells(tabId, range)
      .map(getCellAddress)
      .sort(comparePositions);
  }

  /** The size, from A1, that contains every filled cell. */
  getUsedSize(tabId: string): GridSize {
    return this.engine.getUsedSize(tabId);
  }

  /** The sum and average in the format of the first number; null when the range has no number. */
  summarizeRange(tabId: string, range: CellRange): RangeSummary | null {
    const cells = this.engine
      .listCells(tabId, range)
      .filter(cell => typeof cell.value === 'number');
    if (cells.length === 0) {
      return null;
    }
    const sum = sumNumbers(cells.map(cell => Number(cell.value)));
    const numberFormat = getDisplayFormat(
      this.getCell(getCellAddress(cells[0])),
    );
    return {
      sum: formatSummaryValue(sum, numberFormat),
      average: formatSummaryValue(sum / cells.length, numberFormat),
      numberCount: cells.length,
    };
  }

  private applyTransaction(transaction: Y.Transaction): void {
    const { model } = this;
    const changedKeys: Map<unknown, Set<string | null>> = transaction.changed;
    if (model.structureMaps.some(map => changedKeys.has(map))) {
      this.engine = createEngine(model);
      this.cachedCells.clear();
      this.emitChange({ isStructural: true, cells: [] });
      return;
    }
    const cells = new Map<string, CellAddress>();
    for (const map of model.cellMaps) {
      for (const key of changedKeys.get(map) ?? []) {
        const address = key === null ? null : model.findCell(key);
        if (key !== null && address) {
          cells.set(getCacheKey(address), address);
          if (map === model.cells) {
            loadCell(this.engine, model, address, map.get(key));
          }
        }
      }
    }
    const isStructural = changedKeys.has(model.columnWidths);
    if (cells.size === 0 && !isStructural) {
      return;
    }
    for (const address of this.engine.recalculate().map(getCellAddress)) {
      cells.set(getCacheKey(address), address);
    }
    cells.forEach((_address, cacheKey) => this.cachedCells.delete(cacheKey));
    this.emitChange({ isStructural, cells: [...cells.values()] });
  }

  private emitChange(change: SheetChange): void {
    this.version++;
    this.listeners.forEach(listener => listener(change));
  }
}

function createEngine(model: SheetModel): FormulaEngine {
  const engine = new FormulaEngine(model.listTabs());
  model.cells.forEach((stored, key) => {
    const address = model.findCell(key);
    if (address) {
      loadCell(engine, model, address, stored);
    }
  });
  engine.recalculate();
  return engine;
}

function loadCell(
  engine: FormulaEngine,
  model: SheetModel,
  address: CellAddress,
  stored: unknown,
): void {
  const { raw, importedValue } = decodeCellInput(model, address.tabId, stored);
  if (importedValue === undefined) {
    engine.setRaw(address, raw);
  } else {
    engine.setValue(address, importedValue);
  }
}

function getCacheKey({ tabId, rowIndex, columnIndex }: CellAddress): string {
  return `${tabId}:${rowIndex}:${columnIndex}`;
}

/** Plain numbers get digit grouping and keep their decimals, which `#,##0` would round away. */
function formatSummaryValue(
  value: number,
  numberFormat: string | null,
): string {
  const isPlain = numberFormat === null || numberFormat === '#,##0';
  return isPlain
    ? formatValue(value, '#,##0.####').replace(/\.$/, '')
    : formatValue(value, numberFormat);
}
