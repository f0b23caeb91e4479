import { fromByteArray, toByteArray } from 'base64-js';
import type { Socket } from 'socket.io-client';
import * as Y from 'yjs';
import { mergeUpdates } from '#content/merge-updates';
import { PRESENCE_HEARTBEAT_MS } from '#content/protocol';
import { ApiError, hasErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import { ObservableValue } from './ObservableValue';
import { type PresenceEntry, PresenceTracker } from './PresenceTracker';
import { emitRequest } from './socket';

const REMOTE_ORIGIN = Symbol('server');
const RETRY_DELAY_MS = 2000;
const CURSOR_DEBOUNCE_MS = 60;
const GAP_RESYNC_DELAY_MS = 500;

/** `unavailable`: the item is deleted or this user may not open it. */
export type LoadStatus = 'loading' | 'ready' | 'failed' | 'unavailable';
export type SaveStatus = 'saved' | 'unsynced' | 'refused';

/** One item's Y.Doc, kept in step with the server. Edit `doc` only when `loadStatus` is `ready`. */
export class Replica {
  readonly doc = new Y.Doc();
  readonly presence = new PresenceTracker();
  readonly loadStatus = new ObservableValue<LoadStatus>('loading');
  readonly saveStatus = new ObservableValue<SaveStatus>('saved');

  private readonly queuedUpdates: Uint8Array[] = [];
  private readonly heartbeatTimer = setInterval(
    () => this.sendCursor(),
    PRESENCE_HEARTBEAT_MS,
  );
  private isFlushing = false;
  private cursor: string | null = null;
  private cursorTimer?: ReturnType<typeof setTimeout>;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly itemId: string,
    private readonly socket: Socket,
  ) {
    this.doc.on('update', (update, origin) => {
      if (origin !== REMOTE_ORIGIN) {
        this.queuedUpdates.push(update);
        this.saveStatus.setValue('unsynced');
        this.flushUpdateQueue();
      }
    });
  }

  /** Joins the item, fetches what the replica lacks, and resends what is unacknowledged. */
  async synchronize(): Promise<void> {
    const isLoaded = this.loadStatus.getValue() === 'ready';
    const stateVector = isLoaded
      ? fromByteArray(Y.encodeStateVector(this.doc))
      : undefined;
    try {
      const { update } = await emitRequest<Schemas['JoinItemResult']>(
        this.socket,
        'join',
        { itemId: this.itemId, stateVector },
      );
      Y.applyUpdate(this.doc, toByteArray(update), REMOTE_ORIGIN);
      this.loadStatus.setValue('ready');
      await this.flushUpdateQueue();
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        this.loadStatus.setValue('unavailable');
        return;
      }
      if (!isLoaded && error instanceof ApiError) {
        this.loadStatus.setValue('failed');
      }
      this.scheduleSynchronize(RETRY_DELAY_MS);
    }
  }

  receiveUpdate(update: string): void {
    Y.applyUpdate(this.doc, toByteArray(update), REMOTE_ORIGIN);
    if (this.doc.store.pendingStructs || this.doc.store.pendingDs) {
      this.scheduleSynchronize(GAP_RESYNC_DELAY_MS);
    }
  }

  receivePresence(entries: PresenceEntry[]): void {
    this.presence.applyEntries(
      entries.filter(entry => entry.connectionId !== this.socket.id),
    );
  }

  /** The cursor travels with the next update, or by itself when none follows. */
  setCursor(cursor: string | null): void {
    if (cursor !== this.cursor) {
      this.cursor = cursor;
      clearTimeout(this.cursorTimer);
      this.cursorTimer = setTimeout(
        () => this.sendCursor(),
        CURSOR_DEBOUNCE_MS,
      );
    }
  }

  destroy(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.cursorTimer);
    clearTimeout(this.retryTimer);
    this.presence.clearEntries();
    this.doc.destroy();
  }

  private sendCursor(): void {
    if (this.socket.connected) {
      this.socket.emit('presence', {
        itemId: this.itemId,
        presence: { cursor: this.cursor },
      });
    }
  }

  private async flushUpdateQueue(): Promise<void> {
    if (this.isFlushing) {
      return;
    }
    this.isFlushing = true;
    try {
      while (this.queuedUpdates.length > 0) {
        const updateCount = this.queuedUpdates.length;
        clearTimeout(this.cursorTimer);
        await emitRequest(this.socket, 'crdt:update', {
          itemId: this.itemId,
          update: fromByteArray(mergeUpdates(this.queuedUpdates)),
          presence: { cursor: this.cursor },
        } satisfies Schemas['UpdateRequest']);
        this.queuedUpdates.splice(0, updateCount);
      }
      this.saveStatus.setValue('saved');
    } catch (error) {
      if (
        hasErrorCode(error, 'not_found') ||
        hasErrorCode(error, 'payload_too_large')
      ) {
        this.saveStatus.setValue('refused');
      } else {
        this.scheduleSynchronize(RETRY_DELAY_MS);
      }
    } finally {
      this.isFlushing = false;
    }
  }

  private scheduleSynchronize(delayMs: number): void {
    this.retryTimer ??= setTimeout(() => {
      this.retryTimer = undefined;
      this.synchronize();
    }, delayMs);
  }
}
