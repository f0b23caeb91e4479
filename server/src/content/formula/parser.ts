import { MAX_FORMULA_DEPTH } from '../limits.ts';
import { parseBooleanText } from './input.ts';
import type { Reference } from './references.ts';
import type { Token } from './tokenizer.ts';
import { assertArgument, type CellValue, FormulaError } from './values.ts';

export interface OperationStep {
  operator: string;
  operand: Expression;
}

export type Expression =
  | { type: 'literal'; value: CellValue }
  | { type: 'array'; rows: CellValue[][] }
  | { type: 'reference'; reference: Reference }
  | { type: 'name'; name: string }
  | { type: 'call'; name: string; args: Expression[] }
  /** Operators of one precedence form a flat list, so `1+1+…` does not deepen the tree. */
  | { type: 'operation'; first: Expression; steps: OperationStep[] };

/** From the lowest precedence to the highest. All are left-associative, as in Excel. */
const OPERATOR_LEVELS = [
  ['=', '<>', '<', '<=', '>', '>='],
  ['&'],
  ['+', '-'],
  ['*', '/'],
  ['^'],
];

export const NESTING_ERROR = new FormulaError(
  'parse',
  `A formula can be nested up to ${MAX_FORMULA_DEPTH} levels deep.`,
);

/** Throws a `parse` FormulaError for invalid syntax. */
export function parseFormula(tokens: Token[]): Expression {
  return new Parser(tokens).parseAll();
}

function createStep(operator: string, value: number): OperationStep {
  return { operator, operand: { type: 'literal', value } };
}

class Parser {
  private readonly tokens: Token[];
  private index = 0;
  private depth = 0;

  constructor(tokens: Token[]) {
    this.tokens = tokens;
  }

  parseAll(): Expression {
    const expression = this.parseOperation();
    assertArgument(this.isAtEnd(), 'parse');
    return expression;
  }

  private parseOperation(level = 0): Expression {
    if (level === OPERATOR_LEVELS.length) {
      return this.parseSignedOperand();
    }
    const first = this.parseOperation(level + 1);
    const steps: OperationStep[] = [];
    let operator: string | null;
    while ((operator = this.takeSymbol(OPERATOR_LEVELS[level]))) {
      steps.push({ operator, operand: this.parseOperation(level + 1) });
    }
    return steps.length > 0 ? { type: 'operation', first, steps } : first;
  }

  /** A minus sign multiplies by -1 and a percent sign divides by 100; a plus sign does nothing. */
  private parseSignedOperand(): Expression {
    const steps: OperationStep[] = [];
    let sign: string | null;
    while ((sign = this.takeSymbol(['+', '-']))) {
      if (sign === '-') {
        steps.push(createStep('*', -1));
      }
    }
    const first = this.parseOperand();
    while (this.takeSymbol(['%'])) {
      steps.push(createStep('/', 100));
    }
    return steps.length > 0 ? { type: 'operation', first, steps } : first;
  }

  private parseOperand(): Expression {
    if (this.takeSymbol(['('])) {
      return this.parseParenthesized(() => this.parseOperation());
    }
    if (this.takeSymbol(['{'])) {
      return this.parseArray();
    }
    const token: Token | undefined = this.tokens[this.index++];
    switch (token?.type) {
      case 'literal':
      case 'reference':
        return token;
      case 'name':
        return this.parseName(token.name);
      default:
        throw new FormulaError('parse');
    }
  }

  private parseName(name: string): Expression {
    if (this.takeSymbol(['('])) {
      const args = this.parseParenthesized(() => this.parseArguments());
      // Excel files prefix the functions that were added after Excel 2007.
      return {
        type: 'call',
        name: name.toUpperCase().replace(/^_XLFN\./, ''),
        args,
      };
    }
    const value = parseBooleanText(name);
    return value === null ? { type: 'name', name } : { type: 'literal', value };
  }

  private parseArguments(): Expression[] {
    const args: Expression[] = [];
    if (this.isAtEnd() || this.peekSymbol([')'])) {
      return args;
    }
    do {
      args.push(
        this.peekSymbol([',', ';', ')'])
          ? { type: 'literal', value: null }
          : this.parseOperation(),
      );
    } while (this.takeSymbol([',', ';']));
    return args;
  }

  /** A closing parenthesis may be missing at the end of the formula. */
  private parseParenthesized<Result>(parseContent: () => Result): Result {
    if (++this.depth > MAX_FORMULA_DEPTH) {
      throw NESTING_ERROR;
    }
    const result = parseContent();
    assertArgument(this.takeSymbol([')']) !== null || this.isAtEnd(), 'parse');
    this.depth--;
    return result;
  }

  private parseArray(): Expression {
    const rows: CellValue[][] = [];
    do {
      const row: CellValue[] = [];
      do {
        row.push(this.parseArrayElement());
      } while (this.takeSymbol([',']));
      rows.push(row);
    } while (this.takeSymbol([';']));
    assertArgument(
      this.takeSymbol(['}']) !== null &&
        rows.every(row => row.length === rows[0].length),
      'parse',
    );
    return { type: 'array', rows };
  }

  private parseArrayElement(): CellValue {
    const isNegative = this.takeSymbol(['-']) !== null;
    assertArgument(!this.peekSymbol(['{']), 'parse');
    const element = this.parseOperand();
    assertArgument(element.type === 'literal', 'parse');
    if (!isNegative) {
      return element.value;
    }
    assertArgument(typeof element.value === 'number', 'parse');
    return -element.value;
  }

  private isAtEnd(): boolean {
    return this.index >= this.tokens.length;
  }

  private peekSymbol(symbols: string[]): string | null {
    const token: Token | undefined = this.tokens[this.index];
    return token?.type === 'symbol' && symbols.includes(token.symbol)
      ? token.symbol
      : null;
  }

  private takeSymbol(symbols: string[]): string | null {
    const symbol = this.peekSymbol(symbols);
    if (symbol) {
      this.index++;
    }
    return symbol;
  }
}
