import { afterEach, describe, expect, it, vi } from 'vitest';
import { FUNCTIONS } from '../../src/content/formula/functions/registry.ts';
import {
  createTestEngine,
  editCells,
  evaluateFormula,
  readResult,
} from '../support/formulas.ts';

function fillColumn(
  columnName: string,
  rowCount: number,
  getRaw: (rowNumber: number) => string,
) {
  return Object.fromEntries(
    Array.from({ length: rowCount }, (_cell, index) => [
      `${columnName}${index + 1}`,
      getRaw(index + 1),
    ]),
  );
}

afterEach(() => vi.useRealTimers());

describe('recalculation', () => {
  it('follows a chain of 50,000 cells without recursion', () => {
    const engine = createTestEngine(
      fillColumn('A', 50_000, row => (row === 1 ? '1' : `=A${row - 1}+1`)),
    );

    editCells(engine, { A1: '2' });

    expect(readResult(engine, 'A50000')).toBe(50_001);
  });

  it('updates running totals over formula cells', () => {
    const engine = createTestEngine({
      C1: '1',
      ...fillColumn('A', 100, () => '=$C$1'),
      ...fillColumn('B', 100, row => `=SUM(A$1:A${row})`),
    });

    editCells(engine, { C1: '2' });

    expect(readResult(engine, 'B100')).toBe(200);
  });

  it('recovers when a cycle is broken', () => {
    const engine = createTestEngine({ A1: '=B1', B1: '=A1', C1: '=A1+1' });

    editCells(engine, { B1: '5' });

    expect(readResult(engine, 'C1')).toBe(6);
  });

  it('does not mistake a subtraction for a neighbouring formula’s reference', () => {
    expect(
      readResult(createTestEngine({ B6: '=A1', B1: '=A-4' }), 'B1'),
    ).toEqual({ error: 'name' });
  });

  it('reads the clock again at each recalculation', () => {
    vi.setSystemTime(new Date(2027, 0, 10, 18));
    const engine = createTestEngine({ A1: '=TODAY()', A2: '=NOW()' });

    vi.setSystemTime(new Date(2027, 0, 11, 6));
    editCells(engine, { B1: '1' });

    expect([readResult(engine, 'A1'), readResult(engine, 'A2')]).toEqual([
      46398, 46398.25,
    ]);
  });
});

describe('rules beyond the reference cases', () => {
  const CELLS = {
    A1: '10',
    A2: '20',
    A3: '30',
    B1: 'east',
    B2: 'West',
    B3: 'a*b',
    C1: '3',
    C2: '2',
    C3: '1',
  };

  it('has 97 functions', () => {
    expect(FUNCTIONS.size).toBe(97);
  });

  it('evaluates a sum of 4,000 terms', () => {
    expect(evaluateFormula(`=${'1+'.repeat(3999)}1`)).toBe(4000);
  });

  it('stops a formula whose array arguments multiply beyond the step budget', () => {
    expect(evaluateFormula('=SUM(WORKDAY(ROW(A1:A9999),2000000))')).toEqual({
      error: 'num',
    });
  });

  it('matches a pattern with many wildcards without backtracking', () => {
    expect(
      evaluateFormula(`=COUNTIF(A1,"${'*a'.repeat(100)}*b")`, {
        A1: 'a'.repeat(30_000),
      }),
    ).toBe(0);
  });

  it.each([
    ['=-2^2', 4],
    ['=0.3-0.1-0.2', 0],
    ['=0^0', { error: 'num' }],
    ['=0^-1', { error: 'div0' }],
    ['=2^-1', 0.5],
    ['=1≠2', true],
    ['=A1:A3', { error: 'value' }],
    ['=XFE1', { error: 'name' }],
    ['=ROWS(H$1:H20)', 20],
    ['=ROW()*COLUMN()', 160],
    ['=SUMPRODUCT(ROW(A1:A3))', 6],
    ['=SUM({1,2;3,-4})', 2],
    ['=COUNTBLANK(A:A)', 1_048_573],
    ['=COUNTIF(B:B,"<>east")', 1_048_575],
    ['=COUNTIF(B1:B9,"")', 6],
    ['=COUNTIF(B1:B9,"<>")', 3],
    ['=COUNTIF(B1:B3,"a~*b")', 1],
    ['=SUMPRODUCT((B:B="west")*A:A)', 20],
    ['=SUMPRODUCT(--ISNUMBER(SEARCH("st",B1:B3)),A1:A3)', 30],
    ['=SUMPRODUCT(1/COUNTIF(B1:B3,B1:B3&""))', 3],
    ['=MAX(IF(C1:C3>1,A1:A3))', 20],
    ['=SUMIF(B1:B3,"west",A1)', 20],
    ['=SUM(SUMIF(B1:B3,{"east","west"},A1:A3))', 30],
    ['=SUMIFS(A1:A3,B1:B2,"east")', { error: 'value' }],
    ['=SUM(A1:G1048576)', 66],
    ['=MATCH(25,A:A)', 2],
    ['=MATCH(2.5,C1:C3,-1)', 1],
    ['=MATCH(5,A1:A3)', { error: 'na' }],
    ['=VLOOKUP(20,A1:C3,4,0)', { error: 'ref' }],
    ['=VLOOKUP(25,A1:C3,2,)', { error: 'na' }],
    ['=INDEX(A1:C1,2)', 'east'],
    ['=XLOOKUP(25,A1:A3,C1:C3,,1)', 1],
    ['=XLOOKUP(25,A1:A3,C1:C3,,-1)', 2],
    ['=XLOOKUP("*st",B1:B3,A1:A3,,2,-1)', 20],
    ['=_xlfn.XLOOKUP("e*",B1:B3,A1:A3)', { error: 'na' }],
    ['=LEFT("😀b")', '😀'],
    ['=FIND("b","😀b")', 2],
    ['=SEARCH("w?s","Key West")', 5],
    ['=SUBSTITUTE("a.b.c",".","/",2)', 'a.b/c'],
    ['=TEXTJOIN(",",TRUE,B:B)', 'east,West,a*b'],
    ['=TEXTJOIN(",",FALSE,B:B)', { error: 'value' }],
    ['=DATE(1900,3,1)', 61],
    ['=DATE(10000,1,1)', { error: 'num' }],
    ['=WEEKDAY("2027-01-10")', 1],
    ['=DATEDIF("2020-06-15","2027-01-10","YM")', 6],
    ['=NETWORKDAYS("2027-01-15","2027-01-10")', -5],
    ['=WORKDAY("2027-01-11",-1)', 46395],
    ['=MOD(0.3,0.1)', 0],
    ['=MOD(5,-3)', -1],
    ['=INT(-8.9)', -9],
    ['=CEILING(-2.5,2)', -2],
    ['=FLOOR(-2.5,-2)', -2],
    ['=ROUNDUP(1234,-2)', 1300],
    ['=MROUND(-7.5,-5)', -10],
    ['=LN(0)', { error: 'num' }],
    ['=IRR(A1:A3)', { error: 'num' }],
  ])('%s gives %j', (formula, expected) => {
    expect(evaluateFormula(formula, CELLS)).toEqual(expected);
  });
});
