import { decodeMentions } from '#content/mentions';
import { useParticipants } from '../../api/participants';
import { useCopyText } from '../../hooks/useCopyText';

/** Returns a function that copies a body, with names in place of its mention ids. */
export function useCopyBody(): (body: string) => Promise<boolean> {
  const copyText = useCopyText();
  const { getParticipant } = useParticipants();
  return body =>
    copyText(decodeMentions(body, id => getParticipant(id).displayName));
}
