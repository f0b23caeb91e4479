import { decodeMentions } from '../content/mentions.ts';

// PostgreSQL's parser keeps addresses, paths and whole CJK sentences as single tokens, so text is
// split into words here, and scripts without spaces into characters.
export const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const UNSPACED_CHARACTER =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\p{scx=Thai}]/gu;

export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

export function splitWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

export function isUnspaced(word: string): boolean {
  return word.search(UNSPACED_CHARACTER) !== -1;
}

export function buildTerms(text: string): string {
  return splitWords(removeMentions(text))
    .join(' ')
    .replace(UNSPACED_CHARACTER, ' $& ');
}

/** A snippet shows each mention as a name, but the id is not a word. */
export function removeMentions(text: string): string {
  return decodeMentions(text, () => ' ');
}

/** A tsquery in which each word is a prefix. `words` hold only letters, digits and marks. */
export function buildTsQuery(words: string[]): string {
  return words
    .map(word => `${buildTerms(word).trim().split(/\s+/).join(' <-> ')}:*`)
    .join(' & ');
}
