import {
  listFormulaReferences,
  type TypedReference,
} from '#content/formula/typing';
import type { Theme } from '../../../theme/theme';

export interface ColoredReference extends TypedReference {
  color: string;
}

/** A reference has one colour in the formula bar and around its cells. */
export function listColoredReferences(
  { colors, presenceColors }: Theme,
  text: string,
): ColoredReference[] {
  const palette = [colors.document, colors.deck, ...presenceColors];
  return listFormulaReferences(text).map((reference, index) => ({
    ...reference,
    color: palette[index % palette.length],
  }));
}
