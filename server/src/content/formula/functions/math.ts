import { round } from 'numfmt';
import {
  convertToInteger,
  convertToNumber,
  roundToSignificantDigits,
} from '../coercion.ts';
import { divideNumbers, raiseToPower } from '../operators.ts';
import { assertArgument } from '../values.ts';
import type { FunctionDefinition, FunctionFamily } from './definition.ts';

/** A double has no digits beyond these powers of ten. */
const MAX_DIGIT_COUNT = 308;

export const MATH_FUNCTIONS: FunctionFamily = {
  ROUND: defineRounding('Rounds a number', round),
  ROUNDUP: defineRounding('Rounds away from zero', (number, digitCount) =>
    roundMagnitude(number, digitCount, Math.ceil),
  ),
  ROUNDDOWN: defineRounding('Rounds toward zero', (number, digitCount) =>
    roundMagnitude(number, digitCount, Math.floor),
  ),
  TRUNC: defineRounding('Cuts off decimals', (number, digitCount) =>
    roundMagnitude(number, digitCount, Math.floor),
  ),
  INT: defineUnary('Rounds down to a whole number', number =>
    Math.floor(removeBinaryError(number)),
  ),
  CEILING: {
    parameters: 'number, [multiple]',
    description: 'Rounds up to a multiple',
    resultFormat: 'firstArgument',
    evaluate: (number, multiple = 1) =>
      roundToMultiple(
        convertToNumber(number),
        convertToNumber(multiple),
        Math.ceil,
      ),
  },
  FLOOR: {
    parameters: 'number, [multiple]',
    description: 'Rounds down to a multiple',
    resultFormat: 'firstArgument',
    evaluate: (...args) => {
      const [number, multiple = 1] = args.map(convertToNumber);
      assertArgument(multiple !== 0 || number === 0, 'div0');
      return roundToMultiple(number, multiple, Math.floor);
    },
  },
  MROUND: {
    parameters: 'number, multiple',
    description: 'Rounds to the nearest multiple',
    resultFormat: 'firstArgument',
    evaluate: (...args) => {
      const [number, multiple] = args.map(convertToNumber);
      assertArgument(
        number * multiple >= 0,
        'num',
        'The number and the multiple need the same sign.',
      );
      return roundToMultiple(number, multiple, Math.round);
    },
  },
  MOD: {
    parameters: 'number, divisor',
    description: 'The remainder of a division',
    evaluate: (...args) => {
      const [number, divisor] = args.map(convertToNumber);
      const quotient = removeBinaryError(divideNumbers(number, divisor));
      return Number.isInteger(quotient) && !Number.isInteger(divisor)
        ? 0
        : getRemainder(number, divisor);
    },
  },
  POWER: {
    parameters: 'number, exponent',
    description: 'Raises a number to a power',
    evaluate: (number, exponent) =>
      raiseToPower(convertToNumber(number), convertToNumber(exponent)),
  },
  ABS: {
    ...defineUnary('A number without its sign', Math.abs),
    resultFormat: 'firstArgument',
  },
  SQRT: defineUnary('The square root', Math.sqrt),
  EXP: defineUnary('e raised to a power', Math.exp),
  LN: defineUnary('The natural logarithm', Math.log),
};

function defineUnary(
  description: string,
  calculate: (number: number) => number,
): FunctionDefinition {
  return {
    parameters: 'number',
    description,
    evaluate: number => calculate(convertToNumber(number)),
  };
}

function defineRounding(
  description: string,
  roundNumber: (number: number, digitCount: number) => number,
): FunctionDefinition {
  return {
    parameters: 'number, [digits]',
    description,
    resultFormat: 'firstArgument',
    evaluate: (value, digits = 0) => {
      const number = convertToNumber(value);
      const digitCount = Math.max(-MAX_DIGIT_COUNT, convertToInteger(digits));
      const hasFinerDigits =
        Math.abs(number) * 10 ** digitCount < Number.MAX_SAFE_INTEGER;
      return hasFinerDigits ? roundNumber(number, digitCount) : number;
    },
  };
}

/** Keeps 0.1 + 0.2 from rounding up as if it were more than 0.3. */
function removeBinaryError(number: number): number {
  return Number.isInteger(number) ? number : roundToSignificantDigits(number);
}

function roundMagnitude(
  number: number,
  digitCount: number,
  roundToInteger: (number: number) => number,
): number {
  const scale = 10 ** Math.abs(digitCount);
  const magnitude = Math.abs(number);
  const rounded = roundToInteger(
    removeBinaryError(digitCount < 0 ? magnitude / scale : magnitude * scale),
  );
  return (
    Math.sign(number) * (digitCount < 0 ? rounded * scale : rounded / scale)
  );
}

function roundToMultiple(
  number: number,
  multiple: number,
  roundToInteger: (number: number) => number,
): number {
  assertArgument(
    number <= 0 || multiple >= 0,
    'num',
    'A positive number needs a positive multiple.',
  );
  return multiple === 0
    ? 0
    : removeBinaryError(
        roundToInteger(removeBinaryError(number / multiple)) * multiple,
      );
}

/** The result has the sign of the divisor. */
function getRemainder(number: number, divisor: number): number {
  const remainder = number % divisor;
  return remainder * divisor < 0 ? remainder + divisor : remainder;
}
