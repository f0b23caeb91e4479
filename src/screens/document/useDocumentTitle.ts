import { useEffect, useEffectEvent, useRef } from 'react';
import { titleSchema } from '#content/text';
import { useUpdateItem } from '../../api/itemMutations';
import type { Item } from '../../api/types';
import { showToast } from '../../components/Toast';
import { UNTITLED } from '../item/itemTitle';
import { usePageMessage, usePageState } from './bridgeHooks';
import type { EditorBridge } from './EditorBridge';

const SAVE_DELAY_MS = 600;

/** Shows the item's title in the page, and saves what is typed there. */
export function useDocumentTitle(bridge: EditorBridge, item: Item): void {
  const { mutate: updateItem } = useUpdateItem();
  const draftRef = useRef<{
    title: string;
    timer: ReturnType<typeof setTimeout>;
  }>(undefined);

  function saveDraft() {
    const draft = draftRef.current;
    if (!draft) {
      return;
    }
    clearTimeout(draft.timer);
    draftRef.current = undefined;
    const result = titleSchema.safeParse(draft.title.trim() || UNTITLED);
    if (result.success) {
      updateItem({ itemId: item.id, title: result.data });
    } else {
      showToast(result.error.issues[0].message);
    }
  }

  usePageState(bridge, {
    type: 'title',
    title: item.title === UNTITLED ? '' : item.title,
  });
  usePageMessage(bridge, 'title', ({ title }) => {
    clearTimeout(draftRef.current?.timer);
    draftRef.current = { title, timer: setTimeout(saveDraft, SAVE_DELAY_MS) };
  });
  const saveOnUnmount = useEffectEvent(saveDraft);
  useEffect(() => () => saveOnUnmount(), []);
}
