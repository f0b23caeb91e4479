import { describe, expect, it } from 'vitest';
import { formatRange } from '../../src/content/sheet/cell-edits.ts';
import { fillDown, SheetClipboard } from '../../src/content/sheet/clipboard.ts';
import { parseTsv } from '../../src/content/sheet/tsv.ts';
import { getRange, TAB_ID } from '../support/formulas.ts';
import { createTestSheet } from '../support/sheets.ts';

describe('copy and paste', () => {
  function copyAndPaste(
    { sheet, model },
    sourceName: string,
    targetName: string,
  ) {
    const clipboard = new SheetClipboard();
    const text = clipboard.copyRange(sheet, TAB_ID, getRange(sourceName));
    return clipboard.pasteText(model, TAB_ID, getRange(targetName), text);
  }

  it('shifts relative references and keeps anchored ones', () => {
    const testSheet = createTestSheet({ C2: '=A1+$A1+A$1+$A$1' });

    copyAndPaste(testSheet, 'C2', 'D4');

    expect(testSheet.getCell('D4').raw).toBe('=B3+$A3+B$1+$A$1');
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

    expect(
      new SheetClipboard().copyRange(sheet, TAB_ID, getRange('A1:B2')),
    ).toBe('2\t"two\nlines"\n\'=cmd()\t-5');
  });

  it('pastes another app’s text although a range was copied earlier', () => {
    const { sheet, model, getCell } = createTestSheet({ A1: 'old' });
    const clipboard = new SheetClipboard();
    clipboard.copyRange(sheet, TAB_ID, getRange('A1'));

    const range = clipboard.pasteText(
      model,
      TAB_ID,
      getRange('B2'),
      'Item\tCost\r\nRacking\t$1,200\r\n',
    );

    expect([range, getCell('C3').value]).toEqual([getRange('B2:C3'), 1200]);
  });

  it('refuses a paste past the last column', () => {
    expect(() =>
      new SheetClipboard().pasteText(
        createTestSheet().model,
        TAB_ID,
        getRange('XFD1'),
        'a\tb',
      ),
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
