import { describe, expect, it } from 'vitest';
import {
  canInsertReference,
  findEnclosingFunction,
  listFormulaReferences,
  suggestFunctions,
} from '../../src/content/formula/typing.ts';
import { getRange } from '../support/formulas.ts';

describe('a formula being typed', () => {
  it('lists its references, but none inside an open string', () => {
    expect(listFormulaReferences('=SUM(b2:B5)+Rates!$A$1&"C3')).toEqual([
      { start: 5, end: 10, tabName: null, range: getRange('B2:B5') },
      { start: 12, end: 22, tabName: 'Rates', range: getRange('A1') },
    ]);
  });

  it('suggests the functions that complete the name at the caret, common ones first', () => {
    const { start, end, functions } = suggestFunctions('=1+su)', 5);

    expect([start, end, functions[0].signature, functions[1].name]).toEqual([
      3,
      5,
      'SUM(number1, [number2], …)',
      'SUBSTITUTE',
    ]);
  });

  it('suggests nothing in plain text', () => {
    expect(suggestFunctions('su', 2).functions).toEqual([]);
  });

  it('finds the innermost open function', () => {
    expect(findEnclosingFunction('=IF(SUM(A1)>(1', 14).name).toBe('IF');
  });

  it.each([
    ['=', true],
    ['=A1×', true],
    ['=SUM(A1:', true],
    ['=A1', false],
    ['=(1)', false],
    ['="a+', false],
    ['a+', false],
  ])('accepts a tapped cell after %s: %s', (text, expected) => {
    expect(canInsertReference(text, text.length)).toBe(expected);
  });
});
