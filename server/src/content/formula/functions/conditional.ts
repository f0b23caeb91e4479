import {
  convertToMatrix,
  type Matrix,
  type Operand,
  visitOffsets,
} from '../matrix.ts';
import type { CellValue } from '../values.ts';
import { parseCriterion } from './criteria.ts';
import type { FunctionDefinition, FunctionFamily } from './definition.ts';
import {
  computeAverage,
  findMaximum,
  findMinimum,
  selectNumbers,
} from './numbers.ts';

type Kinds = Pick<
  FunctionDefinition,
  'kinds' | 'repeatedKinds' | 'resizesThirdArgument'
>;

const ONE_CONDITION: Kinds = {
  kinds: ['range', 'value', 'range'],
  resizesThirdArgument: true,
};
const SEVERAL_CONDITIONS: Kinds = {
  kinds: ['range'],
  repeatedKinds: ['range', 'value'],
};

export const CONDITIONAL_FUNCTIONS: FunctionFamily = {
  SUMIF: {
    ...ONE_CONDITION,
    parameters: 'range, criterion, [sum_range]',
    description: 'Adds the cells that meet a condition',
    evaluate: (range, criterion, sumRange) =>
      computeMatchingTotal(sumRange ?? range, [range, criterion]).sum,
  },
  AVERAGEIF: {
    ...ONE_CONDITION,
    parameters: 'range, criterion, [average_range]',
    description: 'Averages the cells that meet a condition',
    evaluate: (range, criterion, averageRange) =>
      computeAverage(
        computeMatchingTotal(averageRange ?? range, [range, criterion]),
      ),
  },
  COUNTIF: {
    kinds: ['range'],
    parameters: 'range, criterion',
    description: 'Counts the cells that meet a condition',
    evaluate: (range, criterion) => countMatches([range, criterion]),
  },
  COUNTIFS: {
    repeatedKinds: ['range', 'value'],
    parameters: 'range1, criterion1, …',
    description: 'Counts the rows that meet every condition',
    evaluate: (...conditions) => countMatches(conditions),
  },
  SUMIFS: {
    ...SEVERAL_CONDITIONS,
    parameters: 'sum_range, range1, criterion1, …',
    description: 'Adds the cells that meet every condition',
    resultFormat: 'firstArgument',
    evaluate: (sumRange, ...conditions) =>
      computeMatchingTotal(sumRange, conditions).sum,
  },
  MAXIFS: {
    ...SEVERAL_CONDITIONS,
    parameters: 'max_range, range1, criterion1, …',
    description: 'The largest number that meets every condition',
    resultFormat: 'firstArgument',
    evaluate: (maxRange, ...conditions) =>
      findMaximum(listMatchingNumbers(maxRange, conditions)),
  },
  MINIFS: {
    ...SEVERAL_CONDITIONS,
    parameters: 'min_range, range1, criterion1, …',
    description: 'The smallest number that meets every condition',
    resultFormat: 'firstArgument',
    evaluate: (minRange, ...conditions) =>
      findMinimum(listMatchingNumbers(minRange, conditions)),
  },
};

/** `conditions` alternates ranges and criteria. Visits the values of `source` that meet them all. */
function visitMatches(
  source: Operand,
  conditions: Operand[],
  visit: (value: CellValue, repeatCount: number) => void,
): void {
  const sourceMatrix = convertToMatrix(source);
  const matrices: Matrix[] = conditions
    .filter((_arg, index) => index % 2 === 0)
    .map(convertToMatrix);
  const tests = conditions
    .filter((_arg, index) => index % 2 === 1)
    .map(parseCriterion);
  visitOffsets([sourceMatrix, ...matrices], (row, column, repeatCount) => {
    for (let index = 0; index < tests.length; index++) {
      if (!tests[index](matrices[index].getValue(row, column))) {
        return;
      }
    }
    visit(sourceMatrix.getValue(row, column), repeatCount);
  });
}

function countMatches(conditions: Operand[]): number {
  let count = 0;
  visitMatches(conditions[0], conditions, (_value, repeatCount) => {
    count += repeatCount;
  });
  return count;
}

function computeMatchingTotal(source: Operand, conditions: Operand[]) {
  const total = { sum: 0, count: 0 };
  visitMatches(source, conditions, (value, repeatCount) => {
    for (const number of selectNumbers([value])) {
      total.sum += number * repeatCount;
      total.count += repeatCount;
    }
  });
  return total;
}

function listMatchingNumbers(source: Operand, conditions: Operand[]): number[] {
  const values: CellValue[] = [];
  visitMatches(source, conditions, value => values.push(value));
  return selectNumbers(values);
}
