import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInsertTimeColumn } from '../database/columns.ts';
import { items } from '../items/items.tables.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

export const REACTION_TARGET_TYPES = ['message', 'comment'] as const;

export const reactions = pgTable(
  'reactions',
  {
    targetType: text({ enum: REACTION_TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    userId: uuid().notNull(),
    emoji: text().notNull(),
    // `targetId` cannot have a foreign key, so these two remove the row with its target.
    workspaceId: createWorkspaceIdColumn(),
    itemId: uuid().references(() => items.id, { onDelete: 'cascade' }),
    createdAt: createInsertTimeColumn(),
  },
  table => [
    primaryKey({
      columns: [table.targetType, table.targetId, table.userId, table.emoji],
    }),
    index().on(table.workspaceId),
    index().on(table.itemId),
  ],
);

export type ReactionTargetType = (typeof REACTION_TARGET_TYPES)[number];
