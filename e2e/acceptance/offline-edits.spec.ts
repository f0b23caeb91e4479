import { getDocumentText, typeAtEnd } from '../support/editor';
import { createItem, expect, test } from '../support/fixtures';
import { enterAirplaneMode, leaveAirplaneMode } from '../support/offline';

test('text typed in airplane mode reaches the web after reconnecting', async ({
  team,
  openApp,
}) => {
  const item = await createItem(team.maya, team.workspaceId);
  const phonePage = await openApp(team.maya, `items/${item.id}`);
  const webPage = await openApp(team.sam, `items/${item.id}`);
  await expect(getDocumentText(phonePage)).toBeVisible();

  await enterAirplaneMode(phonePage);
  await typeAtEnd(phonePage, 'Counted in the basement.');
  await expect(
    phonePage.getByText('Not synced yet').filter({ visible: true }),
  ).toBeVisible();
  await expect(getDocumentText(webPage)).toHaveText('');
  await leaveAirplaneMode(phonePage);

  await expect(getDocumentText(webPage)).toHaveText('Counted in the basement.');
  await expect(phonePage.getByText('Saved', { exact: true })).toBeVisible();
});
