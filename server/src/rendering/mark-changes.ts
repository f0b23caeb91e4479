import { isDeepStrictEqual } from 'node:util';
import { diffSequences } from '../content/diff-sequences.ts';
import type {
  RenderedBlock,
  RenderedSpan,
  RenderedTableCell,
} from '../content/document/rendered-blocks.ts';
import { getDiffSides } from './diff-sides.ts';
import { markSpans } from './mark-spans.ts';
import type { ChangeCounts } from './rendering.schemas.ts';

type TableRow = RenderedTableCell[];

/** Returns `blocks` with their insertions and changes of formatting marked, and with what they lack of `previousBlocks` put back as deletions. */
export function markChanges(
  previousBlocks: RenderedBlock[],
  blocks: RenderedBlock[],
): RenderedBlock[] {
  return diffSequences(
    previousBlocks,
    blocks,
    block => `${block.type}:${block.id}`,
  ).flatMap((entry): RenderedBlock[] => {
    const [previous, next] = getDiffSides(entry);
    const block = entry.change === 'deleted' ? entry.previous : entry.next;
    const modification = previous && next && getModification(previous, next);
    if (block.type === 'text') {
      const spans = markSpans(listSpans(previous), listSpans(next));
      return entry.change === 'deleted' && spans.length === 0
        ? []
        : [{ ...block, spans, change: modification }];
    }
    if (block.type === 'table' && block.sheetTitle === undefined) {
      const rows = markRows(listRows(previous), listRows(next));
      return [{ ...block, rows, change: modification }];
    }
    return [
      {
        ...block,
        change: entry.change === 'unchanged' ? modification : entry.change,
      },
    ];
  });
}

/** How a block that both versions have differs, apart from its text. */
function getModification(
  previous: RenderedBlock,
  next: RenderedBlock,
): RenderedBlock['change'] {
  if (
    previous.marker?.type === 'checkbox' &&
    next.marker?.type === 'checkbox' &&
    previous.marker.isChecked !== next.marker.isChecked
  ) {
    return next.marker.isChecked ? 'checked' : 'unchecked';
  }
  return isDeepStrictEqual(getFormat(previous), getFormat(next))
    ? undefined
    : 'formatted';
}

/** Without the number of a list item, which an insertion above it changes. */
function getFormat(block: RenderedBlock) {
  const { listDepth, isQuoted, marker } = block;
  return [
    block.type === 'text' && block.style,
    listDepth,
    isQuoted,
    marker?.type,
  ];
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
  const countMatches = (...kinds: RenderedBlock['change'][]) =>
    changes.filter(change => kinds.includes(change)).length;
  return {
    insertionCount: countMatches('inserted'),
    deletionCount: countMatches('deleted'),
    modificationCount: countMatches('formatted', 'checked', 'unchecked'),
  };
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
    const [previousRow = [], row = []] = getDiffSides(rowEntry);
    return diffSequences(previousRow, row, cell => cell.id).map(entry => {
      const [previous, next] = getDiffSides(entry);
      return {
        ...(entry.change === 'deleted' ? entry.previous : entry.next),
        spans: markSpans(previous?.spans ?? [], next?.spans ?? []),
      };
    });
  });
}
