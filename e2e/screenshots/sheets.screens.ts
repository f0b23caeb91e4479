import { createDocument } from '../support/documents';
import { getEditorFrame } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/home';
import { captureScreen } from '../support/screenshots';
import {
  createSheet,
  dragRange,
  getCell,
  getFormulaInput,
  getLiveCell,
  openLiveTableFlow,
  openRangePicker,
} from '../support/sheet';
import { captureWithText, closeSheet } from '../support/states';

const BUDGET_ROWS = [
  ['Item', 'Cost', 'Units', 'Per unit'],
  ['Racking', '$17,950', '50', '=B2/C2'],
  ['Freight', '$10,240', '8', '=B3/C3'],
  ['Fit-out', '$11,300', '4', '=B4/C4'],
  ['Forklifts', '$4,200', '2', '=B5/C5'],
  ['Signage', '$860', '0', '=B6/C6'],
  ['Total', '=SUM(B2:B6)'],
  ['Quotes are valid until March'],
];

test('the sheet editor', async ({ team, openApp }) => {
  const sheet = await createSheet(team.maya, team.workspaceId, BUDGET_ROWS);
  const samPage = await openApp(team.sam, `items/${sheet.id}`);
  const page = await openApp(team.maya, `items/${sheet.id}`);
  await getCell(samPage, 'C6').click();
  await clickButton(page, 'Row 1');
  await page.keyboard.press('Control+b');

  await dragRange(page, 'B2', 'B5');
  await expect(page.getByText('Sam', { exact: true })).toBeVisible();
  await captureScreen(page, 'sheet-selection');
  await clickButton(page, 'Cell actions');
  await captureScreen(page, 'sheet-actions');
  await page.getByRole('radio', { name: 'Format' }).click();
  await captureScreen(page, 'sheet-format');
  await closeSheet(page);

  await getCell(page, 'D6').click();
  await captureScreen(page, 'sheet-formula-error');
  await getFormulaInput(page).fill('=S');
  await captureScreen(page, 'sheet-function-suggestions');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /, Sheet 1$/ }).click();
  await clickButton(page, 'Add tab');
  await expect(getCell(page, 'A1')).toHaveText('');
  await captureScreen(page, 'sheet-empty');
  await page.getByRole('button', { name: /, Sheet 2$/ }).click();
  await captureScreen(page, 'sheet-tabs');
  await clickButton(page, 'Delete Sheet 1');
  await captureWithText(page, 'Delete tab', 'sheet-delete-tab');
});

test('a live table', async ({ team, openApp }) => {
  const sheet = await createSheet(team.maya, team.workspaceId, BUDGET_ROWS, {
    visibility: 'restricted',
  });
  const { item: document } = await createDocument(
    team.maya,
    team.workspaceId,
    '## Costs',
  );
  const page = await openApp(team.maya, `items/${document.id}`);
  await openRangePicker(page, sheet.title);
  await captureScreen(page, 'live-table-range-picker');
  await getCell(page, 'B3').tap();
  await getCell(page, 'A1').tap();
  await clickButton(page, 'Use A1:B3');
  await expect(getLiveCell(page, 1, 1)).toHaveText('$17,950');

  await openLiveTableFlow(page);
  await captureScreen(page, 'live-table-insert');
  await page.getByRole('button', { name: /New sheet/ }).click();
  await getLiveCell(page, 0, 2).tap();
  await expect(getFormulaInput(page)).toBeFocused();
  await captureScreen(page, 'live-table-editing');
  await getEditorFrame(page)
    .getByRole('button', { name: 'Table in Move plan' })
    .click();
  await captureScreen(page, 'live-table-options');
  await clickButton(page, 'Add row');
  await expect(getLiveCell(page, 4, 2)).toBeVisible();

  const samPage = await openApp(team.sam, `items/${document.id}`);
  await expect(getEditorFrame(samPage).getByText('No access')).toBeVisible();
  await captureScreen(samPage, 'live-table-no-access');
});
