import { text } from 'node:stream/consumers';
import { getDocumentText } from './support/editor';
import { expect, test } from './support/fixtures';
import { chooseRowAction, clickButton } from './support/home';
import { chooseImportFile, startImportForEveryone } from './support/imports';
import { createSheet } from './support/sheet';

test('an uploaded file becomes a document that opens from Home', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.maya);
  await clickButton(page, 'Import');

  await chooseImportFile(
    page,
    'Café rota.md',
    '## Monday\n\nSam opens at **nine**.',
  );
  await startImportForEveryone(page);
  await expect(page.getByRole('group', { name: '1 imported' })).toBeVisible({
    timeout: 30_000,
  });
  await clickButton(page, 'See imported items');
  await expect(page.getByText('All items')).toBeVisible();
  await clickButton(page, /Café rota/);

  await expect(getDocumentText(page)).toContainText('Sam opens at nine.');
});

test('a sheet downloads as CSV from its menu', async ({ team, openApp }) => {
  await createSheet(team.maya, team.workspaceId, [['@vans', '=6*7']]);
  const page = await openApp(team.sam);
  await chooseRowAction(page, /Move budget/, 'Export');

  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, /CSV/);

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Move budget.csv');
  expect(await text(await download.createReadStream())).toBe(`"'@vans",42`);
});
