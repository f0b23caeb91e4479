import { v4 as generateUuid } from 'uuid';
import type { UserStorage } from './UserStorage';

/**
 * `state`: the whole content. `update`: a later change that the server has. `queue`: a change that
 * it has not acknowledged. `recovery`: the content from before a merge that dropped queued text.
 */
export type RecordKind = 'state' | 'update' | 'queue' | 'recovery';

export interface StoredItem {
  itemId: string;
  isUnsynced: boolean;
  keys: string[];
}

const ROOT_PREFIX = 'item/';

export function getItemPrefix(itemId: string): string {
  return `${ROOT_PREFIX}${itemId}/`;
}

/** The keys of one generator sort in creation order, and differ from those of any other. */
export function createKeyGenerator(
  itemId: string,
): (kind: RecordKind) => string {
  const writerId = `${Date.now().toString(36)}-${generateUuid().slice(0, 8)}`;
  let sequence = 0;
  return kind =>
    `${getItemPrefix(itemId)}${writerId}-${(sequence++).toString(36).padStart(6, '0')}/${kind}`;
}

export function hasRecordKind(key: string, kind: RecordKind): boolean {
  return key.endsWith(`/${kind}`);
}

export async function listStoredItems(
  storage: UserStorage,
): Promise<StoredItem[]> {
  const items = new Map<string, StoredItem>();
  for (const key of await storage.listKeys(ROOT_PREFIX)) {
    const itemId = key.split('/')[1];
    const item = items.get(itemId) ?? { itemId, isUnsynced: false, keys: [] };
    item.keys.push(key);
    item.isUnsynced ||=
      hasRecordKind(key, 'queue') || hasRecordKind(key, 'recovery');
    items.set(itemId, item);
  }
  return [...items.values()];
}
