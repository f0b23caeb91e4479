import { Extension } from '@tiptap/core';
import { type EditorState, Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import { ySyncPluginKey } from '@tiptap/y-tiptap';
import { findBlockPosition } from './blockPositions';
import { addHostListener } from './host';
import type { ThreadAnchor } from './messages';
import { decodeRange } from './positions';

interface Threads {
  anchors: ThreadAnchor[];
  activeThreadId?: string;
}

interface HighlightsState {
  threads: Threads;
  decorations: DecorationSet;
}

const highlightsKey = new PluginKey<HighlightsState>('commentHighlights');

/** The thread with the shortest highlight at `position`. */
export function findThreadAt(
  state: EditorState,
  position: number,
): string | undefined {
  const decorations =
    highlightsKey.getState(state)?.decorations.find(position, position) ?? [];
  return decorations.sort(
    (left, right) => left.to - left.from - (right.to - right.from),
  )[0]?.spec.threadId;
}

export const CommentHighlights = Extension.create({
  name: 'commentHighlights',
  addProseMirrorPlugins() {
    addHostListener('threads', threads =>
      this.editor.view.dispatch(
        this.editor.state.tr.setMeta(highlightsKey, threads),
      ),
    );
    return [
      new Plugin<HighlightsState>({
        key: highlightsKey,
        state: {
          init: () => ({
            threads: { anchors: [] },
            decorations: DecorationSet.empty,
          }),
          apply(transaction, previous, _oldState, state) {
            const threads: Threads =
              transaction.getMeta(highlightsKey) ?? previous.threads;
            // A remote change replaces whole blocks, which mapping cannot follow.
            if (
              threads === previous.threads &&
              !transaction.getMeta(ySyncPluginKey)
            ) {
              return {
                threads,
                decorations: previous.decorations.map(
                  transaction.mapping,
                  transaction.doc,
                ),
              };
            }
            const decorations = threads.anchors.flatMap(
              anchor =>
                createHighlight(
                  state,
                  anchor,
                  anchor.threadId === threads.activeThreadId,
                ) ?? [],
            );
            return {
              threads,
              decorations: DecorationSet.create(state.doc, decorations),
            };
          },
        },
        props: {
          decorations: state => highlightsKey.getState(state)?.decorations,
        },
      }),
    ];
  },
});

/** Highlights the stored range. Converting a block ends its Yjs positions, so the quote is searched for next. */
function createHighlight(
  state: EditorState,
  { threadId, anchorBlockId, quote, range }: ThreadAnchor,
  isActive: boolean,
): Decoration | undefined {
  const attributes = {
    class: isActive ? 'comment is-active' : 'comment',
    'data-thread-id': threadId,
  };
  const highlightText = (from: number, to: number) =>
    Decoration.inline(from, to, attributes, { threadId });
  const positions = range ? decodeRange(state, range) : null;
  if (positions && positions.anchor < positions.head) {
    return highlightText(positions.anchor, positions.head);
  }
  const block = findBlockPosition(state.doc, anchorBlockId);
  if (!block) {
    return undefined;
  }
  const { node, position } = block;
  if (!node.isTextblock) {
    return Decoration.node(position, position + node.nodeSize, attributes, {
      threadId,
    });
  }
  const quoteIndex = quote
    ? node.textBetween(0, node.content.size, '', ' ').indexOf(quote)
    : -1;
  const start = position + 1;
  if (quoteIndex >= 0) {
    return highlightText(start + quoteIndex, start + quoteIndex + quote.length);
  }
  return range || node.childCount === 0
    ? undefined
    : highlightText(start, start + node.content.size);
}
