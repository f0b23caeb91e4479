import {
  type ChainedCommands,
  type Command,
  type Editor,
  findParentNode,
} from '@tiptap/core';
import { createTable } from '@tiptap/extension-table';
import type { Node } from '@tiptap/pm/model';
import { type EditorState, Selection } from '@tiptap/pm/state';
import { addHostListener, sendToHost } from './host';
import { startMention } from './mentionInput';
import type { EditorCommand } from './messages';

const NEW_TABLE_SIZE = 3;

type ChainStep = (
  chain: ChainedCommands,
  state: EditorState,
) => ChainedCommands;

const findListItem = findParentNode(node =>
  ['listItem', 'taskItem'].includes(node.type.name),
);

function getListItemType({ selection }: EditorState): string {
  return findListItem(selection)?.node.type.name ?? 'listItem';
}

/** Inserts `node` beside the top-level block that holds the selection, with a paragraph to type in after it. */
export function insertBlock(node: Node): Command {
  return ({ tr, state }) => {
    const { $to } = tr.selection;
    const { paragraph } = state.schema.nodes;
    const isInEmptyParagraph =
      $to.depth === 1 &&
      $to.parent.type === paragraph &&
      $to.parent.childCount === 0;
    const position = isInEmptyParagraph ? $to.before(1) : $to.after(1);
    tr.insert(position, isInEmptyParagraph ? node : [node, paragraph.create()]);
    tr.setSelection(
      Selection.findFrom(tr.doc.resolve(position), 1, true) ?? tr.selection,
    );
    return true;
  };
}

const STEPS: Record<EditorCommand, ChainStep> = {
  focus: chain => chain,
  bold: chain => chain.toggleBold(),
  italic: chain => chain.toggleItalic(),
  underline: chain => chain.toggleUnderline(),
  strike: chain => chain.toggleStrike(),
  code: chain => chain.toggleCode(),
  paragraph: chain => chain.setParagraph(),
  heading1: chain => chain.toggleHeading({ level: 1 }),
  heading2: chain => chain.toggleHeading({ level: 2 }),
  heading3: chain => chain.toggleHeading({ level: 3 }),
  bulletList: chain => chain.toggleBulletList(),
  orderedList: chain => chain.toggleOrderedList(),
  taskList: chain => chain.toggleTaskList(),
  blockquote: chain => chain.toggleBlockquote(),
  codeBlock: chain => chain.toggleCodeBlock(),
  indent: (chain, state) => chain.sinkListItem(getListItemType(state)),
  outdent: (chain, state) => chain.liftListItem(getListItemType(state)),
  undo: chain => chain.undo(),
  redo: chain => chain.redo(),
  insertDivider: (chain, { schema }) =>
    chain.command(insertBlock(schema.nodes.horizontalRule.create())),
  insertTable: (chain, { schema }) =>
    chain.command(
      insertBlock(createTable(schema, NEW_TABLE_SIZE, NEW_TABLE_SIZE, true)),
    ),
  startMention: chain => chain.command(startMention),
  removeLink: chain => chain.unsetLink(),
  deleteSelection: chain => chain.deleteSelection(),
  addRow: chain => chain.addRowAfter(),
  addColumn: chain => chain.addColumnAfter(),
  deleteRow: chain => chain.deleteRow(),
  deleteColumn: chain => chain.deleteColumn(),
  deleteTable: chain => chain.deleteTable(),
};

export function canRunCommand(editor: Editor, command: EditorCommand): boolean {
  return STEPS[command](editor.can().chain(), editor.state).run();
}

function createLinkStep(editor: Editor, href: string): ChainStep {
  return chain =>
    editor.state.selection.empty && !editor.isActive('link')
      ? chain
          .insertContent({
            type: 'text',
            text: href.replace(/^mailto:/i, ''),
            marks: [{ type: 'link', attrs: { href } }],
          })
          .unsetMark('link')
      : chain.extendMarkRange('link').setLink({ href });
}

export function installCommands(editor: Editor): void {
  function runStep(step: ChainStep) {
    editor.view.focus();
    step(editor.chain(), editor.state).scrollIntoView().run();
  }
  addHostListener('command', ({ command }) => runStep(STEPS[command]));
  addHostListener('setLink', ({ href }) =>
    runStep(createLinkStep(editor, href)),
  );
  addHostListener('insertImage', ({ fileId, width, height }) =>
    editor
      .chain()
      .command(
        insertBlock(
          editor.schema.nodes.image.create({ fileId, width, height }),
        ),
      )
      .scrollIntoView()
      .run(),
  );
  editor.view.dom.addEventListener('keydown', event => {
    if (event.key === 'k' && (event.metaKey || event.ctrlKey)) {
      event.preventDefault();
      sendToHost({ type: 'linkShortcut' });
    }
  });
}
