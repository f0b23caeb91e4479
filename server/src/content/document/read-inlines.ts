import * as Y from 'yjs';
import { isAllowedLink } from '../links.ts';
import { sanitizeText } from '../text.ts';
import { type Inline, type Marks, STYLE_MARKS } from './block-types.ts';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

interface DeltaOperation {
  insert: unknown;
  attributes?: Record<string, { href?: unknown } | null>;
}

export function isUuid(value: unknown): value is string {
  return typeof value === 'string' && UUID.test(value);
}

export function readInlines(element: Y.XmlElement): Inline[] {
  return element.toArray().flatMap((child): Inline[] => {
    if (child instanceof Y.XmlText) {
      return readTextRuns(child).map(run => ({
        type: 'text',
        text: sanitizeText(run.text),
        marks: run.marks,
      }));
    }
    if (!(child instanceof Y.XmlElement)) {
      return [];
    }
    if (child.nodeName === 'hardBreak') {
      return [{ type: 'hardBreak' }];
    }
    const { kind, targetId } = child.getAttributes();
    return child.nodeName === 'mention' && isUuid(targetId)
      ? [
          {
            type: 'mention',
            kind: kind === 'agent' || kind === 'item' ? kind : 'member',
            targetId,
          },
        ]
      : [];
  });
}

export function readTextRuns(
  text: Y.XmlText,
): { text: string; marks: Marks }[] {
  const delta: DeltaOperation[] = text.toDelta();
  return delta.flatMap(({ insert, attributes = {} }) =>
    typeof insert === 'string'
      ? [{ text: insert, marks: readMarks(attributes) }]
      : [],
  );
}

function readMarks(
  attributes: NonNullable<DeltaOperation['attributes']>,
): Marks {
  if (attributes.code) {
    return { code: true };
  }
  const marks: Marks = {};
  for (const name of STYLE_MARKS) {
    if (attributes[name]) {
      marks[name] = true;
    }
  }
  const href = attributes.link?.href;
  if (typeof href === 'string' && isAllowedLink(href)) {
    marks.href = sanitizeText(href);
  }
  return marks;
}
