import { decodeMentions } from '#content/mentions';
import { useParticipants } from '../../api/participants';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that copies a body, with names in place of its mention ids. */
export function useCopyBody(): (body: string) => Promise<void> {
  const { copyText } = useServices();
  const { getParticipant } = useParticipants();
  return async body => {
    await copyText(decodeMentions(body, id => getParticipant(id).displayName));
    showToast('Copied');
  };
}
