import { alignSequences } from './document/align.ts';

export type DiffEntry<Value> =
  | { change: 'unchanged'; previous: Value; next: Value }
  | { change: 'deleted'; previous: Value }
  | { change: 'inserted'; next: Value };

/** Pairs the values of `previous` and `next` whose keys are equal and in the same order. */
export function diffSequences<Value>(
  previous: Value[],
  next: Value[],
  getKey: (value: Value) => string,
): DiffEntry<Value>[] {
  const previousKeys = previous.map(getKey);
  const nextKeys = next.map(getKey);
  // Aligning only the shared keys takes linear time unless their order changed.
  const previousIndexes = listSharedIndexes(previousKeys, nextKeys);
  const nextIndexes = listSharedIndexes(nextKeys, previousKeys);
  const pairs = alignSequences(
    previousIndexes,
    nextIndexes,
    (previousIndex, nextIndex) =>
      Number(previousKeys[previousIndex] === nextKeys[nextIndex]),
  ).map(([left, right]) => [previousIndexes[left], nextIndexes[right]]);

  const entries: DiffEntry<Value>[] = [];
  let previousIndex = 0;
  let nextIndex = 0;
  for (const [previousEnd, nextEnd] of [
    ...pairs,
    [previous.length, next.length],
  ]) {
    while (previousIndex < previousEnd) {
      entries.push({ change: 'deleted', previous: previous[previousIndex++] });
    }
    while (nextIndex < nextEnd) {
      entries.push({ change: 'inserted', next: next[nextIndex++] });
    }
    if (previousIndex < previous.length) {
      entries.push({
        change: 'unchanged',
        previous: previous[previousIndex++],
        next: next[nextIndex++],
      });
    }
  }
  return entries;
}

function listSharedIndexes(keys: string[], otherKeys: string[]): number[] {
  const otherKeySet = new Set(otherKeys);
  return keys.flatMap((key, index) => (otherKeySet.has(key) ? [index] : []));
}
