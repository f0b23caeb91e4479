import { isFormula } from '#content/formula/input';
import { tokenizeFormula } from '#content/formula/tokenizer';
import { canInsertReference, suggestFunctions } from '#content/formula/typing';

export interface TextSpan {
  start: number;
  end: number;
}

/** The text in the formula bar. */
export interface FormulaDraft {
  text: string;
  selection: TextSpan;
  /** The reference from the last cell press. The next press replaces it while the caret is at its end. */
  pressedReference?: TextSpan;
}

export function createDraft(
  text: string,
  caretIndex = text.length,
): FormulaDraft {
  return { text, selection: { start: caretIndex, end: caretIndex } };
}

function replaceSpan(
  { text }: FormulaDraft,
  { start, end }: TextSpan,
  insertedText: string,
): FormulaDraft {
  return createDraft(
    text.slice(0, start) + insertedText + text.slice(end),
    start + insertedText.length,
  );
}

function countOpenParentheses(text: string): number {
  const symbols = isFormula(text)
    ? tokenizeFormula(text).map(
        token => token.type === 'symbol' && token.symbol,
      )
    : [];
  const countSymbol = (symbol: string) =>
    symbols.filter(other => other === symbol).length;
  return Math.max(0, countSymbol('(') - countSymbol(')'));
}

/** The caret follows the typed text, without waiting for the input's selection event. */
export function applyTypedText(
  { text, selection }: FormulaDraft,
  typedText: string,
): FormulaDraft {
  return createDraft(
    typedText,
    Math.max(0, typedText.length - (text.length - selection.end)),
  );
}

/** `=` turns a value into a formula, and `()` inserts the parenthesis that the formula needs next. */
export function insertOperator(
  draft: FormulaDraft,
  operator: string,
): FormulaDraft {
  const { text, selection } = draft;
  if (operator === '()') {
    const isClosing =
      countOpenParentheses(text) > 0 &&
      !canInsertReference(text, selection.start);
    return replaceSpan(draft, selection, isClosing ? ')' : '(');
  }
  const remainingText = replaceSpan(draft, selection, '').text;
  return operator === '=' && !remainingText.startsWith('=')
    ? createDraft(`=${remainingText}`)
    : replaceSpan(draft, selection, operator);
}

/** Undefined when the formula expects no reference at the caret. */
export function insertReference(
  draft: FormulaDraft,
  reference: string,
): FormulaDraft | undefined {
  const { text, selection, pressedReference } = draft;
  const span =
    pressedReference?.end === selection.start ? pressedReference : selection;
  if (!canInsertReference(text, span.start)) {
    return undefined;
  }
  return {
    ...replaceSpan(draft, span, reference),
    pressedReference: { start: span.start, end: span.start + reference.length },
  };
}

export function completeFunction(
  draft: FormulaDraft,
  name: string,
): FormulaDraft {
  return replaceSpan(
    draft,
    suggestFunctions(draft.text, draft.selection.end),
    `${name}(`,
  );
}

/** Adds a formula's missing closing parentheses, as other spreadsheets do. */
export function closeParentheses(text: string): string {
  return text + ')'.repeat(countOpenParentheses(text));
}
