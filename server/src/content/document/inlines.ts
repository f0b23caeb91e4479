import { isAllowedLink } from '../links.ts';
import { sanitizeText } from '../text.ts';
import { type Inline, type Marks, STYLE_MARKS } from './block-types.ts';

/** Applies the schema's rules: `code` excludes other marks, and a link needs an allowed address. */
export function createMarks(
  hasStyle: (name: (typeof STYLE_MARKS)[number]) => boolean,
  href: unknown,
): Marks {
  if (hasStyle('code')) {
    return { code: true };
  }
  const marks: Marks = {};
  for (const name of STYLE_MARKS) {
    if (hasStyle(name)) {
      marks[name] = true;
    }
  }
  if (typeof href === 'string' && isAllowedLink(href)) {
    marks.href = sanitizeText(href);
  }
  return marks;
}

export function areMarksEqual(left: Marks, right: Marks): boolean {
  return (
    left.href === right.href &&
    STYLE_MARKS.every(name => left[name] === right[name])
  );
}

/** Drops empty text, and joins text to the previous run when their marks are equal. */
export function appendInline(inlines: Inline[], inline: Inline): void {
  const previous = inlines.at(-1);
  if (
    inline.type === 'text' &&
    previous?.type === 'text' &&
    areMarksEqual(previous.marks, inline.marks)
  ) {
    inlines[inlines.length - 1] = {
      ...previous,
      text: previous.text + inline.text,
    };
  } else if (inline.type !== 'text' || inline.text) {
    inlines.push(inline);
  }
}

/** Splits `values` into runs of neighbours for which `getKey` returns the same value. */
export function groupAdjacent<Value>(
  values: Value[],
  getKey: (value: Value) => unknown,
): Value[][] {
  const groups: Value[][] = [];
  for (const value of values) {
    const group = groups.at(-1);
    if (group && getKey(group[0]) === getKey(value)) {
      group.push(value);
    } else {
      groups.push([value]);
    }
  }
  return groups;
}
