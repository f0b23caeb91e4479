import { type Editor, findParentNode } from '@tiptap/core';
import { type EditorState, NodeSelection } from '@tiptap/pm/state';
import { isInTable } from '@tiptap/pm/tables';
import { canRunCommand } from './commands';
import { findThreadAt } from './commentHighlights';
import { sendToHost } from './host';
import { getMentionQuery } from './mentionInput';
import { getMentionLabel } from './mentionLabels';
import type {
  EditorCommand,
  FormatState,
  PageMessage,
  TextAnchor,
} from './messages';
import { encodeRange } from './positions';

const MARK_COMMANDS = [
  'bold',
  'italic',
  'underline',
  'strike',
  'code',
] as const;
const LIST_COMMANDS = ['bulletList', 'orderedList', 'taskList'] as const;
const BLOCK_COMMANDS = [
  'heading1',
  'heading2',
  'heading3',
  'blockquote',
  'codeBlock',
  ...LIST_COMMANDS,
] as const;
const CONDITIONAL_COMMANDS = ['indent', 'outdent', 'undo', 'redo'] as const;
const MAX_QUOTE_LENGTH = 200;
const BLOCK_QUOTES: Record<string, string> = {
  image: 'Image',
  sheetRange: 'Live table',
  horizontalRule: 'Divider',
};

const findList = findParentNode(node =>
  LIST_COMMANDS.some(name => name === node.type.name),
);
const findQuote = findParentNode(node => node.type.name === 'blockquote');

/** Tells the app about the selection once a frame at most, and only what has changed. */
export function installSelectionReports(editor: Editor): void {
  const sentJsonByType = new Map<string, string>();
  let frameId = 0;
  function sendWhenChanged(message: PageMessage) {
    const json = JSON.stringify(message);
    if (sentJsonByType.get(message.type) !== json) {
      sentJsonByType.set(message.type, json);
      sendToHost(message);
    }
  }
  editor.on('transaction', () => {
    sendWhenChanged({
      type: 'mentionQuery',
      query: getMentionQuery(editor.state),
    });
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(() => {
      sendWhenChanged({ type: 'format', format: getFormatState(editor) });
      sendWhenChanged({
        type: 'commentAnchor',
        anchor: getCommentAnchor(editor.state),
      });
    });
  });
}

function getFormatState(editor: Editor): FormatState {
  const { state } = editor;
  const { selection } = state;
  const { type, attrs } = selection.$from.parent;
  const activeNames = [
    `${type.name}${attrs.level ?? ''}`,
    findList(selection)?.node.type.name,
    findQuote(selection)?.node.type.name,
  ];
  const disabledCommands: EditorCommand[] = [
    ...CONDITIONAL_COMMANDS.filter(command => !canRunCommand(editor, command)),
    ...(isInTable(state) ? BLOCK_COMMANDS : []),
    ...(type.spec.code ? [...MARK_COMMANDS, 'startMention' as const] : []),
  ];
  return {
    activeCommands: [
      ...MARK_COMMANDS.filter(name => editor.isActive(name)),
      ...(['paragraph', ...BLOCK_COMMANDS] as const).filter(name =>
        activeNames.includes(name),
      ),
    ],
    disabledCommands,
    isInTable: isInTable(state),
    isImageSelected:
      selection instanceof NodeSelection &&
      selection.node.type.name === 'image',
    href: editor.getAttributes('link').href,
    threadId: findThreadAt(state, selection.from),
  };
}

function getCommentAnchor(state: EditorState): TextAnchor | undefined {
  const { selection, doc } = state;
  if (selection instanceof NodeSelection) {
    const { attrs, type } = selection.node;
    return attrs.id
      ? { anchorBlockId: attrs.id, quote: BLOCK_QUOTES[type.name] ?? '' }
      : undefined;
  }
  const { $from, from, to, empty } = selection;
  // Selecting everything starts outside any block.
  const anchorBlockId = $from.parent.attrs.id ?? $from.nodeAfter?.attrs.id;
  if (!anchorBlockId) {
    return undefined;
  }
  const [start, end] = empty ? [$from.start(), $from.end()] : [from, to];
  // An item's title stays out of the quote, which members who cannot open that item read too.
  const text = doc.textBetween(start, end, ' ', ({ attrs }) =>
    attrs.targetId && attrs.kind !== 'item'
      ? getMentionLabel(attrs.targetId)
      : ' ',
  );
  const quote = Array.from(text.trim().slice(0, 2 * MAX_QUOTE_LENGTH))
    .slice(0, MAX_QUOTE_LENGTH)
    .join('');
  return {
    anchorBlockId,
    quote,
    range: empty ? undefined : (encodeRange(state, from, to) ?? undefined),
  };
}
