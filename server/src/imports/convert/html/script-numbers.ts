import { getRawText, type HtmlElement } from './dom.ts';

const PLAIN_CHARACTERS = '0123456789+-−';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻';
const SUBSCRIPT_CHARACTERS = '₀₁₂₃₄₅₆₇₈₉₊₋₋';

/** Documents have no superscript or subscript mark, and as plain text 10³ would become 103. */
export function isScriptNumber(element: HtmlElement): boolean {
  return (
    (element.tagName === 'sup' || element.tagName === 'sub') &&
    /^[-+−\d ]+$/.test(getRawText(element))
  );
}

export function formatScriptNumber(element: HtmlElement): string {
  const characters =
    element.tagName === 'sup' ? SUPERSCRIPT_CHARACTERS : SUBSCRIPT_CHARACTERS;
  return getRawText(element).replace(
    /\S/g,
    character => characters[PLAIN_CHARACTERS.indexOf(character)],
  );
}
