import { randomUUID } from 'node:crypto';
import { createTestWorkspace } from './factories.ts';

export async function listRooms(user, workspace) {
  return (await user.get(`/rooms?workspaceId=${workspace.id}`).expect(200)).body
    .data;
}

export async function getRoom(user, room) {
  return (await user.get(`/rooms/${room.id}`).expect(200)).body;
}

export async function createTestRoom(creator, workspace, fields) {
  return (
    await creator
      .post('/rooms', { workspaceId: workspace.id, ...fields })
      .expect(201)
  ).body;
}

export function createDirectRoom(sender, recipient, workspace) {
  return createTestRoom(sender, workspace, {
    kind: 'dm',
    memberIds: [recipient.id],
  });
}

export function requestSend(author, room, fields = {}) {
  return author.post(`/rooms/${room.id}/messages`, {
    clientId: randomUUID(),
    body: 'Hello',
    ...fields,
  });
}

export async function sendTestMessage(author, room, fields = {}) {
  return (await requestSend(author, room, fields).expect(201)).body;
}

export async function listMessages(reader, room, query = '') {
  return (await reader.get(`/rooms/${room.id}/messages?${query}`).expect(200))
    .body;
}

/** A test workspace with its "general" room. */
export async function createChatWorkspace(server) {
  const team = await createTestWorkspace(server);
  const [room] = await listRooms(team.owner, team.workspace);
  return { ...team, room };
}
