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
