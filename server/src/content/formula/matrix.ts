import { type CellRange, createRangeOfSize, type GridSize } from './address.ts';
import type { Cell, Tab } from './cell-store.ts';
import { consumeSteps, TOO_LARGE_ERROR } from './step-budget.ts';
import { assertArgument, type CellValue, FormulaError } from './values.ts';

export type Matrix = RangeMatrix | ArrayMatrix;

export type Operand = CellValue | Matrix;

const MAX_ARRAY_LENGTH = 2 ** 21;

/*
 * A range such as A:A is mostly blank. A matrix therefore has a "distinct size": every row past it
 * repeats the last distinct row, and likewise every column. Loops cover only the distinct part.
 */

/** A view of a tab's cells. */
export class RangeMatrix implements GridSize {
  readonly tab: Tab;
  readonly range: CellRange;
  readonly rowCount: number;
  readonly columnCount: number;

  constructor(tab: Tab, range: CellRange) {
    this.tab = tab;
    this.range = range;
    this.rowCount = range.endRowIndex - range.startRowIndex + 1;
    this.columnCount = range.endColumnIndex - range.startColumnIndex + 1;
  }

  getValue(rowOffset: number, columnOffset: number): CellValue {
    const column = this.tab.columns[this.range.startColumnIndex + columnOffset];
    return column?.cells[this.range.startRowIndex + rowOffset]?.value ?? null;
  }

  getDistinctSize(): GridSize {
    const usedSize = this.tab.getUsedSize(this.range);
    return {
      rowCount: Math.min(this.rowCount, usedSize.rowCount + 1),
      columnCount: Math.min(this.columnCount, usedSize.columnCount + 1),
    };
  }

  slice(rowOffset: number, columnOffset: number, size: GridSize): Matrix {
    const start = {
      rowIndex: this.range.startRowIndex + rowOffset,
      columnIndex: this.range.startColumnIndex + columnOffset,
    };
    return new RangeMatrix(this.tab, createRangeOfSize(start, size));
  }

  /** The cells that are not blank, column by column. */
  listCells(): Cell[] {
    const cells: Cell[] = [];
    for (const column of this.tab.listColumns(this.range)) {
      const endIndex = Math.min(this.range.endRowIndex + 1, column.rowCount);
      for (
        let rowIndex = this.range.startRowIndex;
        rowIndex < endIndex;
        rowIndex++
      ) {
        const cell = column.cells[rowIndex];
        if (cell && cell.value !== null) {
          cells.push(cell);
        }
      }
    }
    return cells;
  }

  /** The values that are not blank. */
  listValues(): CellValue[] {
    for (const column of this.tab.listColumns(this.range)) {
      consumeSteps(Math.min(this.rowCount, column.rowCount));
    }
    return this.listCells().map(cell => cell.value);
  }
}

/** An array constant or an intermediate result. */
export class ArrayMatrix implements GridSize {
  readonly rowCount: number;
  readonly columnCount: number;
  private readonly distinctSize: GridSize;
  private readonly values: CellValue[] = [];

  constructor(
    size: GridSize,
    computeValue: (rowOffset: number, columnOffset: number) => CellValue,
    distinctSize = size,
  ) {
    this.rowCount = size.rowCount;
    this.columnCount = size.columnCount;
    this.distinctSize = distinctSize;
    visitDistinctOffsets(size, distinctSize, (rowOffset, columnOffset) =>
      this.values.push(computeValue(rowOffset, columnOffset)),
    );
  }

  getValue(rowOffset: number, columnOffset: number): CellValue {
    const { rowCount, columnCount } = this.distinctSize;
    return this.values[
      Math.min(rowOffset, rowCount - 1) * columnCount +
        Math.min(columnOffset, columnCount - 1)
    ];
  }

  getDistinctSize(): GridSize {
    return this.distinctSize;
  }

  slice(rowOffset: number, columnOffset: number, size: GridSize): Matrix {
    return new ArrayMatrix(
      size,
      (row, column) => this.getValue(rowOffset + row, columnOffset + column),
      {
        rowCount: Math.min(size.rowCount, this.distinctSize.rowCount),
        columnCount: Math.min(size.columnCount, this.distinctSize.columnCount),
      },
    );
  }

  /** The values that are not blank. */
  listValues(): CellValue[] {
    const values: CellValue[] = [];
    visitOffsets([this], (rowOffset, columnOffset, repeatCount) => {
      const value = this.getValue(rowOffset, columnOffset);
      if (value !== null) {
        assertArrayLength(values.length + repeatCount);
        consumeSteps(repeatCount);
        for (let index = 0; index < repeatCount; index++) {
          values.push(value);
        }
      }
    });
    return values;
  }
}

const SINGLE_CELL: GridSize = { rowCount: 1, columnCount: 1 };

export function isMatrix(operand: Operand): operand is Matrix {
  return (
    typeof operand === 'object' &&
    operand !== null &&
    !(operand instanceof FormulaError)
  );
}

export function hasSeveralValues(operand: Operand): boolean {
  return isMatrix(operand) && operand.rowCount * operand.columnCount > 1;
}

export function convertToMatrix(operand: Operand): Matrix {
  if (operand instanceof FormulaError) {
    throw operand;
  }
  return isMatrix(operand)
    ? operand
    : new ArrayMatrix(SINGLE_CELL, () => operand);
}

export function getSingleValue(operand: Operand): CellValue {
  if (!isMatrix(operand)) {
    return operand;
  }
  return hasSeveralValues(operand)
    ? new FormulaError(
        'value',
        'This formula gives several values where only one fits.',
      )
    : operand.getValue(0, 0);
}

type OffsetVisitor = (
  rowOffset: number,
  columnOffset: number,
  repeatCount: number,
) => void;

/** Visits the offsets of equally sized matrices row by row; `repeatCount` cells have the same values. */
export function visitOffsets(matrices: Matrix[], visit: OffsetVisitor): void {
  const [{ rowCount, columnCount }] = matrices;
  assertArgument(
    matrices.every(
      matrix =>
        matrix.rowCount === rowCount && matrix.columnCount === columnCount,
    ),
    'value',
    'The ranges in this formula need to be the same size.',
  );
  visitDistinctOffsets(
    matrices[0],
    getLargestSize(matrices.map(matrix => matrix.getDistinctSize())),
    visit,
  );
}

/** Applies `compute` to each set of corresponding values. A single row or column is repeated. */
export function mapMatrices(
  operands: Operand[],
  compute: (values: CellValue[]) => CellValue,
): Matrix {
  const matrices = operands.filter(isMatrix);
  const size = getLargestSize(matrices);
  const distinctSizes = matrices.map(matrix => {
    const distinctSize = matrix.getDistinctSize();
    // A matrix that ends early is followed by #N/A, which is one more distinct row or column.
    const countDistinct = (key: keyof GridSize) =>
      matrix[key] > 1 && matrix[key] < size[key]
        ? matrix[key] + 1
        : distinctSize[key];
    return {
      rowCount: countDistinct('rowCount'),
      columnCount: countDistinct('columnCount'),
    };
  });
  return new ArrayMatrix(
    size,
    (rowOffset, columnOffset) =>
      compute(
        operands.map(operand =>
          getRepeatedValue(operand, rowOffset, columnOffset),
        ),
      ),
    getLargestSize(distinctSizes),
  );
}

function getRepeatedValue(
  operand: Operand,
  rowOffset: number,
  columnOffset: number,
): CellValue {
  if (!isMatrix(operand)) {
    return operand;
  }
  const row = operand.rowCount === 1 ? 0 : rowOffset;
  const column = operand.columnCount === 1 ? 0 : columnOffset;
  return row < operand.rowCount && column < operand.columnCount
    ? operand.getValue(row, column)
    : new FormulaError('na');
}

function visitDistinctOffsets(
  size: GridSize,
  distinctSize: GridSize,
  visit: OffsetVisitor,
): void {
  const { rowCount, columnCount } = distinctSize;
  assertArrayLength(rowCount * columnCount);
  consumeSteps(rowCount * columnCount);
  for (let row = 0; row < rowCount; row++) {
    const rowRepeatCount = row === rowCount - 1 ? size.rowCount - row : 1;
    for (let column = 0; column < columnCount; column++) {
      visit(
        row,
        column,
        rowRepeatCount *
          (column === columnCount - 1 ? size.columnCount - column : 1),
      );
    }
  }
}

function getLargestSize(sizes: GridSize[]): GridSize {
  return {
    rowCount: Math.max(...sizes.map(size => size.rowCount)),
    columnCount: Math.max(...sizes.map(size => size.columnCount)),
  };
}

function assertArrayLength(length: number): void {
  if (length > MAX_ARRAY_LENGTH) {
    throw TOO_LARGE_ERROR;
  }
}
