import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';
import { listMentionedIds } from '#content/mentions';
import type { Item } from '../../api/types';
import { useOfferToShare } from '../share/useOfferToShare';

/**
 * Returns a Composer's `onSubmit`. Sending the same body again after a failure repeats `requestId`,
 * so a request whose response was lost creates no second comment.
 */
export function useCommentSubmit(
  item: Item,
  saveComment: (body: string, requestId: string) => Promise<unknown>,
) {
  const offerToShare = useOfferToShare(item);
  const failedRequestRef = useRef<{ body: string; id: string }>(undefined);
  return async (body: string): Promise<boolean> => {
    const id =
      failedRequestRef.current?.body === body
        ? failedRequestRef.current.id
        : generateUuid();
    try {
      await saveComment(body, id);
    } catch {
      // The mutation has shown its error.
      failedRequestRef.current = { body, id };
      return false;
    }
    failedRequestRef.current = undefined;
    offerToShare(listMentionedIds(body));
    return true;
  };
}
