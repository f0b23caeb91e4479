import { expect, test } from '../support/fixtures';
import { createSheet, enterCell, getCell } from '../support/sheet';

test('a division by zero shows #DIV/0 until its divisor changes', async ({
  team,
  openApp,
}) => {
  const sheet = await createSheet(team.maya, team.workspaceId, [['4'], ['0']]);
  const page = await openApp(team.maya, `items/${sheet.id}`);

  await enterCell(page, 'A3', '=A1/A2');
  await expect(getCell(page, 'A3')).toHaveText('#DIV/0');
  await expect(page.getByText('Can’t divide by zero: A2 is 0.')).toBeVisible();

  await enterCell(page, 'A2', '2');
  await expect(getCell(page, 'A3')).toHaveText('2');
});
