import { isDeepStrictEqual } from 'node:util';
import { splitWords } from '../content/document/align.ts';
import type { RenderedSpan } from '../content/document/rendered-blocks.ts';
import { diffSequences } from '../content/diff-sequences.ts';
import { getDiffSides } from './diff-sides.ts';

/** Such as $9,600.50 or 9:30, which is unreadable when its digit groups are marked one by one. */
const FIGURE = /(?<![\p{L}\d])(\p{Sc}?\d+(?:[.,:]\d+)*)/u;
const MARK_NAMES = [
  'bold',
  'italic',
  'underline',
  'strike',
  'code',
  'href',
  'isMention',
] as const;

/** Returns `spans` with the inserted and reformatted words marked, and with the deleted words put back. */
export function markSpans(
  previousSpans: RenderedSpan[],
  spans: RenderedSpan[],
): RenderedSpan[] {
  if (isDeepStrictEqual(previousSpans, spans)) {
    return spans;
  }
  const entries = diffSequences(
    splitSpans(previousSpans),
    splitSpans(spans),
    word => word.text,
  );
  const isChanged = (index: number) =>
    index in entries && entries[index].change !== 'unchanged';
  const groups: MarkedWord[][] = [];
  let deletedWords: MarkedWord[] = [];
  let insertedWords: MarkedWord[] = [];
  for (const [index, entry] of entries.entries()) {
    const [previous, next] = getDiffSides(entry);
    // A space between two changed words joins them, so that a rewritten phrase reads as one change.
    const isJoiningSpace =
      next?.text === ' ' && isChanged(index - 1) && isChanged(index + 1);
    if (entry.change === 'unchanged' && !isJoiningSpace) {
      const change = hasEqualMarks(entry.previous.span, entry.next.span)
        ? undefined
        : 'formatted';
      groups.push(deletedWords, insertedWords, [{ ...entry.next, change }]);
      [deletedWords, insertedWords] = [[], []];
      continue;
    }
    if (previous) {
      deletedWords.push({ ...previous, change: 'deleted' });
    }
    if (next) {
      insertedWords.push({ ...next, change: 'inserted' });
    }
  }
  return joinWords([...groups, deletedWords, insertedWords].flat());
}

function hasEqualMarks(previous: RenderedSpan, next: RenderedSpan): boolean {
  return MARK_NAMES.every(
    name => (previous[name] || false) === (next[name] || false),
  );
}

interface MarkedWord {
  text: string;
  span: RenderedSpan;
  change?: RenderedSpan['change'];
}

function splitSpans(spans: RenderedSpan[]): MarkedWord[] {
  return spans.flatMap(span =>
    (span.isMention ? [span.text] : splitWordsAndFigures(span.text)).map(
      text => ({
        text,
        span,
      }),
    ),
  );
}

function splitWordsAndFigures(text: string): string[] {
  return text
    .split(FIGURE)
    .flatMap((part, index) => (index % 2 === 1 ? [part] : splitWords(part)));
}

function joinWords(words: MarkedWord[]): RenderedSpan[] {
  const spans: RenderedSpan[] = [];
  for (const [index, { text, span, change }] of words.entries()) {
    if (words[index - 1]?.span === span && words[index - 1].change === change) {
      spans[spans.length - 1].text += text;
    } else {
      spans.push({ ...span, text, change });
    }
  }
  return spans;
}
