import { joinWorkspace } from '../dev/seed/apiSession';
import { findGeneralRoom, postMessage } from '../dev/seed/chatRequests';
import { unwrapResponse } from '../src/api/unwrapResponse';
import {
  getMessageRow,
  insertMessages,
  sendFromComposer,
} from './support/chat';
import { createItem, expect, test } from './support/fixtures';

test('a side chat message with a mention reaches a teammate’s list and room', async ({
  team,
  openApp,
}) => {
  const item = await createItem(team.maya, team.workspaceId);
  const mayaPage = await openApp(team.maya, `items/${item.id}`);
  const samPage = await openApp(team.sam, 'chat');

  await mayaPage.getByRole('button', { name: 'Chat', exact: true }).click();
  await mayaPage
    .getByLabel('Message about this doc')
    .pressSequentially('Ready, @S');
  await mayaPage.keyboard.press('Enter');
  await mayaPage.keyboard.type('today?\n');

  await samPage
    .getByRole('button', {
      name: 'Move plan, 1 unread, Maya: Ready, @Sam today?',
    })
    .click();
  await samPage.getByLabel('Write a message').fill('Yes');
  await expect(mayaPage.getByText('Sam is typing…')).toBeVisible();
  await samPage.keyboard.press('Enter');
  await expect(getMessageRow(mayaPage, 'Yes')).toBeInViewport();
  await samPage.getByRole('button', { name: 'Back' }).click();
  await expect(
    samPage.getByRole('button', { name: 'Move plan, You: Yes' }),
  ).toBeVisible();
});

test('pending messages and a draft survive a restart, and missed messages are loaded', async ({
  team,
  backend,
  openApp,
}) => {
  const room = await findGeneralRoom(team.maya, team.workspaceId);
  await postMessage(team.sam, room.id, 'Hello');
  const page = await openApp(team.maya);
  let unblockSocket;
  const socketUnblocked = new Promise(resolve => (unblockSocket = resolve));
  await page.routeWebSocket(/socket\.io/, async socket => {
    await socketUnblocked;
    socket.connectToServer();
  });
  await page.goto(`rooms/${room.id}`);

  await sendFromComposer(page, 'First');
  await sendFromComposer(page, 'Second');
  await page.getByLabel('Message #general').fill('Unfinished');
  await expect(page.getByText('Pending')).toHaveCount(2);
  await page.reload();
  await expect(page.getByText('Pending')).toHaveCount(2);
  await expect(page.getByLabel('Message #general')).toHaveValue('Unfinished');

  await insertMessages(backend, room.id, team.sam.user.id, 150);
  unblockSocket();

  await expect(page.getByText('Pending')).toHaveCount(0, { timeout: 30_000 });
  await expect(getMessageRow(page, 'Message 151')).toBeInViewport();
  await expect(getMessageRow(page, 'First')).toHaveCount(1);
  await expect(getMessageRow(page, 'Second')).toBeInViewport();
  await expect
    .poll(() => findGeneralRoom(team.maya, team.workspaceId))
    .toMatchObject({
      lastSequence: 153,
      unreadCount: 0,
      lastMessage: { body: 'Second' },
    });
});

test('a link opens a message 2,000 back, from which the list pages both ways', async ({
  team,
  backend,
  openApp,
}) => {
  const room = await findGeneralRoom(team.maya, team.workspaceId);
  const messageIds = await insertMessages(
    backend,
    room.id,
    team.sam.user.id,
    2300,
  );
  const page = await openApp(
    team.maya,
    `rooms/${room.id}?messageId=${messageIds[299]}`,
  );
  async function scrollUntilVisible(text: string, deltaY: number) {
    await expect(async () => {
      await page.mouse.wheel(0, deltaY);
      await expect(getMessageRow(page, text)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  }

  const target = getMessageRow(page, 'Message 300');
  await expect(target).toBeInViewport();
  await expect(target.getByTestId('target-highlight')).toBeAttached();

  await target.hover();
  await scrollUntilVisible('Message 245', -300);
  await scrollUntilVisible('Message 355', 300);

  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(getMessageRow(page, 'Message 2300')).toBeInViewport();
});

test('the list follows a burst of messages in a room of another workspace', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.maya);
  const workspace = await unwrapResponse(
    team.sam.api.POST('/workspaces', { body: { name: 'Sales' } }),
  );
  await joinWorkspace(team.sam, workspace.id, team.maya);
  const room = await findGeneralRoom(team.maya, workspace.id);
  await page.goto(`rooms/${room.id}`);
  await sendFromComposer(page, 'Hello');
  await expect(page.getByText('Pending')).toBeHidden();

  await Promise.all(
    Array.from({ length: 20 }, () =>
      postMessage(team.sam, room.id, 'Pallets\nand\ntrucks'),
    ),
  );
  await postMessage(team.sam, room.id, 'Done');

  await expect(getMessageRow(page, 'Done')).toBeInViewport();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /Chat/ }).click();
  await expect(
    page.getByRole('button', { name: 'general, Sam: Done' }),
  ).toBeVisible();
});
