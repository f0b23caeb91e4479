import { isTransientError } from '../../api/errors';
import {
  messageDequeued,
  messageRefused,
  type OutboxEntry,
  selectOutboxEntries,
} from '../../store/outboxSlice';
import { selectIsAwaitingCreation } from '../../store/pendingItemsSlice';
import type { AppStore } from '../../store/store';

export const OUTBOX_RETRY_DELAY_MS = 3000;

/** Sends the pending entries one at a time, in order. The server drops a repeated `clientId`. */
export class OutboxSender {
  private isSending = false;
  private isStopped = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly store: AppStore,
    private readonly sendEntry: (entry: OutboxEntry) => Promise<void>,
  ) {
    this.unsubscribe = store.subscribe(
      () => this.retryTimer === undefined && this.flushOutbox(),
    );
  }

  readonly flushOutbox = async (): Promise<void> => {
    const entry = selectOutboxEntries(this.store.getState()).find(
      ({ status }) => status === 'pending',
    );
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    if (
      !entry ||
      this.isSending ||
      this.isStopped ||
      this.isWaitingForItem(entry)
    ) {
      return;
    }
    this.isSending = true;
    const action = await this.sendEntry(entry).then(
      () => messageDequeued(entry.clientId),
      error =>
        isTransientError(error) ? undefined : messageRefused(entry.clientId),
    );
    this.isSending = false;
    if (action) {
      // The store subscription then sends the next entry.
      this.store.dispatch(action);
    } else if (!this.isStopped) {
      this.retryTimer = setTimeout(this.flushOutbox, OUTBOX_RETRY_DELAY_MS);
    }
  };

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    this.unsubscribe();
  }

  /** The server refuses a message about an item that it lacks. An item over the plan's limit may never arrive. */
  private isWaitingForItem({ roomId, itemRef }: OutboxEntry): boolean {
    const state = this.store.getState();
    return [roomId, itemRef].some(
      itemId =>
        itemId &&
        selectIsAwaitingCreation(state, itemId) &&
        !state.pendingItems[itemId]?.isOverLimit,
    );
  }
}
