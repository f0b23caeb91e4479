import { type Command, type Editor, Extension, InputRule } from '@tiptap/core';
import {
  type EditorState,
  Plugin,
  PluginKey,
  Selection,
} from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import {
  encodeMentions,
  findMentionQuery,
  splitMentions,
} from '#content/mentions';
import { addHostListener, sendToHost } from './host';
import type { MentionTarget, PageParticipant } from './messages';
import { decodeRange, encodeRange } from './positions';

const PICKER_KEYS = ['ArrowUp', 'ArrowDown', 'Enter'] as const;
const TYPED_MENTION = /(?:^|[\s(])(@[^@%\n]{2,70})$/;

/** The state is true from the user's typing until they move the caret or press Escape. */
const isTypingKey = new PluginKey<boolean>('mentionInput');

let candidates: PageParticipant[] = [];
/** Matches are assumed until the app says otherwise, so that a quick Enter still picks one. */
let hasNoMatches = false;
/** What Enter accepted, until the app names its target. The user may type on meanwhile. */
let acceptedMention: TypedMention | undefined;

interface TypedMention {
  query: string;
  /** Encoded by `encodeRange`; covers "@" and the query. */
  range: string;
}

/** The query that the app's picker answers. */
export function getMentionQuery(state: EditorState): string | undefined {
  return acceptedMention?.query ?? findTypedQuery(state);
}

/** The text between "@" and the caret, while a mention is being typed. */
function findTypedQuery(state: EditorState): string | undefined {
  const { empty, $from } = state.selection;
  const text = $from.nodeBefore?.text;
  const isCode =
    $from.parent.type.spec.code ||
    state.schema.marks.code.isInSet($from.marks());
  return isTypingKey.getState(state) && empty && text && !isCode
    ? findMentionQuery(text, text.length)?.query
    : undefined;
}

export const startMention: Command = ({ tr, state }) => {
  // A caret at the very start belongs to a document that has not been tapped yet.
  if (tr.selection.to <= Selection.atStart(tr.doc).to && tr.doc.textContent) {
    tr.insert(
      tr.doc.content.size,
      state.schema.nodes.paragraph.create(),
    ).setSelection(Selection.atEnd(tr.doc));
  }
  tr.setSelection(
    Selection.findFrom(tr.selection.$to, 1, true) ?? tr.selection,
  );
  const { nodeBefore } = tr.selection.$from;
  tr.insertText(nodeBefore && !/\s$/.test(nodeBefore.text ?? '') ? ' @' : '@');
  return true;
};

function findTypedMention(state: EditorState): TypedMention | undefined {
  const query = findTypedQuery(state);
  if (query === undefined) {
    return undefined;
  }
  const { to } = state.selection;
  const range = encodeRange(state, to - query.length - 1, to);
  return range ? { query, range } : undefined;
}

function insertMention(
  { state, view }: Editor,
  { query, range }: TypedMention,
  target: MentionTarget,
): void {
  const from = decodeRange(state, range)?.anchor ?? 0;
  const to = Math.min(from + query.length + 1, state.doc.content.size);
  if (state.doc.textBetween(from, to) === `@${query}`) {
    view.focus();
    view.dispatch(
      state.tr.replaceWith(from, to, [
        state.schema.nodes.mention.create(target),
        state.schema.text(' '),
      ]),
    );
    sendToHost({ type: 'mentionInserted', target });
  }
}

/** Converts "@Sam c" once the typed text can no longer become a longer name, such as "Sam Okafor". */
const typedMentionRule = new InputRule({
  find: TYPED_MENTION,
  handler({ state, range, match: [source, text] }) {
    const typedName = text.slice(1).toLowerCase();
    const [mention, rest] = splitMentions(
      encodeMentions(text, candidates),
    ).filter(segment => segment.type === 'mention' || segment.text);
    const participant =
      mention.type === 'mention' &&
      candidates.find(({ id }) => id === mention.id);
    if (
      !participant ||
      rest?.type !== 'text' ||
      candidates.some(({ displayName }) =>
        displayName.toLowerCase().startsWith(typedName),
      )
    ) {
      return null;
    }
    const target: MentionTarget = {
      kind: participant.isAgent ? 'agent' : 'member',
      targetId: participant.id,
    };
    const from = range.from + source.length - text.length;
    state.tr.replaceWith(from, range.to, [
      state.schema.nodes.mention.create(target),
      state.schema.text(rest.text, state.selection.$from.marks()),
    ]);
    sendToHost({ type: 'mentionInserted', target });
    return undefined;
  },
});

/** Tracks the mention that is being typed; the app shows the picker. */
export const MentionInput = Extension.create({
  name: 'mentionInput',
  // Above the list and paragraph key bindings for Enter.
  priority: 1100,
  addInputRules: () => [typedMentionRule],
  addProseMirrorPlugins() {
    addHostListener(
      'participants',
      ({ participants }) =>
        (candidates = participants.filter(({ isActive }) => isActive)),
    );
    addHostListener(
      'mentionMatches',
      ({ isEmpty }) => (hasNoMatches = isEmpty),
    );
    addHostListener('insertMention', ({ target }) => {
      const mention = acceptedMention ?? findTypedMention(this.editor.state);
      acceptedMention = undefined;
      if (mention && target) {
        insertMention(this.editor, mention, target);
      }
    });
    return [
      new Plugin<boolean>({
        key: isTypingKey,
        state: {
          init: () => false,
          apply(transaction, isTyping, oldState) {
            if (transaction.getMeta('addToHistory') === false) {
              return isTyping;
            }
            const isCaretMoved = !transaction.selection.eq(oldState.selection);
            return (
              transaction.getMeta(isTypingKey) ??
              (transaction.docChanged || (isTyping && !isCaretMoved))
            );
          },
        },
        props: {
          decorations(state) {
            const query = findTypedQuery(state);
            const { to } = state.selection;
            return query === undefined || query.includes(' ')
              ? null
              : DecorationSet.create(state.doc, [
                  Decoration.inline(to - query.length - 1, to, {
                    class: 'mention-query',
                  }),
                ]);
          },
          handleKeyDown(view, event) {
            if (
              hasNoMatches ||
              acceptedMention ||
              findTypedQuery(view.state) === undefined
            ) {
              return false;
            }
            const key = PICKER_KEYS.find(name => name === event.key);
            if (key === 'Enter') {
              acceptedMention = findTypedMention(view.state);
            }
            if (key) {
              sendToHost({ type: 'mentionPickerKey', key });
            } else if (event.key === 'Escape') {
              view.dispatch(view.state.tr.setMeta(isTypingKey, false));
            }
            return key !== undefined;
          },
        },
      }),
    ];
  },
});
