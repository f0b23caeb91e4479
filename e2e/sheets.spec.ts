import { getEditorFrame } from './support/editor';
import { createItem, expect, test } from './support/fixtures';
import { enterAirplaneMode, leaveAirplaneMode } from './support/offline';
import {
  confirmFormula,
  createSheet,
  dragRange,
  enterCell,
  getCell,
  getLiveCell,
  openRangePicker,
} from './support/sheet';

const BUDGET_ROWS = [
  ['Racking', '100'],
  ['Freight', '50'],
  ['Total', '=SUM(B1:B2)'],
];

test('a live table is edited in place while a teammate watches the sheet', async ({
  team,
  openApp,
}) => {
  const sheet = await createSheet(team.maya, team.workspaceId, BUDGET_ROWS);
  const document = await createItem(team.maya, team.workspaceId);
  const mayaPage = await openApp(team.maya, `items/${document.id}`);
  const samPage = await openApp(team.sam, `items/${sheet.id}`);
  await openRangePicker(mayaPage, sheet.title);
  await mayaPage.getByRole('button', { name: 'Use A1:B3' }).click();

  await getLiveCell(mayaPage, 1, 1).tap();
  await confirmFormula(mayaPage, '70');
  await expect(getLiveCell(mayaPage, 2, 1)).toHaveText('170');
  await expect(getCell(samPage, 'B3')).toHaveText('170');

  await enterCell(samPage, 'B1', '200');
  await expect(getLiveCell(mayaPage, 2, 1)).toHaveText('270');

  await enterAirplaneMode(mayaPage);
  await getLiveCell(mayaPage, 0, 1).tap();
  await confirmFormula(mayaPage, '300');
  await expect(getLiveCell(mayaPage, 2, 1)).toHaveText('370');
  await leaveAirplaneMode(mayaPage);
  await expect(getCell(samPage, 'B3')).toHaveText('370');

  await team.maya.api.DELETE('/items/{id}', {
    params: { path: { id: sheet.id } },
  });
  await expect(
    getEditorFrame(mayaPage).getByText('This sheet was deleted'),
  ).toBeVisible();
  await expect(getLiveCell(mayaPage, 2, 1)).toBeHidden();
});

test('a keyboard enters, copies, pastes and undoes cells', async ({
  team,
  openApp,
}) => {
  const sheet = await createSheet(team.maya, team.workspaceId, BUDGET_ROWS);
  const page = await openApp(team.maya, `items/${sheet.id}`);

  await getCell(page, 'C1').click();
  await page.keyboard.type('12\n30\n');
  await expect(getCell(page, 'C2')).toHaveText('30');

  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Control+c');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Control+v');
  await expect(getCell(page, 'C3')).toHaveText('42');

  await page.keyboard.press('Control+z');
  await expect(getCell(page, 'C3')).toHaveText('');

  await dragRange(page, 'B1', 'C2');
  await expect(page.getByLabel('Sum 192')).toBeVisible();
  await page.keyboard.press('Control+c');
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    '100\t12\n50\t30',
  );
});
