import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { MAX_UPDATE_BYTES } from '#content/limits';
import type { Schemas } from '../../src/api/types';
import { ContentStore } from './ContentStore';

/** By event name. A handler's result is the acknowledgement; with undefined the stand-in answers. */
export type EventHandlers = Record<
  string,
  ((payload: unknown) => unknown) | undefined
>;

/** A Socket.IO server that keeps each item's updates and echoes them to the other clients. */
export function attachSocketStandIn(server: HttpServer, events: EventHandlers) {
  const content = new ContentStore();
  const sockets = new Server(server, {
    maxHttpBufferSize: 2 * MAX_UPDATE_BYTES,
  });
  sockets.on('connection', socket =>
    socket.onAny(
      async (
        event: string,
        payload,
        acknowledge?: (reply: unknown) => void,
      ) => {
        let reply = await events[event]?.(payload);
        if (!reply && event === 'join' && payload.itemId) {
          reply = content.readMissingContent(
            payload.itemId,
            payload.stateVector,
          );
        } else if (!reply && event === 'crdt:update') {
          content.storeUpdate(payload);
          socket.broadcast.emit(event, {
            itemId: payload.itemId,
            update: payload.update,
          } satisfies Schemas['UpdateEvent']);
        }
        acknowledge?.(reply ?? {});
      },
    ),
  );
  return { sockets, content };
}
