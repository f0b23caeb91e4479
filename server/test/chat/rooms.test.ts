import { describe, expect, it } from 'vitest';
import {
  createChatWorkspace,
  createTestRoom,
  getRoom,
  listMessages,
  listRooms,
  requestSend,
  sendTestMessage,
} from '../support/chat.ts';
import {
  addTestMember,
  createTestAgent,
  createTestFolder,
  createTestItem,
  createTestUser,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents } from '../support/test-socket.ts';

const server = useTestServer();

describe('team rooms', () => {
  it('puts every member in "general"', async () => {
    const { owner, member, room } = await createChatWorkspace(server);

    expect(room.name).toBe('general');
    expect(room.memberIds.toSorted()).toEqual([owner.id, member.id].toSorted());
  });

  it('refuses a name that differs from another only in case', async () => {
    const { owner, workspace } = await createChatWorkspace(server);

    const response = await owner.post('/rooms', {
      workspaceId: workspace.id,
      kind: 'team',
      name: 'General',
    });

    expect(response.body.reason).toBe('room_name_taken');
  });

  it('joins a room with its earlier messages read', async () => {
    const { owner, member, workspace } = await createChatWorkspace(server);
    const room = await createTestRoom(owner, workspace, {
      kind: 'team',
      name: 'suppliers',
    });
    await sendTestMessage(owner, room);

    await member.put(`/rooms/${room.id}/members/me`).expect(204);

    expect(await getRoom(member, room)).toMatchObject({
      unreadCount: 0,
      memberIds: expect.arrayContaining([member.id]),
    });
  });

  it('leaves a room', async () => {
    const { owner, member, room } = await createChatWorkspace(server);

    await member.delete(`/rooms/${room.id}/members/me`).expect(204);

    expect((await getRoom(owner, room)).memberIds).toEqual([owner.id]);
  });

  it('hides a room from a user outside the workspace', async () => {
    const { room } = await createChatWorkspace(server);
    const outsider = await createTestUser(server);

    expect((await outsider.get(`/rooms/${room.id}/messages`)).status).toBe(404);
  });

  it('removes a former member from the room and its channel', async () => {
    const { owner, member, workspace, room } =
      await createChatWorkspace(server);
    const socket = await member.connectSocket();
    const revocations = collectEvents(socket, 'revoked');
    await socket.emitWithAck('join', { roomId: room.id });

    await owner
      .delete(`/workspaces/${workspace.id}/members/${member.id}`)
      .expect(204);

    await expect
      .poll(() => revocations)
      .toContainEqual({ kind: 'room', id: room.id });
    expect((await getRoom(owner, room)).memberIds).toEqual([owner.id]);
  });
});

describe('direct messages', () => {
  async function createRoomAndThirdMember() {
    const { owner, member, workspace } = await createChatWorkspace(server);
    const room = await createTestRoom(owner, workspace, {
      kind: 'dm',
      memberIds: [member.id],
    });
    const thirdMember = await addTestMember(server, owner, workspace);
    return { owner, member, thirdMember, workspace, room };
  }

  it('creates one room for a pair, also concurrently', async () => {
    const { owner, member, workspace } = await createChatWorkspace(server);

    const [first, second] = await Promise.all([
      createTestRoom(owner, workspace, { kind: 'dm', memberIds: [member.id] }),
      createTestRoom(member, workspace, {
        kind: 'dm',
        memberIds: [owner.id, member.id],
      }),
    ]);

    expect(first.id).toBe(second.id);
  });

  it('refuses a partner outside the workspace', async () => {
    const { owner, workspace } = await createChatWorkspace(server);
    const outsider = await createTestUser(server);

    const response = await owner.post('/rooms', {
      workspaceId: workspace.id,
      kind: 'dm',
      memberIds: [outsider.id],
    });

    expect(response.status).toBe(400);
  });

  it('is closed to a third member', async () => {
    const { thirdMember, workspace, room } = await createRoomAndThirdMember();
    const socket = await thirdMember.connectSocket();

    expect(
      (await listRooms(thirdMember, workspace)).map(({ name }) => name),
    ).toEqual(['general']);
    expect((await thirdMember.get(`/rooms/${room.id}/messages`)).status).toBe(
      404,
    );
    expect((await requestSend(thirdMember, room)).status).toBe(404);
    expect(
      (await socket.emitWithAck('join', { roomId: room.id })).error.code,
    ).toBe('not_found');
  });

  it('stays closed to the creator of an item with the same id', async () => {
    const { thirdMember, workspace, room } = await createRoomAndThirdMember();

    await createTestItem(thirdMember, workspace, { id: room.id });

    expect((await thirdMember.get(`/rooms/${room.id}/messages`)).status).toBe(
      404,
    );
  });
});

describe('item rooms', () => {
  it('is listed once it has a message', async () => {
    const { owner, member, workspace } = await createChatWorkspace(server);
    const item = await createTestItem(owner, workspace);
    const room = await createTestRoom(owner, workspace, {
      kind: 'item',
      itemId: item.id,
    });
    expect(await listRooms(member, workspace)).toHaveLength(1);

    await sendTestMessage(owner, room);

    expect((await listRooms(member, workspace))[0]).toMatchObject({
      id: item.id,
      item: { title: 'Plan', type: 'doc' },
      unreadCount: 1,
    });
  });

  it('closes when the item is restricted', async () => {
    const {
      owner,
      member,
      workspace,
      room: generalRoom,
    } = await createChatWorkspace(server);
    const item = await createTestItem(owner, workspace);
    const socket = await member.connectSocket();
    await listMessages(member, item);
    await socket.emitWithAck('join', { roomId: item.id });
    const deliveries = collectEvents(socket, 'chat:new');

    await owner
      .patch(`/items/${item.id}`, { visibility: 'restricted' })
      .expect(200);
    await sendTestMessage(owner, item, { body: 'Restricted' });
    await sendTestMessage(owner, generalRoom, { body: 'Public' });

    await expect
      .poll(() => deliveries.map(({ body }) => body))
      .toEqual(['Public']);
    expect(await listRooms(member, workspace)).toHaveLength(1);
    expect((await member.get(`/rooms/${item.id}`)).status).toBe(404);
  });

  it('closes while the item is in the trash', async () => {
    const { owner, workspace } = await createChatWorkspace(server);
    const item = await createTestItem(owner, workspace);
    await sendTestMessage(owner, item);

    await owner.delete(`/items/${item.id}`);

    expect((await requestSend(owner, item)).status).toBe(404);
  });
});

describe('agents', () => {
  it('posts only in the rooms of items in its scope', async () => {
    const { owner, workspace, room } = await createChatWorkspace(server);
    const folder = await createTestFolder(server, workspace);
    const agent = await createTestAgent(server, workspace, {
      scope: 'folders',
      folderIds: [folder.id],
    });
    const scopedItem = await createTestItem(owner, workspace, {
      folderId: folder.id,
    });
    const otherItem = await createTestItem(owner, workspace);

    const responses = await Promise.all(
      [scopedItem, otherItem, room].map(target => requestSend(agent, target)),
    );

    expect(responses.map(({ status }) => status)).toEqual([201, 403, 403]);
    expect((await listRooms(agent, workspace)).map(({ id }) => id)).toEqual([
      scopedItem.id,
    ]);
  });

  it('does not post with read-only access', async () => {
    const { owner, workspace } = await createChatWorkspace(server);
    const agent = await createTestAgent(server, workspace, { access: 'read' });

    expect(
      (await requestSend(agent, await createTestItem(owner, workspace))).status,
    ).toBe(403);
  });
});
