import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { CommentAnchor, ItemRouteParams } from './itemEditor';

export type PanelContent =
  | { kind: 'chat' }
  | {
      kind: 'comments';
      /** The thread on display. */
      threadId?: string;
      /** The anchor of the thread that is being written. */
      draftAnchor?: CommentAnchor;
    };

export interface ItemPanelState {
  /** Undefined while the panel is closed. */
  content: PanelContent | undefined;
  /** The thread whose anchor the editor highlights and scrolls into view. */
  activeThreadId: string | undefined;
  openComments(): void;
  openThread(threadId: string): void;
  startThread(anchor: CommentAnchor): void;
  openChat(): void;
  closePanel(): void;
}

/** An editor calls this once and passes the result to ItemFrame. The functions are stable. */
export function useItemPanel({
  threadId: linkedThreadId,
}: ItemRouteParams): ItemPanelState {
  const navigation = useNavigation();
  const [content, setContent] = useState<PanelContent>();
  const actions = useMemo(
    () => ({
      openComments: () => setContent({ kind: 'comments' }),
      openThread: (threadId: string) =>
        setContent({ kind: 'comments', threadId }),
      startThread: (draftAnchor: CommentAnchor) =>
        setContent({ kind: 'comments', draftAnchor }),
      openChat: () => setContent({ kind: 'chat' }),
      closePanel: () => setContent(undefined),
    }),
    [],
  );

  useEffect(() => {
    if (linkedThreadId) {
      actions.openThread(linkedThreadId);
      // Cleared, so that a second link to the same thread opens it again.
      navigation.dispatch(CommonActions.setParams({ threadId: undefined }));
    }
  }, [actions, navigation, linkedThreadId]);

  const activeThreadId =
    content?.kind === 'comments' ? content.threadId : undefined;
  return { content, activeThreadId, ...actions };
}
