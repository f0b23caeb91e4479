import {
  bigint,
  boolean,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bytea,
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';
import { createItemIdColumn } from '../items/items.tables.ts';

export const VERSION_KINDS = [
  'edit',
  'before_agent_edit',
  'restore',
  'recovery',
] as const;

export const versions = pgTable(
  'versions',
  {
    id: createIdColumn(),
    /** Orders the versions of one transaction, which share `createdAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    itemId: createItemIdColumn(),
    kind: text({ enum: VERSION_KINDS }).notNull(),
    snapshot: bytea().notNull(),
    snapshotHash: text().notNull(),
    authorId: uuid().notNull(),
    authorIsAgent: boolean().notNull(),
    /** For `before_agent_edit`: the update that the agent applied to `snapshot`. */
    agentUpdate: bytea(),
    /** For `before_agent_edit`: the id of the first version of this agent's consecutive edits. */
    runId: uuid(),
    /** For the first version of a run: when a member undid the run. */
    undoneAt: createTimestampColumn(),
    /** For `restore`: `createdAt` of the version that was restored. */
    restoredVersionCreatedAt: createTimestampColumn(),
    createdAt: createInsertTimeColumn(),
  },
  table => [index().on(table.itemId, table.sequenceNumber)],
);

/** The items with edits that no version holds yet. */
export const unversionedEdits = pgTable('unversioned_edits', {
  itemId: createItemIdColumn().primaryKey(),
  lastAuthorId: uuid().notNull(),
  startedAt: createInsertTimeColumn(),
});

export type VersionRow = typeof versions.$inferSelect;
