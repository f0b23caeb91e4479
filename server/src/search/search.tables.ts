import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { messages } from '../chat/chat.tables.ts';
import { comments } from '../comments/comments.tables.ts';
import { createIdColumn, createTimestampColumn } from '../database/columns.ts';
import { createItemIdColumn } from '../items/items.tables.ts';

/** The text of one block, cell, comment or title. */
export interface SearchSegment {
  text: string;
  /** The block id, cell key or slide id at which the result opens. */
  anchorId?: string;
  /** Shown before the snippet, such as a cell's address. */
  label?: string;
  threadId?: string;
}

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

function createSearchColumns() {
  return {
    workspaceId: uuid().notNull(),
    terms: text().notNull(),
    searchVector: tsvector().generatedAlwaysAs(
      sql`to_tsvector('sheaf', terms)`,
    ),
  };
}

export const itemSearchRows = pgTable(
  'item_search_rows',
  {
    id: createIdColumn(),
    itemId: createItemIdColumn(),
    kind: text({ enum: ['title', 'content', 'comment', 'slide'] }).notNull(),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    /** The item that a slide's text comes from; the row matches only for those who may open it. */
    sourceItemId: uuid(),
    /** Of `segments`, so that an edit rewrites only the rows that changed. */
    hash: text(),
    segments: jsonb().$type<SearchSegment[]>().notNull(),
    ...createSearchColumns(),
  },
  table => [
    index().on(table.itemId, table.kind),
    index().on(table.commentId),
    index().using('gin', table.searchVector),
    index('item_search_titles_index')
      .using('gin', table.workspaceId, table.searchVector)
      .where(sql`kind = 'title'`),
  ],
);

export const messageSearchRows = pgTable(
  'message_search_rows',
  {
    messageId: uuid()
      .primaryKey()
      .references(() => messages.id, { onDelete: 'cascade' }),
    roomId: uuid().notNull(),
    createdAt: createTimestampColumn().notNull(),
    ...createSearchColumns(),
  },
  table => [
    index().on(table.workspaceId, table.createdAt),
    index().using('gin', table.searchVector),
  ],
);
