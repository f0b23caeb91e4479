import type {
  RenderedBlock,
  RenderedTableCell,
} from '#content/document/rendered-blocks';
import { getSpanText } from './linkView';
import { estimateLineCount, estimateTextWidth } from './measureText';

/** Proportions of a slide's body, as multiples of its font size. */
export const BODY_RATIOS = {
  lineHeight: 1.35,
  blockGap: 0.4,
  indent: 1.5,
  quoteIndent: 0.9,
  cellPadding: 0.3,
  columnGap: 0.8,
};
export const RULE_WIDTH = 0.75;

const MIN_COLUMN_RATIO = 2;
/** A longer cell wraps when its table is too wide. */
const UNBROKEN_COLUMN_RATIO = 7;
const MAX_INDENT_DEPTH = 5;

export type FittedBlock =
  | (Extract<RenderedBlock, { type: 'text' }> & {
      /** Set when the text is cut. */ maxLineCount?: number;
    })
  | (Extract<RenderedBlock, { type: 'table' }> & { columnWidths: number[] });

export type BodyBlock = Extract<RenderedBlock, { type: 'text' | 'table' }>;

interface Frame {
  width: number;
  height: number;
  fontSize: number;
}

interface Fit {
  block?: FittedBlock;
  height: number;
  isCut: boolean;
}

export function getIndentRatio({ listDepth, isQuoted }: RenderedBlock): number {
  return (
    Math.min(listDepth, MAX_INDENT_DEPTH) * BODY_RATIOS.indent +
    (isQuoted ? BODY_RATIOS.quoteIndent : 0)
  );
}

/** The leading lines, rows and columns of `blocks` that fit `frame`, and whether any were left out. */
export function fitBlocks(
  blocks: BodyBlock[],
  frame: Frame,
): { blocks: FittedBlock[]; hasMore: boolean } {
  const fittedBlocks: FittedBlock[] = [];
  let { height } = frame;
  for (const block of blocks) {
    const fit =
      block.type === 'text'
        ? fitText(block, { ...frame, height })
        : fitTable(block, { ...frame, height });
    if (fit.block) {
      fittedBlocks.push(fit.block);
    }
    if (fit.isCut) {
      return { blocks: fittedBlocks, hasMore: true };
    }
    height -= fit.height + frame.fontSize * BODY_RATIOS.blockGap;
  }
  return { blocks: fittedBlocks, hasMore: false };
}

function fitText(
  block: Extract<BodyBlock, { type: 'text' }>,
  { width, height, fontSize }: Frame,
): Fit {
  const lineHeight = fontSize * BODY_RATIOS.lineHeight;
  const lineCount = estimateLineCount(
    getSpanText(block.spans),
    fontSize,
    width - getIndentRatio(block) * fontSize,
  );
  const maxLineCount = Math.floor(height / lineHeight);
  return lineCount <= maxLineCount
    ? { block, height: lineCount * lineHeight, isCut: false }
    : {
        block: maxLineCount > 0 ? { ...block, maxLineCount } : undefined,
        height,
        isCut: true,
      };
}

function fitTable(
  block: Extract<BodyBlock, { type: 'table' }>,
  frame: Frame,
): Fit {
  const { fontSize } = frame;
  const lineHeight = fontSize * BODY_RATIOS.lineHeight;
  const rowPadding = 2 * fontSize * BODY_RATIOS.cellPadding + RULE_WIDTH;
  const candidateRows = block.rows.slice(
    0,
    Math.max(1, Math.floor(frame.height / (lineHeight + rowPadding))),
  );
  const columnWidths = fitColumns(candidateRows, frame);
  const rows: RenderedTableCell[][] = [];
  let height = 0;
  for (const row of candidateRows) {
    const lineCounts = columnWidths.map((width, index) =>
      estimateLineCount(getSpanText(row[index].spans), fontSize, width),
    );
    height += Math.max(...lineCounts) * lineHeight + rowPadding;
    if (height > frame.height) {
      break;
    }
    rows.push(row.slice(0, columnWidths.length));
  }
  return {
    block: rows.length > 0 ? { ...block, rows, columnWidths } : undefined,
    height,
    isCut:
      rows.length < block.rows.length ||
      columnWidths.length < block.rows[0].length,
  };
}

/** The widths of the leading columns that fit. Short cells, such as figures, never wrap. */
function fitColumns(
  rows: RenderedTableCell[][],
  { width, fontSize }: Frame,
): number[] {
  const gap = fontSize * BODY_RATIOS.columnGap;
  const columns: { minWidth: number; fullWidth: number }[] = [];
  let freeWidth = width + gap;
  for (const index of rows[0].keys()) {
    const textWidths = rows.map(row =>
      estimateTextWidth(getSpanText(row[index].spans), fontSize),
    );
    const fullWidth = Math.max(MIN_COLUMN_RATIO * fontSize, ...textWidths) + 1;
    const minWidth = Math.min(fullWidth, UNBROKEN_COLUMN_RATIO * fontSize);
    if (columns.length > 0 && minWidth + gap > freeWidth) {
      break;
    }
    columns.push({ minWidth, fullWidth });
    freeWidth -= minWidth + gap;
  }
  const missingWidth = columns.reduce(
    (sum, column) => sum + column.fullWidth - column.minWidth,
    0,
  );
  return columns.map(({ minWidth, fullWidth }) =>
    missingWidth > freeWidth
      ? minWidth + ((fullWidth - minWidth) * freeWidth) / missingWidth
      : fullWidth + (freeWidth - missingWidth) / columns.length,
  );
}
