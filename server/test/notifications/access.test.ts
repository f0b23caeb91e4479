import { describe, expect, it } from 'vitest';
import { NotificationsService } from '../../src/notifications/notifications.service.ts';
import { createDirectRoom, sendTestMessage } from '../support/chat.ts';
import { addTestMember } from '../support/factories.ts';
import {
  createMentionedMember,
  createTestDocument,
  createTestThread,
  fetchInbox,
  fetchUnreadCounts,
  registerTestDevice,
  waitForDeliveries,
} from '../support/notifications.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents } from '../support/test-socket.ts';

const server = useTestServer();

describe('access', () => {
  const ACCESS_REMOVALS = [
    [
      'restricted',
      (owner, item) =>
        owner.patch(`/items/${item.id}`, { visibility: 'restricted' }),
    ],
    ['trashed', (owner, item) => owner.delete(`/items/${item.id}`)],
  ];

  it.each([
    [
      'a restricted item',
      ({ owner, item }, body) => createTestThread(owner, item, body),
    ],
    [
      'the room of a restricted item',
      ({ owner, item }, body) => sendTestMessage(owner, item, { body }),
    ],
    [
      'a direct message between others',
      async ({ owner, workspace }, body) =>
        sendTestMessage(
          owner,
          await createDirectRoom(
            owner,
            await addTestMember(server, owner, workspace),
            workspace,
          ),
          { body },
        ),
    ],
  ])(
    'reveals nothing to a member mentioned in %s',
    async (_name, writeMention) => {
      const team = await createTestDocument(server, {
        visibility: 'restricted',
      });
      const { member, workspace } = team;
      const events = collectEvents(await member.connectSocket(), 'notify');
      const device = await registerTestDevice(server, member);

      await writeMention(team, `<@${member.id}> secret`);

      expect([
        await device.listPushes(),
        await fetchInbox(member, workspace),
        await fetchUnreadCounts(member),
        events,
      ]).toEqual([[], [], [], []]);
    },
  );

  it('shows a mention once its item is shared', async () => {
    const { owner, member, workspace, item } = await createMentionedMember(
      server,
      {
        visibility: 'restricted',
      },
    );

    await owner.post(`/items/${item.id}/shares`, { userIds: [member.id] });

    expect(await fetchInbox(member, workspace)).toMatchObject([
      { kind: 'share' },
      { kind: 'mention' },
    ]);
  });

  it.each(ACCESS_REMOVALS)(
    'drops the entries and the count of an item that is %s',
    async (_name, removeAccess) => {
      const { owner, member, workspace, item } =
        await createMentionedMember(server);

      await removeAccess(owner, item);

      expect([
        await fetchInbox(member, workspace),
        await fetchUnreadCounts(member),
      ]).toEqual([[], []]);
    },
  );

  it.each(ACCESS_REMOVALS)(
    'makes the app refetch the inbox when an item is %s',
    async (_name, removeAccess) => {
      const { owner, member, item } = await createTestDocument(server);
      const events = collectEvents(await member.connectSocket(), 'invalidate');

      await removeAccess(owner, item);

      await expect.poll(() => events).toContainEqual({ queryKey: ['inbox'] });
    },
  );

  it('emits nothing for a transaction that rolls back', async () => {
    const { owner, member, workspace, item } = await createTestDocument(server);
    const events = collectEvents(await member.connectSocket(), 'notify');
    const target = {
      workspaceId: workspace.id,
      targetType: 'item',
      targetId: item.id,
      itemId: item.id,
    };

    const transaction = server.database.transaction(async executor => {
      await server.app.get(NotificationsService).createNotifications(executor, {
        kind: 'share',
        target,
        actorId: owner.id,
        recipientIds: [member.id],
      });
      executor.rollback();
    });

    await expect(transaction).rejects.toThrow('Rollback');
    await waitForDeliveries(server);
    expect(events).toEqual([]);
  });
});
