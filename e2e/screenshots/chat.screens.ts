import {
  createRoom,
  findGeneralRoom,
  postMessage,
} from '../../dev/seed/chatRequests';
import { getMessageRow, sendFromComposer } from '../support/chat';
import { createItem, expect, test } from '../support/fixtures';
import { clickButton } from '../support/home';
import { enterAirplaneMode } from '../support/offline';
import { captureScreen } from '../support/screenshots';
import {
  captureWithText,
  chooseMenuAction,
  closeSheet,
} from '../support/states';

test('chat with content', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya, 'chat');
  const roomRow = page.getByRole('button', { name: /^warehouse-move,/ });
  await expect(roomRow).toBeVisible();
  await captureScreen(page, 'chat-list');

  await page.getByRole('button', { name: 'Browse', exact: true }).click();
  await expect(page.getByRole('button', { name: /returns/ })).toBeInViewport();
  await captureScreen(page, 'chat-browse-rooms');
  await closeSheet(page);
  await chooseMenuAction(page, 'New conversation', 'New message');
  await captureWithText(page, 'Sam Okafor', 'chat-new-message');
  await closeSheet(page);
  await clickButton(page, 'Browse');
  await clickButton(page, /returns/);
  await captureWithText(page, 'Join room', 'chat-room-preview');
  await clickButton(page, 'Back');

  await roomRow.click();
  await expect(
    page.getByRole('button', { name: 'Move budget 2027 Sheet' }),
  ).toBeVisible();
  await captureScreen(page, 'chat-room');

  await page
    .getByText('Trucks are booked for the 20th', { exact: true })
    .click({ button: 'right' });
  await expect(
    page.getByRole('button', { name: 'Copy text' }),
  ).toBeInViewport();
  await captureScreen(page, 'chat-message-actions');
  await page.getByRole('button', { name: 'More emoji' }).click();
  await expect(
    page.getByRole('button', { name: 'grinning face', exact: true }),
  ).toBeInViewport();
  await captureScreen(page, 'chat-emoji');
  await closeSheet(page);

  await clickButton(page, 'Attach an item');
  await captureWithText(page, 'Find by title', 'chat-attach');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Returns checklist/ })
    .click();
  await page
    .getByLabel('Message #warehouse-move')
    .fill('Can one of you go through this before Friday, @');
  await captureScreen(page, 'chat-composer');

  await page.goto(`items/${demo.items.plan.id}`);
  await page.getByRole('button', { name: 'Chat', exact: true }).click();
  await expect(page.getByText(/Freight is now/)).toBeInViewport();
  await captureScreen(page, 'side-chat');
});

test('chat when empty, offline and refused', async ({ team, openApp }) => {
  const room = await findGeneralRoom(team.maya, team.workspaceId);
  const page = await openApp(team.maya, 'chat');
  await expect(page.getByText('Start a conversation')).toBeVisible();
  await captureScreen(page, 'chat-list-empty');
  await clickButton(page, 'New room');
  await page.getByLabel('Room name').fill('general');
  await clickButton(page, 'Create room');
  await captureWithText(page, 'already a room', 'chat-new-room-error');
  await closeSheet(page);

  await page.getByRole('button', { name: /^general/ }).click();
  await expect(page.getByText('Say hello')).toBeVisible();
  await captureScreen(page, 'chat-room-empty');

  const restrictedItem = await createItem(team.sam, team.workspaceId, {
    visibility: 'restricted',
  });
  await postMessage(
    team.sam,
    room.id,
    'My notes, and the lease at https://example.com/lease.',
    restrictedItem.id,
  );
  await expect(page.getByText('No access')).toBeVisible();
  const item = await createItem(team.sam, team.workspaceId);
  await page.getByRole('button', { name: 'Attach an item' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Move plan/ })
    .click();
  await team.sam.api.DELETE('/items/{id}', {
    params: { path: { id: item.id } },
  });
  await sendFromComposer(page, 'Here’s the plan.');
  await expect(page.getByText('Not sent. Tap to retry.')).toBeVisible();
  await enterAirplaneMode(page);
  await sendFromComposer(page, 'Great, I’ll tell the carriers today.');
  await expect(getMessageRow(page, 'Pending')).toBeInViewport();
  await captureScreen(page, 'chat-outbox');

  await page.context().setOffline(false);
  await page.goto(`rooms/${restrictedItem.id}`);
  await expect(page.getByText('isn’t shared with you')).toBeVisible();
  await captureScreen(page, 'chat-room-no-access');
  await page.goto('chat');
  await captureWithText(page, 'Not sent', 'chat-list-unsent');

  const { maya, sam, workspaceId } = team;
  const directRoom = await createRoom(sam, {
    workspaceId,
    kind: 'dm',
    memberIds: [maya.user.id],
  });
  await postMessage(sam, directRoom.id, 'Thanks for everything!');
  await sam.api.DELETE('/workspaces/{id}/members/{userId}', {
    params: { path: { id: workspaceId, userId: sam.user.id } },
  });
  await page.goto(`rooms/${directRoom.id}`);
  await captureWithText(page, 'has left', 'chat-room-former-member');
});
