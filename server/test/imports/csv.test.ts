import { describe, expect, it } from 'vitest';
import { parseCsv } from '../../src/imports/convert/parse-csv.ts';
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
    [
      'a space after each comma except before a quoted field',
      'a, b,"c, d"',
      [['a', 'b', 'c, d']],
    ],
    [
      'one column with decimal commas',
      'Price\n1,5\n7\n2,25\n',
      [['Price'], [1.5], [7], [2.25]],
    ],
    [
      'two columns of whole numbers',
      'a,b\n1,5',
      [
        ['a', 'b'],
        [1, 5],
      ],
    ],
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

  it('reads 100,000 filled cells', () => {
    expect(parseCsv('a,b\n'.repeat(50_000)).tabs[0].cells).toHaveLength(
      100_000,
    );
  });

  it('shortens a cell past its limit, and reports it', async () => {
    const { tabs, notes } = await convertSource('csv', 'x'.repeat(32_768));

    expect(tabs[0].values[0][0]).toHaveLength(32_767);
    expect(notes).toBe('Cells longer than 32,767 characters were shortened.');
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
    ['100,000 filled cells', `${'a,b\n'.repeat(50_000)}c`],
    ['1,048,576 rows', `${'\n'.repeat(1_048_576)}a`],
    ['16,384 columns', `${','.repeat(16_384)}a`],
  ])('names the cause of a refusal: %s', async (expectedText, source) => {
    await expect(convertSource('csv', source)).rejects.toThrow(expectedText);
  });
});
