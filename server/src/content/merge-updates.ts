import * as Y from 'yjs';

const CHUNK_SIZE = 32;

/** Merges in chunks, because the time of Y.mergeUpdates is superlinear in the update count. */
export function mergeUpdates(updates: Uint8Array[]): Uint8Array {
  if (updates.length <= CHUNK_SIZE) {
    return Y.mergeUpdates(updates);
  }
  const mergedChunks: Uint8Array[] = [];
  for (let index = 0; index < updates.length; index += CHUNK_SIZE) {
    mergedChunks.push(Y.mergeUpdates(updates.slice(index, index + CHUNK_SIZE)));
  }
  return mergeUpdates(mergedChunks);
}

/** Removes and returns the first entry of `queue`, and more while their updates total at most `maxBytes`. */
export function takeBatch<Entry>(
  queue: Entry[],
  maxBytes: number,
  getUpdate: (entry: Entry) => Uint8Array,
): Entry[] {
  let totalBytes = 0;
  const overflowIndex = queue.findIndex(entry => {
    totalBytes += getUpdate(entry).byteLength;
    return totalBytes > maxBytes;
  });
  return queue.splice(
    0,
    overflowIndex === -1 ? Infinity : Math.max(1, overflowIndex),
  );
}
