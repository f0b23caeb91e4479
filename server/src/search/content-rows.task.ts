import { hash } from 'node:crypto';
import type * as Y from 'yjs';
import {
  type Block,
  flattenBlocks,
  getBlockText,
  getChildBlocks,
  readBlocks,
} from '../content/document/blocks.ts';
import { formatCellName } from '../content/formula/address.ts';
import { formatMention } from '../content/mentions.ts';
import { listCellTexts } from '../content/sheet/cell-texts.ts';
import { sanitizeText } from '../content/text.ts';
import { createDocFromState } from '../content/yjs-state.ts';
import type { Item } from '../items/items.tables.ts';
import { defineWorkerTask } from '../workers/worker-task.ts';
import type { SearchSegment } from './search.tables.ts';
import { buildTerms } from './terms.ts';

// A tsvector holds at most 1 MB, and phrases stop matching after 16,383 positions.
const MAX_ROW_LENGTH = 2000;
const SHEET_ROWS_PER_GROUP = 10;
const SEGMENT_PART = new RegExp(
  `.{1,${MAX_ROW_LENGTH}}(?=\\s|$)|.{1,${MAX_ROW_LENGTH}}`,
  'gsu',
);

interface ContentRowsInput {
  type: Item['type'];
  state: Uint8Array;
  storedHashes: string[];
}

/** Compares the search rows of `state` with the stored ones. */
export function diffContentRows({
  type,
  state,
  storedHashes,
}: ContentRowsInput) {
  const rows = listSegmentGroups(type, createDocFromState(state)).flatMap(
    splitIntoRows,
  );
  const segmentsByHash = new Map(
    rows.map(segments => [
      hash('sha1', JSON.stringify(segments), 'base64'),
      segments,
    ]),
  );
  const storedHashSet = new Set(storedHashes);
  return {
    removedHashes: storedHashes.filter(
      storedHash => !segmentsByHash.has(storedHash),
    ),
    addedRows: [...segmentsByHash]
      .filter(([rowHash]) => !storedHashSet.has(rowHash))
      .map(([rowHash, segments]) => ({
        hash: rowHash,
        segments,
        terms: buildTerms(segments.map(({ text }) => text).join(' ')),
      })),
  };
}

export const diffContentRowsTask = defineWorkerTask(
  import.meta.url,
  diffContentRows,
);

/** The words of a query must all be in one group, such as one list or table. */
function listSegmentGroups(type: Item['type'], doc: Y.Doc): SearchSegment[][] {
  switch (type) {
    case 'doc':
      return listDocumentGroups(doc);
    case 'sheet':
      return listSheetGroups(doc);
    case 'deck':
      // A deck holds no text; its rows come from the slide snapshots.
      return [];
  }
}

/** Leaves out formulas, whose text is not what the grid shows. */
function listSheetGroups(doc: Y.Doc): SearchSegment[][] {
  const groups = new Map<string, SearchSegment[]>();
  for (const cell of listCellTexts(doc).filter(({ isFormula }) => !isFormula)) {
    const groupKey = `${cell.tabId} ${Math.floor(cell.rowIndex / SHEET_ROWS_PER_GROUP)}`;
    const segments = groups.get(groupKey) ?? [];
    segments.push({
      anchorId: cell.key,
      label: formatCellName(cell),
      text: cell.text,
    });
    groups.set(groupKey, segments);
  }
  return [...groups.values()];
}

function listDocumentGroups(doc: Y.Doc): SearchSegment[][] {
  return readBlocks(doc).map(topLevelBlock =>
    flattenBlocks([topLevelBlock])
      .filter(block => getChildBlocks(block).length === 0)
      .map(block => ({
        anchorId: block.id,
        text: getSearchText(block),
      })),
  );
}

/** An item's title is left out, because the reader of a snippet may have no access to it. */
export function getSearchText(block: Block): string {
  return getBlockText(block, ({ kind, targetId }) =>
    kind === 'item' ? ' ' : formatMention(targetId),
  );
}

export function splitIntoRows(segments: SearchSegment[]): SearchSegment[][] {
  const rows: SearchSegment[][] = [];
  let rowLength = Infinity;
  for (const segment of segments) {
    for (const text of sanitizeText(segment.text).match(SEGMENT_PART) ?? []) {
      if (rowLength + text.length > MAX_ROW_LENGTH) {
        rows.push([]);
        rowLength = 0;
      }
      rows[rows.length - 1].push({ ...segment, text });
      rowLength += text.length;
    }
  }
  return rows;
}
