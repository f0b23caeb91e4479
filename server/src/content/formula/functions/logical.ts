import {
  compareValues,
  convertToBoolean,
  convertToValue,
} from '../coercion.ts';
import { getSingleValue, isMatrix, type Operand } from '../matrix.ts';
import {
  assertArgument,
  type CellValue,
  type ErrorCode,
  FormulaError,
} from '../values.ts';
import type { FunctionDefinition, FunctionFamily } from './definition.ts';

// Every argument is evaluated. An error in a branch that is not chosen is only an unused value.
export const LOGICAL_FUNCTIONS: FunctionFamily = {
  IF: {
    parameters: 'condition, value_if_true, [value_if_false]',
    description: 'Picks a value by a condition',
    kinds: ['value', 'branch', 'branch'],
    evaluate: (condition, valueIfTrue, valueIfFalse = false) =>
      convertToBoolean(condition) ? valueIfTrue : valueIfFalse,
  },
  IFS: {
    parameters: 'condition1, value1, …',
    description: 'The value of the first true condition',
    repeatedKinds: ['value', 'branch'],
    evaluate: (...args) => {
      const index = args.findIndex(
        (arg, argIndex) => argIndex % 2 === 0 && convertToBoolean(arg),
      );
      assertArgument(index >= 0, 'na', 'None of the conditions is true.');
      return args[index + 1];
    },
  },
  SWITCH: {
    parameters: 'value, case1, result1, …',
    description: 'The result of the first matching case',
    evaluate: (value, ...cases) => {
      const target = convertToValue(value);
      for (let index = 0; index + 1 < cases.length; index += 2) {
        if (compareValues(target, convertToValue(cases[index])) === 0) {
          return cases[index + 1];
        }
      }
      assertArgument(cases.length % 2 === 1, 'na');
      return cases[cases.length - 1];
    },
  },
  IFERROR: {
    parameters: 'value, value_if_error',
    description: 'Replaces an error',
    kinds: ['value', 'branch'],
    resultFormat: 'firstArgument',
    evaluate: (value, fallback) =>
      getSingleValue(value) instanceof FormulaError ? fallback : value,
  },
  IFNA: {
    parameters: 'value, value_if_na',
    description: 'Replaces #N/A',
    kinds: ['value', 'branch'],
    resultFormat: 'firstArgument',
    evaluate: (value, fallback) =>
      hasErrorCode(getSingleValue(value), 'na') ? fallback : value,
  },
  AND: {
    parameters: 'condition1, [condition2], …',
    description: 'TRUE if every condition is true',
    repeatedKinds: ['range'],
    evaluate: (...args) => !collectBooleans(args).includes(false),
  },
  OR: {
    parameters: 'condition1, [condition2], …',
    description: 'TRUE if any condition is true',
    repeatedKinds: ['range'],
    evaluate: (...args) => collectBooleans(args).includes(true),
  },
  NOT: {
    parameters: 'condition',
    description: 'The opposite of a condition',
    evaluate: condition => !convertToBoolean(condition),
  },
  ISBLANK: defineValueTest('TRUE for an empty cell', value => value === null),
  ISNUMBER: defineValueTest(
    'TRUE for a number',
    value => typeof value === 'number',
  ),
  ISTEXT: defineValueTest('TRUE for text', value => typeof value === 'string'),
  ISERROR: defineValueTest(
    'TRUE for any error',
    value => value instanceof FormulaError,
  ),
  ISNA: defineValueTest('TRUE for #N/A', value => hasErrorCode(value, 'na')),
  NA: {
    parameters: '',
    description: 'The error #N/A',
    evaluate: () => new FormulaError('na', 'This value isn’t available.'),
  },
};

function defineValueTest(
  description: string,
  test: (value: CellValue) => boolean,
): FunctionDefinition {
  return {
    parameters: 'value',
    description,
    evaluate: value => test(getSingleValue(value)),
  };
}

function hasErrorCode(value: CellValue, code: ErrorCode): boolean {
  return value instanceof FormulaError && value.code === code;
}

function collectBooleans(args: Operand[]): boolean[] {
  const values = args.flatMap(arg =>
    isMatrix(arg)
      ? arg.listValues().filter(value => typeof value !== 'string')
      : [arg],
  );
  assertArgument(
    values.length > 0,
    'value',
    'There are no TRUE or FALSE values to check.',
  );
  return values.map(convertToBoolean);
}
