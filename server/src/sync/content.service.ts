import { Injectable } from '@nestjs/common';
import * as Y from 'yjs';
import type { Actor } from '../access/actor.ts';
import { MAX_ITEM_STATE_BYTES } from '../content/limits.ts';
import { Database, type Executor } from '../database/database.ts';
import { acquireLock } from '../database/locks.ts';
import { EventHook } from '../events/event-hook.ts';
import type { Item } from '../items/items.tables.ts';
import { KeyedQueue } from '../jobs/keyed-queue.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { encodeBase64 } from './base64.ts';
import { ItemBroadcaster } from './item-broadcaster.ts';
import { type MergedContent, mergeContentTask } from './merge-content.task.ts';
import { getContentLockKey, readStoredContent } from './stored-content.ts';
import { itemStates, itemUpdates } from './sync.tables.ts';
import { createItemTooLargeError } from './validation.ts';

const AGENT_PRESENCE_TTL_MS = 15_000;

export interface ContentEdit {
  /** Null when the edit changes nothing. */
  update: Uint8Array | null;
  /** The blocks or cells that open editors highlight after an agent's edit. */
  cursor?: string;
}

type EditFactory<Edit> = (
  state: Uint8Array,
  transaction: Executor,
) => Promise<Edit>;

export interface AppliedEdit {
  actor: Actor;
  item: Item;
  previousState: Uint8Array;
  update: Uint8Array;
}

/** Reads and changes content on the server. The caller checks access. */
@Injectable()
export class ContentService {
  /** Emitted in the transaction of each `editContent` call that changes something. */
  readonly editApplied = new EventHook<AppliedEdit>();
  readonly initialContentStored = new EventHook<{
    item: Item;
    state: Uint8Array;
  }>();
  private readonly editQueue = new KeyedQueue();

  constructor(
    private readonly database: Database,
    private readonly workers: WorkerPool,
    private readonly broadcaster: ItemBroadcaster,
  ) {}

  /** The item's Yjs state with every acknowledged update. */
  async readState(
    itemId: string,
    executor: Executor = this.database,
  ): Promise<Uint8Array> {
    const { state } = await this.readContent(executor, itemId);
    return state;
  }

  async readContent(
    executor: Executor,
    itemId: string,
    clientStateVector?: Uint8Array,
  ): Promise<Omit<MergedContent, 'rejectedIndexes'>> {
    const { state, stateVector, updates } = await readStoredContent(
      executor,
      itemId,
    );
    if (updates.length === 0 && !clientStateVector) {
      return { state, stateVector };
    }
    return this.workers.runTask(mergeContentTask, {
      state,
      updates: updates.map(row => row.update),
      clientStateVector,
    });
  }

  /** Locks the item, passes its state to `createEdit`, then stores and broadcasts the update. */
  async editContent<Edit extends ContentEdit>(
    actor: Actor,
    item: Item,
    createEdit: EditFactory<Edit>,
  ): Promise<Edit> {
    // Edits that waited for the item's lock instead would each hold a connection of the pool.
    const edit = await this.editQueue.runTask(item.id, () =>
      this.storeEdit(actor, item, createEdit),
    );
    if (edit.update) {
      const entry = {
        connectionId: actor.id,
        actorId: actor.id,
        cursor: edit.cursor ?? null,
        ttlMs: AGENT_PRESENCE_TTL_MS,
      };
      const presence = actor.kind === 'agent' ? [entry] : [];
      await this.broadcaster.broadcastChanges([
        { itemId: item.id, update: encodeBase64(edit.update), presence },
      ]);
    }
    return edit;
  }

  /** Stores the content of a duplicated or imported item, which is not an edit: `contentChanged` is not emitted. */
  async storeInitialContent(
    transaction: Executor,
    item: Item,
    state: Uint8Array,
  ): Promise<void> {
    requireStateSize(state.byteLength);
    await transaction.insert(itemStates).values({
      itemId: item.id,
      state,
      stateVector: Y.encodeStateVectorFromUpdate(state),
    });
    await this.initialContentStored.emit({ item, state }, transaction);
  }

  private storeEdit<Edit extends ContentEdit>(
    actor: Actor,
    item: Item,
    createEdit: EditFactory<Edit>,
  ): Promise<Edit> {
    return this.database.transaction(async transaction => {
      await acquireLock(transaction, getContentLockKey(item.id));
      const previousState = await this.readState(item.id, transaction);
      const result = await createEdit(previousState, transaction);
      const { update } = result;
      if (update) {
        requireStateSize(previousState.byteLength + update.byteLength);
        await transaction
          .insert(itemUpdates)
          .values({ itemId: item.id, actorId: actor.id, update });
        await this.editApplied.emit(
          { actor, item, previousState, update },
          transaction,
        );
      }
      return result;
    });
  }
}

function requireStateSize(stateBytes: number): void {
  if (stateBytes > MAX_ITEM_STATE_BYTES) {
    throw createItemTooLargeError();
  }
}
