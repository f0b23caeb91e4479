import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt } from 'drizzle-orm';
import * as Y from 'yjs';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { Database } from '../database/database.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { createPage, type Page, PAGE_SIZE } from '../http/pagination.ts';
import { RenderingService } from '../rendering/rendering.service.ts';
import { ContentService } from '../sync/content.service.ts';
import { mergeContentTask } from '../sync/merge-content.task.ts';
import { validateUpdate } from '../sync/validation.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { AgentRunsService, isReviewableRun } from './agent-runs.service.ts';
import { restoreContentTask } from './restore-content.task.ts';
import { SnapshotsService } from './snapshots.service.ts';
import {
  findLatestVersion,
  hashSnapshot,
  insertVersion,
  type VersionSummary,
  versionSummaryColumns,
} from './version-rows.ts';
import type {
  CreateVersionInput,
  ListVersionsQuery,
  VersionPreview,
} from './versions.schemas.ts';
import { type VersionRow, versions } from './versions.tables.ts';

@Injectable()
export class VersionsService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly content: ContentService,
    private readonly snapshots: SnapshotsService,
    private readonly agentRuns: AgentRunsService,
    private readonly rendering: RenderingService,
    private readonly workers: WorkerPool,
  ) {}

  async listVersions(
    actor: Actor,
    itemId: string,
    { cursor }: ListVersionsQuery,
  ): Promise<Page<VersionSummary & { isCurrent: boolean }>> {
    await this.access.requireItemAccess(actor, itemId, 'read');
    const rows = await this.database
      .select(versionSummaryColumns)
      .from(versions)
      .where(
        and(
          eq(versions.itemId, itemId),
          cursor ? lt(versions.sequenceNumber, Number(cursor)) : undefined,
        ),
      )
      .orderBy(desc(versions.sequenceNumber))
      .limit(PAGE_SIZE + 1);
    const currentVersionId = await this.findCurrentVersionId(itemId);
    return createPage(
      rows.map(row => ({ ...row, isCurrent: row.id === currentVersionId })),
      row => String(row.sequenceNumber),
    );
  }

  async previewVersion(
    actor: Actor,
    itemId: string,
    versionId: string,
  ): Promise<VersionPreview> {
    const item = await this.access.requireItemAccess(actor, itemId, 'read');
    const version = await this.readVersion(itemId, versionId);
    if (isReviewableRun(version)) {
      return this.agentRuns.previewRun(actor, item, version);
    }
    const previousSummary = await findLatestVersion(
      this.database,
      itemId,
      version.sequenceNumber,
    );
    const previous =
      previousSummary && (await this.readVersion(itemId, previousSummary.id));
    const rendering = await this.rendering.renderItem(actor, item, {
      state: version.snapshot,
      previousState: previous?.snapshot,
    });
    return {
      ...rendering,
      version,
      previousCreatedAt: previous?.createdAt ?? null,
    };
  }

  /** Repeating an `id` returns the same version. */
  async createRecoveryVersion(
    actor: Actor,
    itemId: string,
    { id = randomUUID(), state }: CreateVersionInput,
  ): Promise<VersionSummary> {
    await this.access.requireItemAccess(actor, itemId, 'write');
    const { update } = validateUpdate(
      new Uint8Array(Buffer.from(state, 'base64')),
    );
    const { state: snapshot, rejectedIndexes } = await this.workers.runTask(
      mergeContentTask,
      { state: Y.encodeStateAsUpdate(new Y.Doc()), updates: [update] },
    );
    if (rejectedIndexes.length > 0) {
      throw new ApiError('validation_failed', 'state is not valid Yjs V1 data');
    }
    await insertVersion(this.database, {
      id,
      itemId,
      kind: 'recovery',
      snapshot,
      authorId: actor.id,
      authorIsAgent: false,
    });
    this.snapshots.announceVersions(itemId);
    return this.readVersion(itemId, id);
  }

  /** Saves the present content as a version, applies the old content as a new edit, and returns the version of the result. */
  async restoreVersion(
    actor: Actor,
    itemId: string,
    versionId: string,
  ): Promise<VersionSummary> {
    const item = await this.access.requireItemAccess(actor, itemId, 'write');
    const { snapshot, createdAt } = await this.readVersion(itemId, versionId);
    const { version } = await this.content.editContent(
      actor,
      item,
      async (state, transaction) => {
        await this.snapshots.saveUnversionedEdits(transaction, itemId, state);
        const restored = await this.workers.runTask(restoreContentTask, {
          itemType: item.type,
          state,
          snapshot,
        });
        return {
          update: restored.update,
          version: await insertVersion(transaction, {
            itemId,
            kind: 'restore',
            snapshot: restored.state,
            authorId: actor.id,
            authorIsAgent: false,
            restoredVersionCreatedAt: createdAt,
          }),
        };
      },
    );
    this.snapshots.announceVersions(itemId);
    return requireFound(version, 'version');
  }

  /** With its snapshot. The caller checks access. */
  async readVersion(itemId: string, versionId: string): Promise<VersionRow> {
    const [version] = await this.database
      .select()
      .from(versions)
      .where(and(eq(versions.itemId, itemId), eq(versions.id, versionId)));
    return requireFound(version, 'version');
  }

  private async findCurrentVersionId(
    itemId: string,
  ): Promise<string | undefined> {
    const version = await findLatestVersion(this.database, itemId);
    const isCurrent =
      version &&
      version.snapshotHash ===
        hashSnapshot(await this.content.readState(itemId));
    return isCurrent ? version.id : undefined;
  }
}
