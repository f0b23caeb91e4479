import { consumeSteps } from '../step-budget.ts';
import { assertArgument } from '../values.ts';

const MAX_PATTERN_LENGTH = 255;

/** Characters to match in sequence; null stands for `?`. */
type Segment = (string | null)[];

export function hasWildcards(pattern: string): boolean {
  return /[*?~]/.test(pattern);
}

/** Tests whole texts against an Excel pattern: `*` is any text, `?` any character, and `~` escapes. */
export function createWildcardTest(pattern: string): (text: string) => boolean {
  const segments = parsePattern(pattern);
  const first = segments[0];
  const last = segments[segments.length - 1];
  const middleSegments = segments.slice(1, -1);
  return originalText => {
    const text = originalText.toLowerCase();
    if (segments.length === 1) {
      return text.length === first.length && matchesAt(text, first, 0);
    }
    const lastIndex = text.length - last.length;
    const middleEndIndex = matchSegments(text, middleSegments, first.length);
    return (
      middleEndIndex >= 0 &&
      middleEndIndex <= lastIndex &&
      matchesAt(text, first, 0) &&
      matchesAt(text, last, lastIndex)
    );
  };
}

/** The first index from `startIndex` at which `pattern` matches, or -1. */
export function searchWildcards(
  originalText: string,
  pattern: string,
  startIndex: number,
): number {
  const text = originalText.toLowerCase();
  const [first, ...rest] = parsePattern(pattern);
  const index = findSegment(text, first, startIndex);
  return index >= 0 && matchSegments(text, rest, index + first.length) >= 0
    ? index
    : -1;
}

/** Splits at each `*`. Unlike a regular expression, matching segments never backtracks. */
function parsePattern(pattern: string): Segment[] {
  assertArgument(
    pattern.length <= MAX_PATTERN_LENGTH,
    'value',
    `Text to look for can be up to ${MAX_PATTERN_LENGTH} characters long.`,
  );
  const segments: Segment[] = [[]];
  for (const part of pattern.toLowerCase().match(/~[*?~]|[^]/g) ?? []) {
    if (part === '*') {
      segments.push([]);
    } else {
      segments[segments.length - 1].push(
        part === '?' ? null : part[part.length - 1],
      );
    }
  }
  return segments;
}

/** The index after the earliest match of `segments` in order, or -1. */
function matchSegments(
  text: string,
  segments: Segment[],
  startIndex: number,
): number {
  let endIndex = startIndex;
  for (const segment of segments) {
    const index = findSegment(text, segment, endIndex);
    if (index < 0) {
      return -1;
    }
    endIndex = index + segment.length;
  }
  return endIndex;
}

function findSegment(
  text: string,
  segment: Segment,
  startIndex: number,
): number {
  for (let index = startIndex; index + segment.length <= text.length; index++) {
    consumeSteps(1);
    if (matchesAt(text, segment, index)) {
      return index;
    }
  }
  return -1;
}

function matchesAt(text: string, segment: Segment, index: number): boolean {
  return segment.every(
    (character, offset) =>
      character === null || character === text[index + offset],
  );
}
