import { describe, expect, it } from 'vitest';
import { MAX_TAB_COUNT } from '../../src/content/limits.ts';
import { setCells } from '../../src/content/sheet/cell-edits.ts';
import {
  deleteLines,
  getColumnWidth,
  insertLines,
  setColumnWidth,
} from '../../src/content/sheet/line-edits.ts';
import {
  addTab,
  deleteTab,
  renameTab,
} from '../../src/content/sheet/tab-edits.ts';
import { getAddress, getRange, TAB_ID } from '../support/formulas.ts';
import { createReplicaPair, createTestSheet } from '../support/sheets.ts';

describe('rows and columns', () => {
  it.each([
    ['=A2', insertLines, 'row', 0, 2, '=A4'],
    ['=$B$2+B$2', insertLines, 'column', 1, 1, '=$C$2+C$2'],
    ['=SUM(A2:A4)', insertLines, 'row', 2, 1, '=SUM(A2:A5)'],
    ['=SUM(A2:A4)', insertLines, 'row', 1, 1, '=SUM(A3:A5)'],
    ['=SUM(A2:A4)', insertLines, 'row', 4, 1, '=SUM(A2:A4)'],
    ['=SUM(A:B)', insertLines, 'column', 1, 1, '=SUM(A:C)'],
    ['=SUM(A2:A1048576)', insertLines, 'row', 0, 1, '=SUM(A3:A1048576)'],
    ['=SUM(2:3)', insertLines, 'row', 0, 1, '=SUM(3:4)'],
    ['="A2"&A2', insertLines, 'row', 0, 1, '="A2"&A3'],
    ['=SUM(A2:A4)', deleteLines, 'row', 1, 1, '=SUM(A2:A3)'],
    ['=SUM(A2:A4)', deleteLines, 'row', 3, 2, '=SUM(A2:A3)'],
    ['=SUM(A4:A2)', deleteLines, 'row', 3, 1, '=SUM(A3:A2)'],
    ['=SUM(A2:A4)', deleteLines, 'row', 1, 3, '=SUM(#REF!)'],
    ['=B2+C2', deleteLines, 'column', 1, 1, '=#REF!+B2'],
  ] as const)(
    'case %#: %s follows the edit',
    (formula, editLines, axisName, index, count, expectedFormula) => {
      const { sheet, model } = createTestSheet({ H20: formula });
      const key = model.getCellKey(getAddress('H20'));

      editLines(model, TAB_ID, axisName, index, count);

      expect(sheet.getCell(model.findCell(key)).raw).toBe(expectedFormula);
    },
  );

  it('adds a value in an inserted row to the range around it', () => {
    const { model, enterCells, getCell } = createTestSheet({
      A1: '1',
      A2: '2',
      A3: '=SUM(A1:A2)',
    });

    insertLines(model, TAB_ID, 'row', 1, 1);
    enterCells({ A2: '10' });

    expect(getCell('A4').value).toBe(13);
  });

  it('shows #REF for a deleted target until the deletion is undone', () => {
    const { model, getCell } = createTestSheet({ A1: '=A2', A2: '5' });
    const undoManager = model.createUndoManager();

    deleteLines(model, TAB_ID, 'row', 1, 1);
    const textAfterDeletion = getCell('A1').text;
    undoManager.undo();

    expect([textAfterDeletion, getCell('A1').text]).toEqual(['#REF', '5']);
  });

  it('keeps a width with its column', () => {
    const { model } = createTestSheet();
    setColumnWidth(model, TAB_ID, 1, 200);

    insertLines(model, TAB_ID, 'column', 0, 1);

    expect([1, 2].map(index => getColumnWidth(model, TAB_ID, index))).toEqual([
      96, 200,
    ]);
  });

  it('shrinks a range reference when its corner row is deleted', () => {
    const { model } = createTestSheet();
    const reference = model.createRangeReference(TAB_ID, getRange('A2:C5'));

    deleteLines(model, TAB_ID, 'row', 0, 2);

    expect(model.findRange(reference)).toEqual(getRange('A1:C3'));
  });

  it('refuses an insertion that would push a cell off the grid', () => {
    const { model } = createTestSheet({ A1048576: 'last' });

    expect(() => insertLines(model, TAB_ID, 'row', 0, 1)).toThrow(
      'A tab can have up to 1,048,576 rows.',
    );
  });
});

describe('concurrent edits', () => {
  it('commits an open edit to the same cell after a teammate inserts a row above it', () => {
    const { first, second, syncReplicas } = createReplicaPair({ A1: '=B4*2' });
    const editedKey = first.model.getCellKey(getAddress('B4'));
    insertLines(second.model, TAB_ID, 'row', 1, 1);
    syncReplicas();

    setCells(first.model, TAB_ID, [
      { ...first.model.findCell(editedKey), raw: '21' },
    ]);
    syncReplicas();

    expect(second.getCell('B5').text).toBe('21');
    expect(second.getCell('A1')).toMatchObject({ raw: '=B5*2', value: 42 });
  });

  it('moves an offline edit and its references past a concurrently inserted row', () => {
    const { first, second, syncReplicas } = createReplicaPair();

    first.enterCells({ B4: '21', C4: '=B4*2' });
    insertLines(second.model, TAB_ID, 'row', 0, 1);
    syncReplicas();

    expect(second.getCell('C5')).toMatchObject({ raw: '=B5*2', value: 42 });
  });

  it('keeps both values when two members fill the same empty row offline', () => {
    const { first, second, syncReplicas } = createReplicaPair();

    first.enterCells({ A200: 'left' });
    second.enterCells({ B200: 'right' });
    syncReplicas();

    expect(first.readTexts('A200:B200')).toEqual(['left', 'right']);
  });

  it('can insert between two rows that were inserted concurrently at one index', () => {
    const { first, second, syncReplicas } = createReplicaPair();
    for (const replica of [first, second]) {
      insertLines(replica.model, TAB_ID, 'row', 0, 1);
      replica.enterCells({ A1: 'outer' });
    }
    syncReplicas();

    insertLines(first.model, TAB_ID, 'row', 1, 1);

    expect(first.readTexts('A1:A3')).toEqual(['outer', '', 'outer']);
  });

  it('undoes only the member’s own edit', () => {
    const { first, second, syncReplicas } = createReplicaPair();
    const undoManager = first.model.createUndoManager();
    first.enterCells({ A1: 'own' });
    second.enterCells({ B1: 'remote' });
    syncReplicas();

    undoManager.undo();

    expect(first.readTexts('A1:B1')).toEqual(['', 'remote']);
  });

  it('tells apart two tabs that were given the same name', () => {
    const { first, second, syncReplicas } = createReplicaPair();

    addTab(first.model);
    addTab(second.model);
    syncReplicas();

    expect(first.model.listTabs().map(tab => tab.name)).toEqual([
      'Sheet 1',
      'Sheet 2',
      'Sheet 2 (2)',
    ]);
  });

  it('leaves one tab when each member deletes a different one of two', () => {
    const { first, second, syncReplicas } = createReplicaPair();
    const tabId = addTab(first.model);
    syncReplicas();

    deleteTab(first.model, tabId);
    deleteTab(second.model, TAB_ID);
    syncReplicas();

    expect(first.model.listTabs()).toHaveLength(1);
  });
});

describe('tabs', () => {
  function createSheetWithRates() {
    const testSheet = createTestSheet();
    const ratesTabId = addTab(testSheet.model, 'Rates');
    testSheet.enterCells({ A1: '2', A2: '3' }, ratesTabId);
    testSheet.enterCells({ A1: '=SUM(rates!A1:A2)' });
    return { ...testSheet, ratesTabId };
  }

  it('recalculates a formula when a cell of another tab changes', () => {
    const { enterCells, getCell, ratesTabId } = createSheetWithRates();

    enterCells({ A1: '7' }, ratesTabId);

    expect(getCell('A1').value).toBe(10);
  });

  it.each([
    ['Q1', "'Q1'"],
    ["Bob's rates!", "'Bob''s rates!'"],
    ['Größe', "'Größe'"],
  ])('follows a tab that is renamed to %s', (name, expectedPrefix) => {
    const { model, getCell, ratesTabId } = createSheetWithRates();

    renameTab(model, ratesTabId, name);

    expect(getCell('A1')).toMatchObject({
      raw: `=SUM(${expectedPrefix}!A1:A2)`,
      value: 5,
    });
  });

  it('follows rows that are inserted in the other tab', () => {
    const { model, getCell, ratesTabId } = createSheetWithRates();

    insertLines(model, ratesTabId, 'row', 0, 1);

    expect(getCell('A1').raw).toBe('=SUM(Rates!A2:A3)');
  });

  it('shows #REF for a deleted tab', () => {
    const { model, getCell, ratesTabId } = createSheetWithRates();

    deleteTab(model, ratesTabId);

    expect(getCell('A1').text).toBe('#REF');
  });

  it('detects a cycle through two tabs', () => {
    const { enterCells, getCell, ratesTabId } = createSheetWithRates();

    enterCells({ A1: '=‘Sheet 1’!A1' }, ratesTabId);

    expect(getCell('A1').text).toBe('#CYCLE');
  });

  it('refuses a name that another tab has', () => {
    const { model } = createSheetWithRates();

    expect(() => renameTab(model, TAB_ID, 'RATES')).toThrow(
      'There’s already a tab named “Rates”.',
    );
  });

  it('refuses to delete the only tab', () => {
    expect(() => deleteTab(createTestSheet().model, TAB_ID)).toThrow(
      'A sheet needs at least one tab.',
    );
  });

  it('refuses a tab past the limit', () => {
    const { model } = createTestSheet();
    Array.from({ length: MAX_TAB_COUNT - 1 }, () => addTab(model));

    expect(() => addTab(model)).toThrow('A sheet can have up to 50 tabs.');
  });
});
