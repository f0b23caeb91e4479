import type { Operand } from '../matrix.ts';

/**
 * - `value`: one value. Given several, the function is applied to each.
 * - `range`: a reference stays a matrix, also when it is one cell.
 * - `branch`: returned unchanged, as the branches of IF are.
 * - `address`: a reference whose cells are not read, so it is no dependency.
 */
export type ParameterKind = 'value' | 'range' | 'branch' | 'address';

export interface FunctionDefinition {
  /** As users see them. Brackets mark optional parameters, and a final `…` allows more. */
  parameters: string;
  /** Text for users. */
  description: string;
  /** The kinds of the leading parameters. */
  kinds?: ParameterKind[];
  /** The kinds that repeat after `kinds`; `value` by default. */
  repeatedKinds?: ParameterKind[];
  /** The third argument takes the size of the first, as in SUMIF(A1:A9, "x", B1). */
  resizesThirdArgument?: boolean;
  /** The result changes without an edit. */
  isVolatile?: boolean;
  /** The number format that a cell gets when this function is entered in it. */
  resultFormat?: 'date' | 'dateTime' | 'time' | 'percent' | 'firstArgument';
  /** An omitted argument is undefined and an empty one is null. May throw a FormulaError. */
  evaluate: (...args: Operand[]) => Operand;
}

export type FunctionFamily = Record<string, FunctionDefinition>;

export function getParameterKind(
  { kinds = [], repeatedKinds = ['value'] }: FunctionDefinition,
  index: number,
): ParameterKind {
  return (
    kinds[index] ?? repeatedKinds[(index - kinds.length) % repeatedKinds.length]
  );
}

export function acceptsArgumentCount(
  { parameters, kinds = [], repeatedKinds = ['value'] }: FunctionDefinition,
  count: number,
): boolean {
  const names = parameters === '' ? [] : parameters.split(', ');
  const requiredCount = names.filter(
    name => name !== '…' && !name.startsWith('['),
  ).length;
  if (count < requiredCount) {
    return false;
  }
  return names.includes('…')
    ? (count - kinds.length) % repeatedKinds.length === 0
    : count <= names.length;
}
