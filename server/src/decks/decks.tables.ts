import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { LinkSource } from '../content/deck/link-source.ts';
import type { SourceContent } from '../content/deck/source-content.ts';
import { createTimestampColumn } from '../database/columns.ts';
import { createItemIdColumn, VISIBILITIES } from '../items/items.tables.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

/** The last content of each source that a deck or one of its versions links to. */
export const slideSnapshots = pgTable(
  'slide_snapshots',
  {
    deckId: createItemIdColumn(),
    sourceKey: text().notNull(),
    /** No foreign key: a snapshot outlives its source item. */
    sourceItemId: uuid().notNull(),
    source: jsonb().$type<LinkSource>().notNull(),
    /** The first slide that shows the source; null when only versions do. */
    slideId: text(),
    /** Null when the source was never seen. */
    content: jsonb().$type<SourceContent>(),
    savedAt: createTimestampColumn(),
    isRemoved: boolean().notNull().default(true),
    /** The source item's `updatedAt` at the last refresh. */
    sourceUpdatedAt: createTimestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.deckId, table.sourceKey] }),
    index().on(table.sourceItemId),
  ],
);

/** Who could open a purged source item, and so may still see its snapshots. */
export const sourceTombstones = pgTable(
  'source_tombstones',
  {
    itemId: uuid().primaryKey(),
    workspaceId: createWorkspaceIdColumn(),
    folderId: uuid(),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    /** The creator, and the members that the item was shared with. */
    userIds: uuid().array().notNull(),
    /** The images that the item held. */
    fileIds: uuid().array().notNull().default([]),
  },
  table => [index().on(table.workspaceId)],
);

export type SlideSnapshot = typeof slideSnapshots.$inferSelect;
