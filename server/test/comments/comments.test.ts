import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CommentsService } from '../../src/comments/comments.service.ts';
import { PAGE_SIZE } from '../../src/http/pagination.ts';
import { appendParagraph, createTestAgent } from '../support/factories.ts';
import {
  createTestDocument,
  createTestThread,
  fetchInbox,
  postReply,
} from '../support/notifications.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents, openReplica } from '../support/test-socket.ts';

const server = useTestServer();

async function fetchThreads(user, item) {
  return (await user.get(`/items/${item.id}/threads`).expect(200)).body.data;
}

function importThread(item, author, body: string) {
  const comments = [
    {
      authorId: author.id,
      importedAuthorName: 'Ana Ruiz',
      body,
      createdAt: new Date('2024-03-01T10:00:00Z'),
    },
  ];
  return server.app
    .get(CommentsService)
    .importThread(server.database, item, { comments });
}

describe('comment threads', () => {
  it('lists a thread with its replies in order', async () => {
    const { owner, member, item } = await createTestDocument(server);
    const thread = await createTestThread(owner, item, '<b>One</b> day?');
    await postReply(member, thread, 'Yes');

    expect(await fetchThreads(member, item)).toMatchObject([
      {
        anchorBlockId: 'intro',
        resolved: false,
        comments: [
          { authorId: owner.id, body: '<b>One</b> day?' },
          { authorId: member.id, body: 'Yes' },
        ],
      },
    ]);
  });

  it('creates one thread when the request is repeated concurrently', async () => {
    const { owner, item } = await createTestDocument(server);
    const id = randomUUID();

    await Promise.all(
      [1, 2, 3].map(() => createTestThread(owner, item, 'Once', { id })),
    );

    expect(await fetchThreads(owner, item)).toMatchObject([
      { id, comments: [{ body: 'Once' }] },
    ]);
  });

  it('creates one reply when the request is repeated concurrently', async () => {
    const { owner, item } = await createTestDocument(server);
    const thread = await createTestThread(owner, item);
    const id = randomUUID();

    await Promise.all(
      [1, 2, 3].map(() => postReply(owner, thread, 'Once', { id })),
    );

    expect((await fetchThreads(owner, item))[0].comments).toHaveLength(2);
  });

  it('refuses an id that another author has used', async () => {
    const { owner, member, item } = await createTestDocument(server);
    const thread = await createTestThread(owner, item);

    const responses = [
      await member.post(`/items/${item.id}/threads`, {
        id: thread.id,
        body: 'Mine',
      }),
      await member.post(`/threads/${thread.id}/comments`, {
        id: thread.comments[0].id,
        body: 'Mine',
      }),
    ];

    expect(responses.map(response => response.status)).toEqual([409, 409]);
  });

  it.each(['  ', 'a'.repeat(4001)])(
    'refuses a body outside 1 to 4,000 characters (%#)',
    async body => {
      const { owner, item } = await createTestDocument(server);

      const response = await owner.post(`/items/${item.id}/threads`, {
        anchorBlockId: 'intro',
        body,
      });

      expect(response.body.code).toBe('validation_failed');
    },
  );

  it('keeps the text of a deleted block as the quote', async () => {
    const { owner, item } = await createTestDocument(server);
    const replica = await openReplica(await owner.connectSocket(), item.id);
    await replica.editDoc(doc =>
      appendParagraph(doc, 'We leave on Friday.', 'intro'),
    );
    await createTestThread(owner, item, 'Sure?', { quote: undefined });

    await replica.editDoc(doc => doc.getXmlFragment('body').delete(0));

    expect(await fetchThreads(owner, item)).toMatchObject([
      { quote: 'We leave on Friday.' },
    ]);
  });

  it('reopens a resolved thread on a reply', async () => {
    const { owner, member, item } = await createTestDocument(server);
    const thread = await createTestThread(owner, item);
    const response = await member.patch(`/threads/${thread.id}`, {
      resolved: true,
    });
    expect(response.body.resolved).toBe(true);

    await postReply(owner, thread, 'Not yet');

    expect(await fetchThreads(owner, item)).toMatchObject([
      { resolved: false },
    ]);
  });

  it('lets only the author edit or delete a comment', async () => {
    const { owner, member, item } = await createTestDocument(server);
    const path = `/comments/${(await createTestThread(member, item)).comments[0].id}`;

    const responses = [
      await owner.patch(path, { body: 'No' }),
      await owner.delete(path),
      await member.patch(path, { body: 'Yes' }),
    ];

    expect(responses.map(response => response.status)).toEqual([403, 403, 200]);
  });

  it('deletes a thread with its last comment', async () => {
    const { owner, member, item } = await createTestDocument(server);
    const thread = await createTestThread(owner, item);
    const reply = await postReply(member, thread, 'Yes');
    await owner.delete(`/comments/${thread.comments[0].id}`).expect(204);
    expect(await fetchThreads(owner, item)).toHaveLength(1);

    await member.delete(`/comments/${reply.id}`).expect(204);

    expect(await fetchThreads(owner, item)).toEqual([]);
  });

  it('returns the reactions of a comment', async () => {
    const { owner, member, item } = await createTestDocument(server);
    const [comment] = (await createTestThread(owner, item)).comments;

    await member
      .put('/reactions', {
        targetType: 'comment',
        targetId: comment.id,
        emoji: '👍',
        isPresent: true,
      })
      .expect(200);

    expect((await fetchThreads(owner, item))[0].comments[0].reactions).toEqual([
      { emoji: '👍', userIds: [member.id] },
    ]);
  });

  it('hides the threads of a restricted item on every route', async () => {
    const { owner, member, item } = await createTestDocument(server, {
      visibility: 'restricted',
    });
    const thread = await createTestThread(owner, item);
    const commentId = thread.comments[0].id;

    const responses = await Promise.all([
      member.get(`/items/${item.id}/threads`),
      member.post(`/items/${item.id}/threads`, { body: 'Hi' }),
      member.get(`/threads/${thread.id}`),
      member.patch(`/threads/${thread.id}`, { resolved: true }),
      member.post(`/threads/${thread.id}/comments`, { body: 'Hi' }),
      member.delete(`/comments/${commentId}`),
      member.put('/reactions', {
        targetType: 'comment',
        targetId: commentId,
        emoji: '👍',
        isPresent: true,
      }),
    ]);

    expect(new Set(responses.map(response => response.status))).toEqual(
      new Set([404]),
    );
  });

  it('lets a read-only agent read threads but not reply', async () => {
    const { owner, workspace, item } = await createTestDocument(server);
    const agent = await createTestAgent(server, workspace, { access: 'read' });
    const thread = await createTestThread(owner, item);

    expect(await fetchThreads(agent, item)).toHaveLength(1);
    expect(
      (await agent.post(`/threads/${thread.id}/comments`, { body: 'Hi' }))
        .status,
    ).toBe(403);
  });

  it('tells other readers to refetch', async () => {
    const { owner, member, item } = await createTestDocument(server);
    const events = collectEvents(await member.connectSocket(), 'invalidate');

    await createTestThread(owner, item);

    await expect
      .poll(() => events)
      .toContainEqual({ queryKey: ['threads', item.id] });
  });

  it('imports a comment with its date and author, and notifies nobody', async () => {
    const { owner, member, workspace, item } = await createTestDocument(server);

    await importThread(item, owner, `<@${member.id}> see this`);

    expect((await fetchThreads(member, item))[0].comments).toMatchObject([
      { importedAuthorName: 'Ana Ruiz', createdAt: '2024-03-01T10:00:00.000Z' },
    ]);
    expect(await fetchInbox(member, workspace)).toEqual([]);
  });

  it('pages through threads that share a creation time', async () => {
    const { owner, item } = await createTestDocument(server);
    await Promise.all(
      Array.from({ length: PAGE_SIZE + 1 }, () =>
        importThread(item, owner, 'Old'),
      ),
    );

    const { body: firstPage } = await owner.get(`/items/${item.id}/threads`);
    const { body: lastPage } = await owner.get(
      `/items/${item.id}/threads?cursor=${firstPage.nextCursor}`,
    );

    expect(
      new Set([...firstPage.data, ...lastPage.data].map(thread => thread.id))
        .size,
    ).toBe(PAGE_SIZE + 1);
  });
});
