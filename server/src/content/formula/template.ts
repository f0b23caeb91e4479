import { MAX_ROW_COUNT } from '../limits.ts';
import type { Token } from './tokenizer.ts';

/** A formula's text split around its relative row numbers, to recognize it in other rows unparsed. */
export interface FormulaTemplate {
  /** One more than `rowOffsets`. */
  fragments: string[];
  /** Each row number minus the formula's row index. */
  rowOffsets: number[];
}

export function createTemplate(
  formula: string,
  tokens: Token[],
  rowIndex: number,
): FormulaTemplate {
  const template: FormulaTemplate = { fragments: [], rowOffsets: [] };
  let copiedLength = 0;
  for (const token of tokens.filter(({ type }) => type === 'reference')) {
    const addressStart = Math.max(
      token.start,
      formula.lastIndexOf('!', token.end - 1) + 1,
    );
    for (const { 0: rowText, index } of formula
      .slice(addressStart, token.end)
      .matchAll(/\$?\d+/g)) {
      if (!rowText.startsWith('$')) {
        template.fragments.push(
          formula.slice(copiedLength, addressStart + index),
        );
        template.rowOffsets.push(Number(rowText) - rowIndex);
        copiedLength = addressStart + index + rowText.length;
      }
    }
  }
  template.fragments.push(formula.slice(copiedLength));
  return template;
}

export function matchesTemplate(
  { fragments, rowOffsets }: FormulaTemplate,
  formula: string,
  rowIndex: number,
): boolean {
  let expectedFormula = fragments[0];
  for (let index = 0; index < rowOffsets.length; index++) {
    const rowNumber = rowIndex + rowOffsets[index];
    if (rowNumber < 1 || rowNumber > MAX_ROW_COUNT) {
      return false;
    }
    expectedFormula += rowNumber + fragments[index + 1];
  }
  return formula === expectedFormula;
}
