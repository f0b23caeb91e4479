import { isDeepStrictEqual } from 'node:util';
import { splitWords } from '../content/document/align.ts';
import { type DiffEntry, diffSequences } from '../content/diff-sequences.ts';
import type {
  RenderedBlock,
  RenderedSpan,
  RenderedTableCell,
} from '../content/document/rendered-blocks.ts';
import type { ChangeCounts } from './rendering.schemas.ts';

/** Such as $9,600.50 or 9:30, which is unreadable when its digit groups are marked one by one. */
const FIGURE = /(?<![\p{L}\d])(\p{Sc}?\d+(?:[.,:]\d+)*)/u;

type Change = NonNullable<RenderedSpan['change']>;
type TableRow = RenderedTableCell[];

/** Returns `blocks` with their insertions marked, and with what they lack of `previousBlocks` put back as deletions. */
export function markChanges(
  previousBlocks: RenderedBlock[],
  blocks: RenderedBlock[],
): RenderedBlock[] {
  return diffSequences(
    previousBlocks,
    blocks,
    block => `${block.type}:${block.id}`,
  ).flatMap((entry): RenderedBlock[] => {
    const [previous, next] = getSides(entry);
    const block = entry.change === 'deleted' ? entry.previous : entry.next;
    const change = entry.change === 'unchanged' ? undefined : entry.change;
    if (block.type === 'text') {
      const spans = markSpans(listSpans(previous), listSpans(next));
      return change === 'deleted' && spans.length === 0
        ? []
        : [{ ...block, spans }];
    }
    if (block.type === 'table' && block.sheetTitle === undefined) {
      return [{ ...block, rows: markRows(listRows(previous), listRows(next)) }];
    }
    return [{ ...block, change }];
  });
}

/** Counts each marked block and each run of marked spans once. */
export function countChanges(blocks: RenderedBlock[]): ChangeCounts {
  const spanLists = blocks.flatMap(block => [
    listSpans(block),
    ...listRows(block)
      .flat()
      .map(cell => cell.spans),
  ]);
  const changes = [
    ...blocks.map(block => block.change),
    ...spanLists.flatMap(spans =>
      spans
        .map(span => span.change)
        .filter((change, index) => change !== spans[index - 1]?.change),
    ),
  ];
  return {
    insertionCount: changes.filter(change => change === 'inserted').length,
    deletionCount: changes.filter(change => change === 'deleted').length,
  };
}

function getSides<Value>(
  entry: DiffEntry<Value>,
): [previous: Value | undefined, next: Value | undefined] {
  return [
    entry.change === 'inserted' ? undefined : entry.previous,
    entry.change === 'deleted' ? undefined : entry.next,
  ];
}

function listSpans(block: RenderedBlock | undefined): RenderedSpan[] {
  return block?.type === 'text' ? block.spans : [];
}

function listRows(block: RenderedBlock | undefined): TableRow[] {
  return block?.type === 'table' ? block.rows : [];
}

function markRows(previousRows: TableRow[], rows: TableRow[]): TableRow[] {
  const [previousIds, nextIds] = [previousRows, rows].map(
    side => new Set(side.flat().map(cell => cell.id)),
  );
  // A row has no id, so it is known by its first cell that both versions have.
  const getRowKey = (row: TableRow) =>
    (row.find(({ id }) => previousIds.has(id) && nextIds.has(id)) ?? row[0]).id;
  return diffSequences(previousRows, rows, getRowKey).map(rowEntry => {
    const [previousRow = [], row = []] = getSides(rowEntry);
    return diffSequences(previousRow, row, cell => cell.id).map(entry => {
      const [previous, next] = getSides(entry);
      return {
        ...(entry.change === 'deleted' ? entry.previous : entry.next),
        spans: markSpans(previous?.spans ?? [], next?.spans ?? []),
      };
    });
  });
}

function markSpans(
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
    const [previous, next] = getSides(entry);
    // A space between two changed words joins them, so that a rewritten phrase reads as one change.
    const isJoiningSpace =
      next?.text === ' ' && isChanged(index - 1) && isChanged(index + 1);
    if (entry.change === 'unchanged' && !isJoiningSpace) {
      groups.push(deletedWords, insertedWords, [entry.next]);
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

interface MarkedWord {
  text: string;
  span: RenderedSpan;
  change?: Change;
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
