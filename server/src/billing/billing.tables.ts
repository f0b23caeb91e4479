import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createInsertTimeColumn } from '../database/columns.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

/** Binds a store subscription to one workspace. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    workspaceId: createWorkspaceIdColumn(),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.workspaceId)],
);
