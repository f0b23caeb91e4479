import type { CellRange, GridSize } from './address.ts';
import { type CellValue, FormulaError } from './values.ts';

export interface TabRange {
  tab: Tab;
  range: CellRange;
}

/** Shared by the cells of a column whose formulas differ only in relative row numbers. */
export interface CompiledFormula {
  evaluate: (rowIndex: number) => CellValue;
  /** What the formula reads when it is in row `rowIndex`. */
  precedents: ((rowIndex: number) => TabRange)[];
  isVolatile: boolean;
  isSubtotal: boolean;
}

/** A cell, or a block of rows in a column's range tree. */
export interface GraphNode {
  readonly column: Column;
  /** The index in the column's range tree, a binary heap whose leaves are the rows. */
  readonly treeIndex: number;
  readonly dependents: GraphNode[];
  /** The remaining fields are the working state of one topological sort. */
  successors: GraphNode[];
  pendingCount: number;
  isDirty: boolean;
}

export interface Cell extends GraphNode {
  readonly rowIndex: number;
  value: CellValue;
  formula: CompiledFormula | null;
}

export interface Total {
  sum: number;
  count: number;
}

export const TREE_LEAF_COUNT = 2 ** 20;

const MIN_CACHED_ROW_COUNT = 32;

/** Text matches without regard to letter case. */
export function getLookupKey(value: CellValue): CellValue {
  return typeof value === 'string' ? value.toLowerCase() : value;
}

export class Column {
  readonly tab: Tab;
  readonly index: number;
  /** Sparse. A blank cell is present when a formula refers to it. */
  readonly cells: (Cell | undefined)[] = [];
  readonly blocks = new Map<number, GraphNode>();
  /** Every row from this index on is blank. */
  rowCount = 0;

  // Running totals from `totalsStartIndex`; entry n covers n rows. Entries past `totalsEndIndex` are stale.
  private readonly runningSums = [0];
  private readonly runningCounts = [0];
  private totalsStartIndex = 0;
  private totalsEndIndex = 0;

  private readonly rowIndexesByKey = new Map<CellValue, number[]>();
  private indexedRowCount = 0;

  constructor(tab: Tab, index: number) {
    this.tab = tab;
    this.index = index;
  }

  getCell(rowIndex: number): Cell {
    return (this.cells[rowIndex] ??= this.createCell(rowIndex));
  }

  getValue(rowIndex: number): CellValue {
    return this.cells[rowIndex]?.value ?? null;
  }

  setValue(cell: Cell, value: CellValue): void {
    const { rowIndex } = cell;
    cell.value = value;
    if (rowIndex < this.totalsEndIndex && rowIndex >= this.totalsStartIndex) {
      this.totalsEndIndex = rowIndex;
    }
    if (rowIndex < this.indexedRowCount) {
      this.rowIndexesByKey.clear();
      this.indexedRowCount = 0;
    }
  }

  /** Call after the cell in `rowIndex` was filled or cleared. */
  updateRowCount(rowIndex: number): void {
    let rowCount = Math.max(this.rowCount, rowIndex + 1);
    while (rowCount > 0 && !isFilled(this.cells[rowCount - 1])) {
      rowCount--;
    }
    this.rowCount = rowCount;
  }

  /** Adds the numbers of the rows to `total`. Throws the first error among them. */
  addToTotal(total: Total, startRowIndex: number, endRowIndex: number): void {
    const endIndex = Math.min(endRowIndex + 1, this.rowCount);
    if (endIndex - startRowIndex >= MIN_CACHED_ROW_COUNT) {
      this.extendRunningTotals(startRowIndex, endIndex);
      total.sum += this.runningSums[endIndex - startRowIndex];
      total.count += this.runningCounts[endIndex - startRowIndex];
      return;
    }
    let sum = 0;
    for (let rowIndex = startRowIndex; rowIndex < endIndex; rowIndex++) {
      const value = this.cells[rowIndex]?.value;
      if (typeof value === 'number') {
        sum += value;
        total.count++;
      } else if (value instanceof FormulaError) {
        throw value;
      }
    }
    total.sum += sum;
  }

  /** The first of the rows that holds `value`, or -1. */
  findRowIndex(
    value: CellValue,
    startRowIndex: number,
    endRowIndex: number,
  ): number {
    const endIndex = Math.min(endRowIndex + 1, this.rowCount);
    for (; this.indexedRowCount < endIndex; this.indexedRowCount++) {
      const key = getLookupKey(this.getValue(this.indexedRowCount));
      const rowIndexes = this.rowIndexesByKey.get(key);
      if (rowIndexes) {
        rowIndexes.push(this.indexedRowCount);
      } else if (key !== null) {
        this.rowIndexesByKey.set(key, [this.indexedRowCount]);
      }
    }
    return (
      this.rowIndexesByKey
        .get(getLookupKey(value))
        ?.find(
          rowIndex => rowIndex >= startRowIndex && rowIndex <= endRowIndex,
        ) ?? -1
    );
  }

  private extendRunningTotals(startIndex: number, endIndex: number): void {
    const { runningSums, runningCounts } = this;
    if (startIndex !== this.totalsStartIndex) {
      this.totalsStartIndex = startIndex;
      this.totalsEndIndex = startIndex;
    }
    for (; this.totalsEndIndex < endIndex; this.totalsEndIndex++) {
      const value = this.cells[this.totalsEndIndex]?.value;
      const offset = this.totalsEndIndex - startIndex;
      const isNumber = typeof value === 'number';
      if (!isNumber && value instanceof FormulaError) {
        throw value;
      }
      runningSums[offset + 1] = runningSums[offset] + (isNumber ? value : 0);
      runningCounts[offset + 1] = runningCounts[offset] + (isNumber ? 1 : 0);
    }
  }

  private createCell(rowIndex: number): Cell {
    const dependents: GraphNode[] = [];
    return {
      column: this,
      treeIndex: TREE_LEAF_COUNT + rowIndex,
      dependents,
      successors: dependents,
      pendingCount: 0,
      isDirty: false,
      rowIndex,
      value: null,
      formula: null,
    };
  }
}

function isFilled(cell: Cell | undefined): boolean {
  return cell !== undefined && (cell.value !== null || cell.formula !== null);
}

export class Tab {
  readonly id: string;
  readonly name: string;
  /** Sparse. */
  readonly columns: (Column | undefined)[] = [];
  /** The ranges too wide for an edge from each column, by the cell that reads them. */
  readonly wideRanges = new Map<Cell, CellRange[]>();

  constructor(id: string, name: string) {
    this.id = id;
    this.name = name;
  }

  getColumn(columnIndex: number): Column {
    return (this.columns[columnIndex] ??= new Column(this, columnIndex));
  }

  addToTotal(total: Total, range: CellRange): void {
    for (
      let index = range.startColumnIndex;
      index <= range.endColumnIndex && index < this.columns.length;
      index++
    ) {
      this.columns[index]?.addToTotal(
        total,
        range.startRowIndex,
        range.endRowIndex,
      );
    }
  }

  /** The columns of `range` that hold something. */
  listColumns(range: CellRange): Column[] {
    const columns: Column[] = [];
    const endIndex = Math.min(range.endColumnIndex + 1, this.columns.length);
    for (let index = range.startColumnIndex; index < endIndex; index++) {
      const column = this.columns[index];
      if (column && column.rowCount > range.startRowIndex) {
        columns.push(column);
      }
    }
    return columns;
  }

  /** The size, measured from the start of `range`, beyond which its columns are blank. */
  getUsedSize(range: CellRange): GridSize {
    const size = { rowCount: 0, columnCount: 0 };
    for (const column of this.listColumns(range)) {
      size.rowCount = Math.max(
        size.rowCount,
        column.rowCount - range.startRowIndex,
      );
      size.columnCount = column.index - range.startColumnIndex + 1;
    }
    return size;
  }
}
