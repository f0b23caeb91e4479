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
  const [caretIndex, setCaretIndex] = useState(0);
  const candidates = participants.filter(participant => participant.isActive);
  const text =
    editedText ??
    decodeMentions(initialBody, id => getParticipant(id).displayName);
  const mention = findMentionQuery(text, caretIndex);

  function changeText(nextText: string, nextPickedIds = pickedIds) {
    setEditedText(nextText);
    setPickedIds(nextPickedIds);
    setCaretIndex(Math.max(0, caretIndex + nextText.length - text.length));
    onChangeBody?.(encodeMentions(nextText, candidates, nextPickedIds));
  }

  function insertMention({ id, displayName }: Participant) {
    changeText(
      `${text.slice(0, mention?.startIndex)}@${displayName} ${text.slice(caretIndex)}`,
      [...pickedIds, id],
    );
  }

  function startMention() {
    const prefix = text.slice(0, caretIndex).replace(/\S$/, '$& ');
    changeText(`${prefix}@${text.slice(caretIndex)}`);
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
