import { Extension } from '@tiptap/core';
import { Fragment, type Node, Slice } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { isInTable } from '@tiptap/pm/tables';
import type { EditorView } from '@tiptap/pm/view';

const DIVIDER_SHORTCUT = /^(?:---|—-|___\s|\*\*\*\s)$/;

function flattenSlice(slice: Slice, { state }: EditorView): Slice {
  const { firstChild } = slice.content;
  if (
    !isInTable(state) ||
    firstChild?.isInline ||
    firstChild?.type.spec.tableRole
  ) {
    return slice;
  }
  const paragraphs: Node[] = [];
  slice.content.descendants(node => {
    if (node.isTextblock) {
      paragraphs.push(state.schema.nodes.paragraph.create(null, node.content));
    }
  });
  return Slice.maxOpen(Fragment.from(paragraphs));
}

function insertDividerAsText(
  view: EditorView,
  from: number,
  to: number,
  text: string,
): boolean {
  const { state } = view;
  const isShortcut =
    isInTable(state) &&
    DIVIDER_SHORTCUT.test(
      state.doc.textBetween(state.selection.$from.start(), from) + text,
    );
  if (isShortcut) {
    view.dispatch(state.tr.insertText(text, from, to));
  }
  return isShortcut;
}

/** A cell holds only paragraphs; any other block that is pasted or typed there would split its table. */
export const TableCells = Extension.create({
  name: 'tableCells',
  priority: 1000,
  addProseMirrorPlugins: () => [
    new Plugin({
      props: {
        transformPasted: flattenSlice,
        handleTextInput: insertDividerAsText,
      },
    }),
  ],
});
