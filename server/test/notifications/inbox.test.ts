import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { formatExcerpt } from '../../src/content/notification-text.ts';
import { PAGE_SIZE } from '../../src/http/pagination.ts';
import { MentionsService } from '../../src/notifications/mentions.service.ts';
import { NotificationsService } from '../../src/notifications/notifications.service.ts';
import { notifications } from '../../src/notifications/notifications.tables.ts';
import {
  addTestMember,
  createTestAgent,
  createTestUser,
} from '../support/factories.ts';
import {
  createDirectRoom,
  createTestDocument,
  createTestThread,
  fetchInbox,
  fetchUnreadCounts,
  postMessage,
  postReply,
  registerTestDevice,
  waitForDeliveries,
} from '../support/notifications.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents } from '../support/test-socket.ts';

const server = useTestServer();

async function createMentionedMember(itemFields = {}) {
  const team = await createTestDocument(server, itemFields);
  const thread = await createTestThread(
    team.owner,
    team.item,
    `<@${team.member.id}> check this`,
  );
  return { ...team, thread, commentPath: `/comments/${thread.comments[0].id}` };
}

describe('mentions in comments', () => {
  it('sends the notification live and lists it unread', async () => {
    const { owner, member, workspace, item } = await createTestDocument(server);
    const events = collectEvents(await member.connectSocket(), 'notify');

    const thread = await createTestThread(
      owner,
      item,
      `<@${member.id}> check this`,
    );

    const inbox = await fetchInbox(member, workspace);
    expect(inbox).toMatchObject([
      {
        kind: 'mention',
        actorId: owner.id,
        threadId: thread.id,
        itemTitle: 'Plan',
        readAt: null,
      },
    ]);
    await expect.poll(() => events, { timeout: 10_000 }).toEqual(inbox);
  });

  it('notifies once for two mentions and an edit, and shows the edited text', async () => {
    const { owner, member, workspace, item } = await createTestDocument(server);
    const mention = `<@${member.id}>`;
    const thread = await createTestThread(
      owner,
      item,
      `${mention} and ${mention}`,
    );

    await owner
      .patch(`/comments/${thread.comments[0].id}`, { body: `${mention} again` })
      .expect(200);

    expect(await fetchInbox(member, workspace)).toMatchObject([
      { excerpt: `${mention} again` },
    ]);
  });

  it('notifies a member whom an edit adds', async () => {
    const { owner, member, workspace, item } = await createTestDocument(server);
    const thread = await createTestThread(owner, item);

    await owner
      .patch(`/comments/${thread.comments[0].id}`, { body: `<@${member.id}>?` })
      .expect(200);

    expect(await fetchInbox(member, workspace)).toMatchObject([
      { kind: 'mention' },
    ]);
  });

  it('removes the notification with its comment', async () => {
    const { owner, member, workspace, commentPath } =
      await createMentionedMember();

    await owner.delete(commentPath).expect(204);

    expect(await fetchInbox(member, workspace)).toEqual([]);
  });

  it('notifies neither the author nor a user of another workspace', async () => {
    const { owner, item } = await createTestDocument(server);
    const outsider = await createTestUser(server);

    await createTestThread(
      owner,
      item,
      `<@${owner.id}> <@${outsider.id}> <@${randomUUID()}>`,
    );

    expect([
      await fetchUnreadCounts(owner),
      await fetchUnreadCounts(outsider),
    ]).toEqual([[], []]);
  });

  it('reports a mentioned agent once, and no revoked or foreign one', async () => {
    const { owner, workspace, item } = await createTestDocument(server);
    const agent = await createTestAgent(server, workspace);
    const revokedAgent = await createTestAgent(server, workspace, {
      revokedAt: new Date(),
    });
    const foreignAgent = await createTestAgent(
      server,
      (await createTestDocument(server)).workspace,
    );
    const events = [];
    server.app
      .get(MentionsService)
      .agentMentioned.subscribe(async event => void events.push(event));
    const body = `<@${agent.id}> <@${revokedAgent.id}> <@${foreignAgent.id}> total this`;

    const thread = await createTestThread(owner, item, body);
    await owner
      .patch(`/comments/${thread.comments[0].id}`, { body: `${body}, please` })
      .expect(200);

    expect(events).toMatchObject([
      {
        agent: { id: agent.id },
        actorId: owner.id,
        text: body,
        target: { threadId: thread.id },
      },
    ]);
  });

  it('never cuts an excerpt inside a mention', () => {
    expect(formatExcerpt(`${'a'.repeat(380)} <@${randomUUID()}>`)).toBe(
      `${'a'.repeat(380)} …`,
    );
  });
});

describe('other notifications', () => {
  it('sends a reply to the earlier authors only', async () => {
    const { owner, member, workspace, item } = await createTestDocument(server);
    const bystander = await addTestMember(server, owner, workspace);

    await postReply(member, await createTestThread(owner, item), 'Yes');

    const inboxes = await Promise.all(
      [owner, member, bystander].map(user => fetchInbox(user, workspace)),
    );
    expect(inboxes).toMatchObject([
      [{ kind: 'reply', excerpt: 'Yes' }],
      [],
      [],
    ]);
  });

  it('sends only the mention when a reply mentions an earlier author', async () => {
    const { owner, member, workspace, item } = await createTestDocument(server);

    await postReply(
      member,
      await createTestThread(owner, item),
      `<@${owner.id}> yes`,
    );

    expect(await fetchInbox(owner, workspace)).toMatchObject([
      { kind: 'mention' },
    ]);
  });

  it('links a mention in a room to its message, until that is deleted', async () => {
    const { owner, member, workspace } = await createTestDocument(server);
    const { body: room } = await owner.post('/rooms', {
      workspaceId: workspace.id,
      kind: 'team',
      name: 'suppliers',
    });

    const message = await postMessage(owner, room, `<@${member.id}> net 45?`);

    expect(await fetchInbox(member, workspace)).toMatchObject([
      { targetId: message.id, roomId: room.id, roomName: 'suppliers' },
    ]);
    await owner.delete(`/messages/${message.id}`).expect(204);
    expect(await fetchInbox(member, workspace)).toEqual([]);
  });

  it('keeps one unread entry when an item is shared repeatedly', async () => {
    const { owner, member, workspace, item } = await createTestDocument(server);
    const shareItem = () =>
      owner.post(`/items/${item.id}/shares`, { userIds: [member.id] });
    await shareItem();
    await member.post('/inbox/read', { workspaceId: workspace.id }).expect(204);

    await shareItem();
    await shareItem();

    expect(await fetchInbox(member, workspace)).toMatchObject([
      { kind: 'share', targetId: item.id, readAt: null },
    ]);
  });

  it('creates one agent edit for a version', async () => {
    const { owner, workspace, item } = await createTestDocument(server);
    const target = {
      workspaceId: workspace.id,
      targetType: 'version',
      targetId: randomUUID(),
      itemId: item.id,
    };
    const input = {
      kind: 'agent_edit',
      target,
      actorId: randomUUID(),
      recipientIds: [owner.id, owner.id],
      text: 'Changed 1 cell',
    };

    await server.app
      .get(NotificationsService)
      .createNotifications(server.database, input);
    await server.app
      .get(NotificationsService)
      .createNotifications(server.database, input);

    expect(await fetchInbox(owner, workspace)).toMatchObject([
      { ...target, kind: 'agent_edit', excerpt: 'Changed 1 cell' },
    ]);
  });
});

describe('access', () => {
  it.each([
    [
      'a restricted item',
      ({ owner, item }, body) => createTestThread(owner, item, body),
    ],
    [
      'the room of a restricted item',
      async ({ owner, workspace, item }, body) =>
        postMessage(
          owner,
          (
            await owner.post('/rooms', {
              workspaceId: workspace.id,
              kind: 'item',
              itemId: item.id,
            })
          ).body,
          body,
        ),
    ],
    [
      'a direct message between others',
      async ({ owner, workspace }, body) =>
        postMessage(
          owner,
          await createDirectRoom(
            owner,
            await addTestMember(server, owner, workspace),
            workspace,
          ),
          body,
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
    const { owner, member, workspace, item } = await createMentionedMember({
      visibility: 'restricted',
    });

    await owner.post(`/items/${item.id}/shares`, { userIds: [member.id] });

    expect(await fetchInbox(member, workspace)).toMatchObject([
      { kind: 'share' },
      { kind: 'mention' },
    ]);
  });

  it.each([
    [
      'restricted',
      (owner, item) =>
        owner.patch(`/items/${item.id}`, { visibility: 'restricted' }),
    ],
    ['trashed', (owner, item) => owner.delete(`/items/${item.id}`)],
  ])(
    'drops the entries and the count of an item that is %s',
    async (_name, removeAccess) => {
      const { owner, member, workspace, item } = await createMentionedMember();

      await removeAccess(owner, item);

      expect([
        await fetchInbox(member, workspace),
        await fetchUnreadCounts(member),
      ]).toEqual([[], []]);
    },
  );

  it.each([
    [
      'restricted',
      (owner, item) =>
        owner.patch(`/items/${item.id}`, { visibility: 'restricted' }),
    ],
    ['trashed', (owner, item) => owner.delete(`/items/${item.id}`)],
  ])(
    'makes the app refetch the inbox when an item is %s',
    async (_name, removeAccess) => {
      const { owner, member, item } = await createTestDocument(server);
      const events = collectEvents(await member.connectSocket(), 'invalidate');

      await removeAccess(owner, item);

      await expect
        .poll(() => events, { timeout: 10_000 })
        .toContainEqual({ queryKey: ['inbox'] });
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

describe('read state', () => {
  it('marks one entry, then all', async () => {
    const { owner, member, workspace, item } = await createMentionedMember();
    await createTestThread(owner, item, `<@${member.id}> and this`);
    const [notification] = await fetchInbox(member, workspace);

    await member
      .post('/inbox/read', {
        workspaceId: workspace.id,
        notificationId: notification.id,
      })
      .expect(204);
    expect(await fetchUnreadCounts(member)).toEqual([
      { workspaceId: workspace.id, unreadCount: 1 },
    ]);

    await member.post('/inbox/read', { workspaceId: workspace.id }).expect(204);
    expect(await fetchUnreadCounts(member)).toEqual([]);
  });

  it('leaves the entry of another member unread', async () => {
    const { owner, member, workspace } = await createMentionedMember();
    const [notification] = await fetchInbox(member, workspace);

    await owner.post('/inbox/read', {
      workspaceId: workspace.id,
      notificationId: notification.id,
    });

    expect(await fetchInbox(member, workspace)).toMatchObject([
      { readAt: null },
    ]);
  });

  it('pages through unread entries before read ones', async () => {
    const { owner, member, workspace, item } = await createTestDocument(server);
    const groupSize = PAGE_SIZE + 10;
    await server.database.insert(notifications).values(
      Array.from({ length: groupSize * 2 }, (_value, index) => ({
        userId: member.id,
        workspaceId: workspace.id,
        kind: 'mention',
        targetType: 'block',
        targetId: `block-${index}`,
        itemId: item.id,
        actorId: owner.id,
        excerpt: '',
        readAt: index % 2 ? new Date() : null,
      })),
    );

    const rows = [];
    let cursor;
    do {
      const { body } = await member
        .get('/inbox')
        .query({ workspaceId: workspace.id, cursor })
        .expect(200);
      rows.push(...body.data);
      cursor = body.nextCursor;
    } while (cursor);

    expect(rows.map(row => row.readAt === null)).toEqual([
      ...Array(groupSize).fill(true),
      ...Array(groupSize).fill(false),
    ]);
    expect(new Set(rows.map(row => row.id)).size).toBe(groupSize * 2);
  });
});
