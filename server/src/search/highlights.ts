import type { HighlightedText } from './search.schemas.ts';
import { foldText, isUnspaced, WORD } from './terms.ts';

const CONTEXT_LENGTH = 24;
const SNIPPET_LENGTH = 140;

interface TextRange {
  start: number;
  end: number;
}

export function findMatches(text: string, queryWords: string[]): TextRange[] {
  return [...text.matchAll(WORD)].flatMap(({ 0: word, index }) => {
    const foldedWord = foldText(word);
    const unspacedMatch = queryWords.find(
      queryWord => isUnspaced(word) && word.includes(queryWord),
    );
    if (unspacedMatch) {
      const start = index + word.indexOf(unspacedMatch);
      return { start, end: start + unspacedMatch.length };
    }
    return queryWords.some(queryWord => foldedWord.startsWith(queryWord))
      ? { start: index, end: index + word.length }
      : [];
  });
}

export function highlightText(
  text: string,
  queryWords: string[],
): HighlightedText {
  const parts: HighlightedText = [];
  let copiedLength = 0;
  for (const { start, end } of findMatches(text, queryWords)) {
    parts.push(
      { text: text.slice(copiedLength, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    copiedLength = end;
  }
  return [...parts, { text: text.slice(copiedLength), isMatch: false }].filter(
    part => part.text,
  );
}

/** One line of `text` that begins shortly before its first match. */
export function createSnippet(
  text: string,
  queryWords: string[],
): HighlightedText {
  const line = text.replace(/\s+/g, ' ').trim();
  const matchIndex = findMatches(line, queryWords).at(0)?.start ?? 0;
  const leadingCharacters = Array.from(line.slice(0, matchIndex));
  const trailingCharacters = Array.from(line.slice(matchIndex));
  const leadingText =
    leadingCharacters.length > CONTEXT_LENGTH
      ? `…${leadingCharacters.slice(-CONTEXT_LENGTH).join('').replace(/^\S* /, '')}`
      : leadingCharacters.join('');
  const ellipsis = trailingCharacters.length > SNIPPET_LENGTH ? '…' : '';
  return highlightText(
    leadingText +
      trailingCharacters.slice(0, SNIPPET_LENGTH).join('') +
      ellipsis,
    queryWords,
  );
}
