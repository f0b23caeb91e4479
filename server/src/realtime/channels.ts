import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { UserActor } from '../access/actor.ts';

interface SocketData {
  actor: UserActor;
}

export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData
>;
export type ClientSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData
>;

/** A channel is a Socket.IO room; `Room` is the chat entity. */
export type ChannelKind = 'user' | 'session' | 'workspace' | 'item' | 'room';

export function getChannelName(kind: ChannelKind, id: string): string {
  return `${kind}:${id}`;
}

export function listChannelIds(
  socket: ClientSocket,
  kind: ChannelKind,
): string[] {
  const prefix = getChannelName(kind, '');
  return [...socket.rooms]
    .filter(name => name.startsWith(prefix))
    .map(name => name.slice(prefix.length));
}
