import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import { getColumnWidth } from '#content/sheet/line-edits';
import { createDisplayCell, type DisplayCell } from './displayCell';

/** One tab at one version of the sheet. A new object after each change. */
export interface TabSnapshot {
  id: string;
  name: string;
  version: number;
  /** The size, from A1, that contains every filled cell. */
  rowCount: number;
  columnCount: number;
  getDisplayCell(rowIndex: number, columnIndex: number): DisplayCell;
  getColumnWidth(columnIndex: number): number;
}

/** Renders the component again after each change of `sheet`. */
export function useSheetVersion(sheet: CalculatedSheet | undefined): number {
  const subscribe = useCallback(
    (listener: () => void) => sheet?.subscribe(listener) ?? (() => undefined),
    [sheet],
  );
  return useSyncExternalStore(subscribe, () => sheet?.version ?? 0);
}

/** The first tab stands in when `preferredTabId` is undefined or was deleted. */
export function useTabSnapshot(
  sheet: CalculatedSheet,
  preferredTabId: string | undefined,
): TabSnapshot {
  const version = useSheetVersion(sheet);
  const tabs = sheet.model.listTabs();
  const { id: tabId, name } =
    tabs.find(tab => tab.id === preferredTabId) ?? tabs[0];
  return useMemo(
    () => ({
      id: tabId,
      name,
      version,
      ...sheet.getUsedSize(tabId),
      getDisplayCell: (rowIndex, columnIndex) =>
        createDisplayCell(sheet.getCell({ tabId, rowIndex, columnIndex })),
      getColumnWidth: columnIndex =>
        getColumnWidth(sheet.model, tabId, columnIndex),
    }),
    [sheet, tabId, name, version],
  );
}
