import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  bytea,
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';
import { createUserIdColumn, users } from '../users/users.tables.ts';

export const passkeys = pgTable(
  'passkeys',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    credentialId: text().notNull().unique(),
    publicKey: bytea().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    name: text().notNull(),
    createdAt: createInsertTimeColumn(),
    lastUsedAt: createTimestampColumn(),
  },
  table => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable(
  'passkey_challenges',
  {
    challenge: text().primaryKey(),
    /** The registering user; null for a sign-in. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.userId)],
);

export type Passkey = typeof passkeys.$inferSelect;
