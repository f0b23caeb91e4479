import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bytea,
  createIdColumn,
  createInsertTimeColumn,
} from '../database/columns.ts';
import { createItemIdColumn } from '../items/items.tables.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

const FILE_PURPOSES = ['image', 'import'] as const;

export const files = pgTable(
  'files',
  {
    id: createIdColumn(),
    workspaceId: createWorkspaceIdColumn(),
    purpose: text({ enum: FILE_PURPOSES }).notNull(),
    contentType: text().notNull(),
    byteCount: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.workspaceId)],
);

function createFileIdColumn() {
  return uuid()
    .notNull()
    .references(() => files.id, { onDelete: 'cascade' });
}

export const fileChunks = pgTable(
  'file_chunks',
  {
    fileId: createFileIdColumn(),
    chunkIndex: integer().notNull(),
    bytes: bytea().notNull(),
  },
  table => [primaryKey({ columns: [table.fileId, table.chunkIndex] })],
);

/** An image is readable through each item that holds it; a duplicate shares its source's files. */
export const itemImages = pgTable(
  'item_images',
  { itemId: createItemIdColumn(), fileId: createFileIdColumn() },
  table => [
    primaryKey({ columns: [table.itemId, table.fileId] }),
    index().on(table.fileId),
  ],
);

export type StoredFile = typeof files.$inferSelect;
