import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { rooms } from '../chat/chat.tables.ts';
import {
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';
import { items } from '../items/items.tables.ts';
import { createUserIdColumn } from '../users/users.tables.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

export const NOTIFICATION_KINDS = [
  'mention',
  'reply',
  'share',
  'agent_edit',
] as const;
export const TARGET_TYPES = [
  'comment',
  'message',
  'block',
  'item',
  'version',
] as const;

function createTargetColumns() {
  return {
    workspaceId: createWorkspaceIdColumn(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: text().notNull(),
    // The item or room that holds the target decides who sees the row, and deletes it.
    itemId: uuid().references(() => items.id, { onDelete: 'cascade' }),
    roomId: uuid().references(() => rooms.id, { onDelete: 'cascade' }),
  };
}

export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    ...createTargetColumns(),
    threadId: uuid(),
    actorId: uuid().notNull(),
    excerpt: text().notNull(),
    readAt: createTimestampColumn(),
    createdAt: createInsertTimeColumn(),
  },
  table => [
    // A duplicated document keeps its block ids, so `targetId` alone is not unique.
    uniqueIndex('notifications_target_index').on(
      table.targetId,
      table.userId,
      table.kind,
      sql`coalesce(${table.itemId}, ${table.roomId})`,
    ),
    index('notifications_unread_index')
      .on(table.userId, table.workspaceId, table.createdAt, table.id)
      .where(sql`${table.readAt} is null`),
    index('notifications_read_index')
      .on(table.userId, table.workspaceId, table.createdAt, table.id)
      .where(sql`${table.readAt} is not null`),
    index().on(table.userId),
    index().on(table.workspaceId),
    index().on(table.itemId),
    index().on(table.roomId),
  ],
);

/** Everyone whom a comment, message or block has ever mentioned, so that no edit or restore mentions them again. */
export const mentions = pgTable(
  'mentions',
  {
    id: createIdColumn(),
    mentionedId: uuid().notNull(),
    ...createTargetColumns(),
  },
  table => [
    uniqueIndex('mentions_target_index').on(
      table.targetId,
      table.mentionedId,
      sql`coalesce(${table.itemId}, ${table.roomId})`,
    ),
    index().on(table.workspaceId),
    index().on(table.itemId),
    index().on(table.roomId),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;

/** What a notification opens. `targetId` is the id of the comment, message, block, item or version. */
export type NotificationTarget = Pick<
  NotificationRow,
  'workspaceId' | 'targetType' | 'targetId'
> &
  Partial<Pick<NotificationRow, 'itemId' | 'roomId' | 'threadId'>>;
