import { createHash } from 'node:crypto';
import { and, desc, eq, getTableColumns, lt, ne } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { type VersionRow, versions } from './versions.tables.ts';

const {
  snapshot: _snapshot,
  agentUpdate: _agentUpdate,
  ...summaryColumns
} = getTableColumns(versions);

/** Every column but the binary ones. */
export const versionSummaryColumns = summaryColumns;

export type VersionSummary = Omit<VersionRow, 'snapshot' | 'agentUpdate'>;

export function hashSnapshot(snapshot: Uint8Array): string {
  return createHash('sha256').update(snapshot).digest('base64');
}

/** Returns undefined when `id` exists. */
export async function insertVersion(
  executor: Executor,
  values: Omit<typeof versions.$inferInsert, 'snapshotHash'>,
): Promise<VersionSummary | undefined> {
  const [version] = await executor
    .insert(versions)
    .values({ ...values, snapshotHash: hashSnapshot(values.snapshot) })
    .onConflictDoNothing()
    .returning(versionSummaryColumns);
  return version;
}

/** Skips recovery versions, which hold one device's content and never were the item's. */
export async function findLatestVersion(
  executor: Executor,
  itemId: string,
  beforeSequenceNumber?: number,
): Promise<VersionSummary | undefined> {
  const [version] = await executor
    .select(versionSummaryColumns)
    .from(versions)
    .where(
      and(
        eq(versions.itemId, itemId),
        ne(versions.kind, 'recovery'),
        beforeSequenceNumber === undefined
          ? undefined
          : lt(versions.sequenceNumber, beforeSequenceNumber),
      ),
    )
    .orderBy(desc(versions.sequenceNumber))
    .limit(1);
  return version;
}
