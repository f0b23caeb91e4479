import { describe, expect, it } from 'vitest';
import { formatRange } from '../../src/content/sheet/cell-edits.ts';
import { SheetClipboard } from '../../src/content/sheet/clipboard.ts';
import { insertLines } from '../../src/content/sheet/line-edits.ts';
import { addTab } from '../../src/content/sheet/tab-edits.ts';
import { getRange, TAB_ID } from '../support/formulas.ts';
import { createTestSheet } from '../support/sheets.ts';

/** A sheet in which `sourceName` has been cut. */
function createCutSheet(cells: Record<string, string>, sourceName: string) {
  const testSheet = createTestSheet(cells);
  const clipboard = new SheetClipboard();
  const text = clipboard.copyRange(
    testSheet.sheet,
    TAB_ID,
    getRange(sourceName),
    { isCut: true },
  );
  return {
    ...testSheet,
    pasteCells: (targetName: string, tabId = TAB_ID, model = testSheet.model) =>
      clipboard.pasteText(model, tabId, getRange(targetName), text),
  };
}

describe('cut and paste', () => {
  it('leaves the cells as they are until the paste', () => {
    expect(createCutSheet({ A1: '5' }, 'A1').getCell('A1').text).toBe('5');
  });

  it('moves text and formats, also onto the source itself', () => {
    const { model, pasteCells, readTexts } = createCutSheet(
      { A1: '1', A2: '2', A4: 'old' },
      'A1:A3',
    );
    formatRange(model, TAB_ID, getRange('A1'), { numberFormat: '0.0' });

    pasteCells('A2');

    expect(readTexts('A1:A4')).toEqual(['', '1.0', '2', '']);
  });

  it.each([
    ['=A1+$A$2+a3', 'A1:A2', 'C5', '=C5+$C$6+A3'],
    ['=SUM(A1:A2)', 'A1:B3', 'C5', '=SUM(C5:C6)'],
    ['=SUM(A:A)', 'A1:A1048576', 'C1', '=SUM(C:C)'],
    ['=SUM(A:A)', 'A1:A2', 'C1', '=SUM(A:A)'],
    ['=SUM(A1:A3)', 'A2', 'A5', '=SUM(A1:A3)'],
    ['=SUM(A1:A3)', 'A3', 'A5', '=SUM(A1:A5)'],
    ['=SUM(A1:C1)', 'B1:C1', 'D1', '=SUM(A1:E1)'],
    ['=SUM(A1:A3)', 'A3', 'B5', '=SUM(A1:A3)'],
    ['=SUM(A1:B3)', 'A3', 'A5', '=SUM(A1:B3)'],
    ['=SUM(A4:A6)', 'A6', 'A1', '=SUM(A4:A6)'],
  ])(
    'adjusts %s when %s moves to %s',
    (formula, sourceName, targetName, expectedFormula) => {
      const { pasteCells, getCell } = createCutSheet(
        { H20: formula },
        sourceName,
      );

      pasteCells(targetName);

      expect(getCell('H20').raw).toBe(expectedFormula);
    },
  );

  it('moves only a cut formula’s references to the cut cells', () => {
    const { pasteCells, getCell } = createCutSheet(
      { B1: '5', B2: '=A1*$B$1' },
      'B1:B2',
    );

    pasteCells('D3');

    expect(getCell('D4').raw).toBe('=A1*$D$3');
  });

  it('adds tab names to the references that a move to another tab separates', () => {
    const { model, pasteCells, getCell } = createCutSheet(
      { B2: '=A1*B1', C1: '=B2' },
      'B1:B2',
    );
    const tabId = addTab(model, 'Rates');

    pasteCells('A1', tabId);

    expect([getCell('A2', tabId).raw, getCell('C1').raw]).toEqual([
      "='Sheet 1'!A1*A1",
      '=Rates!A2',
    ]);
  });

  it('adjusts the formulas of other tabs', () => {
    const { model, pasteCells, enterCells, getCell } = createCutSheet({}, 'A1');
    const tabId = addTab(model, 'Rates');
    enterCells({ C1: "='Sheet 1'!A1+A1" }, tabId);

    pasteCells('B2');

    expect(getCell('C1', tabId).raw).toBe("='Sheet 1'!B2+A1");
  });

  it('moves the cut cells as they are after later edits', () => {
    const { model, pasteCells, enterCells, readTexts } = createCutSheet(
      { A1: 'old' },
      'A1',
    );
    insertLines(model, TAB_ID, 'row', 0, 1);
    enterCells({ A1: 'inserted', A2: 'new' });

    pasteCells('A3');

    expect(readTexts('A1:A3')).toEqual(['inserted', '', 'new']);
  });

  it('is undone in one step', () => {
    const { model, pasteCells, readTexts } = createCutSheet(
      { A1: '5', B1: '=A1' },
      'A1',
    );
    const undoManager = model.createUndoManager();
    pasteCells('C1');

    undoManager.undo();

    expect(readTexts('A1:C1')).toEqual(['5', '5', '']);
  });

  it('copies from the second paste on', () => {
    const { pasteCells, readTexts } = createCutSheet({ A1: '5' }, 'A1');
    pasteCells('B1');

    pasteCells('C1');

    expect(readTexts('A1:C1')).toEqual(['', '5', '5']);
  });

  it('copies into another sheet', () => {
    const { pasteCells, getCell } = createCutSheet({ A1: '5' }, 'A1');
    const otherSheet = createTestSheet({ A1: 'own' });

    pasteCells('B1', TAB_ID, otherSheet.model);

    expect([getCell('A1').text, ...otherSheet.readTexts('A1:B1')]).toEqual([
      '5',
      'own',
      '5',
    ]);
  });

  it('changes nothing when a formula would exceed its limit', () => {
    const { pasteCells, getCell } = createCutSheet(
      { A1: '5', B1: `=${'A1+'.repeat(2700)}1` },
      'A1',
    );

    expect(() => pasteCells('A100')).toThrow('8,192 characters');
    expect(getCell('A1').text).toBe('5');
  });
});
