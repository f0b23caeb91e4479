import type { Socket } from 'socket.io-client';
import { PRESENCE_HEARTBEAT_MS } from '#content/protocol';
import type { Schemas } from '../api/types';

const DEBOUNCE_MS = 60;

/** This connection's cursor in one item. It travels with the next update, or by itself when none follows. */
export class CursorSender {
  private cursor: string | null = null;
  private debounceTimer?: ReturnType<typeof setTimeout>;
  private readonly heartbeatTimer = setInterval(
    () => this.sendCursor(),
    PRESENCE_HEARTBEAT_MS,
  );

  constructor(
    private readonly itemId: string,
    private readonly socket: Socket,
  ) {}

  setCursor(cursor: string | null): void {
    if (cursor !== this.cursor) {
      this.cursor = cursor;
      clearTimeout(this.debounceTimer);
      this.debounceTimer = setTimeout(() => this.sendCursor(), DEBOUNCE_MS);
    }
  }

  /** Returns the presence for an outgoing update, which replaces the scheduled event. */
  takePresence(): Schemas['PresenceRequest']['presence'] {
    clearTimeout(this.debounceTimer);
    return { cursor: this.cursor };
  }

  /** A join announces this connection without its cursor. */
  restoreCursor(): void {
    if (this.cursor !== null) {
      this.sendCursor();
    }
  }

  destroy(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.debounceTimer);
  }

  private sendCursor(): void {
    if (this.socket.connected) {
      this.socket.emit('presence', {
        itemId: this.itemId,
        presence: this.takePresence(),
      });
    }
  }
}
