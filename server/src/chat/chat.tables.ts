import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';
import { items } from '../items/items.tables.ts';
import { createUserIdColumn } from '../users/users.tables.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

export const ROOM_KINDS = ['team', 'dm', 'item'] as const;

export const rooms = pgTable(
  'rooms',
  {
    // An item's room has the id of its item, so that a device can address it while offline.
    id: createIdColumn(),
    workspaceId: createWorkspaceIdColumn(),
    kind: text({ enum: ROOM_KINDS }).notNull(),
    name: text(),
    itemId: uuid()
      .unique()
      .references(() => items.id, { onDelete: 'cascade' }),
    // `team:` and the lower-case name, or `dm:` and the sorted member ids.
    uniqueKey: text(),
    lastSequence: integer().notNull().default(0),
    lastMessageAt: createTimestampColumn(),
    createdAt: createInsertTimeColumn(),
  },
  table => [
    uniqueIndex().on(table.workspaceId, table.uniqueKey),
    index().on(table.workspaceId, table.kind, table.lastMessageAt),
  ],
);

function createRoomIdColumn() {
  return uuid()
    .notNull()
    .references(() => rooms.id, { onDelete: 'cascade' });
}

/** The members of team rooms and DMs. An item's room has no rows here. */
export const roomMembers = pgTable(
  'room_members',
  { roomId: createRoomIdColumn(), userId: createUserIdColumn() },
  table => [
    primaryKey({ columns: [table.roomId, table.userId] }),
    index().on(table.userId),
  ],
);

export const roomUserStates = pgTable(
  'room_user_states',
  {
    roomId: createRoomIdColumn(),
    userId: createUserIdColumn(),
    lastReadSequence: integer().notNull().default(0),
    isMuted: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.roomId, table.userId] }),
    index().on(table.userId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: createIdColumn(),
    roomId: createRoomIdColumn(),
    // Counts from 1 in each room without gaps; a deleted message keeps its row, with an empty body.
    sequence: integer().notNull(),
    clientId: uuid().notNull(),
    authorId: uuid().notNull(),
    importedAuthorName: text(),
    body: text().notNull(),
    itemRef: uuid(),
    createdAt: createInsertTimeColumn(),
    editedAt: createTimestampColumn(),
    deletedAt: createTimestampColumn(),
  },
  table => [
    uniqueIndex().on(table.roomId, table.sequence),
    uniqueIndex().on(table.clientId, table.authorId, table.roomId),
  ],
);

export type RoomRow = typeof rooms.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;
