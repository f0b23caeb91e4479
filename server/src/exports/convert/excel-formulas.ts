import type { ErrorValue } from '@protobi/exceljs';
import { FUNCTIONS } from '../../content/formula/functions/registry.ts';
import { isFormula, parseBooleanText } from '../../content/formula/input.ts';
import { formatReference } from '../../content/formula/references.ts';
import {
  type Token,
  tokenizeFormula,
} from '../../content/formula/tokenizer.ts';
import { type ErrorCode, FormulaError } from '../../content/formula/values.ts';
import type { SheetCell } from '../../content/sheet/sheet-cell.ts';

export const EXCEL_ERRORS: Record<ErrorCode, `${ErrorValue}`> = {
  ref: '#REF!',
  div0: '#DIV/0!',
  parse: '#NAME?',
  cycle: '#REF!',
  value: '#VALUE!',
  name: '#NAME?',
  na: '#N/A',
  num: '#NUM!',
};

const FUNCTION_PREFIX = '_xlfn.';
/** The functions that are newer than Excel 2007, which a file names with FUNCTION_PREFIX. */
const PREFIXED_FUNCTIONS = new Set([
  'CONCAT',
  'DAYS',
  'IFNA',
  'IFS',
  'MAXIFS',
  'MINIFS',
  'SWITCH',
  'TEXTJOIN',
  'XLOOKUP',
]);

/**
 * The cell's formula in the syntax of an xlsx file, without `=`. Null when it is no formula, or one that
 * Sheaf does not understand: a spreadsheet program must not run a command that someone typed as `=cmd|…`.
 * `tabNames` maps a lower-case tab name to its worksheet's name.
 */
export function convertToExcelFormula(
  { raw, error, hasImportedValue }: SheetCell,
  tabNames: Map<string, string>,
): string | null {
  if (!isFormula(raw) || error?.code === 'parse') {
    return null;
  }
  const tokens = tokenizeFormula(raw);
  if (
    tokens.some(
      token =>
        token.type === 'invalid' ||
        (token.type === 'name' &&
          !hasImportedValue &&
          !isKnownName(token.name)),
    )
  ) {
    return null;
  }
  let formula = '';
  let isInsideArray = false;
  let openParenthesisCount = 0;
  tokens.forEach((token, index) => {
    const symbol = token.type === 'symbol' ? token.symbol : '';
    isInsideArray = symbol === '{' || (isInsideArray && symbol !== '}');
    openParenthesisCount += Number(symbol === '(') - Number(symbol === ')');
    formula += index > 0 ? raw.slice(tokens[index - 1].end, token.start) : '';
    formula +=
      symbol === ';' && !isInsideArray
        ? ','
        : formatToken(token, raw, tabNames);
  });
  return formula + ')'.repeat(Math.max(0, openParenthesisCount));
}

function isKnownName(name: string): boolean {
  return (
    FUNCTIONS.has(name.replace(FUNCTION_PREFIX, '').toUpperCase()) ||
    parseBooleanText(name) !== null
  );
}

function formatToken(
  token: Token,
  raw: string,
  tabNames: Map<string, string>,
): string {
  const source = raw.slice(token.start, token.end);
  switch (token.type) {
    case 'symbol':
      return token.symbol;
    case 'name':
      return PREFIXED_FUNCTIONS.has(source.toUpperCase())
        ? FUNCTION_PREFIX + source.toUpperCase()
        : source;
    case 'reference': {
      const { tabName, corners } = token.reference;
      const worksheetName =
        tabName === null ? null : tabNames.get(tabName.toLowerCase());
      // Excel reads an unknown worksheet name as a link to another file.
      return worksheetName === undefined
        ? EXCEL_ERRORS.ref
        : formatReference({ tabName: worksheetName, corners });
    }
    case 'literal':
      if (token.value instanceof FormulaError) {
        return EXCEL_ERRORS[token.value.code];
      }
      return typeof token.value === 'string'
        ? `"${token.value.replaceAll('"', '""')}"`
        : source;
    case 'invalid':
      return source;
  }
}
