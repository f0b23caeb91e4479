import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_COLUMN_COUNT } from '#content/limits';
import type { CellPosition, CellRange } from '#content/formula/address';
import { typography } from '../../../theme/typography';
import { useTextScale } from '../../blocks/useTextScale';
import type { TabSnapshot } from '../useTabSnapshot';
import { CELL_VERTICAL_PADDING } from './GridCell';
import { GridLayout } from './GridLayout';
import { WINDOW_STEP } from './useGridScroll';

/** Layout uses 32-bit floats, which lose whole points beyond 2 ** 24. */
const MAX_CONTENT_HEIGHT = 2 ** 24;
const MIN_COLUMN_COUNT = 26;
const SPARE_COLUMN_COUNT = 10;
const SPARE_ROW_COUNT = 100;
const OVERSCAN_ROW_COUNT = 24;
const OVERSCAN_WIDTH = 120;

export function getGridColumnCount(usedColumnCount: number): number {
  return Math.min(
    MAX_COLUMN_COUNT,
    Math.max(MIN_COLUMN_COUNT, usedColumnCount + SPARE_COLUMN_COUNT),
  );
}

/** The size of the grid and the part of it to render. Empty rows and columns follow the used ones. */
export function useGridWindow(
  tab: TabSnapshot,
  windowX: number,
  windowY: number,
  focus?: CellPosition,
) {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const rowHeight = Math.round(
    2 * CELL_VERTICAL_PADDING + typography.body.lineHeight * textScale,
  );

  const columnCount = getGridColumnCount(
    Math.max(tab.columnCount, focus?.columnIndex ?? 0),
  );
  const layout = useMemo(
    () =>
      new GridLayout(
        rowHeight,
        Array.from({ length: columnCount }, (_, index) =>
          Math.round(tab.getColumnWidth(index) * textScale),
        ),
      ),
    [tab, columnCount, rowHeight, textScale],
  );
  const startColumnIndex = layout.findColumnIndex(windowX - OVERSCAN_WIDTH);
  const endColumnIndex = layout.findColumnIndex(
    windowX + WINDOW_STEP + width + OVERSCAN_WIDTH,
  );
  const columns = useMemo(
    () => layout.columns.slice(startColumnIndex, endColumnIndex + 1),
    [layout, startColumnIndex, endColumnIndex],
  );

  const lastVisibleRowIndex = Math.ceil((windowY + height) / rowHeight);
  const lastNeededRowIndex = Math.max(
    tab.rowCount,
    focus?.rowIndex ?? 0,
    lastVisibleRowIndex,
  );
  const rowCount = Math.min(
    Math.floor(MAX_CONTENT_HEIGHT / rowHeight),
    (Math.ceil(lastNeededRowIndex / SPARE_ROW_COUNT) + 1) * SPARE_ROW_COUNT,
  );
  const renderedRange: CellRange = {
    startRowIndex: Math.max(
      0,
      Math.floor(windowY / rowHeight) - OVERSCAN_ROW_COUNT,
    ),
    endRowIndex: Math.min(
      rowCount - 1,
      lastVisibleRowIndex + OVERSCAN_ROW_COUNT,
    ),
    startColumnIndex,
    endColumnIndex,
  };
  const rowHeaderWidth = Math.round(
    Math.max(48, 12 + 9 * String(rowCount).length) * textScale,
  );
  return {
    layout,
    columns,
    rowCount,
    renderedRange,
    rowHeaderWidth,
    textScale,
  };
}
