import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInsertTimeColumn } from '../database/columns.ts';
import { createUserIdColumn } from '../users/users.tables.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    tokenHash: text().notNull().unique(),
    lastUsedAt: createInsertTimeColumn(),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.userId)],
);

/** One row for each address: a new code replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  issueRequestId: uuid().notNull(),
  /** Set when the code is used. Only a retry of that request may use the code again. */
  verifyRequestId: uuid(),
  createdAt: createInsertTimeColumn(),
});
