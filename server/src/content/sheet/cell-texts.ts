import type * as Y from 'yjs';
import { comparePositions } from '../formula/address.ts';
import { isFormula, removeTextPrefix } from '../formula/input.ts';
import { decodeCellInput } from './cell-content.ts';
import { type CellAddress, getSheetModel } from './sheet-model.ts';

export interface CellText extends CellAddress {
  key: string;
  /** The typed text; for a formula, the formula. */
  text: string;
  isFormula: boolean;
}

/** The filled cells by tab and row, with no calculation. */
export function listCellTexts(doc: Y.Doc): CellText[] {
  const model = getSheetModel(doc);
  const textsByTabId = new Map(
    model.listTabs().map((tab): [string, CellText[]] => [tab.id, []]),
  );
  model.cells.forEach((stored, key) => {
    const address = model.findCell(key);
    const raw = address && decodeCellInput(model, address.tabId, stored).raw;
    if (raw) {
      textsByTabId.get(address.tabId)?.push({
        ...address,
        key,
        text: removeTextPrefix(raw),
        isFormula: isFormula(raw),
      });
    }
  });
  return [...textsByTabId.values()].flatMap(texts =>
    texts.sort(comparePositions),
  );
}
