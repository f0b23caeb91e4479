import { parseReference, type Reference } from './references.ts';
import { type CellValue, FormulaError, parseErrorLiteral } from './values.ts';

type TokenContent =
  | { type: 'literal'; value: CellValue }
  | { type: 'reference'; reference: Reference }
  | { type: 'name'; name: string }
  | { type: 'symbol'; symbol: string }
  | { type: 'invalid' };

/** `start` and `end` index the formula text; `end` is exclusive. */
export type Token = TokenContent & { start: number; end: number };

interface TokenRule {
  pattern: RegExp;
  /** Returns null to leave the text to the following rules. */
  readMatch: (match: RegExpExecArray) => TokenContent | null;
}

const LETTER =
  'A-Z_\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u1FFF\\u3040-\\uD7FF';
const NAME = `[${LETTER}][${LETTER}\\d.]*`;
const COLUMN = '\\$?[A-Z]{1,3}';
const ROW = '\\$?[1-9]\\d{0,6}';
const TAB_PREFIX = `(?:'((?:[^']|''){1,255})'|[‘’]([^!]{1,255})[’']|(${NAME}))!`;
const ADDRESS = `${COLUMN}${ROW}(?::${COLUMN}${ROW})?|${COLUMN}:${COLUMN}|${ROW}:${ROW}`;
const WHITESPACE = /\s*/y;

const SYMBOL_ALIASES: Record<string, string> = {
  '−': '-',
  '–': '-',
  '×': '*',
  '÷': '/',
  '≠': '<>',
  '≤': '<=',
  '≥': '>=',
};

const RULES: TokenRule[] = [
  {
    pattern: /<>|<=|>=|[-+*/^%&=<>(){},;−–×÷≠≤≥]/y,
    readMatch: ([text]) => ({
      type: 'symbol',
      symbol: SYMBOL_ALIASES[text] ?? text,
    }),
  },
  {
    pattern: new RegExp(
      `(?:${TAB_PREFIX})?(${ADDRESS})(?![${LETTER}\\d.(])`,
      'iy',
    ),
    readMatch: ([, quotedName, curlyQuotedName, plainName, address]) => {
      const tabName =
        quotedName?.replaceAll("''", "'") ??
        curlyQuotedName ??
        plainName ??
        null;
      const reference = parseReference(tabName, address);
      return reference && { type: 'reference', reference };
    },
  },
  {
    pattern: /(?:\d+\.?\d*|\.\d+)(?:E[-+]?\d+)?/iy,
    readMatch: ([text]) => ({
      type: 'literal',
      value: Number.isFinite(Number(text))
        ? Number(text)
        : new FormulaError('num'),
    }),
  },
  {
    pattern: /"([^"]*(?:""[^"]*)*)"|[“”]([^“”"]*)[“”"]/y,
    readMatch: ([, text, curlyQuotedText]) => ({
      type: 'literal',
      value: text?.replaceAll('""', '"') ?? curlyQuotedText,
    }),
  },
  {
    pattern: new RegExp(`(?:${TAB_PREFIX})?(#[A-Z/0]+[!?]?)`, 'iy'),
    readMatch: match => {
      const value = parseErrorLiteral(match[4]);
      return value && { type: 'literal', value };
    },
  },
  {
    pattern: new RegExp(NAME, 'iy'),
    readMatch: ([name]) => ({ type: 'name', name }),
  },
  // An unterminated string extends to the end, so that its content is not read as references.
  { pattern: /["“”][^]*/y, readMatch: () => ({ type: 'invalid' }) },
];

/** Splits `formula` after its leading `=`. Never throws: unreadable text is an `invalid` token. */
export function tokenizeFormula(formula: string): Token[] {
  const tokens: Token[] = [];
  let index = skipWhitespace(formula, 1);
  while (index < formula.length) {
    const token = readToken(formula, index);
    tokens.push(token);
    index = skipWhitespace(formula, token.end);
  }
  return tokens;
}

/** Replaces each reference for which `getReplacement` returns a string. */
export function replaceReferences(
  formula: string,
  getReplacement: (reference: Reference) => string | null,
): string {
  let result = '';
  let copiedLength = 0;
  for (const token of tokenizeFormula(formula)) {
    const replacement =
      token.type === 'reference' ? getReplacement(token.reference) : null;
    if (replacement !== null) {
      result += formula.slice(copiedLength, token.start) + replacement;
      copiedLength = token.end;
    }
  }
  return result + formula.slice(copiedLength);
}

function skipWhitespace(formula: string, index: number): number {
  WHITESPACE.lastIndex = index;
  return WHITESPACE.test(formula) ? WHITESPACE.lastIndex : index;
}

function readToken(formula: string, start: number): Token {
  for (const { pattern, readMatch } of RULES) {
    pattern.lastIndex = start;
    const match = pattern.exec(formula);
    const content = match && readMatch(match);
    if (content) {
      return Object.assign(content, { start, end: pattern.lastIndex });
    }
  }
  return { type: 'invalid', start, end: start + 1 };
}
