import { isDateFormat } from 'numfmt';
import { getRangeStart } from '../formula/address.ts';
import { FUNCTIONS } from '../formula/functions/registry.ts';
import { getImpliedNumberFormat } from '../formula/input.ts';
import {
  type Expression,
  type OperationStep,
  parseFormula,
} from '../formula/parser.ts';
import { getReferenceRange } from '../formula/references.ts';
import { tokenizeFormula } from '../formula/tokenizer.ts';
import { recoverError } from '../formula/values.ts';
import { readCellContent } from './cell-content.ts';
import { NUMBER_FORMATS } from './number-formats.ts';
import type { SheetModel } from './sheet-model.ts';

const RESULT_FORMATS = {
  date: NUMBER_FORMATS.date,
  dateTime: `${NUMBER_FORMATS.date} h:mm`,
  time: 'h:mm',
  percent: NUMBER_FORMATS.percent,
};

/** The number format that a newly entered formula takes from its function or its operands. */
export function inferNumberFormat(
  model: SheetModel,
  tabId: string,
  formula: string,
): string | null {
  function inferFormat(expression: Expression): string | null {
    switch (expression.type) {
      case 'reference': {
        const { reference } = expression;
        const targetTabId =
          reference.tabName === null
            ? tabId
            : model.findTabByName(reference.tabName)?.id;
        const content =
          targetTabId &&
          readCellContent(
            model,
            targetTabId,
            getRangeStart(getReferenceRange(reference)),
          );
        return content
          ? (content.numberFormat ?? getImpliedNumberFormat(content.raw))
          : null;
      }
      case 'call': {
        const resultFormat = FUNCTIONS.get(expression.name)?.resultFormat;
        if (resultFormat === 'firstArgument') {
          return expression.args.length > 0
            ? inferFormat(expression.args[0])
            : null;
        }
        return resultFormat ? RESULT_FORMATS[resultFormat] : null;
      }
      case 'operation':
        return expression.steps.reduce(
          combineFormats,
          inferFormat(expression.first),
        );
      default:
        return null;
    }
  }

  function combineFormats(
    left: string | null,
    { operator, operand }: OperationStep,
  ): string | null {
    const right = inferFormat(operand);
    switch (operator) {
      case '+':
        return left ?? right;
      case '-':
        // The difference of two dates is a number of days.
        return right !== null && isDateFormat(right) && /[dy]/i.test(right)
          ? null
          : (left ?? right);
      case '*':
        return [left, right].find(isCurrencyFormat) ?? null;
      case '/':
        return isCurrencyFormat(left) && !isCurrencyFormat(right) ? left : null;
      default:
        return null;
    }
  }

  try {
    return inferFormat(parseFormula(tokenizeFormula(formula)));
  } catch (thrown) {
    recoverError(thrown);
    return null;
  }
}

function isCurrencyFormat(pattern: string | null): boolean {
  return pattern !== null && /[$€£¥]/.test(pattern) && !isDateFormat(pattern);
}
