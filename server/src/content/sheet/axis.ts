import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits.ts';
import { createRandomId } from './random-id.ts';

export type AxisName = 'row' | 'column';

export const LINE_COUNTS: Record<AxisName, number> = {
  row: MAX_ROW_COUNT,
  column: MAX_COLUMN_COUNT,
};

/*
 * A line is a row or a column, and its id is also its sort key. An untouched line's id is its
 * original index, such as "199". An inserted line's id is the original line that it precedes plus
 * a fractional key, such as "199.a0Xk3p9Qz". An id thus keeps its position after a deletion.
 */
interface SortKey {
  originalIndex: number;
  /** Null for an untouched line. */
  fraction: string | null;
}

const LINE_ID = /^(0|[1-9]\d{0,8})(?:\.([0-9A-Za-z]+))?$/;

/** Converts between the ids and the indexes of one tab's rows or columns. */
export class Axis {
  private readonly insertedKeys: SortKey[] = [];
  private readonly lineCount: number;
  /** Every inserted line, and the other ids that have been looked up. */
  private readonly indexesById = new Map<string, number | null>();
  private readonly insertedIndexes: number[];
  private readonly deletedOriginalIndexes: number[] = [];

  /** `storedLines` holds true for an inserted line and false for a deleted one. */
  constructor(name: AxisName, storedLines: [id: string, isPresent: boolean][]) {
    this.lineCount = LINE_COUNTS[name];
    for (const [id, isPresent] of storedLines) {
      const key = parseLineId(id);
      if (key?.fraction === null && !isPresent) {
        this.deletedOriginalIndexes.push(key.originalIndex);
      } else if (key?.fraction && isPresent && isValidFraction(key.fraction)) {
        this.insertedKeys.push(key);
      }
    }
    this.deletedOriginalIndexes.sort((left, right) => left - right);
    this.insertedKeys.sort(compareSortKeys);
    this.insertedIndexes = this.insertedKeys.map(key =>
      this.countLinesBefore(key),
    );
    this.insertedKeys.forEach((key, rank) =>
      this.indexesById.set(formatLineId(key), this.insertedIndexes[rank]),
    );
  }

  getId(index: number): string {
    return formatLineId(this.getSortKey(index));
  }

  /** Null for a malformed id, and for a line that was deleted or pushed off the grid. */
  findIndex(id: string): number | null {
    let index = this.indexesById.get(id);
    if (index === undefined) {
      index = this.findUntouchedIndex(id);
      this.indexesById.set(id, index);
    }
    return index !== null && index < this.lineCount ? index : null;
  }

  /** The indexes of the outermost lines that remain between two ids, in the order of the ids. */
  findSpan(firstId: string, secondId: string): [number, number] | null {
    const firstIndex = this.findIndex(firstId);
    const secondIndex = this.findIndex(secondId);
    if (firstIndex !== null && secondIndex !== null) {
      return [firstIndex, secondIndex];
    }
    const firstKey = parseLineId(firstId);
    const secondKey = parseLineId(secondId);
    if (!firstKey || !secondKey) {
      return null;
    }
    const isReversed = compareSortKeys(firstKey, secondKey) > 0;
    const startIndex = this.countLinesBefore(isReversed ? secondKey : firstKey);
    const endIndex =
      (isReversed ? firstIndex : secondIndex) ??
      Math.min(
        this.lineCount,
        this.countLinesBefore(isReversed ? firstKey : secondKey),
      ) - 1;
    if (startIndex > endIndex) {
      return null;
    }
    return isReversed ? [endIndex, startIndex] : [startIndex, endIndex];
  }

  /** Ids for `count` new lines before the line at `index`. */
  createIds(index: number, count: number): string[] {
    const { originalIndex, fraction: upperBound } = this.getSortKey(index);
    const previous = index > 0 ? this.getSortKey(index - 1) : null;
    const lowerBound =
      previous?.originalIndex === originalIndex ? previous.fraction : null;
    // The random suffix keeps concurrent insertions distinct and each one's lines together.
    // It would pass the upper bound if the key were a prefix of that bound.
    let prefix = generateKeyBetween(lowerBound, upperBound);
    while (upperBound?.startsWith(prefix)) {
      prefix = generateKeyBetween(lowerBound, prefix);
    }
    prefix += createRandomId();
    return generateNKeysBetween(`${prefix}1`, `${prefix}z`, count).map(
      fraction => formatLineId({ originalIndex, fraction }),
    );
  }

  private findUntouchedIndex(id: string): number | null {
    const key = parseLineId(id);
    if (!key || key.fraction !== null) {
      return null;
    }
    const isDeleted =
      this.deletedOriginalIndexes[this.countDeletedBefore(key)] ===
      key.originalIndex;
    return isDeleted ? null : this.countLinesBefore(key);
  }

  private getSortKey(index: number): SortKey {
    const insertedCount = countLeading(
      this.insertedIndexes,
      insertedIndex => insertedIndex < index,
    );
    if (this.insertedIndexes[insertedCount] === index) {
      return this.insertedKeys[insertedCount];
    }
    const remainingCount = index - insertedCount;
    const deletedCount = countLeading(
      this.deletedOriginalIndexes,
      (originalIndex, rank) => originalIndex - rank <= remainingCount,
    );
    return { originalIndex: remainingCount + deletedCount, fraction: null };
  }

  private countLinesBefore(key: SortKey): number {
    const insertedCount = countLeading(
      this.insertedKeys,
      insertedKey => compareSortKeys(insertedKey, key) < 0,
    );
    return key.originalIndex - this.countDeletedBefore(key) + insertedCount;
  }

  private countDeletedBefore(key: SortKey): number {
    return countLeading(
      this.deletedOriginalIndexes,
      originalIndex => originalIndex < key.originalIndex,
    );
  }
}

function parseLineId(id: string): SortKey | null {
  const match = LINE_ID.exec(id);
  return (
    match && { originalIndex: Number(match[1]), fraction: match[2] ?? null }
  );
}

function formatLineId({ originalIndex, fraction }: SortKey): string {
  return fraction === null
    ? String(originalIndex)
    : `${originalIndex}.${fraction}`;
}

function compareSortKeys(left: SortKey, right: SortKey): number {
  if (
    left.originalIndex !== right.originalIndex ||
    left.fraction === right.fraction
  ) {
    return left.originalIndex - right.originalIndex;
  }
  return right.fraction === null ||
    (left.fraction !== null && left.fraction < right.fraction)
    ? -1
    : 1;
}

function isValidFraction(fraction: string): boolean {
  try {
    generateKeyBetween(fraction, null);
    return true;
  } catch {
    return false;
  }
}

/** Binary search for the length of the prefix of `elements` that satisfies `isLeading`. */
function countLeading<Element>(
  elements: Element[],
  isLeading: (element: Element, index: number) => boolean,
): number {
  let low = 0;
  let high = elements.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isLeading(elements[middle], middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
