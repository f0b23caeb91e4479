import {
  type CellRange,
  createRangeOfSize,
  getRangeSize,
  getRangeStart,
} from '#content/formula/address';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import type { SheetRangeSource } from '../../../../editor/sheetRange/messages';
import { createDisplayCell, type DisplayCell } from '../displayCell';
import { useSheetVersion } from '../useTabSnapshot';
import { type UnavailableStatus, useOpenSheet } from './useOpenSheet';

const MAX_LIVE_ROW_COUNT = 200;
const MAX_LIVE_COLUMN_COUNT = 26;

export interface ReadyLiveRange {
  status: 'ready';
  title: string;
  sheet: CalculatedSheet;
  range: CellRange;
  /** At most MAX_LIVE_ROW_COUNT rows of MAX_LIVE_COLUMN_COUNT cells. */
  rows: DisplayCell[][];
}

export type LiveRange =
  { status: 'loading' } | { status: UnavailableStatus } | ReadyLiveRange;

/** A text heading takes the alignment of the numbers under it. */
function alignHeadings([headings, ...rows]: DisplayCell[][]): DisplayCell[][] {
  const alignedHeadings = headings.map((cell, columnIndex) =>
    rows[0]?.[columnIndex].alignment === 'right'
      ? { ...cell, alignment: 'right' as const }
      : cell,
  );
  return [alignedHeadings, ...rows];
}

/** The displayed values of a range of another item, which follow everyone's edits. */
export function useLiveRange(source: SheetRangeSource): LiveRange {
  const openSheet = useOpenSheet(source.itemId);
  useSheetVersion(openSheet.status === 'ready' ? openSheet.sheet : undefined);
  if (openSheet.status !== 'ready') {
    return openSheet;
  }
  const range = openSheet.sheet.model.findRange(source);
  if (!range) {
    return { status: 'removed' };
  }
  const { rowCount, columnCount } = getRangeSize(range);
  const visibleRange = createRangeOfSize(getRangeStart(range), {
    rowCount: Math.min(rowCount, MAX_LIVE_ROW_COUNT),
    columnCount: Math.min(columnCount, MAX_LIVE_COLUMN_COUNT),
  });
  const rows = openSheet.sheet
    .readRange(source.tabId, visibleRange)
    .map(row => row.map(createDisplayCell));
  return { ...openSheet, range, rows: alignHeadings(rows) };
}
