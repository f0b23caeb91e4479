import { isNotNull } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';
import { folders } from '../folders/folders.tables.ts';
import { createUserIdColumn } from '../users/users.tables.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

export const ITEM_TYPES = ['doc', 'sheet', 'deck'] as const;
export const VISIBILITIES = ['workspace', 'restricted'] as const;

export const items = pgTable(
  'items',
  {
    id: createIdColumn(),
    workspaceId: createWorkspaceIdColumn(),
    folderId: uuid().references(() => folders.id, { onDelete: 'set null' }),
    type: text({ enum: ITEM_TYPES }).notNull(),
    title: text().notNull(),
    visibility: text({ enum: VISIBILITIES }).notNull().default('workspace'),
    // An actor id has no foreign key: it names a user or an agent, and outlives both.
    createdBy: uuid().notNull(),
    updatedBy: uuid().notNull(),
    createdAt: createInsertTimeColumn(),
    updatedAt: createInsertTimeColumn(),
    deletedAt: createTimestampColumn(),
  },
  table => [
    index().on(table.workspaceId, table.updatedAt, table.id),
    index().on(table.folderId, table.updatedAt, table.id),
    index('items_trash_index')
      .on(table.workspaceId, table.deletedAt, table.id)
      .where(isNotNull(table.deletedAt)),
  ],
);

export function createItemIdColumn() {
  return uuid()
    .notNull()
    .references(() => items.id, { onDelete: 'cascade' });
}

export const itemShares = pgTable(
  'item_shares',
  { itemId: createItemIdColumn(), userId: createUserIdColumn() },
  table => [
    primaryKey({ columns: [table.itemId, table.userId] }),
    index().on(table.userId),
  ],
);

export const itemViews = pgTable(
  'item_views',
  {
    userId: createUserIdColumn(),
    itemId: createItemIdColumn(),
    viewedAt: createInsertTimeColumn(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.itemId] }),
    index().on(table.userId, table.viewedAt),
    index().on(table.itemId),
  ],
);

export const favorites = pgTable(
  'favorites',
  {
    userId: createUserIdColumn(),
    itemId: createItemIdColumn(),
    position: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.itemId] }),
    index().on(table.itemId),
  ],
);

/** Restricted items that no member can open. */
export const orphanedItems = pgTable('orphaned_items', {
  itemId: createItemIdColumn().primaryKey(),
  orphanedAt: createInsertTimeColumn(),
});

export type Item = typeof items.$inferSelect;
