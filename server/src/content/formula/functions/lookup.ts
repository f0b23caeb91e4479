import {
  convertToBoolean,
  convertToInteger,
  convertToValue,
} from '../coercion.ts';
import {
  ArrayMatrix,
  convertToMatrix,
  type Matrix,
  type Operand,
  RangeMatrix,
} from '../matrix.ts';
import { assertArgument } from '../values.ts';
import type { FunctionFamily } from './definition.ts';
import {
  findExactMatch,
  findNearestMatch,
  findSortedMatch,
  type Vector,
} from './search.ts';

const WITH_WILDCARDS = { allowsWildcards: true };
const XLOOKUP_WILDCARD_MODE = 2;

export const LOOKUP_FUNCTIONS: FunctionFamily = {
  VLOOKUP: {
    parameters: 'value, table, column_number, [is_sorted]',
    description: 'Finds a row by its first column',
    kinds: ['value', 'range'],
    evaluate: (value, table, columnNumber, isSorted = true) =>
      lookUpInTable(
        { matrix: convertToMatrix(table), isVertical: true },
        value,
        columnNumber,
        isSorted,
      ),
  },
  HLOOKUP: {
    parameters: 'value, table, row_number, [is_sorted]',
    description: 'Finds a column by its first row',
    kinds: ['value', 'range'],
    evaluate: (value, table, rowNumber, isSorted = true) =>
      lookUpInTable(
        { matrix: convertToMatrix(table), isVertical: false },
        value,
        rowNumber,
        isSorted,
      ),
  },
  XLOOKUP: {
    parameters:
      'value, lookup_range, result_range, [if_not_found], [match_mode], [search_mode]',
    description: 'Finds a value and returns its counterpart',
    kinds: ['value', 'range', 'range', 'branch'],
    evaluate: (
      value,
      lookupRange,
      resultRange,
      fallback = null,
      matchMode = 0,
      searchMode = 1,
    ) => {
      const target = convertToValue(value);
      const vector = createVector(lookupRange, 'value');
      const results = convertToMatrix(resultRange);
      const lengthKey = vector.isVertical ? 'rowCount' : 'columnCount';
      assertArgument(
        results[lengthKey] === vector.matrix[lengthKey],
        'value',
        'The two ranges need to be the same length.',
      );
      const mode = convertToInteger(matchMode);
      assertArgument(mode >= -1 && mode <= XLOOKUP_WILDCARD_MODE, 'value');
      const isReversed = convertToInteger(searchMode) === -1;
      const offset =
        Math.abs(mode) === 1
          ? findNearestMatch(vector, target, mode, isReversed)
          : findExactMatch(vector, target, {
              allowsWildcards: mode === XLOOKUP_WILDCARD_MODE,
              isReversed,
            });
      if (offset < 0) {
        assertArgument(fallback !== null, 'na');
        return fallback;
      }
      return vector.isVertical
        ? sliceMatrix(results, offset + 1, 0)
        : sliceMatrix(results, 0, offset + 1);
    },
  },
  MATCH: {
    parameters: 'value, range, [match_type]',
    description: 'The position of a value in a list',
    kinds: ['value', 'range'],
    evaluate: (value, range, matchType = 1) => {
      const target = convertToValue(value);
      const vector = createVector(range, 'na');
      const sign = Math.sign(convertToInteger(matchType));
      const offset =
        sign === 0
          ? findExactMatch(vector, target, WITH_WILDCARDS)
          : findSortedMatch(vector, target, sign);
      assertArgument(offset >= 0, 'na');
      return offset + 1;
    },
  },
  INDEX: {
    parameters: 'range, row_number, [column_number]',
    description: 'The cell at a row and column of a range',
    kinds: ['range'],
    resultFormat: 'firstArgument',
    evaluate: (range, rowNumber, columnNumber) => {
      const matrix = convertToMatrix(range);
      return columnNumber === undefined && matrix.rowCount === 1
        ? sliceMatrix(matrix, 0, convertToInteger(rowNumber))
        : sliceMatrix(
            matrix,
            convertToInteger(rowNumber),
            convertToInteger(columnNumber ?? 0),
          );
    },
  },
  CHOOSE: {
    parameters: 'number, value1, [value2], …',
    description: 'Picks a value by its position',
    kinds: ['value'],
    repeatedKinds: ['branch'],
    evaluate: (choice, ...values) => {
      const number = convertToInteger(choice);
      assertArgument(
        number >= 1 && number <= values.length,
        'value',
        `Choose a number from 1 to ${values.length}.`,
      );
      return values[number - 1];
    },
  },
  ROW: {
    parameters: '[cell]',
    description: 'A cell’s row number',
    kinds: ['address'],
    evaluate: cell => {
      const { range, rowCount } = requireReference(cell);
      return new ArrayMatrix(
        { rowCount, columnCount: 1 },
        rowOffset => range.startRowIndex + rowOffset + 1,
      );
    },
  },
  COLUMN: {
    parameters: '[cell]',
    description: 'A cell’s column number',
    kinds: ['address'],
    evaluate: cell => {
      const { range, columnCount } = requireReference(cell);
      return new ArrayMatrix(
        { rowCount: 1, columnCount },
        (_rowOffset, columnOffset) => range.startColumnIndex + columnOffset + 1,
      );
    },
  },
  ROWS: {
    parameters: 'range',
    description: 'The number of rows in a range',
    kinds: ['address'],
    evaluate: range => convertToMatrix(range).rowCount,
  },
  COLUMNS: {
    parameters: 'range',
    description: 'The number of columns in a range',
    kinds: ['address'],
    evaluate: range => convertToMatrix(range).columnCount,
  },
};

function lookUpInTable(
  vector: Vector,
  value: Operand,
  lineNumber: Operand,
  isSorted: Operand,
): Operand {
  const { matrix, isVertical } = vector;
  const target = convertToValue(value);
  const lineOffset = convertToInteger(lineNumber) - 1;
  assertArgument(
    lineOffset >= 0,
    'value',
    'Rows and columns are counted from 1.',
  );
  assertArgument(
    lineOffset < (isVertical ? matrix.columnCount : matrix.rowCount),
    'ref',
  );
  const offset = convertToBoolean(isSorted)
    ? findSortedMatch(vector, target, 1)
    : findExactMatch(vector, target, WITH_WILDCARDS);
  assertArgument(offset >= 0, 'na');
  return isVertical
    ? matrix.getValue(offset, lineOffset)
    : matrix.getValue(lineOffset, offset);
}

function createVector(range: Operand, errorCode: 'na' | 'value'): Vector {
  const matrix = convertToMatrix(range);
  assertArgument(
    matrix.rowCount === 1 || matrix.columnCount === 1,
    errorCode,
    'Look in a single row or column.',
  );
  return { matrix, isVertical: matrix.columnCount === 1 };
}

/** The numbers count from 1, and 0 selects every row or column. */
function sliceMatrix(
  matrix: Matrix,
  rowNumber: number,
  columnNumber: number,
): Matrix {
  assertArgument(
    rowNumber >= 0 && columnNumber >= 0,
    'value',
    'Rows and columns are counted from 1.',
  );
  assertArgument(
    rowNumber <= matrix.rowCount && columnNumber <= matrix.columnCount,
    'ref',
  );
  return matrix.slice(
    Math.max(0, rowNumber - 1),
    Math.max(0, columnNumber - 1),
    {
      rowCount: rowNumber === 0 ? matrix.rowCount : 1,
      columnCount: columnNumber === 0 ? matrix.columnCount : 1,
    },
  );
}

function requireReference(operand: Operand): RangeMatrix {
  const matrix = convertToMatrix(operand);
  assertArgument(
    matrix instanceof RangeMatrix,
    'value',
    'This function needs a cell, such as A1.',
  );
  return matrix;
}
