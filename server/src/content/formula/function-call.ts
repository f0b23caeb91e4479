import type {
  FunctionDefinition,
  ParameterKind,
} from './functions/definition.ts';
import {
  getSingleValue,
  hasSeveralValues,
  mapMatrices,
  type Operand,
} from './matrix.ts';
import { FormulaError, recoverError } from './values.ts';

/** Calls a function once, or for each element when a `value` argument has several values. */
export function callFunction(
  definition: FunctionDefinition,
  kinds: ParameterKind[],
  args: Operand[],
): Operand {
  for (let index = 0; index < args.length; index++) {
    if (
      kinds[index] === 'value' &&
      typeof args[index] === 'object' &&
      hasSeveralValues(args[index])
    ) {
      return callForEachElement(definition, kinds, args);
    }
  }
  return callOnce(definition, args);
}

function callOnce(definition: FunctionDefinition, args: Operand[]): Operand {
  try {
    const result = definition.evaluate(...args);
    return typeof result === 'number' && !Number.isFinite(result)
      ? new FormulaError('num')
      : result;
  } catch (thrown) {
    return recoverError(thrown);
  }
}

function callForEachElement(
  definition: FunctionDefinition,
  kinds: ParameterKind[],
  args: Operand[],
): Operand {
  const isMapped = kinds.map(kind => kind === 'value' || kind === 'branch');
  try {
    return mapMatrices(
      args.map((arg, index) => (isMapped[index] ? arg : null)),
      values =>
        getSingleValue(
          callOnce(
            definition,
            args.map((arg, index) => (isMapped[index] ? values[index] : arg)),
          ),
        ),
    );
  } catch (thrown) {
    return recoverError(thrown);
  }
}
