import { useEffect, useMemo, useState } from 'react';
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
  // Decided once, so that a sheet that grows while it is open stays on the screen.
  const isLarge = useMemo(
    () => doc !== undefined && isLargeSheet(getSheetModel(doc)),
    [doc],
  );
  const [paintedDoc, setPaintedDoc] = useState<Y.Doc>();
  useEffect(() => {
    if (!isLarge) {
      return undefined;
    }
    const timer = setTimeout(() => setPaintedDoc(doc), PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [doc, isLarge]);
  return doc && (!isLarge || paintedDoc === doc)
    ? getCalculatedSheet(doc)
    : undefined;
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
