import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { formatExcerpt } from '../../src/content/notification-text.ts';
import { MentionsService } from '../../src/notifications/mentions.service.ts';
import { NotificationsService } from '../../src/notifications/notifications.service.ts';
import { sendTestMessage } from '../support/chat.ts';
import {
  addTestMember,
  createTestAgent,
  createTestUser,
} from '../support/factories.ts';
import {
  createMentionedMember,
  createTestDocument,
  createTestThread,
  fetchInbox,
  fetchUnreadCounts,
  postReply,
} from '../support/notifications.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents } from '../support/test-socket.ts';

const server = useTestServer();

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
    await expect.poll(() => events).toEqual(inbox);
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
      await createMentionedMember(server);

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
    const otherMember = await addTestMember(server, owner, workspace);

    await postReply(member, await createTestThread(owner, item), 'Yes');

    const inboxes = await Promise.all(
      [owner, member, otherMember].map(user => fetchInbox(user, workspace)),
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

    const message = await sendTestMessage(owner, room, {
      body: `<@${member.id}> net 45?`,
    });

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
