import type { Executor } from '../database/database.ts';

type Listener<Payload> = (
  payload: Payload,
  transaction: Executor,
) => Promise<void>;

/** Lets other modules extend a transaction without the emitting module importing them. */
export class EventHook<Payload> {
  private readonly listeners: Listener<Payload>[] = [];

  subscribe(listener: Listener<Payload>): void {
    this.listeners.push(listener);
  }

  /** A listener's error rejects, so that the caller's transaction rolls back. */
  async emit(payload: Payload, transaction: Executor): Promise<void> {
    for (const listener of this.listeners) {
      await listener(payload, transaction);
    }
  }

  /** Runs each listener in a savepoint; its error goes to `onError` and affects no other. */
  async emitIsolated(
    payload: Payload,
    transaction: Executor,
    onError: (error: unknown) => void,
  ): Promise<void> {
    for (const listener of this.listeners) {
      await transaction
        .transaction(savepoint => listener(payload, savepoint))
        .catch(onError);
    }
  }
}
