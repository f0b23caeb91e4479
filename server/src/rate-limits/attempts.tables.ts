import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createInsertTimeColumn } from '../database/columns.ts';

export const attempts = pgTable(
  'attempts',
  {
    id: createIdColumn(),
    key: text().notNull(),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.key, table.createdAt)],
);
