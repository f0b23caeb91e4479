import * as Y from 'yjs';
import type { QueuedUpdate } from './ItemLog';

/** The lowest queued clock of each Yjs client. All of that client's later content is queued too. */
function getFirstQueuedClocks(queue: QueuedUpdate[]): Map<number, number> {
  const clocks = new Map<number, number>();
  for (const { update } of queue) {
    Y.parseUpdateMeta(update).from.forEach((clock, client) =>
      clocks.set(client, Math.min(clock, clocks.get(client) ?? Infinity)),
    );
  }
  return clocks;
}

/** True when applying `remoteUpdate` to `doc` would delete a block that holds queued content. */
export function willDropQueuedContent(
  doc: Y.Doc,
  queue: QueuedUpdate[],
  remoteUpdate: Uint8Array,
): boolean {
  if (queue.length === 0) {
    return false;
  }
  const { ds: deleteSet } = Y.decodeUpdate(remoteUpdate);
  if (deleteSet.clients.size === 0) {
    return false;
  }
  function hasDeletedAncestor({ parent }: Y.Item): boolean {
    const parentItem = parent instanceof Y.AbstractType ? parent._item : null;
    return (
      parentItem !== null &&
      (Y.isDeleted(deleteSet, parentItem.id) || hasDeletedAncestor(parentItem))
    );
  }
  return [...getFirstQueuedClocks(queue)].some(([client, firstClock]) =>
    doc.store.clients
      .get(client)
      ?.some(
        struct =>
          struct.id.clock + struct.length > firstClock &&
          struct instanceof Y.Item &&
          isVisibleContent(struct) &&
          hasDeletedAncestor(struct),
      ),
  );
}

/** Excludes deleted content, marks and attributes. */
function isVisibleContent(item: Y.Item): boolean {
  return !item.deleted && item.countable && item.parentSub === null;
}

/** The clock of each Yjs client up to which the server has acknowledged or sent the content of `doc`. */
export function getConfirmedClocks(
  doc: Y.Doc,
  queue: QueuedUpdate[],
): Map<number, number> {
  return new Map([
    ...Y.decodeStateVector(Y.encodeStateVector(doc)),
    ...getFirstQueuedClocks(queue),
  ]);
}

/** True when the server has lost confirmed content, as after a restore from a backup. */
export function isServerBehind(
  confirmedClocks: Map<number, number>,
  serverStateVector: Uint8Array,
): boolean {
  const serverClocks = Y.decodeStateVector(serverStateVector);
  return [...confirmedClocks].some(
    ([client, clock]) => clock > (serverClocks.get(client) ?? 0),
  );
}
