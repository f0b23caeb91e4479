import { compareNumbers, compareValues } from '../coercion.ts';
import { parseBooleanText, parseNumberText } from '../input.ts';
import { getSingleValue, type Operand } from '../matrix.ts';
import { COMPARISONS } from '../operators.ts';
import { type CellValue, FormulaError, parseErrorLiteral } from '../values.ts';
import { createWildcardTest, hasWildcards } from './wildcards.ts';

type ValueTest = (value: CellValue) => boolean;

const OPERATOR_PREFIX = /^(?:<>|<=|>=|[<>=])/;

/** Reads a criterion of SUMIF and its relatives, such as `5`, `">=5"`, `"<>"` or `"East*"`. */
export function parseCriterion(operand: Operand): ValueTest {
  const criterion = getSingleValue(operand) ?? 0;
  if (typeof criterion !== 'string') {
    return createEqualityTest(criterion);
  }
  const [operator = ''] = OPERATOR_PREFIX.exec(criterion) ?? [];
  const text = criterion.slice(operator.length);
  const target =
    parseNumberText(text)?.value ??
    parseBooleanText(text) ??
    parseErrorLiteral(text) ??
    text;
  if (operator === '' || operator === '=' || operator === '<>') {
    // "" also matches empty text, while "=" and "<>" tell blank cells from all others.
    const isEqual: ValueTest =
      text === ''
        ? value => value === null || (operator === '' && value === '')
        : createEqualityTest(target);
    return operator === '<>' ? value => !isEqual(value) : isEqual;
  }
  const testOrder = COMPARISONS[operator];
  return value =>
    typeof value !== 'object' &&
    typeof target !== 'object' &&
    typeof value === typeof target &&
    testOrder(compareValues(value, target));
}

function createEqualityTest(target: CellValue): ValueTest {
  if (target instanceof FormulaError) {
    return value => value instanceof FormulaError && value.code === target.code;
  }
  if (typeof target === 'number') {
    return value => {
      const number =
        typeof value === 'string' ? parseNumberText(value)?.value : value;
      return typeof number === 'number' && compareNumbers(number, target) === 0;
    };
  }
  if (typeof target !== 'string') {
    return value => value === target;
  }
  const lowerCaseTarget = target.toLowerCase();
  const matchesText = hasWildcards(target)
    ? createWildcardTest(target)
    : (text: string) => text.toLowerCase() === lowerCaseTarget;
  return value => typeof value === 'string' && matchesText(value);
}
