import { unwrapResponse } from '../src/api/unwrapResponse';
import { getDocumentText, getEditorFrame, typeAtEnd } from './support/editor';
import { createItem, expect, test } from './support/fixtures';
import { editBlocks } from './support/history';
import {
  blockServer,
  enterAirplaneMode,
  getOfflineBanner,
  leaveAirplaneMode,
} from './support/offline';

async function readMarkdown({ api }, id: string) {
  const { data } = await api.GET('/items/{id}/blocks', {
    params: { path: { id } },
  });
  return data?.data.map(block => block.markdown).join('\n');
}

test('what is edited and created without a server reaches the team after a force-quit', async ({
  team,
  openApp,
}) => {
  const item = await createItem(team.maya, team.workspaceId);
  const page = await openApp(team.maya);
  await page.getByRole('button', { name: item.title }).first().click();
  await expect(getDocumentText(page)).toBeVisible();
  await page.addLocatorHandler(
    page.getByRole('button', { name: 'Keep working offline' }),
    button => button.click(),
  );
  const unblockServer = await blockServer(page);
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await typeAtEnd(page, 'Edited in the basement.');
  await page.goto('');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('menuitem', { name: 'New doc' }).click();
  await getEditorFrame(page)
    .getByRole('textbox', { name: 'Title' })
    .fill('Stock count');
  await typeAtEnd(page, 'Created in the basement.');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: /Stock count/ }).first(),
  ).toBeVisible();

  await page.goto('about:blank');
  unblockServer();
  await page.goto('');

  await expect
    .poll(async () => {
      const { data: items } = await unwrapResponse(
        team.sam.api.GET('/items', {
          params: { query: { workspaceId: team.workspaceId } },
        }),
      );
      return Object.fromEntries(
        await Promise.all(
          items.map(async ({ id, title }) => [
            title,
            await readMarkdown(team.sam, id),
          ]),
        ),
      );
    })
    .toEqual({
      'Move plan': 'Edited in the basement.',
      'Stock count': 'Created in the basement.',
    });
});

test('offline text in a paragraph that a teammate deleted is kept as a version', async ({
  team,
  openApp,
}) => {
  const { id } = await createItem(team.maya, team.workspaceId);
  const params = { path: { id } };
  await editBlocks(team.sam, id, [
    {
      type: 'append',
      markdown: 'Dock times\n\nWe leave Pier 9',
    },
  ]);
  const page = await openApp(team.maya, `items/${id}`);
  await expect(getDocumentText(page)).toContainText('Pier 9');
  await enterAirplaneMode(page);
  await typeAtEnd(page, ' on February 20.');
  const { data: blocks } = await unwrapResponse(
    team.sam.api.GET('/items/{id}/blocks', { params }),
  );
  await editBlocks(team.sam, id, [
    {
      type: 'delete',
      blockId: blocks[1].id,
      expectedHash: blocks[1].hash,
    },
  ]);

  await leaveAirplaneMode(page);
  await page.getByRole('button', { name: 'View my version' }).click();

  await expect(page.getByText('on February 20.')).toBeVisible();
});

test('a large offline paste syncs without a reconnect loop', async ({
  team,
  openApp,
}) => {
  const item = await createItem(team.maya, team.workspaceId);
  const page = await openApp(team.maya, `items/${item.id}`);
  await typeAtEnd(page, 'Log: ');
  await enterAirplaneMode(page);
  await page.keyboard.insertText('pallets '.repeat(190_000));
  await expect(
    page.getByText('Not synced yet').filter({ visible: true }),
  ).toBeVisible();

  await leaveAirplaneMode(page);

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect((await readMarkdown(team.sam, item.id)).length).toBeGreaterThan(
    1_500_000,
  );
});
