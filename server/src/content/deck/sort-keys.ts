import { generateKeyBetween } from 'fractional-indexing';
import { z } from 'zod';
import { createRandomId } from '../sheet/random-id.ts';

interface SortedEntry {
  id: string;
  sortKey: string;
}

export const sortKeySchema = z.string().refine(sortKey => {
  try {
    return Boolean(generateKeyBetween(sortKey, null));
  } catch {
    return false;
  }
});

export function compareSortKeys(left: SortedEntry, right: SortedEntry): number {
  const [leftKey, rightKey] =
    left.sortKey === right.sortKey
      ? [left.id, right.id]
      : [left.sortKey, right.sortKey];
  return leftKey < rightKey ? -1 : 1;
}

/** The key that puts an entry at `index` of the sorted `entries`. */
export function createSortKey(entries: SortedEntry[], index: number): string {
  const lowerKey =
    entries[Math.min(index, entries.length) - 1]?.sortKey ?? null;
  const upperKey =
    entries.find(({ sortKey }) => lowerKey === null || sortKey > lowerKey)
      ?.sortKey ?? null;
  let sortKey = generateKeyBetween(lowerKey, upperKey);
  while (upperKey?.startsWith(sortKey)) {
    sortKey = generateKeyBetween(lowerKey, sortKey);
  }
  // The random suffix keeps concurrent insertions at one index distinct. A key must not end in 0.
  return `${sortKey}${createRandomId()}1`;
}
