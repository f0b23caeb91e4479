import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import type { AgentActor } from '../access/actor.ts';
import {
  listTasksSchema,
  taskPageSchema,
  taskSchema,
  updateTaskSchema,
} from '../agents/agents.schemas.ts';
import { TasksService } from '../agents/tasks.service.ts';
import { messageSchema } from '../chat/chat.schemas.ts';
import { MessagesService } from '../chat/messages.service.ts';
import {
  commentSchema,
  createThreadSchema,
  listThreadsSchema,
  threadPageSchema,
} from '../comments/comments.schemas.ts';
import { CommentsService } from '../comments/comments.service.ts';
import { ThreadsService } from '../comments/threads.service.ts';
import { messageBodySchema } from '../content/text.ts';
import { ApiError } from '../http/api-error.ts';
import { idSchema } from '../http/common.schemas.ts';
import { ADDITIVE, defineTool, READ_ONLY, type Tool } from './tool.ts';

export const LIST_TASKS_TOOL_NAME = 'list_tasks';

const addCommentSchema = z
  .strictObject({
    itemId: idSchema,
    body: messageBodySchema,
    threadId: idSchema
      .optional()
      .describe('The thread to reply in; without it, a thread is started.'),
    anchorBlockId: createThreadSchema.shape.anchorBlockId,
  })
  .refine(({ threadId, anchorBlockId }) => !(threadId && anchorBlockId), {
    path: ['anchorBlockId'],
    message: 'expected only without threadId',
  });

@Injectable()
export class ConversationTools {
  constructor(
    private readonly comments: CommentsService,
    private readonly messages: MessagesService,
    private readonly tasks: TasksService,
    private readonly threads: ThreadsService,
  ) {}

  createTools(): Tool[] {
    return [
      defineTool({
        name: 'list_comments',
        description:
          'Lists the comment threads of an item, newest first, each with the text that it is attached to (quote). While nextCursor is not null, pass it as cursor.',
        annotations: READ_ONLY,
        inputSchema: z.strictObject({
          itemId: idSchema,
          ...listThreadsSchema.shape,
        }),
        runTool: async (agent, { itemId, cursor }) => {
          const { data, nextCursor } = threadPageSchema.parse(
            await this.threads.listThreads(agent, itemId, cursor),
          );
          return { threads: data, nextCursor };
        },
      }),
      defineTool({
        name: 'add_comment',
        description:
          'Adds a plain-text comment to an item: a reply with threadId, a thread on a block with anchorBlockId, or else a thread on the whole item. To answer a task, use complete_task.',
        annotations: ADDITIVE,
        inputSchema: addCommentSchema,
        runTool: async (agent, input) =>
          commentSchema.parse(await this.addComment(agent, input)),
      }),
      defineTool({
        name: 'send_message',
        description:
          'Sends a plain-text message to the side chat of an item. In a team room or a direct message you can only answer a task, with complete_task.',
        annotations: ADDITIVE,
        inputSchema: z.strictObject({
          itemId: idSchema,
          body: messageBodySchema,
        }),
        runTool: async (agent, { itemId, body }) =>
          messageSchema.parse(
            await this.messages.sendMessage(agent, itemId, {
              clientId: randomUUID(),
              body,
            }),
          ),
      }),
      defineTool({
        name: LIST_TASKS_TOOL_NAME,
        description:
          'Lists your tasks, newest first: the comments, messages and blocks in which a member mentioned you. itemId is the item that the mention is on, if any. Set waitSeconds to wait for the next one.',
        annotations: READ_ONLY,
        inputSchema: listTasksSchema.strict(),
        runTool: async (agent, query) => {
          const { data, nextCursor } = taskPageSchema.parse(
            await this.tasks.listTasks(agent, query),
          );
          return { tasks: data, nextCursor };
        },
      }),
      defineTool({
        name: 'complete_task',
        description:
          'Closes a task and posts reply where the mention was. Say what you changed, or use status failed and say why you could not.',
        annotations: ADDITIVE,
        inputSchema: z.strictObject({
          taskId: idSchema,
          status: updateTaskSchema.shape.status.default('done'),
          reply: updateTaskSchema.shape.reply,
        }),
        runTool: async (agent, { taskId, ...input }) =>
          taskSchema.parse(await this.tasks.closeTask(agent, taskId, input)),
      }),
    ];
  }

  private async addComment(
    agent: AgentActor,
    { itemId, threadId, anchorBlockId, body }: z.infer<typeof addCommentSchema>,
  ) {
    if (!threadId) {
      const thread = await this.comments.createThread(agent, itemId, {
        anchorBlockId,
        body,
      });
      return thread.comments[0];
    }
    const { item } = await this.threads.requireThreadAccess(
      agent,
      threadId,
      'write',
    );
    if (item.id !== itemId) {
      throw new ApiError(
        'validation_failed',
        `threadId: the thread is not on item ${itemId}`,
      );
    }
    return this.comments.createReply(agent, threadId, { body });
  }
}
