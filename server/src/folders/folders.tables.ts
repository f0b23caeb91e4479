import {
  type AnyPgColumn,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createInsertTimeColumn } from '../database/columns.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

export const folders = pgTable(
  'folders',
  {
    id: createIdColumn(),
    workspaceId: createWorkspaceIdColumn(),
    parentId: uuid().references((): AnyPgColumn => folders.id, {
      onDelete: 'set null',
    }),
    name: text().notNull(),
    position: integer().notNull().default(0),
    updatedAt: createInsertTimeColumn(),
  },
  table => [index().on(table.workspaceId), index().on(table.parentId)],
);

export type Folder = typeof folders.$inferSelect;
