import { type Editor, Extension } from '@tiptap/core';
import { type EditorState, Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import { ySyncPluginKey } from '@tiptap/y-tiptap';
import { parseBlockCursor } from '#content/document/block-cursor';
import { findBlockPosition } from './blockPositions';
import { addHostListener } from './host';
import type { RemoteCaret } from './messages';
import { decodeRange, encodeRange } from './positions';

interface CaretsState {
  carets: RemoteCaret[];
  decorations: DecorationSet;
}

const caretsKey = new PluginKey<CaretsState>('remoteCarets');

export function encodeCursor({ state, isFocused }: Editor): string | null {
  return isFocused
    ? encodeRange(state, state.selection.anchor, state.selection.head)
    : null;
}

export const RemoteCarets = Extension.create({
  name: 'remoteCarets',
  addProseMirrorPlugins() {
    addHostListener('carets', ({ carets }) =>
      this.editor.view.dispatch(
        this.editor.state.tr.setMeta(caretsKey, carets),
      ),
    );
    return [
      new Plugin<CaretsState>({
        key: caretsKey,
        state: {
          init: () => ({ carets: [], decorations: DecorationSet.empty }),
          apply(transaction, previous, _oldState, state) {
            const carets: RemoteCaret[] =
              transaction.getMeta(caretsKey) ?? previous.carets;
            // A remote change replaces whole blocks, which mapping cannot follow.
            if (
              carets !== previous.carets ||
              transaction.getMeta(ySyncPluginKey)
            ) {
              return {
                carets,
                decorations: DecorationSet.create(
                  state.doc,
                  carets.flatMap(caret => createDecorations(state, caret)),
                ),
              };
            }
            return {
              carets,
              decorations: previous.decorations.map(
                transaction.mapping,
                transaction.doc,
              ),
            };
          },
        },
        props: { decorations: state => caretsKey.getState(state)?.decorations },
      }),
    ];
  },
});

function createDecorations(
  state: EditorState,
  caret: RemoteCaret,
): Decoration[] {
  const blockIds = parseBlockCursor(caret.cursor);
  if (blockIds) {
    return createBlockDecorations(state, caret, blockIds);
  }
  const range = decodeRange(state, caret.cursor);
  if (!range) {
    return [];
  }
  const { anchor, head } = range;
  return [
    // The key includes the position, so that a moved caret is redrawn and shows its label again.
    Decoration.widget(head, () => createCaretElement(caret), {
      key: `${caret.connectionId} ${caret.name} ${head}`,
      side: 10,
    }),
    Decoration.inline(Math.min(anchor, head), Math.max(anchor, head), {
      style: `background-color: ${caret.color}33`,
    }),
  ];
}

/** Marks the blocks that an agent has just written, and names it on the first. */
function createBlockDecorations(
  { doc }: EditorState,
  { name, color }: RemoteCaret,
  blockIds: string[],
): Decoration[] {
  return blockIds
    .flatMap(blockId => findBlockPosition(doc, blockId) ?? [])
    .map(({ node, position }, index) =>
      Decoration.node(position, position + node.nodeSize, {
        class: 'remote-block',
        style: `--caretColor: ${color}`,
        ...(index === 0 && { 'data-name': name }),
      }),
    );
}

function createCaretElement({ name, color }: RemoteCaret): HTMLElement {
  const element = document.createElement('span');
  element.className = 'remote-caret';
  element.dataset.name = name;
  element.style.setProperty('--caretColor', color);
  return element;
}
