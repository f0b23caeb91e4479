import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { and, eq, sql } from 'drizzle-orm';
import { rooms } from '../chat/chat.tables.ts';
import type { Database } from '../database/database.ts';
import { items } from '../items/items.tables.ts';
import type { Outcome } from './import-job-store.ts';
import type { SourceEntry } from './import-source.ts';
import type {
  EntryType,
  ImportEntryRow,
  ImportJobRow,
} from './imports.tables.ts';

const YIELD_INTERVAL = 500;

export const ALREADY_IMPORTED: Outcome = {
  status: 'skipped',
  reasonCode: 'already_imported',
  reason: 'It was imported before.',
};
const IN_TRASH: Outcome = {
  ...ALREADY_IMPORTED,
  reason: 'It was imported before and is in the trash.',
};

/** A UUID of version 8 that depends only on `parts`. */
export function deriveId(...parts: string[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Gives each entry its id, and skips those that exist. What another member imported privately does not count. */
export async function planEntries(
  database: Database,
  job: ImportJobRow,
  entries: SourceEntry[],
): Promise<ImportEntryRow[]> {
  const { workspaceId, userId } = job;
  const itemRows = await database
    .select({
      id: items.id,
      deletedAt: items.deletedAt,
      isHidden: sql<boolean>`${items.visibility} = 'restricted' and ${items.createdBy} <> ${userId}`,
    })
    .from(items)
    .where(eq(items.workspaceId, workspaceId));
  const roomRows = await database
    .select({ id: rooms.id })
    .from(rooms)
    .where(and(eq(rooms.workspaceId, workspaceId), eq(rooms.kind, 'team')));
  const itemsById = new Map(itemRows.map(item => [item.id, item]));
  const roomIds = new Set(roomRows.map(room => room.id));

  const plannedRows: ImportEntryRow[] = [];
  for (const { key, isPrivate, outcome, ...entry } of entries) {
    const commonId = deriveId(workspaceId, key);
    const targetId = itemsById.get(commonId)?.isHidden
      ? deriveId(workspaceId, key, userId)
      : commonId;
    const isRestricted = isPrivate || job.visibility === 'restricted';
    const item = itemsById.get(targetId);
    const existingOutcome = item?.deletedAt ? IN_TRASH : ALREADY_IMPORTED;
    const previousOutcome =
      item || roomIds.has(targetId) ? existingOutcome : undefined;
    // Every member can open a team room, so a private chat becomes the chat of a restricted document.
    const isRoom =
      roomIds.has(targetId) ||
      (entry.sourceType === 'chat' && !isRestricted && !item);
    plannedRows.push({
      ...entry,
      jobId: job.id,
      entryIndex: plannedRows.length,
      type: isRoom ? 'chat' : getEntryType(entry.sourceType),
      targetId,
      isRestricted,
      status: 'pending',
      reasonCode: null,
      reason: null,
      ...(outcome ?? previousOutcome),
    });
    // Hashing a large plan at once would delay other users' keystrokes.
    if (plannedRows.length % YIELD_INTERVAL === 0) {
      await setImmediate();
    }
  }
  return plannedRows;
}

function getEntryType(sourceType: SourceEntry['sourceType']): EntryType {
  if (sourceType === 'other') {
    return 'file';
  }
  return sourceType === 'spreadsheet' ? 'sheet' : 'doc';
}
