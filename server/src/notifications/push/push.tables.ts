import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../../auth/auth.tables.ts';

/** A token belongs to the last session that registered it, and is deleted with that session. */
export const deviceTokens = pgTable('device_tokens', {
  token: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
