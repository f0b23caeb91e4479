import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createInsertTimeColumn } from '../database/columns.ts';
import { createItemIdColumn } from '../items/items.tables.ts';
import { createUserIdColumn } from '../users/users.tables.ts';

export const guestLinks = pgTable(
  'guest_links',
  {
    itemId: createItemIdColumn().primaryKey(),
    /** Not hashed, because members copy the link again later. */
    token: text().notNull().unique(),
    createdBy: createUserIdColumn(),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.createdBy)],
);
