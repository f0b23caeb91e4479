import { MAX_CELL_TEXT_LENGTH } from '../limits.ts';
import { truncateText } from '../text.ts';
import { parseBooleanText, parseNumberText } from './input.ts';
import { getSingleValue, type Operand } from './matrix.ts';
import { consumeSteps } from './step-budget.ts';
import { assertArgument, FormulaError, type PlainValue } from './values.ts';

const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_QUOTED_TEXT_LENGTH = 24;

/** Numbers closer than this, relative to their size, differ only by binary rounding. */
export const RELATIVE_EPSILON = 2 ** -50;

/** Throws the operand if it is an error, as do the other conversions. */
export function convertToValue(operand: Operand): PlainValue {
  const value = getSingleValue(operand);
  if (value instanceof FormulaError) {
    throw value;
  }
  return value;
}

export function convertToNumber(operand: Operand): number {
  if (typeof operand === 'number') {
    return operand;
  }
  const value = convertToValue(operand);
  if (typeof value !== 'string') {
    return Number(value);
  }
  const parsed = parseNumberText(value);
  if (!parsed) {
    throw new FormulaError(
      'value',
      `${quoteText(value)} is text, not a number.`,
    );
  }
  return parsed.value;
}

export function convertToInteger(operand: Operand): number {
  const number = convertToNumber(operand);
  return Number.isInteger(number)
    ? number
    : Math.trunc(roundToSignificantDigits(number));
}

export function convertToText(operand: Operand): string {
  const value = convertToValue(operand);
  if (typeof value === 'string') {
    consumeSteps(value.length);
    return value;
  }
  return String(
    typeof value === 'number' ? roundToSignificantDigits(value) : (value ?? ''),
  ).toUpperCase();
}

export function convertToBoolean(operand: Operand): boolean {
  const value =
    typeof operand === 'boolean' ? operand : convertToValue(operand);
  if (typeof value !== 'string') {
    return Boolean(value);
  }
  const parsed = parseBooleanText(value);
  if (parsed === null) {
    throw new FormulaError(
      'value',
      `${quoteText(value)} is text, not TRUE or FALSE.`,
    );
  }
  return parsed;
}

export function roundToSignificantDigits(number: number): number {
  return Number(number.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

export function assertTextLength(length: number): void {
  assertArgument(
    length <= MAX_CELL_TEXT_LENGTH,
    'value',
    'This formula’s text is too long for a cell.',
  );
}

export function compareNumbers(left: number, right: number): number {
  const difference = left - right;
  return Math.abs(difference) <= Math.abs(left) * RELATIVE_EPSILON
    ? 0
    : difference;
}

const TYPE_ORDER = ['number', 'string', 'boolean'];

/** Excel's order: numbers, text without regard to case, booleans. A blank is 0, "" or FALSE. */
export function compareValues(left: PlainValue, right: PlainValue): number {
  if (typeof left === 'number' && typeof right === 'number') {
    return compareNumbers(left, right);
  }
  if (left !== null && right !== null && typeof left !== typeof right) {
    return TYPE_ORDER.indexOf(typeof left) - TYPE_ORDER.indexOf(typeof right);
  }
  if (typeof left === 'string' || typeof right === 'string') {
    return compareTexts(
      String(left ?? '').toLowerCase(),
      String(right ?? '').toLowerCase(),
    );
  }
  return Number(left) - Number(right);
}

/** Accented letters sort beside their base letters. Intl.Collator would differ between devices. */
function compareTexts(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  const leftBase = removeAccents(left);
  const rightBase = removeAccents(right);
  return (leftBase === rightBase ? left < right : leftBase < rightBase)
    ? -1
    : 1;
}

function removeAccents(text: string): string {
  return /[\u00C0-\uFFFF]/.test(text)
    ? text.normalize('NFD').replace(/[\u0300-\u036F]/g, '')
    : text;
}

function quoteText(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_TEXT_LENGTH)}”`;
}
