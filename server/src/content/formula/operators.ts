import {
  assertTextLength,
  compareValues,
  convertToNumber,
  convertToText,
  convertToValue,
  RELATIVE_EPSILON,
} from './coercion.ts';
import { hasSeveralValues, mapMatrices, type Operand } from './matrix.ts';
import {
  assertArgument,
  type CellValue,
  FormulaError,
  recoverError,
} from './values.ts';

type Operator = (left: Operand, right: Operand) => CellValue;

/** A sum that only binary rounding keeps from zero is zero, so 0.3-0.1-0.2 is 0. */
function addNumbers(left: number, right: number): number {
  const sum = left + right;
  return Math.abs(sum) < Math.abs(left) * RELATIVE_EPSILON ? 0 : sum;
}

/** Results that are not finite are left to `applyOperator`, which names the error. */
export const ARITHMETIC: Record<
  string,
  ((left: number, right: number) => number) | undefined
> = {
  '+': addNumbers,
  '-': (left, right) => addNumbers(left, -right),
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
};

export const COMPARISONS: Record<string, (order: number) => boolean> = {
  '=': order => order === 0,
  '<>': order => order !== 0,
  '<': order => order < 0,
  '<=': order => order <= 0,
  '>': order => order > 0,
  '>=': order => order >= 0,
};

export function divideNumbers(dividend: number, divisor: number): number {
  assertArgument(divisor !== 0, 'div0');
  return dividend / divisor;
}

export function raiseToPower(base: number, exponent: number): number {
  assertArgument(base !== 0 || exponent >= 0, 'div0');
  return base === 0 && exponent === 0 ? NaN : base ** exponent;
}

export function getOperator(symbol: string): Operator {
  if (symbol === '&') {
    return concatenateTexts;
  }
  const calculate =
    symbol === '/'
      ? divideNumbers
      : symbol === '^'
        ? raiseToPower
        : ARITHMETIC[symbol];
  if (calculate) {
    return (left, right) =>
      calculate(convertToNumber(left), convertToNumber(right));
  }
  const testOrder = COMPARISONS[symbol];
  return (left, right) =>
    testOrder(compareValues(convertToValue(left), convertToValue(right)));
}

/** Applies `operator` once, or to each element when an operand has several values. */
export function applyOperator(
  operator: Operator,
  left: Operand,
  right: Operand,
): Operand {
  try {
    if (hasSeveralValues(left) || hasSeveralValues(right)) {
      return mapMatrices([left, right], values =>
        computeValue(operator, values[0], values[1]),
      );
    }
    return computeValue(operator, left, right);
  } catch (thrown) {
    return recoverError(thrown);
  }
}

function computeValue(
  operator: Operator,
  left: Operand,
  right: Operand,
): CellValue {
  // Returning an error is far cheaper than throwing it through each cell of a chain.
  if (left instanceof FormulaError) {
    return left;
  }
  try {
    const result = operator(left, right);
    return typeof result === 'number' && !Number.isFinite(result)
      ? new FormulaError('num')
      : result;
  } catch (thrown) {
    return recoverError(thrown);
  }
}

function concatenateTexts(left: Operand, right: Operand): string {
  const text = convertToText(left) + convertToText(right);
  assertTextLength(text.length);
  return text;
}
