import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, gte, or } from 'drizzle-orm';
import { z } from 'zod';
import { Database } from '../database/database.ts';
import { type Item, items } from '../items/items.tables.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import type { NotificationTarget } from '../notifications/notifications.tables.ts';
import { AgentRunsService } from '../versions/agent-runs.service.ts';
import { SnapshotsService } from '../versions/snapshots.service.ts';
import type { VersionSummary } from '../versions/version-rows.ts';
import { agentTasks } from './agents.tables.ts';

const ANNOUNCE_RUN_JOB = {
  name: 'announce_agent_run',
  payloadSchema: z.object({ itemId: z.string(), runId: z.string() }),
};

/** Sends one `agent_edit` notification for each run, and keeps its summary current. */
@Injectable()
export class EditNotifier implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly agentRuns: AgentRunsService,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
    private readonly snapshots: SnapshotsService,
  ) {}

  onModuleInit(): void {
    this.snapshots.agentEditSaved.subscribe((run, transaction) =>
      this.jobs.enqueueJob(transaction, ANNOUNCE_RUN_JOB, run, {
        key: `${ANNOUNCE_RUN_JOB.name}:${run.runId}`,
      }),
    );
    this.jobs.registerJob(ANNOUNCE_RUN_JOB, ({ itemId, runId }) =>
      this.announceRun(itemId, runId),
    );
  }

  private async announceRun(itemId: string, runId: string): Promise<void> {
    const [item] = await this.database
      .select()
      .from(items)
      .where(eq(items.id, itemId));
    const edits = await this.agentRuns.listEdits(itemId, runId);
    const firstEdit = edits.at(-1);
    if (!item || !firstEdit) {
      return;
    }
    const target: NotificationTarget = {
      workspaceId: item.workspaceId,
      targetType: 'version',
      targetId: runId,
      itemId,
    };
    const recipientIds = [
      item.createdBy,
      ...(await this.listRequesterIds(firstEdit)),
    ];
    const text = await this.summarizeRun(item, edits);
    // A later edit has its own job, whose summary this one must not overwrite.
    const isLatest =
      (await this.agentRuns.listEdits(itemId, runId)).length === edits.length;
    await this.database.transaction(async transaction => {
      await this.notifications.createNotifications(transaction, {
        kind: 'agent_edit',
        target,
        actorId: firstEdit.authorId,
        recipientIds,
        text,
      });
      if (isLatest) {
        await this.notifications.updateExcerpts(transaction, target, text);
      }
    });
    this.snapshots.announceVersions(itemId);
  }

  /** The authors of the tasks that were open during the run: those on its item, or all when it has none. */
  private async listRequesterIds({
    authorId,
    itemId,
    createdAt,
  }: VersionSummary): Promise<string[]> {
    const tasks = await this.database
      .select()
      .from(agentTasks)
      .where(
        and(
          eq(agentTasks.agentId, authorId),
          or(
            eq(agentTasks.status, 'open'),
            gte(agentTasks.closedAt, createdAt),
          ),
        ),
      );
    const itemTasks = tasks.filter(task => task.itemId === itemId);
    return (itemTasks.length > 0 ? itemTasks : tasks).map(
      task => task.authorId,
    );
  }

  private async summarizeRun(
    item: Item,
    edits: VersionSummary[],
  ): Promise<string> {
    if (edits.length > 1) {
      return `Made ${edits.length} edits`;
    }
    const changeCount = await this.agentRuns.countChanges(item, edits[0]);
    return `Changed ${changeCount} ${item.type === 'sheet' ? 'cell' : 'block'}${changeCount === 1 ? '' : 's'}`;
  }
}
