import { useCallback, useState } from 'react';
import {
  type CellPosition,
  type CellRange,
  createRange,
  WHOLE_GRID,
} from '#content/formula/address';
import type { AxisName } from '#content/sheet/axis';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import type { CellAddress } from '#content/sheet/sheet-model';
import { getGridColumnCount } from './grid/useGridWindow';
import { useTabSnapshot } from './useTabSnapshot';

export interface SheetSelection {
  /** The cell where the selection began. Typing edits it. */
  anchor: CellAddress;
  /** The opposite corner. */
  focus: CellPosition;
  range: CellRange;
  /** Set when whole rows or columns are selected. */
  axisName?: AxisName;
}

/** Held by cell keys, so that it stays on its cells when a teammate inserts a row. */
interface SelectionState {
  tabId?: string;
  anchorKey?: string;
  focusKey?: string;
  axisName?: AxisName;
}

function resolveSelection(
  sheet: CalculatedSheet,
  { anchorKey = '', focusKey = '', axisName }: SelectionState,
): SheetSelection | undefined {
  const anchor = sheet.model.findCell(anchorKey);
  if (!anchor) {
    return undefined;
  }
  const focus = sheet.model.findCell(focusKey) ?? anchor;
  const range = createRange(anchor, focus);
  if (axisName === 'column') {
    range.startRowIndex = 0;
    range.endRowIndex = WHOLE_GRID.endRowIndex;
  } else if (axisName === 'row') {
    range.startColumnIndex = 0;
    range.endColumnIndex =
      getGridColumnCount(sheet.getUsedSize(anchor.tabId).columnCount) - 1;
  }
  return { anchor, focus, range, axisName };
}

export type SelectionControls = ReturnType<typeof useSheetSelection>;

/** The open tab and the selection in it. The functions are stable. */
export function useSheetSelection(sheet: CalculatedSheet) {
  const [state, setState] = useState<SelectionState>({});
  const tab = useTabSnapshot(sheet, state.tabId);
  const selectTab = useCallback((tabId: string) => setState({ tabId }), []);
  const selectCells = useCallback(
    (
      anchor: CellAddress,
      focus: CellPosition = anchor,
      axisName?: AxisName,
    ) => {
      const { tabId } = anchor;
      const anchorKey = sheet.model.getCellKey(anchor);
      const focusKey = sheet.model.getCellKey({ ...focus, tabId });
      setState(previous =>
        previous.anchorKey === anchorKey &&
        previous.focusKey === focusKey &&
        previous.axisName === axisName
          ? previous
          : { tabId, anchorKey, focusKey, axisName },
      );
    },
    [sheet],
  );
  return {
    tab,
    selection: resolveSelection(sheet, state),
    selectTab,
    selectCells,
  };
}

export function offsetAddress(
  address: CellAddress,
  rowOffset: number,
  columnOffset: number,
): CellAddress {
  return {
    tabId: address.tabId,
    rowIndex: Math.min(
      Math.max(0, address.rowIndex + rowOffset),
      WHOLE_GRID.endRowIndex,
    ),
    columnIndex: Math.min(
      Math.max(0, address.columnIndex + columnOffset),
      WHOLE_GRID.endColumnIndex,
    ),
  };
}
