export const ERROR_CODES = [
  'ref',
  'div0',
  'parse',
  'cycle',
  'value',
  'name',
  'na',
  'num',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export const ERROR_LABELS: Record<ErrorCode, string> = {
  ref: '#REF',
  div0: '#DIV/0',
  parse: '#ERROR',
  cycle: '#CYCLE',
  value: '#VALUE',
  name: '#NAME',
  na: '#N/A',
  num: '#NUM',
};

const DEFAULT_EXPLANATIONS: Record<ErrorCode, string> = {
  ref: 'This formula points to a cell that doesn’t exist.',
  div0: 'Can’t divide by zero.',
  parse: 'Check this formula for a typo.',
  cycle: 'This formula depends on itself.',
  value: 'This formula got the wrong kind of value.',
  name: 'This formula has a name that Sheaf doesn’t know.',
  na: 'No matching value was found.',
  num: 'A number in this formula is out of range.',
};

/**
 * An error is a cell value. Coercions and functions throw it, and the enclosing operation returns
 * it as its result. It does not extend Error, which would capture a stack trace for every cell.
 */
export class FormulaError {
  readonly code: ErrorCode;
  /** Text for users. */
  readonly explanation: string;

  constructor(code: ErrorCode, explanation = DEFAULT_EXPLANATIONS[code]) {
    this.code = code;
    this.explanation = explanation;
  }
}

/** Null is a blank cell or an empty argument. */
export type PlainValue = number | string | boolean | null;

export type CellValue = PlainValue | FormulaError;

/** Returns a caught FormulaError and rethrows anything else. */
export function recoverError(thrown: unknown): FormulaError {
  if (thrown instanceof FormulaError) {
    return thrown;
  }
  throw thrown;
}

export function assertArgument(
  isValid: boolean,
  code: ErrorCode,
  explanation?: string,
): asserts isValid {
  if (!isValid) {
    throw new FormulaError(code, explanation);
  }
}

/** Reads an error as Excel (`#REF!`) or Sheaf (`#REF`) spells it. */
export function parseErrorLiteral(text: string): FormulaError | null {
  const label = text.toUpperCase().replace(/[!?]$/, '');
  const code = ERROR_CODES.find(candidate => ERROR_LABELS[candidate] === label);
  return code ? new FormulaError(code) : null;
}

export function isSameValue(left: CellValue, right: CellValue): boolean {
  return (
    left === right ||
    (left instanceof FormulaError &&
      right instanceof FormulaError &&
      left.code === right.code &&
      left.explanation === right.explanation)
  );
}
