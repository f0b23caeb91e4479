import ExcelJS from '@protobi/exceljs';
import { describe, expect, it } from 'vitest';
import { convertSource } from './conversion.ts';

const JANUARY_31_2027 = 46_418;

describe('CSV', () => {
  it.each([
    [
      'a byte order mark, CRLF and accents',
      '\uFEFFCafé,2\r\nThé,3\r\n',
      [
        ['Café', 2],
        ['Thé', 3],
      ],
    ],
    [
      'semicolons with decimal commas',
      'a;1,5\nb;1.234,5\nc;1.234',
      [
        ['a', 1.5],
        ['b', 1234.5],
        ['c', 1234],
      ],
    ],
    [
      'quoted thousands',
      'a,"1,234"\nb,"$1,234.50"',
      [
        ['a', 1234],
        ['b', 1234.5],
      ],
    ],
    [
      'a title row and an empty row',
      'Costs, 2027\n\na;1\nb;2',
      [
        ['Costs, 2027', null],
        [null, null],
        ['a', 1],
        ['b', 2],
      ],
    ],
    ['Excel’s delimiter line', 'sep=;\na,b;c', [['a,b', 'c']]],
    [
      'codes that only look like numbers',
      '007,12E4,3-4,+4917012345678,4111111111111111',
      [['007', '12E4', '3-4', '+4917012345678', '4111111111111111']],
    ],
    [
      'protected text',
      `'=1+1,'-5,'@home,'tis,"=""007"""`,
      [['=1+1', '-5', '@home', "'tis", '007']],
    ],
    ['a space after each comma', 'a, "b, c", 2.5-', [['a', 'b, c', -2.5]]],
    ['a formula', '2,=A1*3', [[2, 6]]],
    [
      'days first when the column proves it',
      '01/02/2027\n31/01/2027',
      [[JANUARY_31_2027 + 1], [JANUARY_31_2027]],
    ],
    ['a cell with several lines', '"a\r\nb",c', [['a\nb', 'c']]],
    ['tabs without quoting', '"Big" box\t2', [['"Big" box', 2]]],
  ])('reads %s', async (_name, text, expectedValues) => {
    const { tabs, notes } = await convertSource('csv', text);

    expect(tabs[0].values).toEqual(expectedValues);
    expect(notes).toBe('');
  });

  it('does not split a TSV file at its commas', async () => {
    expect((await convertSource('tsv', 'Chen, Maya')).tabs[0].values).toEqual([
      ['Chen, Maya'],
    ]);
  });

  it('reports how it read an ambiguous date', async () => {
    expect((await convertSource('csv', 'a,01/02/2027')).notes).toContain(
      '“01/02/2027” in B1 can be read two ways',
    );
  });

  it.each([
    ['Row 2 has a quotation mark', 'a,b\n"c,d\ne,f'],
    ['UTF-8', Buffer.from('Café', 'latin1')],
    ['100,000 filled cells', 'a,b\n'.repeat(50_001)],
  ])('names the cause of a refusal: %s', async (expectedText, source) => {
    await expect(convertSource('csv', source)).rejects.toThrow(expectedText);
  });
});

describe('xlsx', () => {
  async function convertWorkbook(
    rowsByTab,
    alter = (_workbook: ExcelJS.Workbook) => {},
  ) {
    const workbook = new ExcelJS.Workbook();
    Object.entries(rowsByTab).forEach(([name, rows]) =>
      workbook.addWorksheet(name).addRows(rows),
    );
    alter(workbook);
    return convertSource(
      'xlsx',
      new Uint8Array(await workbook.xlsx.writeBuffer()),
    );
  }

  it('keeps tabs, types and formats, and calculates formulas that have no stored value', async () => {
    const { tabs } = await convertWorkbook(
      {
        Costs: [['007', '=text', 0.25, new Date('2027-01-31')]],
        Sum: [[{ formula: '_xlfn.CONCAT(Costs!A1,"!")' }]],
      },
      workbook => {
        workbook.worksheets[0].getCell('C1').numFmt = '0%';
      },
    );

    expect(tabs).toMatchObject([
      { name: 'Costs', texts: [['007', '=text', '25%', '1/31/2027']] },
      { name: 'Sum', values: [['007!']] },
    ]);
  });

  it('reports a formula whose stored result is out of date', async () => {
    const { notes } = await convertWorkbook({
      Costs: [
        [
          { formula: '1+1', result: 2 },
          { formula: 'A1*2', result: 5 },
        ],
      ],
    });

    expect(notes).toContain(
      '1 formula gave another result than the file had stored: Costs!B1.',
    );
  });

  it('keeps the stored value of an unknown function, also zero and empty text', async () => {
    const { tabs, notes } = await convertWorkbook({
      A: [[0, '', 5].map(result => ({ formula: 'BESSELJ(1,1)', result }))],
    });

    expect(tabs[0].values).toEqual([[0, '', 5]]);
    expect(notes).toContain('3 formulas');
  });
});
