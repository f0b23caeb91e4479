import { z } from 'zod';
import { messageBodySchema, nameSchema } from '../content/text.ts';
import { errorBodySchema } from '../http/api-error.ts';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import {
  createPageSchema,
  sequenceCursorSchema,
  timeCursorSchema,
} from '../http/pagination.ts';
import { registerSocketPayload } from '../realtime/socket-payloads.ts';
import {
  ACCESS_LEVELS,
  AGENT_SCOPES,
  OUTCOMES,
  TASK_STATUSES,
} from './agents.tables.ts';

const MAX_SCOPE_FOLDER_COUNT = 500;
const MAX_WAIT_SECONDS = 50;

export const agentSchema = z
  .object({
    id: z.string(),
    workspaceId: z.string(),
    name: z.string(),
    scope: z.enum(AGENT_SCOPES),
    folderIds: z.array(z.string()),
    access: z.enum(ACCESS_LEVELS),
    lastUsedAt: timestampSchema.nullable(),
    revokedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Agent' });

const listedAgentSchema = agentSchema
  .extend({
    recentRefusalCount: z
      .number()
      .describe('Requests outside its scope or rights in the last 24 hours.'),
  })
  .meta({ id: 'ListedAgent' });

export const agentPageSchema = createPageSchema(listedAgentSchema);

export const createAgentSchema = z
  .object({
    workspaceId: idSchema,
    name: nameSchema,
    scope: z.enum(AGENT_SCOPES),
    folderIds: z.array(idSchema).max(MAX_SCOPE_FOLDER_COUNT).optional(),
    access: z.enum(ACCESS_LEVELS),
  })
  .refine(
    ({ scope, folderIds = [] }) =>
      (scope === 'folders') === folderIds.length > 0,
    {
      path: ['folderIds'],
      message:
        'expected at least one id for scope folders, and none for scope workspace',
    },
  )
  .meta({ id: 'CreateAgent' });

export const createdAgentSchema = z
  .object({
    agent: agentSchema,
    token: z
      .string()
      .describe('Returned only here; the server stores its hash.'),
  })
  .meta({ id: 'CreatedAgent' });

const activitySchema = z
  .object({
    id: z.string(),
    action: z
      .string()
      .describe('A route pattern with its method, or the name of an MCP tool.'),
    isWrite: z.boolean(),
    itemId: z
      .string()
      .nullable()
      .describe('Null also when the caller may not see the item.'),
    itemTitle: z.string().nullable(),
    outcome: z.enum(OUTCOMES),
    errorCode: errorBodySchema.shape.code.nullable(),
    errorMessage: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AgentActivity' });

export const activityPageSchema = createPageSchema(activitySchema);

export const listActivitySchema = z.object({
  outcome: z.enum(OUTCOMES).optional(),
  cursor: sequenceCursorSchema.optional(),
});

export const taskSchema = z
  .object({
    id: z.string(),
    status: z.enum(TASK_STATUSES),
    text: z
      .string()
      .describe(
        'The current text of the comment or message, or what the author wrote in the block.',
      ),
    authorId: z.string(),
    authorName: z.string().nullable(),
    itemId: z.string().nullable(),
    threadId: z.string().nullable(),
    commentId: z.string().nullable(),
    roomId: z.string().nullable(),
    messageId: z.string().nullable(),
    blockId: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AgentTask' });

export const taskPageSchema = createPageSchema(taskSchema);

export const listTasksSchema = z.object({
  status: z.enum(TASK_STATUSES).default('open'),
  waitSeconds: z.coerce
    .number()
    .min(0)
    .max(MAX_WAIT_SECONDS)
    .default(0)
    .describe('How long to wait for a task when there is none.'),
  cursor: timeCursorSchema.optional(),
});

export const updateTaskSchema = z.strictObject({
  status: z.enum(['done', 'failed']),
  reply: messageBodySchema
    .optional()
    .describe('Plain text, posted where the mention was.'),
});

export const mentionStatusPageSchema = createPageSchema(
  z
    .object({
      agentId: z.string(),
      targetId: z.string().describe('The id of the comment or message.'),
      status: z.enum([...TASK_STATUSES, 'out_of_scope']),
    })
    .meta({ id: 'AgentMentionStatus' }),
);

export const outOfScopeEventSchema = registerSocketPayload(
  'AgentOutOfScopeEvent',
  z.object({ agentName: z.string() }),
);

export type ListedAgent = z.input<typeof listedAgentSchema>;
export type CreateAgentInput = z.infer<typeof createAgentSchema>;
export type Activity = z.input<typeof activitySchema>;
export type ListActivityQuery = z.infer<typeof listActivitySchema>;
export type AgentTask = z.input<typeof taskSchema>;
export type ListTasksQuery = z.infer<typeof listTasksSchema>;
export type UpdateTaskInput = z.infer<typeof updateTaskSchema>;
export type MentionStatusPage = z.infer<typeof mentionStatusPageSchema>;
