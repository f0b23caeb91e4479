import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import * as Y from 'yjs';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { truncateText } from '../content/text.ts';
import { Database, type Executor } from '../database/database.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import type { Item } from '../items/items.tables.ts';
import { RenderingService } from '../rendering/rendering.service.ts';
import { ContentService } from '../sync/content.service.ts';
import { mergeContentTask } from '../sync/merge-content.task.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import {
  isUninterruptedTask,
  revertEditTask,
  type RevertResult,
} from './revert-edit.task.ts';
import {
  AGENT_RUN_RETENTION_DAYS,
  SnapshotsService,
} from './snapshots.service.ts';
import {
  insertVersion,
  type VersionSummary,
  versionSummaryColumns,
} from './version-rows.ts';
import type { UndoResult, VersionPreview } from './versions.schemas.ts';
import { versions } from './versions.tables.ts';

const MAX_CONFLICT_LABEL_LENGTH = 80;
const DAY_MS = 24 * 60 * 60_000;

/** True for the first version of a run whose later versions have not been pruned. */
export function isReviewableRun({
  id,
  runId,
  createdAt,
}: VersionSummary): boolean {
  return (
    id === runId &&
    Date.now() - createdAt.getTime() < AGENT_RUN_RETENTION_DAYS * DAY_MS
  );
}

/** Shows and undoes a run of agent edits. */
@Injectable()
export class AgentRunsService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly content: ContentService,
    private readonly snapshots: SnapshotsService,
    private readonly rendering: RenderingService,
    private readonly workers: WorkerPool,
  ) {}

  /** The content after the run, with only the agent's changes marked. The caller checks access. */
  async previewRun(
    actor: Actor,
    item: Item,
    version: VersionSummary,
  ): Promise<VersionPreview> {
    const edits = await this.listEdits(item.id, version.id);
    const state = await this.readStateAfter(edits[0].id);
    const reverted = await this.revertEdits(this.database, item, state, edits);
    return {
      ...(await this.rendering.renderItem(actor, item, {
        state,
        previousState: reverted.state,
      })),
      version,
      previousCreatedAt: version.createdAt,
      agentRun: { editCount: edits.length, undoneAt: version.undoneAt },
    };
  }

  async undoRun(
    actor: Actor,
    itemId: string,
    runId: string,
  ): Promise<UndoResult> {
    const item = await this.access.requireItemAccess(actor, itemId, 'write');
    const { update, conflicts } = await this.content.editContent(
      actor,
      item,
      async (state, transaction) => {
        const edits = await this.listEdits(itemId, runId, transaction);
        requireUndoable(requireFound(edits.at(-1), 'agent run'));
        const reverted = await this.revertEdits(
          transaction,
          item,
          state,
          edits,
        );
        if (reverted.update) {
          await this.snapshots.saveUnversionedEdits(transaction, itemId, state);
          await insertVersion(transaction, {
            itemId,
            kind: 'edit',
            snapshot: reverted.state,
            authorId: actor.id,
            authorIsAgent: false,
          });
          await transaction
            .update(versions)
            .set({ undoneAt: sql`now()` })
            .where(eq(versions.id, runId));
        }
        return reverted;
      },
    );
    this.snapshots.announceVersions(itemId);
    return {
      isChanged: update !== null,
      conflicts: [...conflicts.values()].map(label =>
        truncateText(label, MAX_CONFLICT_LABEL_LENGTH),
      ),
    };
  }

  /** The versions saved before each edit of the run, newest first. */
  listEdits(
    itemId: string,
    runId: string,
    executor: Executor = this.database,
  ): Promise<VersionSummary[]> {
    return executor
      .select(versionSummaryColumns)
      .from(versions)
      .where(and(eq(versions.itemId, itemId), eq(versions.runId, runId)))
      .orderBy(desc(versions.sequenceNumber));
  }

  /** The count of blocks or cells that the edit after `version` changed. */
  async countChanges(item: Item, version: VersionSummary): Promise<number> {
    const state = await this.readStateAfter(version.id);
    return (await this.revertEdits(this.database, item, state, [version]))
      .changeCount;
  }

  private async readStateAfter(versionId: string): Promise<Uint8Array> {
    const { snapshot, agentUpdate } = await readEdit(this.database, versionId);
    const { state } = await this.workers.runTask(mergeContentTask, {
      state: snapshot,
      updates: [agentUpdate],
    });
    return state;
  }

  /** Reverts `edits`, which are newest first, in one step, or in halves when someone else edited between them. */
  private async revertEdits(
    executor: Executor,
    item: Item,
    state: Uint8Array,
    edits: VersionSummary[],
  ): Promise<RevertResult> {
    const { snapshot } = await readEdit(executor, edits[edits.length - 1].id);
    const agentUpdates = await readAgentUpdates(executor, edits);
    const isOneStep =
      edits.length === 1 ||
      (await this.workers.runTask(isUninterruptedTask, {
        snapshot,
        agentUpdates,
        lastSnapshot: (await readEdit(executor, edits[0].id)).snapshot,
      }));
    if (isOneStep) {
      return this.workers.runTask(revertEditTask, {
        itemType: item.type,
        state,
        snapshot,
        agentUpdates,
      });
    }
    const middleIndex = Math.floor(edits.length / 2);
    const newer = await this.revertEdits(
      executor,
      item,
      state,
      edits.slice(0, middleIndex),
    );
    const older = await this.revertEdits(
      executor,
      item,
      newer.state,
      edits.slice(middleIndex),
    );
    const updates = [newer.update, older.update].filter(
      update => update !== null,
    );
    return {
      state: older.state,
      update: updates.length > 0 ? Y.mergeUpdates(updates) : null,
      changeCount: newer.changeCount + older.changeCount,
      conflicts: new Map([...newer.conflicts, ...older.conflicts]),
    };
  }
}

async function readEdit(executor: Executor, versionId: string) {
  const [{ snapshot, agentUpdate }] = await executor
    .select()
    .from(versions)
    .where(eq(versions.id, versionId));
  return {
    snapshot,
    agentUpdate: requireFound(agentUpdate ?? undefined, 'agent edit'),
  };
}

/** Oldest first. */
async function readAgentUpdates(
  executor: Executor,
  edits: VersionSummary[],
): Promise<Uint8Array[]> {
  const rows = await executor
    .select({ agentUpdate: versions.agentUpdate })
    .from(versions)
    .where(
      inArray(
        versions.id,
        edits.map(edit => edit.id),
      ),
    )
    .orderBy(versions.sequenceNumber);
  return rows.map(row => row.agentUpdate).filter(update => update !== null);
}

function requireUndoable(firstVersion: VersionSummary): void {
  if (firstVersion.undoneAt) {
    throw new ApiError('conflict', 'the run has already been undone');
  }
  if (!isReviewableRun(firstVersion)) {
    throw new ApiError(
      'conflict',
      `the run is older than ${AGENT_RUN_RETENTION_DAYS} days`,
    );
  }
}
