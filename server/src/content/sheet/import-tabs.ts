import type * as Y from 'yjs';
import { FormulaEngine } from '../formula/engine.ts';
import { isFormula } from '../formula/input.ts';
import type { CellPosition } from '../formula/address.ts';
import { type CellFormat, writeCells } from './cell-content.ts';
import { setColumnWidth } from './line-edits.ts';
import { FIRST_TAB_ID, getSheetModel } from './sheet-model.ts';
import { addTab, renameTab } from './tab-edits.ts';

export interface ImportedCell extends CellPosition, Partial<CellFormat> {
  /** A formula, or typed text; `convertValueToRaw` gives the text for a typed value. */
  raw: string;
  /** A formula's result in the source file, kept only if Sheaf cannot evaluate the formula. */
  cachedValue?: number | string | boolean;
  /** The formula also fills other cells, which Sheaf cannot evaluate. */
  hasSeveralResults?: boolean;
}

export interface ImportedTab {
  name: string;
  cells: ImportedCell[];
  /** In points, by column index. */
  columnWidths?: Map<number, number>;
}

/**
 * Fills an empty `doc` in one transaction, and counts the formulas that keep their cached value.
 * Discard `doc` if this throws a SheetEditError.
 */
export function importTabs(
  doc: Y.Doc,
  tabs: ImportedTab[],
): { unsupportedFormulaCount: number } {
  const model = getSheetModel(doc);
  let unsupportedFormulaCount = 0;
  model.edit(() => {
    // Every tab exists before a formula refers to it.
    const tabIds = tabs.map(({ name }, index) => {
      if (index > 0) {
        return addTab(model, name);
      }
      renameTab(model, FIRST_TAB_ID, name);
      return FIRST_TAB_ID;
    });
    const engine = new FormulaEngine(model.listTabs());
    tabs.forEach(({ cells, columnWidths }, index) => {
      const tabId = tabIds[index];
      const writes = cells.map(
        ({ cachedValue, hasSeveralResults, ...cell }) => {
          const isUnsupported =
            cachedValue !== undefined &&
            isFormula(cell.raw) &&
            (hasSeveralResults === true ||
              !engine.isFormulaSupported({ ...cell, tabId }, cell.raw));
          unsupportedFormulaCount += Number(isUnsupported);
          return isUnsupported ? { ...cell, importedValue: cachedValue } : cell;
        },
      );
      writeCells(model, tabId, writes);
      columnWidths?.forEach((width, columnIndex) =>
        setColumnWidth(model, tabId, columnIndex, width),
      );
    });
  });
  return { unsupportedFormulaCount };
}
