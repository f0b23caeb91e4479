import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MessagesService } from '../../src/chat/messages.service.ts';
import {
  createChatWorkspace,
  listMessages,
  listRooms,
  requestSend,
  sendTestMessage,
} from '../support/chat.ts';
import { createTestItem } from '../support/factories.ts';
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
    await expect.poll(() => deliveries).toEqual([message]);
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

    await expect
      .poll(() => events)
      .toEqual([{ roomId: room.id, userId: owner.id }]);
  });
});

describe('changing', () => {
  it('delivers an edit', async () => {
    const { owner, member, room } = await createChatWorkspace(server);
    const { id } = await sendTestMessage(owner, room);
    const changes = collectEvents(await member.connectSocket(), 'chat:changed');

    await owner.patch(`/messages/${id}`, { body: 'Edited' }).expect(200);

    await expect
      .poll(() => changes)
      .toMatchObject([{ id, body: 'Edited', editedAt: expect.any(String) }]);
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
