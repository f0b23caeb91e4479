import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  bytea,
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';

export const users = pgTable('users', {
  id: createIdColumn(),
  email: text().notNull().unique(),
  /** Empty until the user completes the name step of the first sign-in. */
  displayName: text().notNull().default(''),
  avatarUrl: text(),
  passkeyEnabled: boolean().notNull().default(false),
  disabledAt: createTimestampColumn(),
  createdAt: createInsertTimeColumn(),
});

export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const avatars = pgTable('avatars', {
  id: createIdColumn(),
  userId: createUserIdColumn().unique(),
  contentType: text().notNull(),
  bytes: bytea().notNull(),
});

export type User = typeof users.$inferSelect;
