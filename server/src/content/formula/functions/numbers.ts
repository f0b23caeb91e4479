import { convertToNumber } from '../coercion.ts';
import type { Total } from '../cell-store.ts';
import { isMatrix, type Operand, RangeMatrix } from '../matrix.ts';
import { type CellValue, FormulaError } from '../values.ts';

/** Keeps the numbers and throws the first error, which is how aggregates read a range. */
export function selectNumbers(values: CellValue[]): number[] {
  return values.filter((value): value is number => {
    if (value instanceof FormulaError) {
      throw value;
    }
    return typeof value === 'number';
  });
}

/** Text and booleans are skipped in a range, but converted when they are arguments themselves. */
export function collectNumbers(args: Operand[]): number[] {
  return args.flatMap(arg =>
    isMatrix(arg) ? selectNumbers(arg.listValues()) : convertToNumber(arg),
  );
}

/** The sum and count of `collectNumbers(args)`, using each column's cached running totals. */
export function computeTotal(args: Operand[]): Total {
  const total = { sum: 0, count: 0 };
  // An index loop, since iterators are slow without a JIT and every SUM passes through here.
  for (let index = 0; index < args.length; index++) {
    const arg = args[index];
    if (arg instanceof RangeMatrix) {
      arg.tab.addToTotal(total, arg.range);
    } else {
      const numbers = collectNumbers([arg]);
      total.sum += sumNumbers(numbers);
      total.count += numbers.length;
    }
  }
  return total;
}

export function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

export function findMinimum(numbers: number[]): number {
  return numbers.reduce(
    (minimum, number) => Math.min(minimum, number),
    numbers[0] ?? 0,
  );
}

export function findMaximum(numbers: number[]): number {
  return numbers.reduce(
    (maximum, number) => Math.max(maximum, number),
    numbers[0] ?? 0,
  );
}

export function computeAverage({ sum, count }: Total): number {
  if (count === 0) {
    throw new FormulaError('div0', 'There are no numbers to average.');
  }
  return sum / count;
}
