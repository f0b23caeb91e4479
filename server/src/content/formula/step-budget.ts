import { FormulaError } from './values.ts';

/**
 * Bounds one evaluation of one formula. Array arguments multiply their costs, so that
 * COUNTIF(ROW(A:A), ROW(A:A)) would run for hours. Steps give every device the same result,
 * which a timeout would not.
 */
const MAX_STEP_COUNT = 30_000_000;

export const TOO_LARGE_ERROR = new FormulaError(
  'num',
  'This formula covers too many cells. Use a smaller range.',
);

let remainingStepCount = MAX_STEP_COUNT;

export function resetStepBudget(): void {
  remainingStepCount = MAX_STEP_COUNT;
}

/** Call before a loop of `stepCount` iterations. */
export function consumeSteps(stepCount: number): void {
  remainingStepCount -= stepCount;
  if (remainingStepCount < 0) {
    throw TOO_LARGE_ERROR;
  }
}
