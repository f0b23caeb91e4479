import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { AgentActor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import { messages } from '../chat/chat.tables.ts';
import { MessagesService } from '../chat/messages.service.ts';
import { CommentsService } from '../comments/comments.service.ts';
import { comments } from '../comments/comments.tables.ts';
import { formatMention } from '../content/mentions.ts';
import { Database } from '../database/database.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import {
  buildTimeCursorCondition,
  createPage,
  formatTimeCursor,
  type Page,
  PAGE_SIZE,
} from '../http/pagination.ts';
import { items } from '../items/items.tables.ts';
import { users } from '../users/users.tables.ts';
import type {
  AgentTask,
  ListTasksQuery,
  UpdateTaskInput,
} from './agents.schemas.ts';
import { AgentsService } from './agents.service.ts';
import { agentTasks } from './agents.tables.ts';
import { MentionTasksService } from './mention-tasks.service.ts';
import { TaskWaiters } from './task-waiters.ts';

const SOURCE_TEXT = sql<string>`coalesce(${comments.body}, ${messages.body}, ${agentTasks.blockText})`;

/** An agent's own feed. */
@Injectable()
export class TasksService {
  constructor(
    private readonly database: Database,
    private readonly agents: AgentsService,
    private readonly commentsService: CommentsService,

    private readonly mentionTasks: MentionTasksService,
    private readonly messagesService: MessagesService,
    private readonly waiters: TaskWaiters,
  ) {}

  /** Newest first. Waits up to `waitSeconds` while the list is empty. */
  async listTasks(
    agent: AgentActor,
    query: ListTasksQuery,
  ): Promise<Page<AgentTask>> {
    // Start waiting before reading, so that no task falls between the two.
    const { finished, stopWaiting } = this.waiters.startWaiting(
      agent.id,
      query.waitSeconds * 1000,
    );
    try {
      const page = await this.readPage(agent, query);
      if (page.data.length > 0 || query.waitSeconds === 0) {
        return page;
      }
      await finished;
    } finally {
      stopWaiting();
    }
    if ((await this.agents.getAgent(agent.id)).revokedAt) {
      throw new ApiError('unauthenticated', 'token is revoked');
    }
    return this.readPage(agent, query);
  }

  async closeTask(
    agent: AgentActor,
    taskId: string,
    { status, reply }: UpdateTaskInput,
  ): Promise<AgentTask> {
    const tasks = await this.selectTasks(agent, eq(agentTasks.id, taskId));
    const task = requireFound(tasks.at(0), 'task');
    if (task.status !== 'open') {
      throw new ApiError(
        'conflict',
        `task status is ${task.status}, expected open`,
      );
    }
    if (reply) {
      await this.postReply(agent, task, reply);
    }
    await this.database
      .update(agentTasks)
      .set({ status, closedAt: sql`now()` })
      .where(eq(agentTasks.id, taskId));
    this.mentionTasks.invalidateStatuses(task.authorId);
    return { ...task, status };
  }

  /** The reply takes the id of the task, so that a retry posts nothing twice. */
  private async postReply(
    agent: AgentActor,
    { id, roomId, threadId, itemId, blockId }: AgentTask,
    body: string,
  ): Promise<void> {
    // A read-only agent may answer a mention too.
    const author: AgentActor = { ...agent, access: 'write' };
    if (roomId) {
      await this.messagesService.postMessage(roomId, {
        clientId: id,
        authorId: agent.id,
        body,
      });
    } else if (threadId) {
      await this.commentsService.createReply(author, threadId, { id, body });
    } else if (itemId) {
      await this.commentsService.createThread(author, itemId, {
        id,
        body,
        anchorBlockId: blockId,
      });
    }
  }

  private async readPage(
    agent: AgentActor,
    { status, cursor }: ListTasksQuery,
  ): Promise<Page<AgentTask>> {
    const tasks = await this.selectTasks(
      agent,
      and(
        eq(agentTasks.status, status),
        buildMentionCondition(agent),
        buildTimeCursorCondition(agentTasks.createdAt, agentTasks.id, cursor),
      ),
    );
    return createPage(tasks, task => formatTimeCursor(task.createdAt, task.id));
  }

  /** Leaves out the tasks of items that have left the agent's scope. `text` is empty once it no longer mentions the agent. */
  private async selectTasks(
    agent: AgentActor,
    condition: SQL | undefined,
  ): Promise<AgentTask[]> {
    const rows = await this.database
      .select({
        task: agentTasks,
        authorName: users.displayName,
        threadId: comments.threadId,
        roomId: messages.roomId,
        text: sql<string>`case when ${buildMentionCondition(agent)} then ${SOURCE_TEXT} else '' end`,
      })
      .from(agentTasks)
      .leftJoin(users, eq(users.id, agentTasks.authorId))
      .leftJoin(comments, eq(comments.id, agentTasks.commentId))
      .leftJoin(messages, eq(messages.id, agentTasks.messageId))
      .leftJoin(items, eq(items.id, agentTasks.itemId))
      .where(
        and(
          eq(agentTasks.agentId, agent.id),
          or(isNull(agentTasks.itemId), buildItemAccessCondition(agent)),
          condition,
        ),
      )
      .orderBy(desc(agentTasks.createdAt), desc(agentTasks.id))
      .limit(PAGE_SIZE + 1);
    return rows.flatMap(({ task: { status, ...task }, ...source }) =>
      status === 'out_of_scope' ? [] : { ...task, ...source, status },
    );
  }
}

/** False once the mention is removed, which withdraws the task. */
function buildMentionCondition(agent: AgentActor): SQL {
  return sql`strpos(lower(${SOURCE_TEXT}), ${formatMention(agent.id)}) > 0`;
}
