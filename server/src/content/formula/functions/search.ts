import { getLookupKey } from '../cell-store.ts';
import { compareValues } from '../coercion.ts';
import { type Matrix, RangeMatrix } from '../matrix.ts';
import { consumeSteps } from '../step-budget.ts';
import type { CellValue, PlainValue } from '../values.ts';
import { createWildcardTest, hasWildcards } from './wildcards.ts';

/** The first column or the first row of a matrix. The searches return an offset in it, or -1. */
export interface Vector {
  matrix: Matrix;
  isVertical: boolean;
}

interface SearchOptions {
  allowsWildcards: boolean;
  isReversed?: boolean;
}

export function findExactMatch(
  vector: Vector,
  target: PlainValue,
  { allowsWildcards, isReversed }: SearchOptions,
): number {
  if (target === null) {
    return -1;
  }
  if (allowsWildcards && typeof target === 'string' && hasWildcards(target)) {
    const matchesText = createWildcardTest(target);
    return findOffset(
      vector,
      value => typeof value === 'string' && matchesText(value),
      isReversed,
    );
  }
  const { matrix, isVertical } = vector;
  if (matrix instanceof RangeMatrix && isVertical && !isReversed) {
    const { startRowIndex, endRowIndex, startColumnIndex } = matrix.range;
    const rowIndex = matrix.tab
      .getColumn(startColumnIndex)
      .findRowIndex(target, startRowIndex, endRowIndex);
    return rowIndex < 0 ? -1 : rowIndex - startRowIndex;
  }
  const key = getLookupKey(target);
  return findOffset(vector, value => getLookupKey(value) === key, isReversed);
}

/**
 * Binary search for the last value that is not past `target`, in a vector that ascends (`sign` 1)
 * or descends (-1). Values of another type are skipped.
 */
export function findSortedMatch(
  vector: Vector,
  target: PlainValue,
  sign: number,
): number {
  let matchOffset = -1;
  let low = 0;
  let high = getDistinctLength(vector) - 1;
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    let offset = middle;
    let order = compareWithTarget(getVectorValue(vector, offset), target);
    while (order === null && offset > low) {
      consumeSteps(1);
      order = compareWithTarget(getVectorValue(vector, --offset), target);
    }
    if (order !== null && order * sign > 0) {
      high = offset - 1;
    } else {
      matchOffset = order === null ? matchOffset : offset;
      low = middle + 1;
    }
  }
  return matchOffset;
}

/** The value equal to `target`, or else the next larger (`sign` 1) or next smaller (-1), in any order. */
export function findNearestMatch(
  vector: Vector,
  target: PlainValue,
  sign: number,
  isReversed: boolean,
): number {
  let nearest: PlainValue = null;
  const length = getDistinctLength(vector);
  consumeSteps(length);
  for (let offset = 0; offset < length; offset++) {
    const value = getVectorValue(vector, offset);
    const order = compareWithTarget(value, target);
    if (
      typeof value !== 'object' &&
      order !== null &&
      order * sign >= 0 &&
      (nearest === null || compareValues(value, nearest) * sign < 0)
    ) {
      nearest = value;
    }
  }
  return findExactMatch(vector, nearest, {
    allowsWildcards: false,
    isReversed,
  });
}

function findOffset(
  vector: Vector,
  isMatch: (value: CellValue) => boolean,
  isReversed = false,
): number {
  const distinctLength = getDistinctLength(vector);
  consumeSteps(distinctLength);
  const lastOffset =
    (vector.isVertical ? vector.matrix.rowCount : vector.matrix.columnCount) -
    1;
  if (isReversed && isMatch(getVectorValue(vector, lastOffset))) {
    return lastOffset;
  }
  for (let step = 0; step < distinctLength; step++) {
    const offset = isReversed ? distinctLength - 1 - step : step;
    if (isMatch(getVectorValue(vector, offset))) {
      return offset;
    }
  }
  return -1;
}

/** Null when the types differ. */
function compareWithTarget(
  value: CellValue,
  target: PlainValue,
): number | null {
  return typeof value !== 'object' && typeof value === typeof target
    ? compareValues(value, target)
    : null;
}

function getVectorValue(
  { matrix, isVertical }: Vector,
  offset: number,
): CellValue {
  return isVertical ? matrix.getValue(offset, 0) : matrix.getValue(0, offset);
}

function getDistinctLength({ matrix, isVertical }: Vector): number {
  return matrix.getDistinctSize()[isVertical ? 'rowCount' : 'columnCount'];
}
