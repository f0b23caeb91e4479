import ExcelJS from '@protobi/exceljs';
import { describe, expect, it } from 'vitest';
import { readArchive } from '../support/exports.ts';
import { createZip } from '../support/imports.ts';
import { convertSource } from './conversion.ts';

async function createXlsx(
  rowsByTab,
  mutateWorkbook?: (workbook: ExcelJS.Workbook) => void,
) {
  const workbook = new ExcelJS.Workbook();
  Object.entries(rowsByTab).forEach(([name, rows]) =>
    workbook.addWorksheet(name).addRows(rows),
  );
  mutateWorkbook?.(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

async function convertWorkbook(rowsByTab, mutateWorkbook?) {
  return convertSource('xlsx', await createXlsx(rowsByTab, mutateWorkbook));
}

/** A workbook of one cell, in which `parts` are added or replaced. */
async function convertAlteredWorkbook(parts: Record<string, string>) {
  const entries = Object.entries(
    await readArchive(await createXlsx({ A: [[1]] })),
  );
  const files = Object.fromEntries(
    entries.filter(([name]) => !name.endsWith('/')),
  );
  return convertSource('xlsx', await createZip({ ...files, ...parts }));
}

describe('xlsx', () => {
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

  it.each([
    ['longer than 8,192 characters', `${'1+'.repeat(4096)}1`],
    ['nested more than 64 levels deep', `${'('.repeat(65)}7${')'.repeat(65)}`],
  ])('keeps the last value of a formula that is %s', async (_name, formula) => {
    const { tabs, notes } = await convertWorkbook({
      A: [[{ formula, result: 7 }]],
    });

    expect(tabs[0].values).toEqual([[7]]);
    expect(notes).toContain('last value');
  });

  it('keeps a number that is stored as text, and names its cell', async () => {
    const { tabs, notes } = await convertWorkbook({
      A: [['007', 5, '1,234.50']],
    });

    expect(tabs[0].values).toEqual([['007', 5, '1,234.50']]);
    expect(notes).toContain('as text, such as A!C1');
  });

  it('refuses a 51st tab by name', async () => {
    const rowsByTab = Object.fromEntries(
      Array.from({ length: 51 }, (_, index) => [`T${index}`, []]),
    );

    await expect(convertWorkbook(rowsByTab)).rejects.toThrow('50 tabs');
  });

  it('keeps the values of an array formula that fills several cells', async () => {
    const { tabs } = await convertWorkbook({
      A: [
        [1, 2],
        [
          { formula: 'A1:B1*2', result: 2, shareType: 'array', ref: 'A2:B2' },
          4,
        ],
      ],
    });

    expect(tabs[0].values[1]).toEqual([2, 4]);
  });

  it('calculates a formula that names a tab whose name is trimmed', async () => {
    const { tabs, notes } = await convertWorkbook({
      'Costs ': [[5]],
      Sum: [[{ formula: "'Costs '!A1", result: 5 }]],
    });

    expect([tabs[1].cells[0][0].raw, notes]).toEqual(['=Costs!A1', '']);
  });

  it.each([false, true])(
    'reads dates, times and durations exactly (1904 dates: %s)',
    async date1904 => {
      const { tabs } = await convertWorkbook(
        { A: [[new Date('2027-01-31'), 9.5 / 24, 1.5]] },
        workbook => {
          workbook.properties.date1904 = date1904;
          workbook.worksheets[0].getCell('B1').numFmt = 'h:mm';
          workbook.worksheets[0].getCell('C1').numFmt = '[h]:mm';
        },
      );

      expect(tabs[0].values).toEqual([[46_418, 9.5 / 24, 1.5]]);
    },
  );

  it('reads a note on an empty cell with its author, from a part of any name', async () => {
    const { messages, anchors } = await convertAlteredWorkbook({
      'xl/worksheets/_rels/sheet1.xml.rels':
        '<Relationships><Relationship Id="c" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/comments" Target="/xl/comments/comment1.xml"/></Relationships>',
      'xl/comments/comment1.xml':
        '<comments><authors><author>Sam</author></authors><commentList><comment ref="C2" authorId="0"><text><t>Ask Bo</t></text></comment></commentList></comments>',
    });

    expect(messages).toMatchObject([{ authorName: 'Sam', text: 'Ask Bo' }]);
    expect(anchors.get(messages[0].anchorIds[0]).anchorBlockId).toBe(
      'main:1:2',
    );
  });

  it.each([
    ['Merged cells were split.', worksheet => worksheet.mergeCells('A1:B1')],
    [
      'Hidden rows and columns are now visible.',
      worksheet => Object.assign(worksheet.getRow(1), { hidden: true }),
    ],
    [
      'Links in sheet cells became plain text.',
      worksheet =>
        worksheet.addRow([{ text: 'Site', hyperlink: 'https://example.com' }]),
    ],
    [
      'Drop-down lists',
      worksheet =>
        worksheet.dataValidations.add('A1', {
          type: 'list',
          formulae: ['"a,b"'],
        }),
    ],
  ])('reports: %s', async (expectedNote, mutateWorksheet) => {
    const { notes } = await convertWorkbook({ A: [['a']] }, workbook =>
      mutateWorksheet(workbook.worksheets[0]),
    );

    expect(notes).toContain(expectedNote);
  });

  it.each([
    [
      'Strict Open XML',
      '<row r="1"><c r="A1" t="d"><v>2027-01-31</v></c></row>',
    ],
    ['Open it in Excel, save it again', '<row><c><v>1</v></c></row>'],
  ])('names the cause of a refusal: %s', async (expectedText, rows) => {
    await expect(
      convertAlteredWorkbook({
        'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
      }),
    ).rejects.toThrow(expectedText);
  });
});
