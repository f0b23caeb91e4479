import { useRef } from 'react';
import { useThreads } from '../../api/comments';
import type { CommentAnchor } from '../item/itemEditor';
import type { ItemPanelState } from '../item/useItemPanel';
import { usePageMessage, usePageState } from './bridgeHooks';
import type { EditorBridge } from './EditorBridge';

const DRAFT_THREAD_ID = 'draft';

/** Highlights the open threads in the page. Returns a function that gives the anchor of the page's selection. */
export function useDocumentComments(
  bridge: EditorBridge,
  itemId: string,
  { content, activeThreadId, openThread }: ItemPanelState,
): () => CommentAnchor | undefined {
  const { data: threads = [] } = useThreads(itemId);
  const selectionAnchorRef = useRef<CommentAnchor>(undefined);
  const draftAnchor =
    content?.kind === 'comments' ? content.draftAnchor : undefined;
  const anchors = threads.flatMap(
    ({ id, anchorBlockId, quote, range, resolved }) =>
      anchorBlockId && (!resolved || id === activeThreadId)
        ? [{ threadId: id, anchorBlockId, quote, range: range ?? undefined }]
        : [],
  );

  usePageState(bridge, {
    type: 'threads',
    anchors: draftAnchor
      ? [...anchors, { ...draftAnchor, threadId: DRAFT_THREAD_ID }]
      : anchors,
    activeThreadId: draftAnchor ? DRAFT_THREAD_ID : activeThreadId,
  });
  usePageMessage(
    bridge,
    'threadPress',
    ({ threadId }) => threadId !== DRAFT_THREAD_ID && openThread(threadId),
  );
  usePageMessage(bridge, 'commentAnchor', ({ anchor }) => {
    selectionAnchorRef.current = anchor;
  });
  return () => selectionAnchorRef.current;
}
