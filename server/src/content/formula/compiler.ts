import {
  type CellRange,
  createRange,
  createRangeOfSize,
  getRangeSize,
  getRangeStart,
  WHOLE_GRID,
} from './address.ts';
import type { Column, CompiledFormula, Tab } from './cell-store.ts';
import { callFunction } from './function-call.ts';
import {
  acceptsArgumentCount,
  getParameterKind,
  type ParameterKind,
} from './functions/definition.ts';
import { FUNCTIONS } from './functions/registry.ts';
import {
  ArrayMatrix,
  getSingleValue,
  type Operand,
  RangeMatrix,
} from './matrix.ts';
import { applyOperator, ARITHMETIC, getOperator } from './operators.ts';
import { type Expression, type OperationStep, parseFormula } from './parser.ts';
import {
  formatReference,
  getReferenceRange,
  type Reference,
  shiftReference,
} from './references.ts';
import { resetStepBudget } from './step-budget.ts';
import type { Token } from './tokenizer.ts';
import { FormulaError, recoverError } from './values.ts';

/** Evaluates an expression for the cell in `rowIndex`. An error is returned, never thrown. */
type Evaluator = (rowIndex: number) => Operand;

interface FormulaOrigin {
  column: Column;
  rowIndex: number;
  findTab: (name: string) => Tab | undefined;
}

export interface CompilerOutput extends CompiledFormula {
  /** False when the formula has invalid syntax or an unknown name or tab. */
  isSupported: boolean;
}

/** Turns a formula into closures that serve every row of its column. */
export function compileFormula(
  tokens: Token[],
  origin: FormulaOrigin,
): CompilerOutput {
  resetStepBudget();
  try {
    return new Compiler(origin).compileRoot(parseFormula(tokens));
  } catch (thrown) {
    const error = recoverError(thrown);
    return {
      evaluate: () => error,
      precedents: [],
      isVolatile: false,
      isSubtotal: false,
      isSupported: false,
    };
  }
}

class Compiler {
  private readonly origin: FormulaOrigin;
  private readonly traits: Omit<CompilerOutput, 'evaluate'> = {
    precedents: [],
    isVolatile: false,
    isSubtotal: false,
    isSupported: true,
  };

  constructor(origin: FormulaOrigin) {
    this.origin = origin;
  }

  compileRoot(expression: Expression): CompilerOutput {
    const evaluateRoot = this.compileExpression(expression, 'value');
    return {
      ...this.traits,
      evaluate: rowIndex => {
        resetStepBudget();
        const result = evaluateRoot(rowIndex);
        const value =
          typeof result === 'object' ? getSingleValue(result) : result;
        // A blank result is 0, and so is -0.
        return value === null || value === 0 ? 0 : value;
      },
    };
  }

  private compileExpression(
    expression: Expression,
    kind: ParameterKind,
  ): Evaluator {
    switch (expression.type) {
      case 'literal': {
        const { value } = expression;
        return () => value;
      }
      case 'array': {
        const { rows } = expression;
        const matrix = new ArrayMatrix(
          { rowCount: rows.length, columnCount: rows[0].length },
          (row, column) => rows[row][column],
        );
        return () => matrix;
      }
      case 'name':
        return this.compileUnsupported(
          new FormulaError(
            'name',
            `Sheaf doesn’t know “${expression.name}”. Put text in quotation marks.`,
          ),
        );
      case 'reference':
        return this.compileReference(expression.reference, kind);
      case 'operation':
        return this.compileOperation(expression.first, expression.steps);
      case 'call':
        return this.compileCall(expression.name, expression.args, kind);
    }
  }

  private compileUnsupported(error: FormulaError): Evaluator {
    this.traits.isSupported = false;
    return () => error;
  }

  private compileReference(
    reference: Reference,
    kind: ParameterKind,
    sizeReference?: Reference,
  ): Evaluator {
    const { tabName, corners } = reference;
    const tab =
      tabName === null ? this.origin.column.tab : this.origin.findTab(tabName);
    if (!tab) {
      return this.compileUnsupported(
        new FormulaError('ref', `There’s no tab named “${tabName}”.`),
      );
    }
    const originRowIndex = this.origin.rowIndex;
    const getRange = (rowIndex: number) => {
      const range = getReferenceRange(reference, rowIndex - originRowIndex);
      return sizeReference
        ? resizeRange(
            range,
            getReferenceRange(sizeReference, rowIndex - originRowIndex),
          )
        : range;
    };
    if (kind !== 'address') {
      this.traits.precedents.push(rowIndex => ({
        tab,
        range: getRange(rowIndex),
      }));
    }
    const [{ row, column }] = corners;
    if (kind === 'value' && corners.length === 1 && row && column) {
      const { cells } = tab.getColumn(column.index);
      const rowOffset = row.index - originRowIndex;
      return row.isAnchored
        ? () => cells[row.index]?.value ?? null
        : rowIndex => cells[rowIndex + rowOffset]?.value ?? null;
    }
    if (
      !sizeReference &&
      corners.every(corner => corner.row?.isAnchored ?? true)
    ) {
      const matrix = new RangeMatrix(tab, getRange(originRowIndex));
      return () => matrix;
    }
    return rowIndex => new RangeMatrix(tab, getRange(rowIndex));
  }

  private compileOperation(
    first: Expression,
    steps: OperationStep[],
  ): Evaluator {
    const evaluateFirst = this.compileExpression(first, 'value');
    const appliers = steps.map(step => this.compileStep(step));
    return rowIndex => {
      let result = evaluateFirst(rowIndex);
      for (let index = 0; index < appliers.length; index++) {
        result = appliers[index](result, rowIndex);
      }
      return result;
    };
  }

  private compileStep({
    operator: symbol,
    operand,
  }: OperationStep): (left: Operand, rowIndex: number) => Operand {
    const evaluateRight = this.compileExpression(operand, 'value');
    const calculate = ARITHMETIC[symbol];
    const operator = getOperator(symbol);
    const divisor =
      symbol === '/' && operand.type === 'reference' ? operand.reference : null;
    const originRowIndex = this.origin.rowIndex;
    return (left, rowIndex) => {
      const right = evaluateRight(rowIndex);
      if (calculate && typeof left === 'number' && typeof right === 'number') {
        const result = calculate(left, right);
        if (Number.isFinite(result)) {
          return result;
        }
      }
      if (
        divisor &&
        (right === 0 || right === null) &&
        (left === null || typeof left === 'number')
      ) {
        const name = formatReference(
          shiftReference(divisor, rowIndex - originRowIndex, 0),
        );
        return new FormulaError(
          'div0',
          `Can’t divide by zero: ${name} is ${right ?? 'empty'}.`,
        );
      }
      return applyOperator(operator, left, right);
    };
  }

  private compileCall(
    name: string,
    args: Expression[],
    resultKind: ParameterKind,
  ): Evaluator {
    const definition = FUNCTIONS.get(name);
    if (!definition) {
      return this.compileUnsupported(
        new FormulaError(
          'name',
          `Sheaf doesn’t have a function named ${name}.`,
        ),
      );
    }
    if (!acceptsArgumentCount(definition, args.length)) {
      throw new FormulaError(
        'parse',
        `Write it as ${name}(${definition.parameters}).`,
      );
    }
    this.traits.isVolatile ||= definition.isVolatile ?? false;
    this.traits.isSubtotal ||= name === 'SUBTOTAL';
    const kinds = args.map((_arg, index) =>
      getParameterKind(definition, index),
    );
    const [firstArg] = args;
    const evaluators = args.map((arg, index) => {
      if (
        definition.resizesThirdArgument &&
        index === 2 &&
        arg.type === 'reference' &&
        firstArg.type === 'reference'
      ) {
        return this.compileReference(
          arg.reference,
          'range',
          firstArg.reference,
        );
      }
      return this.compileExpression(
        arg,
        kinds[index] === 'branch' ? resultKind : kinds[index],
      );
    });
    if (args.length === 0 && getParameterKind(definition, 0) === 'address') {
      const { tab, index: columnIndex } = this.origin.column;
      evaluators.push(
        rowIndex =>
          new RangeMatrix(tab, createRange({ rowIndex, columnIndex })),
      );
    }
    return rowIndex => {
      const operands: Operand[] = [];
      for (let index = 0; index < evaluators.length; index++) {
        operands[index] = evaluators[index](rowIndex);
      }
      return callFunction(definition, kinds, operands);
    };
  }
}

function resizeRange(range: CellRange, sizeRange: CellRange): CellRange {
  const resized = createRangeOfSize(
    getRangeStart(range),
    getRangeSize(sizeRange),
  );
  return {
    ...resized,
    endRowIndex: Math.min(resized.endRowIndex, WHOLE_GRID.endRowIndex),
    endColumnIndex: Math.min(resized.endColumnIndex, WHOLE_GRID.endColumnIndex),
  };
}
