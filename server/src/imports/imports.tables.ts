import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createInsertTimeColumn,
  createTimestampColumn,
} from '../database/columns.ts';
import { files } from '../files/files.tables.ts';
import { VISIBILITIES } from '../items/items.tables.ts';
import { createUserIdColumn } from '../users/users.tables.ts';
import { createWorkspaceIdColumn } from '../workspaces/workspaces.tables.ts';

export const IMPORT_SOURCES = ['upload', 'quip'] as const;
export const JOB_STATUSES = [
  'queued',
  'running',
  'done',
  'failed',
  'cancelled',
] as const;
export const ENTRY_TYPES = ['doc', 'sheet', 'chat', 'file'] as const;
export const SOURCE_TYPES = [
  'document',
  'spreadsheet',
  'slides',
  'chat',
  'other',
] as const;
export const OUTCOMES = ['imported', 'skipped', 'failed'] as const;
export const REASON_CODES = [
  'item_limit_reached',
  'already_imported',
  'unsupported',
  'unreadable',
  'interrupted',
] as const;

export const importJobs = pgTable(
  'import_jobs',
  {
    id: createIdColumn(),
    workspaceId: createWorkspaceIdColumn(),
    userId: createUserIdColumn(),
    source: text({ enum: IMPORT_SOURCES }).notNull(),
    sourceName: text().notNull(),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    status: text({ enum: JOB_STATUSES }).notNull().default('queued'),
    // The upload and the token are erased when the job ends.
    fileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    quipToken: text(),
    quipFolderIds: text().array(),
    total: integer(),
    imported: integer().notNull().default(0),
    skipped: integer().notNull().default(0),
    failed: integer().notNull().default(0),
    current: jsonb().$type<{ title: string; type: EntryType }>(),
    waitingUntil: createTimestampColumn(),
    failureReason: text(),
    leaseId: uuid(),
    leaseExpiresAt: createInsertTimeColumn(),
    createdAt: createInsertTimeColumn(),
    finishedAt: createTimestampColumn(),
  },
  table => [
    index().on(table.workspaceId, table.createdAt),
    index().on(table.status),
    index().on(table.userId),
    index().on(table.fileId),
  ],
);

/** The plan of a job, which becomes its report as each entry gets a status. */
export const importEntries = pgTable(
  'import_entries',
  {
    jobId: uuid()
      .notNull()
      .references(() => importJobs.id, { onDelete: 'cascade' }),
    entryIndex: integer().notNull(),
    path: text().notNull(),
    title: text().notNull(),
    type: text({ enum: ENTRY_TYPES }).notNull(),
    /** The id of the item or room. It is derived from the source, so a rerun finds what exists. */
    targetId: uuid().notNull(),
    /** File paths or Quip ids by which links name this entry. The first one locates the content. */
    addresses: text().array().notNull(),
    sourceType: text({ enum: SOURCE_TYPES }).notNull(),
    folderPath: text().array().notNull(),
    isRestricted: boolean().notNull(),
    isStarred: boolean().notNull(),
    status: text({ enum: ['pending', ...OUTCOMES] }).notNull(),
    reasonCode: text({ enum: REASON_CODES }),
    reason: text(),
  },
  table => [primaryKey({ columns: [table.jobId, table.entryIndex] })],
);

export type EntryType = (typeof ENTRY_TYPES)[number];
export type ImportJobRow = typeof importJobs.$inferSelect;
export type ImportEntryRow = typeof importEntries.$inferSelect;
