import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

export const agents = pgTable(
  'agents',
  {
    id: createIdColumn(),
    workspaceId: createWorkspaceIdColumn(),
    name: text().notNull(),
    scope: text({ enum: ['workspace', 'folders'] }).notNull(),
    folderIds: uuid().array().notNull().default([]),
    access: text({ enum: ['read', 'write'] }).notNull(),
    tokenHash: text().notNull().unique(),
    lastUsedAt: createTimestampColumn(),
    revokedAt: createTimestampColumn(),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.workspaceId)],
);

export type Agent = typeof agents.$inferSelect;
