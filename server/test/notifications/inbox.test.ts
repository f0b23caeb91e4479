import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/http/pagination.ts';
import { notifications } from '../../src/notifications/notifications.tables.ts';
import {
  createMentionedMember,
  createTestDocument,
  createTestThread,
  fetchInbox,
  fetchUnreadCounts,
} from '../support/notifications.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

describe('read state', () => {
  it('marks one entry, then all', async () => {
    const { owner, member, workspace, item } =
      await createMentionedMember(server);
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
    const { owner, member, workspace } = await createMentionedMember(server);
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
