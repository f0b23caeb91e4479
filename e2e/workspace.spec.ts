import { unwrapResponse } from '../src/api/unwrapResponse';
import { createItem, expect, test } from './support/fixtures';
import {
  chooseCreateAction,
  chooseRowAction,
  clickButton,
  createItems,
} from './support/home';
import { chooseMenuAction } from './support/states';

test('a member files an item, deletes it and takes that back', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.sam);
  await createItem(team.maya, team.workspaceId);
  await chooseCreateAction(page, 'New folder');
  await page.getByLabel('Folder name').fill('Suppliers');
  await clickButton(page, 'Create folder');

  await chooseRowAction(page, /^Move plan/, 'Move to…');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Suppliers' })
    .click();
  await clickButton(page, 'Move here');
  await clickButton(page, /Suppliers 1 item/);
  await chooseRowAction(page, /^Move plan/, 'Delete');
  await expect(page.getByText('This folder is empty')).toBeVisible();
  await clickButton(page, 'Undo');

  await expect(page.getByRole('button', { name: /^Move plan/ })).toBeVisible();
});

test('dragging a favorite stores the new order', async ({ team, openApp }) => {
  const { api } = team.maya;
  const [first, second] = await createItems(team, 2);
  for (const { id: itemId } of [first, second]) {
    await api.PUT('/favorites/{itemId}', { params: { path: { itemId } } });
  }
  const page = await openApp(team.maya);
  await clickButton(page, 'Reorder');
  const handle = page.getByRole('button', { name: `Reorder ${first.title}` });

  await handle.click({ trial: true });
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 24, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + 24, y + 120, { steps: 30 });
  await page.mouse.up();

  await expect
    .poll(async () => {
      const { data } = await unwrapResponse(
        api.GET('/favorites', {
          params: { query: { workspaceId: team.workspaceId } },
        }),
      );
      return data.map(item => item.id);
    })
    .toEqual([second.id, first.id]);
});

test('a removed member returns to the picker, even from an open sheet', async ({
  team,
  openApp,
}) => {
  await createItem(team.maya, team.workspaceId);
  const page = await openApp(team.sam);
  await chooseRowAction(page, /^Move plan/, 'Move to…');

  await team.maya.api.DELETE('/workspaces/{id}/members/{userId}', {
    params: { path: { id: team.workspaceId, userId: team.sam.user.id } },
  });

  await expect(page.getByText('A place for your team')).toBeVisible();
  await expect(page.getByText('Move plan')).toBeHidden();
});

test('an owner buys admin controls, uses them, hands over and leaves', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.maya, 'workspace/members');

  await chooseMenuAction(page, 'Options for Sam Okafor', 'Make admin');
  await clickButton(page, 'Upgrade to Business');
  await expect(
    page.getByRole('heading', { name: 'Business plan' }),
  ).toBeVisible();
  await chooseMenuAction(page, 'Options for Sam Okafor', 'Make admin');
  await expect(page.getByText('Admin', { exact: true })).toBeVisible();
  await clickButton(page, /Guest links/);
  await page.getByRole('radio', { name: /Off/ }).click();
  await expect(
    page.getByRole('button', { name: 'Guest links Off' }),
  ).toBeVisible();
  await chooseMenuAction(page, 'Options for Sam Okafor', 'Transfer ownership');
  await clickButton(page, 'Transfer ownership');
  await expect(page.getByLabel('Options for Sam Okafor')).toBeHidden();
  await page.goto('workspace');
  await chooseMenuAction(page, 'Workspace options', 'Leave workspace');
  await clickButton(page, 'Leave workspace');

  await expect(page.getByText('A place for your team')).toBeVisible();
});
