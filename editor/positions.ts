import type { EditorState } from '@tiptap/pm/state';
import {
  absolutePositionToRelativePosition,
  relativePositionToAbsolutePosition,
  ySyncPluginKey,
} from '@tiptap/y-tiptap';
import { fromByteArray, toByteArray } from 'base64-js';
import * as Y from 'yjs';

/** Encodes a range as two Yjs relative positions, which follow the text through edits. */
export function encodeRange(
  state: EditorState,
  anchor: number,
  head: number,
): string | null {
  const { type, binding } = ySyncPluginKey.getState(state) ?? {};
  if (!type || !binding) {
    return null;
  }
  return [anchor, head]
    .map(position =>
      absolutePositionToRelativePosition(position, type, binding.mapping),
    )
    .map(position => fromByteArray(Y.encodeRelativePosition(position)))
    .join(' ');
}

/** Returns null when `range`, which another client wrote, is malformed or names unknown content. */
export function decodeRange(
  state: EditorState,
  range: string,
): { anchor: number; head: number } | null {
  const { doc, type, binding } = ySyncPluginKey.getState(state) ?? {};
  if (!doc || !type || !binding) {
    return null;
  }
  try {
    const [anchor = null, head = null] = range
      .split(' ')
      .map(encoded => Y.decodeRelativePosition(toByteArray(encoded)))
      .map(position =>
        relativePositionToAbsolutePosition(
          doc,
          type,
          position,
          binding.mapping,
        ),
      );
    const maxPosition = state.doc.content.size;
    return anchor === null || head === null
      ? null
      : {
          anchor: Math.min(anchor, maxPosition),
          head: Math.min(head, maxPosition),
        };
  } catch {
    return null;
  }
}
