import { useEffect, useState } from 'react';
import type * as Y from 'yjs';
import {
  type CalculatedSheet,
  getCalculatedSheet,
} from '#content/sheet/calculated-sheet';
import { getSheetModel, type SheetModel } from '#content/sheet/sheet-model';
import { hideToast, showToast } from '../../components/Toast';

/** From this many filled cells, calculating the whole sheet blocks the JavaScript thread noticeably. */
export const LARGE_SHEET_CELL_COUNT = 5000;
/** Long enough for a closing sheet to leave and for a message or a skeleton to appear. */
const PAINT_DELAY_MS = 250;

function isLargeSheet(model: SheetModel): boolean {
  return model.cells.size >= LARGE_SHEET_CELL_COUNT;
}

/** Undefined until a loading state has been painted, when `doc` is large. */
export function useCalculatedSheet(
  doc: Y.Doc | undefined,
): CalculatedSheet | undefined {
  const [calculatedSheet, setCalculatedSheet] = useState<CalculatedSheet>();
  const isCalculated = doc !== undefined && calculatedSheet?.model.doc === doc;
  if (doc && !isCalculated && !isLargeSheet(getSheetModel(doc))) {
    setCalculatedSheet(getCalculatedSheet(doc));
  }
  useEffect(() => {
    if (!doc || isCalculated) {
      return undefined;
    }
    const timer = setTimeout(
      () => setCalculatedSheet(getCalculatedSheet(doc)),
      PAINT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [doc, isCalculated]);
  return isCalculated ? calculatedSheet : undefined;
}

/** Runs an edit that recalculates the whole sheet. A large sheet shows a message first. */
export function runStructuralEdit(model: SheetModel, edit: () => void): void {
  if (!isLargeSheet(model)) {
    edit();
    return;
  }
  showToast('Updating the sheet…');
  setTimeout(() => {
    hideToast();
    edit();
  }, PAINT_DELAY_MS);
}
