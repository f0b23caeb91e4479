import { describe, expect, it } from 'vitest';
import {
  createChatWorkspace,
  getRoom,
  sendTestMessage,
} from '../support/chat.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents } from '../support/test-socket.ts';

const server = useTestServer();

describe('read markers', () => {
  it('counts neither own nor deleted messages as unread', async () => {
    const { owner, member, room } = await createChatWorkspace(server);
    await sendTestMessage(owner, room, { body: 'Kept' });
    await sendTestMessage(member, room, { body: 'Own' });
    await owner
      .delete(`/messages/${(await sendTestMessage(owner, room)).id}`)
      .expect(204);

    expect(await getRoom(member, room)).toMatchObject({
      unreadCount: 1,
      lastMessage: { body: 'Own' },
    });
  });

  it('clears the count and tells the other devices', async () => {
    const { owner, member, room } = await createChatWorkspace(server);
    const { sequence } = await sendTestMessage(owner, room);
    const invalidations = collectEvents(
      await member.connectSocket(),
      'invalidate',
    );

    await member
      .patch(`/rooms/${room.id}/state`, { lastReadSequence: sequence })
      .expect(204);

    await expect
      .poll(() => invalidations)
      .toContainEqual({ queryKey: ['rooms'] });
    expect((await getRoom(member, room)).unreadCount).toBe(0);
  });

  it('moves neither backward nor past the newest message', async () => {
    const { owner, member, room } = await createChatWorkspace(server);
    await sendTestMessage(owner, room);

    await member
      .patch(`/rooms/${room.id}/state`, { lastReadSequence: 99 })
      .expect(204);
    await member
      .patch(`/rooms/${room.id}/state`, { lastReadSequence: 0 })
      .expect(204);

    expect((await getRoom(member, room)).lastReadSequence).toBe(1);
  });

  it('keeps a room muted when the marker moves', async () => {
    const { member, room } = await createChatWorkspace(server);

    await member
      .patch(`/rooms/${room.id}/state`, { isMuted: true })
      .expect(204);
    await member
      .patch(`/rooms/${room.id}/state`, { lastReadSequence: 0 })
      .expect(204);

    expect((await getRoom(member, room)).isMuted).toBe(true);
  });
});
