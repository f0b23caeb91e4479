import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { messages } from '../chat/chat.tables.ts';
import { comments } from '../comments/comments.tables.ts';
import {
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';
import type { ErrorCode } from '../http/api-error.ts';
import { items } from '../items/items.tables.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

export const AGENT_SCOPES = ['workspace', 'folders'] as const;
export const ACCESS_LEVELS = ['read', 'write'] as const;
export const TASK_STATUSES = ['open', 'done', 'failed'] as const;
export const OUTCOMES = ['allowed', 'refused'] as const;

export const agents = pgTable(
  'agents',
  {
    id: createIdColumn(),
    workspaceId: createWorkspaceIdColumn(),
    name: text().notNull(),
    scope: text({ enum: AGENT_SCOPES }).notNull(),
    folderIds: uuid().array().notNull().default([]),
    access: text({ enum: ACCESS_LEVELS }).notNull(),
    tokenHash: text().notNull().unique(),
    lastUsedAt: createTimestampColumn(),
    revokedAt: createTimestampColumn(),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.workspaceId)],
);

function createAgentIdColumn() {
  return uuid()
    .notNull()
    .references(() => agents.id, { onDelete: 'cascade' });
}

export const agentActivity = pgTable(
  'agent_activity',
  {
    id: createIdColumn(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    agentId: createAgentIdColumn(),
    /** A route pattern with its method, or the name of an MCP tool. */
    action: text().notNull(),
    isWrite: boolean().notNull(),
    /** No foreign key, because a request can name an item that does not exist. */
    itemId: uuid(),
    outcome: text({ enum: OUTCOMES }).notNull(),
    errorCode: text().$type<ErrorCode>(),
    errorMessage: text(),
    createdAt: createInsertTimeColumn(),
  },
  table => [
    index().on(table.agentId, table.sequenceNumber),
    index().on(table.agentId, table.errorCode, table.createdAt),
  ],
);

/** One mention of an agent. Exactly one of `commentId`, `messageId` and `blockId` is set. */
export const agentTasks = pgTable(
  'agent_tasks',
  {
    id: createIdColumn(),
    agentId: createAgentIdColumn(),
    authorId: uuid().notNull(),
    /** An `out_of_scope` row is a notice for the author, which the agent never sees. */
    status: text({ enum: [...TASK_STATUSES, 'out_of_scope'] }).notNull(),
    itemId: uuid().references(() => items.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
    blockId: text(),
    /** What the author wrote in the block. A comment or message needs no copy, because only its author can edit it. */
    blockText: text().notNull().default(''),
    /** The Yjs client ids of the author's edits, which tell their words from those of others. */
    authorClientIds: jsonb().$type<number[]>().notNull().default([]),
    /** Set once someone else has changed the block; `blockText` then follows no further edit. */
    isTextFinal: boolean().notNull().default(false),
    createdAt: createInsertTimeColumn(),
    closedAt: createTimestampColumn(),
  },
  table => [
    index().on(table.agentId, table.status, table.createdAt),
    index().on(table.authorId, table.createdAt),
    index().on(table.itemId),
    index().on(table.commentId),
    index().on(table.messageId),
  ],
);

export type Agent = typeof agents.$inferSelect;
export type TaskRow = typeof agentTasks.$inferSelect;
