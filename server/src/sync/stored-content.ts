import { sql } from 'drizzle-orm';
import * as Y from 'yjs';
import type { Executor } from '../database/database.ts';
import { itemStates, itemUpdates } from './sync.tables.ts';

const EMPTY_STATE = Y.encodeStateAsUpdate(new Y.Doc());
const EMPTY_STATE_VECTOR = Y.encodeStateVector(new Y.Doc());

export interface StoredUpdate {
  id: number;
  actorId: string;
  update: Uint8Array;
}

export interface StoredContent {
  state: Uint8Array;
  stateVector: Uint8Array;
  updates: StoredUpdate[];
}

type StateRow = {
  id: null;
  actor_id: null;
  bytes: Uint8Array;
  state_vector: Uint8Array;
};
type UpdateRow = {
  id: string;
  actor_id: string;
  bytes: Uint8Array;
  state_vector: null;
};

export async function readStoredContent(
  executor: Executor,
  itemId: string,
): Promise<StoredContent> {
  // One statement sees one snapshot; with two, a compaction between them would hide updates.
  const { rows } = await executor.execute<StateRow | UpdateRow>(sql`
    select null as id, null as actor_id, state as bytes, state_vector from ${itemStates} where item_id = ${itemId}
    union all
    select id, actor_id, "update", null from ${itemUpdates} where item_id = ${itemId}
    order by id`);
  const stateRow = rows.find(row => row.id === null);
  return {
    state: stateRow?.bytes ?? EMPTY_STATE,
    stateVector: stateRow?.state_vector ?? EMPTY_STATE_VECTOR,
    // Copied, because a small Buffer shares a pooled allocation that a worker would clone whole.
    updates: rows
      .filter(row => row.id !== null)
      .map(row => ({
        id: Number(row.id),
        actorId: row.actor_id,
        update: new Uint8Array(row.bytes),
      })),
  };
}

export function getContentLockKey(itemId: string): string {
  return `item-content:${itemId}`;
}
