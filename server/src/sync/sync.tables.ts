import { bigint, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytea, createInsertTimeColumn } from '../database/columns.ts';
import { createItemIdColumn } from '../items/items.tables.ts';

/** An item's compacted Yjs state. Its content is this row plus its rows in `itemUpdates`. */
export const itemStates = pgTable('item_states', {
  itemId: createItemIdColumn().primaryKey(),
  state: bytea().notNull(),
  stateVector: bytea().notNull(),
});

function createUpdateColumns() {
  return {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    itemId: createItemIdColumn(),
    actorId: uuid().notNull(),
    update: bytea().notNull(),
    createdAt: createInsertTimeColumn(),
  };
}

export const itemUpdates = pgTable(
  'item_updates',
  createUpdateColumns(),
  table => [index().on(table.itemId)],
);

/** Updates that passed validation and still made Yjs throw. They are kept for the operator. */
export const quarantinedUpdates = pgTable(
  'quarantined_updates',
  createUpdateColumns(),
  table => [index().on(table.itemId)],
);
