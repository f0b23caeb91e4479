import type { DiffEntry } from '../content/diff-sequences.ts';

export function getDiffSides<Value>(
  entry: DiffEntry<Value>,
): [previous: Value | undefined, next: Value | undefined] {
  return [
    entry.change === 'inserted' ? undefined : entry.previous,
    entry.change === 'deleted' ? undefined : entry.next,
  ];
}
