import { MAX_SOCKET_EVENTS_PER_MINUTE } from '../content/limits.ts';
import { ApiError } from '../http/api-error.ts';
import type { ClientSocket } from './channels.ts';

const WINDOW_MS = 60_000;

const { body: error } = new ApiError(
  'rate_limited',
  `limit of ${MAX_SOCKET_EVENTS_PER_MINUTE} events a minute reached`,
);

export function limitSocketEventRate(socket: ClientSocket): void {
  let windowStartMs = Date.now();
  let eventCount = 0;
  socket.use((packet, next) => {
    if (Date.now() - windowStartMs > WINDOW_MS) {
      windowStartMs = Date.now();
      eventCount = 0;
    }
    eventCount += 1;
    if (eventCount <= MAX_SOCKET_EVENTS_PER_MINUTE) {
      next();
    } else {
      packet.find(argument => typeof argument === 'function')?.({ error });
    }
  });
}
