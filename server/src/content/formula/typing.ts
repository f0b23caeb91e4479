import type { CellRange } from './address.ts';
import { FUNCTIONS } from './functions/registry.ts';
import { getReferenceRange } from './references.ts';
import { type Token, tokenizeFormula } from './tokenizer.ts';

interface FunctionHelp {
  name: string;
  signature: string;
  description: string;
}

export interface TypedReference {
  start: number;
  end: number;
  tabName: string | null;
  range: CellRange;
}

interface FunctionSuggestions {
  /** The span of text that a chosen function replaces. */
  start: number;
  end: number;
  functions: FunctionHelp[];
}

const COMMON_FUNCTION_NAMES = [
  'SUM',
  'AVERAGE',
  'IF',
  'COUNT',
  'MIN',
  'MAX',
  'ROUND',
];

const COMMON_FUNCTIONS_FIRST = [
  ...new Set([...COMMON_FUNCTION_NAMES, ...[...FUNCTIONS.keys()].sort()]),
];

/** The references in text that may be an incomplete formula. */
export function listFormulaReferences(text: string): TypedReference[] {
  return tokenizeDraft(text).flatMap(token =>
    token.type === 'reference'
      ? {
          start: token.start,
          end: token.end,
          tabName: token.reference.tabName,
          range: getReferenceRange(token.reference),
        }
      : [],
  );
}

/** The functions that complete the name before the caret; the common ones after a lone `=`. */
export function suggestFunctions(
  text: string,
  caretIndex: number,
): FunctionSuggestions {
  const token = tokenizeDraft(text.slice(0, caretIndex)).at(-1);
  if (token?.type !== 'name' || token.end !== caretIndex) {
    const names = text === '=' && caretIndex === 1 ? COMMON_FUNCTION_NAMES : [];
    return {
      start: caretIndex,
      end: caretIndex,
      functions: names.flatMap(name => getFunctionHelp(name) ?? []),
    };
  }
  const prefix = token.name.toUpperCase();
  const functions = COMMON_FUNCTIONS_FIRST.filter(name =>
    name.startsWith(prefix),
  ).flatMap(name => getFunctionHelp(name) ?? []);
  return { start: token.start, end: token.end, functions };
}

/** The innermost function whose parentheses contain the caret. */
export function findEnclosingFunction(
  text: string,
  caretIndex: number,
): FunctionHelp | null {
  const openCalls: (FunctionHelp | null)[] = [];
  let previous: Token | null = null;
  for (const token of tokenizeDraft(text.slice(0, caretIndex))) {
    if (token.type === 'symbol' && token.symbol === '(') {
      openCalls.push(
        previous?.type === 'name'
          ? getFunctionHelp(previous.name.toUpperCase())
          : (openCalls.at(-1) ?? null),
      );
    } else if (token.type === 'symbol' && token.symbol === ')') {
      openCalls.pop();
    }
    previous = token;
  }
  return openCalls.at(-1) ?? null;
}

/** True when the formula expects an operand, or the end of a range, at the caret. */
export function canInsertReference(text: string, caretIndex: number): boolean {
  const typedText = text.slice(0, caretIndex);
  const token = tokenizeDraft(typedText).at(-1);
  if (!token) {
    return typedText.startsWith('=');
  }
  return token.type === 'symbol'
    ? ![')', '}', '%'].includes(token.symbol)
    : typedText.slice(token.start, token.end) === ':';
}

function tokenizeDraft(text: string): Token[] {
  return text.startsWith('=') ? tokenizeFormula(text) : [];
}

function getFunctionHelp(name: string): FunctionHelp | null {
  const definition = FUNCTIONS.get(name);
  return definition
    ? {
        name,
        signature: `${name}(${definition.parameters})`,
        description: definition.description,
      }
    : null;
}
