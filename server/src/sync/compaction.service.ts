import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.ts';
import { acquireLock } from '../database/locks.ts';
import { EventHook } from '../events/event-hook.ts';
import { type Item, items } from '../items/items.tables.ts';
import { RepeatingTask } from '../jobs/repeating-task.ts';
import { describeError } from '../logging/describe-error.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { FailureBackoff } from './failure-backoff.ts';
import { mergeContentTask } from './merge-content.task.ts';
import {
  getContentLockKey,
  readStoredContent,
  type StoredUpdate,
} from './stored-content.ts';
import { itemStates, itemUpdates, quarantinedUpdates } from './sync.tables.ts';

const SWEEP_INTERVAL_MS = 500;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const SWEEP_CONCURRENCY = 2;
const MAX_IDLE_ITEMS_PER_SWEEP = 200;
// Bounds the cost of items in continuous use; with more of them, each waits longer.
const MAX_BUSY_ITEMS_PER_SWEEP = 5;
const IDLE_THRESHOLD = sql`now() - interval '1.5 seconds'`;
const BUSY_AGE_THRESHOLD = sql`now() - interval '4 seconds'`;

export interface ContentChange {
  item: Item;
  previousState: Uint8Array;
  state: Uint8Array;
  /** The updates between the two states, oldest first. */
  updates: StoredUpdate[];
}

/** Folds stored updates into the item's state. Pending rows are the work queue, so a crash loses none. */
@Injectable()
export class CompactionService
  implements OnApplicationBootstrap, OnModuleDestroy
{
  /** For derived data. A listener's failure is logged and does not affect the content. */
  readonly contentChanged = new EventHook<ContentChange>();

  private readonly logger = new Logger(CompactionService.name);
  private readonly backoff = new FailureBackoff(
    SWEEP_INTERVAL_MS,
    MAX_RETRY_DELAY_MS,
  );
  private readonly sweep = new RepeatingTask(SWEEP_INTERVAL_MS, () =>
    this.compactDueItems(),
  );

  constructor(
    private readonly database: Database,
    private readonly workers: WorkerPool,
    private readonly realtime: RealtimeService,
  ) {}

  onApplicationBootstrap(): void {
    this.sweep.start();
  }

  onModuleDestroy(): Promise<void> {
    return this.sweep.stop();
  }

  /** Returns the item when its content changed. */
  compactItem(itemId: string): Promise<Item | undefined> {
    return this.database.transaction(async transaction => {
      await acquireLock(transaction, getContentLockKey(itemId));
      const { state: previousState, updates } = await readStoredContent(
        transaction,
        itemId,
      );
      if (updates.length === 0) {
        return undefined;
      }
      const { state, stateVector, rejectedIndexes } =
        await this.workers.runTask(mergeContentTask, {
          state: previousState,
          updates: updates.map(row => row.update),
        });
      await this.quarantineUpdates(
        transaction,
        itemId,
        rejectedIndexes.map(index => updates[index]),
      );
      // Exactly the ids that were read: ids commit out of order, so a range would lose updates.
      await transaction
        .delete(itemUpdates)
        .where(
          sql`${itemUpdates.id} = any(${sql.param(updates.map(row => row.id))})`,
        );
      if (Buffer.compare(state, previousState) === 0) {
        return undefined;
      }
      await transaction
        .insert(itemStates)
        .values({ itemId, state, stateVector })
        .onConflictDoUpdate({
          target: itemStates.itemId,
          set: {
            state: sql`excluded.state`,
            stateVector: sql`excluded.state_vector`,
          },
        });
      const [item] = await transaction
        .update(items)
        .set({
          updatedAt: sql`now()`,
          updatedBy: updates[updates.length - 1].actorId,
        })
        .where(eq(items.id, itemId))
        .returning();
      await this.contentChanged.emitIsolated(
        { item, previousState, state, updates },
        transaction,
        error => this.logFailure(itemId, error),
      );
      return item;
    });
  }

  private async listDueItems(): Promise<{ itemId: string }[]> {
    const { rows } = await this.database.execute<{ itemId: string }>(sql`
      with pending as (
        select item_id as "itemId", min(created_at) as first_at, max(created_at) as last_at
        from ${itemUpdates} group by item_id
        having item_id <> all(${sql.param(this.backoff.listDelayedKeys())}::uuid[]))
      (select "itemId" from pending where last_at < ${IDLE_THRESHOLD}
        order by last_at desc limit ${MAX_IDLE_ITEMS_PER_SWEEP})
      union all
      (select "itemId" from pending where last_at >= ${IDLE_THRESHOLD} and first_at < ${BUSY_AGE_THRESHOLD}
        order by first_at limit ${MAX_BUSY_ITEMS_PER_SWEEP})`);
    return rows;
  }

  private async compactDueItems(): Promise<void> {
    const dueRows = await this.listDueItems();
    const changedWorkspaceIds = new Set<string>();
    const sharedIterator = dueRows.values();
    const compactRemainingItems = async () => {
      for (const { itemId } of sharedIterator) {
        const item = await this.backoff
          .runAttempt(itemId, () => this.compactItem(itemId))
          .catch((error: unknown) => this.logFailure(itemId, error));
        if (item) {
          changedWorkspaceIds.add(item.workspaceId);
        }
      }
    };
    await Promise.all(
      Array.from({ length: SWEEP_CONCURRENCY }, compactRemainingItems),
    );
    for (const workspaceId of changedWorkspaceIds) {
      this.realtime.invalidateForWorkspace(workspaceId, ['items']);
    }
  }

  private async quarantineUpdates(
    transaction: Executor,
    itemId: string,
    updates: StoredUpdate[],
  ): Promise<void> {
    if (updates.length > 0) {
      this.logger.error(
        `quarantined ${updates.length} updates of item ${itemId}`,
      );
      await transaction
        .insert(quarantinedUpdates)
        .values(updates.map(row => ({ ...row, itemId })));
    }
  }

  private logFailure(itemId: string, error: unknown): void {
    this.logger.error(
      `compaction of item ${itemId} failed: ${describeError(error)}`,
    );
  }
}
