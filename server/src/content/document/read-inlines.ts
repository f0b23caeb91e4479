import * as Y from 'yjs';
import { sanitizeText } from '../text.ts';
import type { Inline, TextInline } from './block-types.ts';
import { appendInline, createMarks } from './inlines.ts';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

interface DeltaOperation {
  insert: unknown;
  attributes?: Record<string, { href?: unknown } | null>;
}

export function isUuid(value: unknown): value is string {
  return typeof value === 'string' && UUID.test(value);
}

/** With `snapshot`, only the text and inline nodes that it contains. */
export function readInlines(
  element: Y.XmlElement,
  snapshot?: Y.Snapshot,
): Inline[] {
  const inlines: Inline[] = [];
  const snapshotChildren =
    snapshot && Y.typeListToArraySnapshot(element, snapshot);
  for (const child of element.toArray()) {
    if (child instanceof Y.XmlText) {
      for (const run of readTextRuns(child, snapshot)) {
        appendInline(inlines, { ...run, text: sanitizeText(run.text) });
      }
    } else if (
      child instanceof Y.XmlElement &&
      (!snapshotChildren || snapshotChildren.includes(child))
    ) {
      inlines.push(...readInlineElement(child));
    }
  }
  return inlines;
}

export function readTextRuns(
  text: Y.XmlText,
  snapshot?: Y.Snapshot,
): TextInline[] {
  const delta: DeltaOperation[] = text.toDelta(snapshot);
  return delta.flatMap(({ insert, attributes = {} }) =>
    typeof insert === 'string'
      ? [
          {
            type: 'text',
            text: insert,
            marks: createMarks(
              name => Boolean(attributes[name]),
              attributes.link?.href,
            ),
          },
        ]
      : [],
  );
}

function readInlineElement(element: Y.XmlElement): Inline[] {
  if (element.nodeName === 'hardBreak') {
    return [{ type: 'hardBreak' }];
  }
  const { kind, targetId } = element.getAttributes();
  return element.nodeName === 'mention' && isUuid(targetId)
    ? [
        {
          type: 'mention',
          kind: kind === 'agent' || kind === 'item' ? kind : 'member',
          targetId,
        },
      ]
    : [];
}
