import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';
import { createItemIdColumn } from '../items/items.tables.ts';

export const commentThreads = pgTable(
  'comment_threads',
  {
    id: createIdColumn(),
    itemId: createItemIdColumn(),
    /** A block id, a cell's key or a slide id. Null for a thread on the whole item. */
    anchorBlockId: text(),
    quote: text().notNull().default(''),
    range: text(),
    resolved: boolean().notNull().default(false),
    createdBy: uuid().notNull(),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.itemId, table.createdAt, table.id)],
);

export const comments = pgTable(
  'comments',
  {
    id: createIdColumn(),
    threadId: uuid()
      .notNull()
      .references(() => commentThreads.id, { onDelete: 'cascade' }),
    authorId: uuid().notNull(),
    /** The author in the source product; `authorId` is then the member who ran the import. */
    importedAuthorName: text(),
    body: text().notNull(),
    createdAt: createInsertTimeColumn(),
    editedAt: createTimestampColumn(),
  },
  table => [index().on(table.threadId, table.createdAt)],
);

export type ThreadRow = typeof commentThreads.$inferSelect;
export type CommentRow = typeof comments.$inferSelect;
