import { isDeepStrictEqual } from 'node:util';
import * as Y from 'yjs';
import { getDocumentBody } from '../content/document/body.ts';
import { captureUpdate, createDocFromState } from '../content/yjs-state.ts';
import type { Item } from '../items/items.tables.ts';
import { defineWorkerTask } from '../workers/worker-task.ts';
import { restoreFragment } from './restore-fragment.ts';

interface RestoreInput {
  itemType: Item['type'];
  state: Uint8Array;
  snapshot: Uint8Array;
}

/** Edits `state` until it reads like `snapshot`. Applying an old snapshot as an update would change nothing. */
export function restoreContent({ itemType, state, snapshot }: RestoreInput): {
  update: Uint8Array | null;
  state: Uint8Array;
} {
  const doc = createDocFromState(state);
  const source = createDocFromState(snapshot);
  const update = captureUpdate(doc, () => {
    if (itemType === 'doc') {
      restoreFragment(getDocumentBody(doc), getDocumentBody(source));
      return;
    }
    for (const name of new Set([...doc.share.keys(), ...source.share.keys()])) {
      restoreMap(doc.getMap(name), source.getMap(name));
    }
  });
  return { update, state: Y.encodeStateAsUpdate(doc) };
}

export const restoreContentTask = defineWorkerTask(
  import.meta.url,
  restoreContent,
);

/** Sheets and decks are flat top-level maps of JSON values. */
function restoreMap(map: Y.Map<unknown>, source: Y.Map<unknown>): void {
  for (const key of map.keys()) {
    if (!source.has(key)) {
      map.delete(key);
    }
  }
  for (const [key, value] of source.entries()) {
    if (
      !(value instanceof Y.AbstractType) &&
      !isDeepStrictEqual(map.get(key), value)
    ) {
      map.set(key, value);
    }
  }
}
