import { beforeAll, describe, expect, it } from 'vitest';
import { importTabs } from '../../src/content/sheet/import-tabs.ts';
import {
  createSheet,
  editItemDoc,
  exportItem,
  readArchive,
  readSheet,
  readWorkbook,
} from '../support/exports.ts';
import { createTestItem, createTestWorkspace } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const FORMULA_LIKE_TEXTS = [
  '=1+1',
  '+49 30 1234 x5',
  '-sum',
  '@home',
  ' =1+1',
  '=A1\nsecond line',
];

let owner, member, workspace;
beforeAll(async () => {
  ({ owner, member, workspace } = await createTestWorkspace(server, {
    plan: 'team',
  }));
});

async function exportCsv(sheet, query = '') {
  return (await exportItem(member, sheet, `csv${query}`)).toString();
}

function createTextColumn(texts: string[]) {
  return createSheet(
    owner,
    workspace,
    Object.fromEntries(
      texts.map((text, index) => [`A${index + 1}`, `'${text}`]),
    ),
  );
}

async function createSheetWithTabs(tabs: Record<string, string>) {
  const sheet = await createTestItem(owner, workspace, { type: 'sheet' });
  await editItemDoc(server, owner, sheet, doc =>
    importTabs(
      doc,
      Object.entries(tabs).map(([name, raw]) => ({
        name,
        cells: [{ rowIndex: 0, columnIndex: 0, raw }],
      })),
    ),
  );
  return sheet;
}

describe('CSV', () => {
  it('holds unrounded values, ISO dates and quoted text', async () => {
    const sheet = await createSheet(owner, workspace, {
      A1: 'Café, "Nord"',
      C1: '-12.345%',
      A2: '3/14/2027',
      B2: '=0.1+0.2',
      C2: '9:30',
    });

    expect(await exportCsv(sheet)).toBe(
      '\uFEFF"Café, ""Nord""",,-0.12345\r\n2027-03-14,0.3,09:30:00',
    );
  });

  it('marks text that a spreadsheet program would evaluate', async () => {
    const sheet = await createTextColumn(FORMULA_LIKE_TEXTS);

    expect(await exportCsv(sheet)).toBe(
      `\uFEFF${FORMULA_LIKE_TEXTS.map(text => `"'${text}"`).join('\r\n')}`,
    );
  });

  it('holds the requested tab', async () => {
    const sheet = await createSheetWithTabs({ First: 'one', Second: 'two' });
    const [, tab] = (await readSheet(server, sheet.id)).model.listTabs();

    expect(await exportCsv(sheet, `&tabId=${tab.id}`)).toBe('\uFEFFtwo');
  });

  it('refuses a used range of billions of blank fields', async () => {
    const sheet = await createSheet(owner, workspace, { XFD1000000: 'far' });

    const response = await owner.get(`/items/${sheet.id}/export?format=csv`);

    expect(response.body.reason).toBe('csv_too_large');
  });
});

describe('xlsx', () => {
  async function exportWorksheets(sheet) {
    return (await readWorkbook(await exportItem(member, sheet, 'xlsx')))
      .worksheets;
  }

  it.each([
    ['=SUM(A1:A2)', 'SUM(A1:A2)', 5],
    ['=A1 × A2', 'A1 * A2', 6],
    ['=IF(A1>1;“yes”;“no”', 'IF(A1>1,"yes","no")', 'yes'],
    ['=concat(A1,"x")', '_xlfn.CONCAT(A1,"x")', '2x'],
    ['=SUM({1,2;3,4})', 'SUM({1,2;3,4})', 10],
    ['=A1/0', 'A1/0', { error: '#DIV/0!' }],
  ])(
    'writes %s in Excel’s syntax with its result',
    async (raw, formula, result) => {
      const [worksheet] = await exportWorksheets(
        await createSheet(owner, workspace, { A1: '2', A2: '3', B1: raw }),
      );

      expect(worksheet.getCell('B1').value).toEqual({ formula, result });
    },
  );

  it('keeps the results 0 and FALSE, for viewers that do not calculate', async () => {
    const sheet = await createSheet(owner, workspace, {
      A1: '=1-1',
      A2: '=ISTEXT(1)',
    });

    const entries = await readArchive(await exportItem(member, sheet, 'xlsx'));

    expect(entries['xl/worksheets/sheet1.xml'].toString()).toMatch(
      /<f>1-1<\/f><v>0<\/v>.*<f>ISTEXT\(1\)<\/f><v>0<\/v>/,
    );
  });

  it('stores text that looks like a formula as text', async () => {
    const [worksheet] = await exportWorksheets(
      await createTextColumn(FORMULA_LIKE_TEXTS),
    );

    expect(worksheet.getColumn('A').values.slice(1)).toEqual(
      FORMULA_LIKE_TEXTS,
    );
  });

  it.each(['=note|draft', '=IFERROR(UNKNOWN(1),2)'])(
    'stores %s, which Sheaf does not understand, as text',
    async raw => {
      const [worksheet] = await exportWorksheets(
        await createSheet(owner, workspace, { A1: raw }),
      );

      expect(worksheet.getCell('A1').value).toBe(raw);
    },
  );

  it('renames the tabs that Excel refuses, in formulas too', async () => {
    const longName = 'Deliveries to the northern depot';
    const sheet = await createSheetWithTabs({
      'Q1/Q2': '1',
      History: "='Q1/Q2'!A1",
      [`${longName} A`]: '3',
      [`${longName} B`]: '4',
    });

    const worksheets = await exportWorksheets(sheet);

    expect(worksheets.map(({ name }) => name)).toEqual([
      'Q1 Q2',
      'History (2)',
      'Deliveries to the northern depo',
      'Deliveries to the northern (2)',
    ]);
    expect(worksheets[1].getCell('A1').formula).toBe("'Q1 Q2'!A1");
  });
});
