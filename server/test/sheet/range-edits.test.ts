import { describe, expect, it } from 'vitest';
import { formatRange } from '../../src/content/sheet/cell-edits.ts';
import {
  copyRange,
  fillDown,
  pasteText,
} from '../../src/content/sheet/clipboard.ts';
import { findSortRange, sortRange } from '../../src/content/sheet/sorting.ts';
import { parseTsv } from '../../src/content/sheet/tsv.ts';
import { getAddress, getRange, TAB_ID } from '../support/formulas.ts';
import { createTestSheet } from '../support/sheets.ts';

describe('copy and paste', () => {
  function copyAndPaste(
    { sheet, model },
    sourceName: string,
    targetName: string,
  ) {
    const copied = copyRange(sheet, TAB_ID, getRange(sourceName));
    return pasteText(model, TAB_ID, getRange(targetName), copied.text, copied);
  }

  it('shifts relative references and keeps anchored ones', () => {
    const testSheet = createTestSheet({ C2: '=A1+$A1+A$1+$A$1' });

    copyAndPaste(testSheet, 'C2', 'D4');

    expect(testSheet.getCell('D4').raw).toBe('=B3+$A3+B$1+$A$1');
  });

  it('moves only a cut formula’s references to the cut cells', () => {
    const { sheet, model, getCell } = createTestSheet({
      B1: '5',
      B2: '=A1*$B$1',
    });
    const cutRange = getRange('B1:B2');
    const cut = { ...copyRange(sheet, TAB_ID, cutRange), cutRange };

    pasteText(model, TAB_ID, getRange('D3'), cut.text, cut);

    expect(getCell('D4').raw).toBe('=A1*$D$3');
  });

  it('gives #REF for a reference that is shifted off the grid', () => {
    const testSheet = createTestSheet({ B2: '=A1' });

    copyAndPaste(testSheet, 'B2', 'B1');

    expect(testSheet.getCell('B1').text).toBe('#REF');
  });

  it('repeats the source with its format across a larger target', () => {
    const testSheet = createTestSheet({ A1: 'x' });
    formatRange(testSheet.model, TAB_ID, getRange('A1'), { isBold: true });

    copyAndPaste(testSheet, 'A1', 'B1:C2');

    expect(testSheet.getCell('C2')).toMatchObject({ text: 'x', isBold: true });
  });

  it('copies displayed values, and text as text', () => {
    const { sheet } = createTestSheet({
      A1: '=1+1',
      B1: 'two\nlines',
      A2: "'=cmd()",
      B2: '-5',
    });

    expect(copyRange(sheet, TAB_ID, getRange('A1:B2')).text).toBe(
      '2\t"two\nlines"\n\'=cmd()\t-5',
    );
  });

  it('pastes another app’s text although a range was copied earlier', () => {
    const { sheet, model, getCell } = createTestSheet({ A1: 'old' });
    const copied = copyRange(sheet, TAB_ID, getRange('A1'));

    const range = pasteText(
      model,
      TAB_ID,
      getRange('B2'),
      'Item\tCost\r\nRacking\t$1,200\r\n',
      copied,
    );

    expect([range, getCell('C3').value]).toEqual([getRange('B2:C3'), 1200]);
  });

  it('refuses a paste past the last column', () => {
    expect(() =>
      pasteText(createTestSheet().model, TAB_ID, getRange('XFD1'), 'a\tb'),
    ).toThrow('A tab can have up to 16,384 columns.');
  });

  it.each([
    [
      'a\t\r\n\tb\r\n',
      [
        ['a', ''],
        ['', 'b'],
      ],
    ],
    ['"two\r\nlines"\t"say ""hi"""', [['two\nlines', 'say "hi"']]],
    [
      '"Best" seller\t5" nail\n"open',
      [['"Best" seller', '5" nail'], ['"open']],
    ],
    ['a\n\nb\t', [['a'], [''], ['b', '']]],
    ['', [['']]],
  ])('parses the clipboard text %j', (text, rows) => {
    expect(parseTsv(text)).toEqual(rows);
  });
});

describe('fillDown', () => {
  it('copies the first row with shifted references', () => {
    const { model, readTexts } = createTestSheet({
      A1: '1',
      A2: '2',
      A3: '3',
      B1: '=SUM(A$1:A1)',
    });

    fillDown(model, TAB_ID, getRange('B1:B3'));

    expect(readTexts('B1:B3')).toEqual(['1', '3', '6']);
  });

  it('fills a single row from the row above', () => {
    const { model, getCell } = createTestSheet({ B1: '=A1' });

    fillDown(model, TAB_ID, getRange('B2'));

    expect(getCell('B2').raw).toBe('=A2');
  });
});

describe('sorting', () => {
  const BUDGET = {
    A1: 'Item',
    B1: 'Cost',
    C1: 'With tax',
    D1: 'So far',
    F2: '2',
    A2: 'Racking',
    B2: '30',
    C2: '=B2*F2',
    D2: '=SUM(B$2:B2)',
    A3: 'Freight',
    B3: '10',
    C3: '=B3*F2',
    D3: '=SUM(B$2:B3)',
    A4: 'Signage',
    B4: '20',
    C4: '=B4*F2',
    D4: '=SUM(B$2:B4)',
    A5: 'Total',
    B5: '=SUM(B2:B4)',
    C5: '=SUM(C2:C4)',
  };

  function sortBudget() {
    const testSheet = createTestSheet(BUDGET);
    sortRange(testSheet.sheet, TAB_ID, getRange('A2:D4'), 1, 'ascending');
    return testSheet;
  }

  it('moves each row with its formulas', () => {
    expect(sortBudget().readTexts('A2:C3')).toEqual([
      'Freight',
      '10',
      '20',
      'Signage',
      '20',
      '40',
    ]);
  });

  it('leaves the totals over the sorted rows unchanged', () => {
    expect(sortBudget().readTexts('B5:C5')).toEqual(['60', '120']);
  });

  it('keeps a running total running', () => {
    expect(sortBudget().readTexts('D2:D4')).toEqual(['10', '30', '60']);
  });

  it.each([
    ['ascending', ['9', '10', 'Éclair', 'fig', '#N/A', '']],
    ['descending', ['fig', 'Éclair', '10', '9', '#N/A', '']],
  ] as const)('sorts %s with errors and blanks last', (direction, texts) => {
    const { sheet, readTexts } = createTestSheet({
      A1: '=NA()',
      A2: 'fig',
      A4: '10',
      A5: 'Éclair',
      A6: '9',
    });

    sortRange(sheet, TAB_ID, getRange('A1:A6'), 0, direction);

    expect(readTexts('A1:A6')).toEqual(texts);
  });

  it('finds the table around a cell without its header and total', () => {
    expect(
      findSortRange(createTestSheet(BUDGET).sheet, getAddress('B3')),
    ).toEqual(getRange('A2:D4'));
  });
});
