import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { messages, rooms } from '../../src/chat/chat.tables.ts';
import { MessagesService } from '../../src/chat/messages.service.ts';
import {
  createChatWorkspace,
  listMessages,
  listRooms,
  requestSend,
  sendTestMessage,
} from '../support/chat.ts';
import { createTestItem, createTestUser } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents } from '../support/test-socket.ts';

const server = useTestServer();

describe('sending', () => {
  it('acknowledges a message and delivers it to the members', async () => {
    const { owner, member, room } = await createChatWorkspace(server);
    const deliveries = collectEvents(await member.connectSocket(), 'chat:new');
    const socket = await owner.connectSocket();

    const { message } = await socket.emitWithAck('chat:send', {
      roomId: room.id,
      clientId: randomUUID(),
      body: ' Trucks are booked ',
    });

    expect(message).toMatchObject({
      body: 'Trucks are booked',
      authorId: owner.id,
      sequence: 1,
    });
    await vi.waitFor(() => expect(deliveries).toEqual([message]), 10_000);
  });

  it('stores one message for a repeated clientId, without a gap in the sequence', async () => {
    const { owner, room } = await createChatWorkspace(server);
    const clientId = randomUUID();

    const repeats = await Promise.all(
      [1, 2, 3].map(() => sendTestMessage(owner, room, { clientId })),
    );
    const nextMessage = await sendTestMessage(owner, room);

    expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
    expect(nextMessage.sequence).toBe(2);
  });

  it('does not restore a deleted message when it is resent', async () => {
    const { owner, room } = await createChatWorkspace(server);
    const { id, clientId } = await sendTestMessage(owner, room);
    await owner.delete(`/messages/${id}`).expect(204);

    await sendTestMessage(owner, room, { clientId });

    expect((await listMessages(owner, room)).data).toMatchObject([
      { id, body: '' },
    ]);
  });

  it('keeps the order of one socket’s messages, around a refused one', async () => {
    const { owner, room } = await createChatWorkspace(server);
    const socket = await owner.connectSocket();
    const roomIds = [room.id, room.id, randomUUID(), room.id, room.id];

    const replies = await Promise.all(
      roomIds.map(roomId =>
        socket.emitWithAck('chat:send', {
          roomId,
          clientId: randomUUID(),
          body: 'Hello',
        }),
      ),
    );

    expect(
      replies.map(reply => reply.message?.sequence ?? reply.error.code),
    ).toEqual([1, 2, 'not_found', 3, 4]);
  });

  it('numbers concurrent messages consecutively', async () => {
    const { owner, member, room } = await createChatWorkspace(server);

    await Promise.all(
      [owner, member, owner, member].map(author =>
        sendTestMessage(author, room),
      ),
    );

    expect(
      (await listMessages(owner, room)).data.map(({ sequence }) => sequence),
    ).toEqual([4, 3, 2, 1]);
  });

  it.each([
    ['4,000 emoji', '🚚'.repeat(4000), 201],
    ['4,001 characters', 'a'.repeat(4001), 400],
    ['only whitespace', ' \n ', 400],
  ])(
    'checks the length of a body of %s',
    async (_name, body, expectedStatus) => {
      const { owner, room } = await createChatWorkspace(server);

      expect((await requestSend(owner, room, { body })).status).toBe(
        expectedStatus,
      );
    },
  );

  it('refuses an attached item that the author cannot open', async () => {
    const { owner, member, workspace, room } =
      await createChatWorkspace(server);
    const item = await createTestItem(owner, workspace, {
      visibility: 'restricted',
    });

    expect((await requestSend(member, room, { itemRef: item.id })).status).toBe(
      404,
    );
  });

  it('gives readers only the id of an attached item', async () => {
    const { owner, member, workspace, room } =
      await createChatWorkspace(server);
    const item = await createTestItem(owner, workspace, {
      title: 'Salaries',
      visibility: 'restricted',
    });

    await sendTestMessage(owner, room, { itemRef: item.id });

    const page = await listMessages(member, room);
    expect(page.data[0].itemRef).toBe(item.id);
    expect(JSON.stringify(page)).not.toContain('Salaries');
  });

  it('keeps the date and author name of an imported message, which is not unread', async () => {
    const { owner, member, workspace, room } =
      await createChatWorkspace(server);
    const values = {
      clientId: randomUUID(),
      authorId: owner.id,
      body: 'Hello',
      importedAuthorName: 'Ada',
      createdAt: new Date('2019-05-01'),
    };

    await server.database.transaction(transaction =>
      server.app
        .get(MessagesService)
        .insertMessage(transaction, room.id, values, 'imported'),
    );

    expect(await listRooms(member, workspace)).toMatchObject([
      {
        unreadCount: 0,
        lastMessage: {
          importedAuthorName: 'Ada',
          createdAt: '2019-05-01T00:00:00.000Z',
        },
      },
    ]);
  });

  it('relays typing to the others in the room', async () => {
    const { owner, member, room } = await createChatWorkspace(server);
    const sockets = await Promise.all([
      owner.connectSocket(),
      member.connectSocket(),
    ]);
    await Promise.all(
      sockets.map(socket => socket.emitWithAck('join', { roomId: room.id })),
    );
    const events = collectEvents(sockets[1], 'chat:typing');

    await sockets[0].emitWithAck('chat:typing', { roomId: room.id });

    await vi.waitFor(
      () => expect(events).toEqual([{ roomId: room.id, userId: owner.id }]),
      10_000,
    );
  });
});

describe('changing', () => {
  it('delivers an edit', async () => {
    const { owner, member, room } = await createChatWorkspace(server);
    const { id } = await sendTestMessage(owner, room);
    const changes = collectEvents(await member.connectSocket(), 'chat:changed');

    await owner.patch(`/messages/${id}`, { body: 'Edited' }).expect(200);

    await vi.waitFor(
      () =>
        expect(changes).toMatchObject([
          { id, body: 'Edited', editedAt: expect.any(String) },
        ]),
      10_000,
    );
  });

  it('lets only the author edit or delete', async () => {
    const { owner, member, room } = await createChatWorkspace(server);
    const { id } = await sendTestMessage(member, room);

    expect(
      (await owner.patch(`/messages/${id}`, { body: 'Edited' })).status,
    ).toBe(403);
    expect((await owner.delete(`/messages/${id}`)).status).toBe(403);
  });
});

describe('paging through 250 messages', () => {
  let reader, room, rows;
  beforeAll(async () => {
    ({ owner: reader, room } = await createChatWorkspace(server));
    const values = Array.from({ length: 250 }, (_value, index) => ({
      roomId: room.id,
      sequence: index + 1,
      clientId: randomUUID(),
      authorId: reader.id,
      body: 'Hello',
    }));
    rows = await server.database.insert(messages).values(values).returning();
    await server.database
      .update(rooms)
      .set({ lastSequence: 250 })
      .where(eq(rooms.id, room.id));
  });

  async function getPageRange(query: string) {
    const { data, nextCursor } = await listMessages(reader, room, query);
    return [data[0]?.sequence, data.at(-1)?.sequence, nextCursor];
  }

  it.each([
    ['', [250, 151, '151']],
    ['cursor=151', [150, 51, '51']],
    ['cursor=51', [50, 1, null]],
    ['afterSequence=10', [110, 11, '11']],
    ['afterSequence=240', [250, 241, '241']],
    ['afterSequence=2147483647', [undefined, undefined, '251']],
  ])('selects the range for "%s"', async (query, expectedRange) => {
    expect(await getPageRange(query)).toEqual(expectedRange);
  });

  it('centres a page on a message', async () => {
    expect(await getPageRange(`aroundMessageId=${rows[119].id}`)).toEqual([
      170,
      71,
      '71',
    ]);
  });
});

describe('reactions', () => {
  function setReaction(user, message, emoji, isPresent = true) {
    return user.put('/reactions', {
      targetType: 'message',
      targetId: message.id,
      emoji,
      isPresent,
    });
  }

  async function createMessage() {
    const team = await createChatWorkspace(server);
    return { ...team, message: await sendTestMessage(team.owner, team.room) };
  }

  it('groups variants of an emoji and ignores a repeated request', async () => {
    const { owner, member, room, message } = await createMessage();

    await setReaction(owner, message, '\u{1F44D}').expect(200);
    await setReaction(owner, message, '\u{1F44D}').expect(200);
    await setReaction(member, message, '\u{1F44D}\uFE0F').expect(200);

    const [{ reactions }] = (await listMessages(owner, room)).data;
    expect(reactions).toEqual([
      { emoji: '👍', userIds: [owner.id, member.id] },
    ]);
  });

  it('removes a reaction', async () => {
    const { owner, message } = await createMessage();
    await setReaction(owner, message, '👍').expect(200);

    expect(
      (await setReaction(owner, message, '👍', false)).body.reactions,
    ).toEqual([]);
  });

  it('stores each emoji in its fully qualified form', async () => {
    const { owner, message } = await createMessage();

    for (const emoji of ['❤️', '1️⃣', '✌🏽', '🏳️‍🌈', '👩‍⚕️', '🇩🇪']) {
      const response = await setReaction(
        owner,
        message,
        emoji.replaceAll('\uFE0F', ''),
      );
      expect(response.body.reactions).toContainEqual({
        emoji,
        userIds: [owner.id],
      });
    }
  });

  it('refuses text that is not one emoji', async () => {
    const { owner, message } = await createMessage();

    const responses = await Promise.all(
      ['', 'ok', '1', '👍👍'].map(text => setReaction(owner, message, text)),
    );

    expect(responses.map(({ status }) => status)).toEqual([400, 400, 400, 400]);
  });

  it('refuses a user who cannot read the room', async () => {
    const { message } = await createMessage();

    expect(
      (await setReaction(await createTestUser(server), message, '👍')).status,
    ).toBe(404);
  });
});
