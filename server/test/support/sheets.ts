import * as Y from 'yjs';
import { getCalculatedSheet } from '../../src/content/sheet/calculated-sheet.ts';
import { setCells } from '../../src/content/sheet/cell-edits.ts';
import { getAddress, getRange, TAB_ID } from './formulas.ts';

export type TestSheet = ReturnType<typeof createTestSheet>;

export function createTestSheet(
  cells: Record<string, string> = {},
  doc = new Y.Doc(),
) {
  const sheet = getCalculatedSheet(doc);
  const { model } = sheet;
  function enterCells(entries: Record<string, string>, tabId = TAB_ID) {
    setCells(
      model,
      tabId,
      Object.entries(entries).map(([cellName, raw]) => ({
        ...getAddress(cellName),
        raw,
      })),
    );
  }
  enterCells(cells);
  return {
    doc,
    sheet,
    model,
    enterCells,
    getCell: (cellName: string, tabId = TAB_ID) =>
      sheet.getCell(getAddress(cellName, tabId)),
    /** The displayed texts, row by row. */
    readTexts: (rangeName: string) =>
      sheet
        .readRange(TAB_ID, getRange(rangeName))
        .flat()
        .map(cell => cell.text),
  };
}

export function syncDocs(left: Y.Doc, right: Y.Doc) {
  Y.applyUpdate(right, Y.encodeStateAsUpdate(left, Y.encodeStateVector(right)));
  Y.applyUpdate(left, Y.encodeStateAsUpdate(right, Y.encodeStateVector(left)));
}

/** Two replicas with the same content, which exchange updates only in `syncReplicas`. */
export function createReplicaPair(cells: Record<string, string> = {}) {
  const first = createTestSheet(cells);
  const second = createTestSheet();
  const syncReplicas = () => syncDocs(first.doc, second.doc);
  syncReplicas();
  return { first, second, syncReplicas };
}
