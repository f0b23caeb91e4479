/** Bounds the time and memory of the quadratic search. */
const MAX_COMPARISON_COUNT = 1_000_000;

export type IndexPair = [oldIndex: number, newIndex: number];

/**
 * Pairs values of two sequences, in order, so that the sum of their similarities is greatest.
 * `getSimilarity` is 1 for equal values and 0 for values that must not be paired.
 */
export function alignSequences<Value>(
  oldValues: Value[],
  newValues: Value[],
  getSimilarity: (oldValue: Value, newValue: Value) => number,
): IndexPair[] {
  const getSimilarityAt = (oldIndex: number, newIndex: number) =>
    getSimilarity(oldValues[oldIndex], newValues[newIndex]);
  const prefix: IndexPair[] = [];
  const suffix: IndexPair[] = [];
  let [start, oldEnd, newEnd] = [0, oldValues.length, newValues.length];
  for (
    ;
    start < oldEnd && start < newEnd && getSimilarityAt(start, start) === 1;
    start++
  ) {
    prefix.push([start, start]);
  }
  while (
    start < oldEnd &&
    start < newEnd &&
    getSimilarityAt(oldEnd - 1, newEnd - 1) === 1
  ) {
    suffix.push([--oldEnd, --newEnd]);
  }
  const align =
    (oldEnd - start) * (newEnd - start) > MAX_COMPARISON_COUNT
      ? alignByIndex
      : alignByScore;
  const middle = align(oldEnd - start, newEnd - start, (oldIndex, newIndex) =>
    getSimilarityAt(start + oldIndex, start + newIndex),
  );
  return [
    ...prefix,
    ...middle.map(([oldIndex, newIndex]): IndexPair => [
      start + oldIndex,
      start + newIndex,
    ]),
    ...suffix.reverse(),
  ];
}

type Comparator = (oldIndex: number, newIndex: number) => number;

function alignByIndex(
  oldCount: number,
  newCount: number,
  getSimilarityAt: Comparator,
): IndexPair[] {
  return Array.from(
    { length: Math.min(oldCount, newCount) },
    (_, index): IndexPair => [index, index],
  ).filter(pair => getSimilarityAt(...pair) > 0);
}

function alignByScore(
  oldCount: number,
  newCount: number,
  getSimilarityAt: Comparator,
): IndexPair[] {
  // scores[row][column] is the best sum for the values from those indexes onwards.
  const scores = Array.from(
    { length: oldCount + 1 },
    () => new Float64Array(newCount + 1),
  );
  for (let row = oldCount - 1; row >= 0; row--) {
    for (let column = newCount - 1; column >= 0; column--) {
      scores[row][column] = Math.max(
        scores[row + 1][column + 1] + getSimilarityAt(row, column),
        scores[row + 1][column],
        scores[row][column + 1],
      );
    }
  }
  const pairs: IndexPair[] = [];
  for (let row = 0, column = 0; row < oldCount && column < newCount;) {
    const similarity = getSimilarityAt(row, column);
    if (
      similarity > 0 &&
      scores[row][column] === scores[row + 1][column + 1] + similarity
    ) {
      pairs.push([row++, column++]);
    } else if (scores[row][column] === scores[row + 1][column]) {
      row++;
    } else {
      column++;
    }
  }
  return pairs;
}

/** Words, runs of whitespace and single other code points; joined, they equal `text`. */
export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+|\s+|./gsu) ?? [];
}
