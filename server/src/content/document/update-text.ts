import type * as Y from 'yjs';
import { alignSequences, type IndexPair, splitWords } from './align.ts';
import type { TextInline } from './block-types.ts';
import { areMarksEqual } from './inlines.ts';
import { convertMarks } from './node-specs.ts';
import { readTextRuns } from './read-inlines.ts';

/** Changes only the words and marks that differ, so that carets, comments and concurrent typing keep their positions. */
export function updateText(text: Y.XmlText, runs: TextInline[]): void {
  updateWords(
    text,
    splitWords(joinRuns(readTextRuns(text))),
    splitWords(joinRuns(runs)),
  );
  updateMarks(text, runs);
}

export function joinRuns(runs: TextInline[]): string {
  return runs.map(run => run.text).join('');
}

function updateWords(
  text: Y.XmlText,
  oldWords: string[],
  newWords: string[],
): void {
  const pairs = alignSequences(oldWords, newWords, (left, right) =>
    Number(left === right),
  );
  const endPair: IndexPair = [oldWords.length, newWords.length];
  let [oldStart, newStart, offset] = [0, 0, 0];
  for (const [oldIndex, newIndex] of [...pairs, endPair]) {
    const inserted = newWords.slice(newStart, newIndex).join('');
    text.insert(offset, inserted);
    offset += inserted.length;
    text.delete(offset, oldWords.slice(oldStart, oldIndex).join('').length);
    offset += oldWords[oldIndex]?.length ?? 0;
    [oldStart, newStart] = [oldIndex + 1, newIndex + 1];
  }
}

function updateMarks(text: Y.XmlText, runs: TextInline[]): void {
  const currentMarks = readTextRuns(text).flatMap(run =>
    Array.from({ length: run.text.length }, () => run.marks),
  );
  let offset = 0;
  for (const run of runs) {
    if (
      currentMarks
        .slice(offset, offset + run.text.length)
        .some(marks => !areMarksEqual(marks, run.marks))
    ) {
      text.format(offset, run.text.length, convertMarks(run.marks));
    }
    offset += run.text.length;
  }
}
