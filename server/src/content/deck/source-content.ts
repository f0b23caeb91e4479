import type * as Y from 'yjs';
import {
  type Block,
  flattenBlocks,
  readBlocks,
  type TableCell,
} from '../document/blocks.ts';
import {
  createRangeOfSize,
  formatRangeName,
  getRangeSize,
  getRangeStart,
} from '../formula/address.ts';
import { getCalculatedSheet } from '../sheet/calculated-sheet.ts';
import type { SheetCell } from '../sheet/sheet-cell.ts';
import type { RangeReference } from '../sheet/sheet-model.ts';
import { sanitizeText, truncateText } from '../text.ts';
import type { LinkSource } from './link-source.ts';

// Each is above what a slide can show, so a slide that lacks cells also says that there is more.
const MAX_RANGE_ROW_COUNT = 200;
const MAX_RANGE_COLUMN_COUNT = 26;
const MAX_RANGE_CELL_LENGTH = 2000;

/** What a link shows. A sheet range is a table of its displayed values. */
export interface SourceContent {
  block: Block;
  /** The A1 notation of a sheet range. */
  rangeName: string | null;
}

/** Returns undefined when the source's block, tab, rows or columns were deleted. */
export type SourceReader = (source: LinkSource) => SourceContent | undefined;

/** The reader is valid until `doc` changes. */
export function createSourceReader(doc: Y.Doc): SourceReader {
  const blockById = new Map(
    flattenBlocks(readBlocks(doc)).map(block => [block.id, block]),
  );
  return source => {
    if (!('blockId' in source)) {
      return readRangeContent(doc, source);
    }
    const block = blockById.get(source.blockId);
    return block && { block, rangeName: null };
  };
}

function readRangeContent(
  doc: Y.Doc,
  reference: RangeReference,
): SourceContent | undefined {
  const sheet = getCalculatedSheet(doc);
  const range = sheet.model.findRange(reference);
  if (!range) {
    return undefined;
  }
  const { rowCount, columnCount } = getRangeSize(range);
  const cells = sheet.readRange(
    reference.tabId,
    createRangeOfSize(getRangeStart(range), {
      rowCount: Math.min(rowCount, MAX_RANGE_ROW_COUNT),
      columnCount: Math.min(columnCount, MAX_RANGE_COLUMN_COUNT),
    }),
  );
  return {
    block: {
      type: 'table',
      id: 'range',
      rows: cells.map(row => row.map(convertToTableCell)),
    },
    rangeName: formatRangeName(range),
  };
}

function convertToTableCell({
  text,
  value,
  error,
  isBold,
}: SheetCell): TableCell {
  const inline = {
    type: 'text',
    text: truncateText(sanitizeText(text), MAX_RANGE_CELL_LENGTH),
    marks: isBold ? ({ bold: true } as const) : {},
  } as const;
  return {
    isHeader: false,
    align: typeof value === 'number' || error ? 'right' : null,
    children: [{ type: 'paragraph', id: '', inlines: text ? [inline] : [] }],
  };
}
