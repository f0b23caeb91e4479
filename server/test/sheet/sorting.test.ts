import { describe, expect, it } from 'vitest';
import { findSortRange } from '../../src/content/sheet/sort-range-detection.ts';
import { sortRange } from '../../src/content/sheet/sorting.ts';
import { getAddress, getRange, TAB_ID } from '../support/formulas.ts';
import { createTestSheet } from '../support/sheets.ts';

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
