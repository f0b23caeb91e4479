import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import { MessagesService } from '../chat/messages.service.ts';
import { Database, type Executor } from '../database/database.ts';
import { createSinglePage, PAGE_SIZE } from '../http/pagination.ts';
import { items } from '../items/items.tables.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import {
  type AgentMention,
  MentionsService,
} from '../notifications/mentions.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { isAgentId } from './agent-queries.ts';
import {
  type MentionStatusPage,
  outOfScopeEventSchema,
} from './agents.schemas.ts';
import { agents, agentTasks } from './agents.tables.ts';
import { TaskWaiters } from './task-waiters.ts';

// A job runs only after the transaction of the mention has committed.
const ANNOUNCE_TASK_JOB = {
  name: 'announce_agent_task',
  payloadSchema: z.object({ taskId: z.string() }),
};

/** Turns mentions into tasks, and tells their authors how they stand. */
@Injectable()
export class MentionTasksService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly mentions: MentionsService,
    private readonly messages: MessagesService,
    private readonly realtime: RealtimeService,
    private readonly waiters: TaskWaiters,
  ) {}

  onModuleInit(): void {
    this.mentions.agentMentioned.subscribe((mention, transaction) =>
      this.createTask(mention, transaction),
    );
    this.messages.messageDeleted.subscribe(async ({ message }, transaction) => {
      await transaction
        .delete(agentTasks)
        .where(eq(agentTasks.messageId, message.id));
    });
    this.jobs.registerJob(ANNOUNCE_TASK_JOB, ({ taskId }) =>
      this.announceTask(taskId),
    );
  }

  /** The caller's latest mentions of agents in comments and messages, other than those that are done. */
  async listMentionStatuses(actor: Actor): Promise<MentionStatusPage> {
    const rows = await this.database
      .select({
        agentId: agentTasks.agentId,
        targetId: sql<string>`coalesce(${agentTasks.commentId}, ${agentTasks.messageId})`,
        status: agentTasks.status,
      })
      .from(agentTasks)
      .where(
        and(
          eq(agentTasks.authorId, actor.id),
          ne(agentTasks.status, 'done'),
          isNull(agentTasks.blockId),
        ),
      )
      .orderBy(desc(agentTasks.createdAt))
      .limit(PAGE_SIZE);
    return createSinglePage(rows);
  }

  invalidateStatuses(authorId: string): void {
    this.realtime.invalidateForUser(authorId, ['agents', 'mentions']);
  }

  private async createTask(
    { agent, actorId, target }: AgentMention,
    transaction: Executor,
  ): Promise<void> {
    // An agent could otherwise direct another one with wider rights, or loop with it.
    if (await isAgentId(transaction, actorId)) {
      return;
    }
    const { itemId, targetType, targetId } = target;
    const isInScope =
      !itemId ||
      (await transaction.$count(
        items,
        and(
          eq(items.id, itemId),
          buildItemAccessCondition({ ...agent, kind: 'agent' }),
        ),
      )) > 0;
    const [task] = await transaction
      .insert(agentTasks)
      .values({
        agentId: agent.id,
        authorId: actorId,
        status: isInScope ? 'open' : 'out_of_scope',
        itemId,
        commentId: targetType === 'comment' ? targetId : null,
        messageId: targetType === 'message' ? targetId : null,
        blockId: targetType === 'block' ? targetId : null,
      })
      .returning();
    await this.jobs.enqueueJob(transaction, ANNOUNCE_TASK_JOB, {
      taskId: task.id,
    });
  }

  private async announceTask(taskId: string): Promise<void> {
    const rows = await this.database
      .select({ task: agentTasks, agentName: agents.name })
      .from(agentTasks)
      .innerJoin(agents, eq(agents.id, agentTasks.agentId))
      .where(eq(agentTasks.id, taskId));
    for (const { task, agentName } of rows) {
      this.invalidateStatuses(task.authorId);
      if (task.status === 'open') {
        await this.waiters.notifyWaiters(task.agentId);
      } else if (task.status === 'out_of_scope' && task.blockId) {
        this.realtime.emitToUsers(
          [task.authorId],
          'agent:out-of-scope',
          outOfScopeEventSchema.parse({ agentName }),
        );
      }
    }
  }
}
