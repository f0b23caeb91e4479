import {
  convertToBoolean,
  convertToInteger,
  convertToNumber,
} from '../coercion.ts';
import { parseNumberText } from '../input.ts';
import {
  convertToMatrix,
  isMatrix,
  type Operand,
  RangeMatrix,
  visitOffsets,
} from '../matrix.ts';
import { divideNumbers } from '../operators.ts';
import { consumeSteps } from '../step-budget.ts';
import { assertArgument, type CellValue, FormulaError } from '../values.ts';
import type { FunctionDefinition, FunctionFamily } from './definition.ts';
import {
  collectNumbers,
  computeAverage,
  computeTotal,
  findMaximum,
  findMinimum,
  selectNumbers,
  sumNumbers,
} from './numbers.ts';

const NUMBER_LIST: Pick<FunctionDefinition, 'parameters' | 'repeatedKinds'> = {
  parameters: 'number1, [number2], …',
  repeatedKinds: ['range'],
};

/** By SUBTOTAL's function code, from 1. */
const SUBTOTALS: ((values: CellValue[]) => number)[] = [
  values => computeMean(selectNumbers(values)),
  values => values.filter(value => typeof value === 'number').length,
  values => values.length,
  values => findMaximum(selectNumbers(values)),
  values => findMinimum(selectNumbers(values)),
  values => multiplyNumbers(selectNumbers(values)),
  values => Math.sqrt(computeVariance(selectNumbers(values), 'sample')),
  values => Math.sqrt(computeVariance(selectNumbers(values), 'population')),
  values => sumNumbers(selectNumbers(values)),
  values => computeVariance(selectNumbers(values), 'sample'),
  values => computeVariance(selectNumbers(values), 'population'),
];

export const AGGREGATE_FUNCTIONS: FunctionFamily = {
  SUM: {
    ...NUMBER_LIST,
    description: 'Adds numbers',
    resultFormat: 'firstArgument',
    evaluate: (...args) => computeTotal(args).sum,
  },
  AVERAGE: {
    ...NUMBER_LIST,
    description: 'The average of numbers',
    resultFormat: 'firstArgument',
    evaluate: (...args) => computeAverage(computeTotal(args)),
  },
  MIN: {
    ...NUMBER_LIST,
    description: 'The smallest number',
    resultFormat: 'firstArgument',
    evaluate: (...args) => findMinimum(collectNumbers(args)),
  },
  MAX: {
    ...NUMBER_LIST,
    description: 'The largest number',
    resultFormat: 'firstArgument',
    evaluate: (...args) => findMaximum(collectNumbers(args)),
  },
  PRODUCT: {
    ...NUMBER_LIST,
    description: 'Multiplies numbers',
    evaluate: (...args) => multiplyNumbers(collectNumbers(args)),
  },
  STDEV: {
    ...NUMBER_LIST,
    description: 'The standard deviation of a sample',
    evaluate: (...args) =>
      Math.sqrt(computeVariance(collectNumbers(args), 'sample')),
  },
  MEDIAN: {
    ...NUMBER_LIST,
    description: 'The middle number',
    resultFormat: 'firstArgument',
    evaluate: (...args) => {
      const numbers = collectSortedNumbers(args);
      assertArgument(numbers.length > 0, 'num');
      const middleIndex = (numbers.length - 1) / 2;
      return (
        (numbers[Math.floor(middleIndex)] + numbers[Math.ceil(middleIndex)]) / 2
      );
    },
  },
  COUNT: {
    parameters: 'value1, [value2], …',
    description: 'Counts numbers',
    repeatedKinds: ['range'],
    evaluate: (...args) => sumNumbers(args.map(countNumbers)),
  },
  COUNTA: {
    parameters: 'value1, [value2], …',
    description: 'Counts cells that aren’t empty',
    repeatedKinds: ['range'],
    evaluate: (...args) =>
      sumNumbers(
        args.map(arg => (isMatrix(arg) ? arg.listValues().length : 1)),
      ),
  },
  COUNTBLANK: {
    parameters: 'range',
    description: 'Counts empty cells',
    kinds: ['range'],
    evaluate: range => {
      const matrix = convertToMatrix(range);
      return (
        matrix.rowCount * matrix.columnCount -
        matrix.listValues().filter(value => value !== '').length
      );
    },
  },
  LARGE: {
    parameters: 'range, n',
    description: 'The nth largest number',
    kinds: ['range'],
    evaluate: (range, rank) =>
      getNthNumber(collectSortedNumbers([range]).reverse(), rank),
  },
  SMALL: {
    parameters: 'range, n',
    description: 'The nth smallest number',
    kinds: ['range'],
    evaluate: (range, rank) =>
      getNthNumber(collectSortedNumbers([range]), rank),
  },
  RANK: {
    parameters: 'number, range, [ascending]',
    description: 'A number’s rank in a list',
    kinds: ['value', 'range'],
    evaluate: (value, range, ascending = false) => {
      const target = convertToNumber(value);
      const numbers = collectNumbers([range]);
      const isAscending = convertToBoolean(ascending);
      assertArgument(numbers.includes(target), 'na');
      return (
        numbers.filter(number =>
          isAscending ? number < target : number > target,
        ).length + 1
      );
    },
  },
  SUBTOTAL: {
    parameters: 'function_code, range1, [range2], …',
    description: 'A total that skips other subtotals',
    kinds: ['value'],
    repeatedKinds: ['range'],
    evaluate: (functionCode, ...ranges) => {
      // Codes from 101 also skip hidden rows, which Sheaf does not have.
      const code = convertToInteger(functionCode);
      const computeSubtotal = SUBTOTALS[code > 100 ? code - 101 : code - 1];
      assertArgument(
        computeSubtotal !== undefined,
        'value',
        'Use a function code from 1 to 11.',
      );
      return computeSubtotal(ranges.flatMap(listValuesWithoutSubtotals));
    },
  },
  SUMPRODUCT: {
    parameters: 'range1, [range2], …',
    description: 'Multiplies ranges and adds the results',
    repeatedKinds: ['range'],
    evaluate: (...ranges) => {
      const matrices = ranges.map(convertToMatrix);
      let sum = 0;
      visitOffsets(matrices, (row, column, repeatCount) => {
        const factors = selectNumbers(
          matrices.map(matrix => matrix.getValue(row, column)),
        );
        sum +=
          factors.length === matrices.length
            ? multiplyNumbers(factors) * repeatCount
            : 0;
      });
      return sum;
    },
  },
};

function countNumbers(arg: Operand): number {
  if (isMatrix(arg)) {
    return arg.listValues().filter(value => typeof value === 'number').length;
  }
  return arg instanceof FormulaError ||
    (typeof arg === 'string' && !parseNumberText(arg))
    ? 0
    : 1;
}

function multiplyNumbers(numbers: number[]): number {
  return numbers.length === 0
    ? 0
    : numbers.reduce((product, number) => product * number);
}

function computeMean(numbers: number[]): number {
  return computeAverage({ sum: sumNumbers(numbers), count: numbers.length });
}

function computeVariance(
  numbers: number[],
  kind: 'sample' | 'population',
): number {
  const mean = computeMean(numbers);
  return divideNumbers(
    sumNumbers(numbers.map(number => (number - mean) ** 2)),
    kind === 'sample' ? numbers.length - 1 : numbers.length,
  );
}

function collectSortedNumbers(args: Operand[]): number[] {
  return collectNumbers(args).sort((left, right) => left - right);
}

function getNthNumber(numbers: number[], rank: Operand): number {
  const index = Math.ceil(convertToNumber(rank)) - 1;
  assertArgument(index >= 0 && index < numbers.length, 'num');
  return numbers[index];
}

function listValuesWithoutSubtotals(range: Operand): CellValue[] {
  if (!(range instanceof RangeMatrix)) {
    return convertToMatrix(range).listValues();
  }
  const cells = range.listCells();
  consumeSteps(cells.length);
  return cells
    .filter(cell => !cell.formula?.isSubtotal)
    .map(cell => cell.value);
}
