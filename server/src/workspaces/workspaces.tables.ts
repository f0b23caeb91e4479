import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';
import { createUserIdColumn, users } from '../users/users.tables.ts';

export const PLANS = ['free', 'pro', 'team', 'business'] as const;
export const ROLES = ['owner', 'admin', 'member'] as const;
export const GUEST_LINK_POLICIES = ['everyone', 'admins', 'off'] as const;

export const workspaces = pgTable(
  'workspaces',
  {
    id: createIdColumn(),
    name: text().notNull(),
    plan: text({ enum: PLANS }).notNull().default('free'),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    guestLinkPolicy: text({ enum: GUEST_LINK_POLICIES })
      .notNull()
      .default('everyone'),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.ownerId)],
);

export function createWorkspaceIdColumn() {
  return uuid()
    .notNull()
    .references(() => workspaces.id, { onDelete: 'cascade' });
}

export const memberships = pgTable(
  'memberships',
  {
    workspaceId: createWorkspaceIdColumn(),
    userId: createUserIdColumn(),
    role: text({ enum: ROLES }).notNull(),
    joinedAt: createInsertTimeColumn(),
  },
  table => [
    primaryKey({ columns: [table.workspaceId, table.userId] }),
    index().on(table.userId),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: createIdColumn(),
    workspaceId: createWorkspaceIdColumn(),
    code: text().notNull().unique(),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.workspaceId)],
);

export type WorkspaceRow = typeof workspaces.$inferSelect;
export type Membership = typeof memberships.$inferSelect;
export type Invite = typeof invites.$inferSelect;
export type Plan = WorkspaceRow['plan'];
