import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, lt, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isAgentId } from '../agents/agent-queries.ts';
import { Database, type Executor } from '../database/database.ts';
import { acquireLock } from '../database/locks.ts';
import { EventHook } from '../events/event-hook.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { getChannelName } from '../realtime/channels.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import {
  CompactionService,
  type ContentChange,
} from '../sync/compaction.service.ts';
import { type AppliedEdit, ContentService } from '../sync/content.service.ts';
import { getContentLockKey } from '../sync/stored-content.ts';
import { itemUpdates } from '../sync/sync.tables.ts';
import {
  findLatestVersion,
  hashSnapshot,
  insertVersion,
} from './version-rows.ts';
import { unversionedEdits, versions } from './versions.tables.ts';

const IDLE_DELAY_MS = 2 * 60_000;
const ACTIVITY_INTERVAL_MS = 10 * 60_000;
export const AGENT_RUN_RETENTION_DAYS = 30;

const SAVE_VERSION_JOB = {
  name: 'save_version',
  payloadSchema: z.object({ itemId: z.string() }),
};

/** Decides when a version is saved and how long it is kept. */
@Injectable()
export class SnapshotsService implements OnModuleInit {
  /** Emitted in the transaction of each agent edit, once its version is stored. */
  readonly agentEditSaved = new EventHook<{ itemId: string; runId: string }>();

  constructor(
    private readonly database: Database,
    private readonly content: ContentService,
    private readonly compaction: CompactionService,
    private readonly jobs: JobsService,
    private readonly realtime: RealtimeService,
  ) {}

  onModuleInit(): void {
    this.compaction.contentChanged.subscribe((change, transaction) =>
      this.scheduleVersion(change, transaction),
    );
    this.content.editApplied.subscribe((edit, transaction) =>
      this.saveBeforeAgentEdit(edit, transaction),
    );
    this.content.initialContentStored.subscribe(
      ({ item, state }, transaction) =>
        insertEditVersion(transaction, item.id, state, item.createdBy),
    );
    this.jobs.registerJob(SAVE_VERSION_JOB, ({ itemId }) =>
      this.saveCurrentVersion(itemId),
    );
    this.jobs.registerSchedule('prune_versions', '20 3 * * *', () =>
      this.pruneAgentRuns(),
    );
  }

  async saveCurrentVersion(itemId: string): Promise<void> {
    await this.database.transaction(async transaction => {
      await acquireLock(transaction, getContentLockKey(itemId));
      await this.saveUnversionedEdits(
        transaction,
        itemId,
        await this.content.readState(itemId, transaction),
      );
    });
    this.announceVersions(itemId);
  }

  /** Saves `state` unless the latest version holds it. The caller holds the item's content lock. */
  async saveUnversionedEdits(
    transaction: Executor,
    itemId: string,
    state: Uint8Array,
  ): Promise<void> {
    const [compactedEdits] = await transaction
      .delete(unversionedEdits)
      .where(eq(unversionedEdits.itemId, itemId))
      .returning();
    const [lastUpdate] = await transaction
      .select({ actorId: itemUpdates.actorId })
      .from(itemUpdates)
      .where(eq(itemUpdates.itemId, itemId))
      .orderBy(desc(itemUpdates.id))
      .limit(1);
    const authorId = lastUpdate?.actorId ?? compactedEdits?.lastAuthorId;
    const latestVersion = await findLatestVersion(transaction, itemId);
    if (authorId && latestVersion?.snapshotHash !== hashSnapshot(state)) {
      await insertEditVersion(transaction, itemId, state, authorId);
    }
  }

  /** Keeps only the first snapshot of each run of agent edits once the retention has passed. */
  async pruneAgentRuns(): Promise<void> {
    await this.database
      .delete(versions)
      .where(
        and(
          ne(versions.runId, versions.id),
          lt(
            versions.createdAt,
            sql`now() - make_interval(days => ${AGENT_RUN_RETENTION_DAYS})`,
          ),
        ),
      );
  }

  announceVersions(itemId: string): void {
    this.realtime.invalidateForChannel(getChannelName('item', itemId), [
      'versions',
      itemId,
    ]);
  }

  private async scheduleVersion(
    { item, updates }: ContentChange,
    transaction: Executor,
  ): Promise<void> {
    const itemId = item.id;
    const lastAuthorId = updates[updates.length - 1].actorId;
    const [{ startedAt }] = await transaction
      .insert(unversionedEdits)
      .values({ itemId, lastAuthorId })
      .onConflictDoUpdate({
        target: unversionedEdits.itemId,
        set: { lastAuthorId },
      })
      .returning();
    const runAt = new Date(
      Math.min(
        Date.now() + IDLE_DELAY_MS,
        startedAt.getTime() + ACTIVITY_INTERVAL_MS,
      ),
    );
    await this.jobs.enqueueJob(
      transaction,
      SAVE_VERSION_JOB,
      { itemId },
      { key: `${SAVE_VERSION_JOB.name}:${itemId}`, runAt },
    );
  }

  private async saveBeforeAgentEdit(
    { actor, item, previousState, update }: AppliedEdit,
    transaction: Executor,
  ): Promise<void> {
    if (actor.kind !== 'agent') {
      return;
    }
    const id = randomUUID();
    const latestVersion = await findLatestVersion(transaction, item.id);
    const currentRunId =
      latestVersion?.authorId === actor.id ? latestVersion.runId : null;
    const runId = currentRunId ?? id;
    await insertVersion(transaction, {
      id,
      itemId: item.id,
      kind: 'before_agent_edit',
      snapshot: previousState,
      authorId: actor.id,
      authorIsAgent: true,
      agentUpdate: update,
      runId,
    });
    await this.agentEditSaved.emit({ itemId: item.id, runId }, transaction);
  }
}

async function insertEditVersion(
  transaction: Executor,
  itemId: string,
  snapshot: Uint8Array,
  authorId: string,
): Promise<void> {
  const authorIsAgent = await isAgentId(transaction, authorId);
  await insertVersion(transaction, {
    itemId,
    kind: 'edit',
    snapshot,
    authorId,
    authorIsAgent,
  });
}
