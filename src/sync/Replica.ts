import { toByteArray } from 'base64-js';
import type { Socket } from 'socket.io-client';
import * as Y from 'yjs';
import { hasErrorCode, isTransientError } from '../api/errors';
import { createSerialTask } from './createSerialTask';
import { CursorSender } from './CursorSender';
import { ItemLog, type RecoveryState } from './ItemLog';
import { requestJoin, sendUpdate } from './itemRequests';
import { ObservableValue } from './ObservableValue';
import { type PresenceEntry, PresenceTracker } from './PresenceTracker';
import {
  getConfirmedClocks,
  isServerBehind,
  willDropQueuedContent,
} from './updateAnalysis';
import type { UserStorage } from './UserStorage';

const SERVER_ORIGIN = Symbol('server');
const STORAGE_ORIGIN = Symbol('storage');
const RETRY_DELAY_MS = 2000;
const GAP_RESYNC_DELAY_MS = 500;
const MAX_CONTENT_RECORD_COUNT = 200;

/** `failed`: not cached, and the server did not send it. `unavailable`: deleted, or this user may not open it. */
export type LoadStatus = 'loading' | 'ready' | 'failed' | 'unavailable';
export type SaveStatus = 'saved' | 'unsynced' | 'refused';
/** `recovery`: the server refused the content from before a merge that dropped queued text. */
export type Refusal = 'unavailable' | 'tooLarge' | 'invalid' | 'recovery';

export interface ReplicaEnvironment {
  socket: Socket;
  storage: UserStorage;
  isSocketDown(): boolean;
  isAwaitingCreation(itemId: string): boolean;
  uploadRecoveryState(itemId: string, recovery: RecoveryState): Promise<void>;
  onReadError(error: unknown): void;
}

/** One item's Y.Doc, kept in step with the device's storage and the server. Edit `doc` only when `loadStatus` is `ready`. */
export class Replica {
  readonly doc = new Y.Doc();
  readonly presence = new PresenceTracker();
  readonly loadStatus = new ObservableValue<LoadStatus>('loading');
  readonly saveStatus = new ObservableValue<SaveStatus>('saved');
  readonly refusal = new ObservableValue<Refusal | null>(null);
  /** Reads the device's records, exchanges state vectors with the server and flushes the queue. Never rejects. */
  readonly synchronize = createSerialTask(() => this.runSynchronization());

  private readonly flushQueue = createSerialTask(() => this.runFlush());
  private readonly log: ItemLog;
  private readonly cursorSender: CursorSender;
  private isJoined = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly itemId: string,
    private readonly environment: ReplicaEnvironment,
  ) {
    this.log = new ItemLog(environment.storage, itemId);
    this.cursorSender = new CursorSender(itemId, environment.socket);
  }

  setCursor(cursor: string | null): void {
    this.cursorSender.setCursor(cursor);
  }

  receiveUpdate(update: string): void {
    this.applyServerUpdate(toByteArray(update));
    if (this.doc.store.pendingStructs || this.doc.store.pendingDs) {
      this.scheduleSynchronization(GAP_RESYNC_DELAY_MS);
    }
  }

  receivePresence(entries: PresenceEntry[]): void {
    this.presence.applyEntries(
      entries.filter(
        entry => entry.connectionId !== this.environment.socket.id,
      ),
    );
  }

  handleDisconnect(): void {
    this.isJoined = false;
    this.presence.clearEntries();
    if (this.loadStatus.getValue() === 'loading') {
      this.synchronize();
    }
  }

  /** Drops the cached copy, unless it holds unsynced work for the user to decide on. */
  handleAccessLoss(): void {
    this.isJoined = false;
    this.presence.clearEntries();
    this.loadStatus.setValue('unavailable');
    if (this.log.isUnsynced) {
      this.setRefusal('unavailable');
    } else {
      this.log.removeContent();
    }
  }

  /** The content that the current refusal keeps from the server. */
  encodeRefusedState(): Uint8Array {
    return this.refusal.getValue() === 'recovery'
      ? this.log.recoveryStates[0].state
      : Y.encodeStateAsUpdate(this.doc);
  }

  /** `doc` may still hold the refused updates, so the caller replaces this replica. */
  discardRefusedState(): void {
    if (this.refusal.getValue() === 'recovery') {
      this.log.removeRecoveryState(this.log.recoveryStates[0]);
    } else {
      this.log.removeAllRecords();
    }
  }

  destroy(): void {
    if (this.log.contentRecordCount > 1) {
      this.compactLog();
    }
    this.isJoined = false;
    clearTimeout(this.retryTimer);
    this.cursorSender.destroy();
    this.presence.clearEntries();
    this.doc.destroy();
  }

  private readonly recordUpdate = (update: Uint8Array, origin: unknown) => {
    if (origin === SERVER_ORIGIN) {
      this.log.appendUpdate(update);
    } else if (origin !== STORAGE_ORIGIN) {
      this.log.enqueueUpdate(update);
      this.updateSaveStatus();
      this.flushQueue();
    }
  };

  private async runSynchronization(): Promise<void> {
    const { socket, isAwaitingCreation, isSocketDown } = this.environment;
    await this.applyStoredUpdates();
    if (this.doc.isDestroyed || isAwaitingCreation(this.itemId)) {
      return;
    }
    if (!socket.connected) {
      if (isSocketDown()) {
        this.failInitialLoad();
      }
      return;
    }
    try {
      await this.joinItem();
      await this.flushQueue();
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        this.handleAccessLoss();
      } else {
        this.failInitialLoad();
        this.scheduleSynchronization(RETRY_DELAY_MS);
      }
    }
  }

  private async applyStoredUpdates(): Promise<void> {
    try {
      const updates = await this.log.readNewUpdates();
      this.doc.transact(
        () => updates.forEach(update => Y.applyUpdate(this.doc, update)),
        STORAGE_ORIGIN,
      );
    } catch (error) {
      this.environment.onReadError(error);
    }
    // Not before the first load, which Yjs would encode again for the listener. Adding it twice has no effect.
    this.doc.on('update', this.recordUpdate);
    if (this.log.hasState && this.loadStatus.getValue() !== 'unavailable') {
      this.loadStatus.setValue('ready');
    }
    this.updateSaveStatus();
  }

  private async joinItem(): Promise<void> {
    // Read before the request: a broadcast that arrives during it may be newer than the reply.
    const confirmedClocks = getConfirmedClocks(this.doc, this.log.queue);
    const { update, serverStateVector } = await requestJoin(
      this.environment.socket,
      this.itemId,
      confirmedClocks.size > 0 ? Y.encodeStateVector(this.doc) : undefined,
    );
    if (this.doc.isDestroyed) {
      return;
    }
    if (isServerBehind(confirmedClocks, serverStateVector)) {
      this.log.enqueueUpdate(
        Y.encodeStateAsUpdate(this.doc, serverStateVector),
      );
    }
    this.applyServerUpdate(update);
    if (
      !this.log.hasState ||
      this.log.contentRecordCount > MAX_CONTENT_RECORD_COUNT
    ) {
      this.compactLog();
    }
    this.isJoined = true;
    this.cursorSender.restoreCursor();
    this.loadStatus.setValue('ready');
    if (this.refusal.getValue() === 'unavailable') {
      this.setRefusal(null);
    }
  }

  private applyServerUpdate(update: Uint8Array): void {
    if (willDropQueuedContent(this.doc, this.log.queue, update)) {
      this.log.addRecoveryState(Y.encodeStateAsUpdate(this.doc));
    }
    Y.applyUpdate(this.doc, update, SERVER_ORIGIN);
  }

  private async runFlush(): Promise<void> {
    try {
      while (
        this.isJoined &&
        this.log.queue.length > 0 &&
        !this.isQueueRefused()
      ) {
        await this.sendNextBatch();
      }
      while (
        this.isJoined &&
        this.log.recoveryStates.length > 0 &&
        !this.refusal.getValue()
      ) {
        const [recovery] = this.log.recoveryStates;
        await this.environment.uploadRecoveryState(this.itemId, recovery);
        this.log.removeRecoveryState(recovery);
      }
    } catch (error) {
      this.handleFlushError(error);
    }
    this.updateSaveStatus();
  }

  private async sendNextBatch(): Promise<void> {
    const batch = this.log.mergeNextBatch();
    await sendUpdate(
      this.environment.socket,
      this.itemId,
      batch.update,
      this.cursorSender.takePresence(),
    );
    this.log.acknowledgeBatch(batch);
  }

  private handleFlushError(error: unknown): void {
    if (isTransientError(error)) {
      this.scheduleSynchronization(RETRY_DELAY_MS);
    } else if (hasErrorCode(error, 'not_found')) {
      this.handleAccessLoss();
    } else if (this.log.queue.length === 0) {
      this.setRefusal('recovery');
    } else {
      this.setRefusal(
        hasErrorCode(error, 'payload_too_large') ? 'tooLarge' : 'invalid',
      );
    }
  }

  private isQueueRefused(): boolean {
    return ![null, 'recovery'].includes(this.refusal.getValue());
  }

  private compactLog(): void {
    this.log.replaceContent(Y.encodeStateAsUpdate(this.doc));
  }

  private failInitialLoad(): void {
    if (this.loadStatus.getValue() === 'loading') {
      this.loadStatus.setValue('failed');
    }
  }

  private setRefusal(refusal: Refusal | null): void {
    this.refusal.setValue(refusal);
    this.updateSaveStatus();
  }

  private updateSaveStatus(): void {
    const status = this.log.isUnsynced ? 'unsynced' : 'saved';
    this.saveStatus.setValue(this.refusal.getValue() ? 'refused' : status);
  }

  private scheduleSynchronization(delayMs: number): void {
    if (!this.doc.isDestroyed) {
      this.retryTimer ??= setTimeout(() => {
        this.retryTimer = undefined;
        this.synchronize();
      }, delayMs);
    }
  }
}
