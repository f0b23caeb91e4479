import { useState } from 'react';
import {
  decodeMentions,
  encodeMentions,
  findMentionQuery,
  listMentionedIds,
} from '#content/mentions';
import { useParticipants } from '../../api/participants';
import type { Participant } from '../../api/types';

/** The input shows mentions as `@Name`; `body` holds them as ids. */
export function useComposerText(
  initialBody: string,
  onChangeBody?: (body: string) => void,
) {
  const { participants, getParticipant } = useParticipants();
  // Undefined until the first edit, so that names which load late still appear.
  const [editedText, setEditedText] = useState<string>();
  const [pickedIds, setPickedIds] = useState(() =>
    listMentionedIds(initialBody),
  );
  const [movedCaretIndex, setCaretIndex] = useState<number>();
  const candidates = participants.filter(participant => participant.isActive);
  const text =
    editedText ??
    decodeMentions(initialBody, id => getParticipant(id).displayName);
  const caretIndex = movedCaretIndex ?? text.length;
  // A body that ends in a mention opens no picker before it is edited.
  const mention =
    editedText === undefined ? undefined : findMentionQuery(text, caretIndex);

  function changeText(nextText: string, nextPickedIds = pickedIds) {
    setEditedText(nextText);
    setPickedIds(nextPickedIds);
    // Platforms disagree on whether the selection event precedes the change event.
    setCaretIndex(findEditEndIndex(text, nextText));
    onChangeBody?.(encodeMentions(nextText, candidates, nextPickedIds));
  }

  function replaceBeforeCaret(prefix: string, nextPickedIds = pickedIds) {
    changeText(prefix + text.slice(caretIndex), nextPickedIds);
    setCaretIndex(prefix.length);
  }

  function insertMention({ id, displayName }: Participant) {
    replaceBeforeCaret(
      `${text.slice(0, mention?.startIndex)}@${displayName} `,
      [...pickedIds, id],
    );
  }

  function startMention() {
    replaceBeforeCaret(`${text.slice(0, caretIndex).replace(/\S$/, '$& ')}@`);
  }

  return {
    text,
    body:
      editedText === undefined
        ? initialBody
        : encodeMentions(editedText, candidates, pickedIds),
    mentionQuery: mention?.query,
    changeText: (nextText: string) => changeText(nextText),
    clearText: () => changeText('', []),
    setCaretIndex,
    insertMention,
    startMention,
  };
}

/** The index in `nextText` just after the part that differs from `text`. */
function findEditEndIndex(text: string, nextText: string): number {
  const maxLength = Math.min(text.length, nextText.length);
  let prefixLength = 0;
  while (
    prefixLength < maxLength &&
    text[prefixLength] === nextText[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    text[text.length - 1 - suffixLength] ===
      nextText[nextText.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  return nextText.length - suffixLength;
}
