import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import type { ApiSession } from './apiSession';

export function createRoom({ api }: ApiSession, body: Schemas['CreateRoom']) {
  return unwrapResponse(api.POST('/rooms', { body }));
}

export async function findGeneralRoom(
  { api }: ApiSession,
  workspaceId: string,
): Promise<Schemas['Room']> {
  const { data: rooms } = await unwrapResponse(
    api.GET('/rooms', { params: { query: { workspaceId } } }),
  );
  const room = rooms.find(({ name }) => name === 'general');
  if (!room) {
    throw new Error(`workspace ${workspaceId} has no room named general`);
  }
  return room;
}

export function postMessage(
  { api }: ApiSession,
  roomId: string,
  body: string,
  itemRef?: string,
) {
  return unwrapResponse(
    api.POST('/rooms/{id}/messages', {
      params: { path: { id: roomId } },
      body: { clientId: randomUUID(), body, itemRef },
    }),
  );
}
