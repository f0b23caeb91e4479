import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspaceId } from '../store/hooks';
import { type ApiClient, useApi } from './client';
import {
  createWindow,
  getNewestSequence,
  getOldestSequence,
  hasNewerMessages,
  loadWindow,
  mergeWindows,
  type Message,
  type MessageWindow,
  type PageQuery,
  addMessage,
  trimWindow,
} from './messageWindow';
import { useToggleReaction } from './reactions';
import type { Room } from './rooms';
import { unwrapResponse } from './unwrapResponse';
import { updateQueries } from './updateQueries';

function fetchMessagePage(api: ApiClient, roomId: string, query: PageQuery) {
  return unwrapResponse(
    api.GET('/rooms/{id}/messages', {
      params: { path: { id: roomId }, query },
    }),
  );
}

/** The room's newest messages, or those around `anchorMessageId`. */
function getMessagesQuery(
  api: ApiClient,
  workspaceId: string,
  roomId: string,
  anchorMessageId?: string,
) {
  return queryOptions({
    queryKey: ['messages', roomId, workspaceId, anchorMessageId ?? 'latest'],
    queryFn: ({ client, queryKey }): Promise<MessageWindow> =>
      loadWindow(
        query => fetchMessagePage(api, roomId, query),
        client.getQueryData<MessageWindow>(queryKey),
        anchorMessageId,
      ),
    // A live message renews the cache entry, which may still lack a change from while the socket was down.
    staleTime: 0,
    ...(anchorMessageId && { gcTime: 0, meta: { isTransient: true } }),
  });
}

export function useMessages(roomId: string, anchorMessageId?: string) {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  const queryClient = useQueryClient();
  const options = getMessagesQuery(api, workspaceId, roomId, anchorMessageId);
  const { data: window, error, isFetching, refetch } = useQuery(options);
  const pageRequest = useMutation({
    mutationFn: (query: PageQuery) => fetchMessagePage(api, roomId, query),
    onSuccess: page =>
      updateQueries<MessageWindow>(queryClient, options.queryKey, data =>
        mergeWindows(data, createWindow(page)),
      ),
  });
  const hasOlder = window !== undefined && getOldestSequence(window) > 1;
  const hasNewer = window !== undefined && hasNewerMessages(window);

  const needsBackfill = hasNewer && !anchorMessageId && !isFetching && !error;
  useEffect(() => {
    if (needsBackfill) {
      refetch();
    }
  }, [needsBackfill, refetch]);

  useEffect(() => {
    const { queryKey } = getMessagesQuery(api, workspaceId, roomId);
    return () => updateQueries(queryClient, queryKey, trimUnobservedWindow);
  }, [api, queryClient, workspaceId, roomId]);

  return {
    window,
    error,
    refetch,
    hasOlder,
    hasNewer,
    isLoadingPage: pageRequest.isPending,
    loadOlder: () =>
      hasOlder &&
      !pageRequest.isPending &&
      pageRequest.mutate({ cursor: getOldestSequence(window) }),
    loadNewer: () =>
      hasNewer &&
      !pageRequest.isPending &&
      pageRequest.mutate({ afterSequence: getNewestSequence(window) }),
  };
}

/** Loads one room at a time, so that the requests of the open screen do not wait. */
export async function prefetchLatestPages(
  queryClient: QueryClient,
  api: ApiClient,
  rooms: Room[],
  signal: AbortSignal,
): Promise<void> {
  for (const room of rooms) {
    const options = getMessagesQuery(api, room.workspaceId, room.id);
    const window = queryClient.getQueryData(options.queryKey);
    if (
      !signal.aborted &&
      (!window || getNewestSequence(window) < room.lastSequence)
    ) {
      await queryClient.prefetchQuery(options);
      updateQueries(queryClient, options.queryKey, trimUnobservedWindow);
    }
  }
}

function trimUnobservedWindow(
  window: MessageWindow,
  isObserved: boolean,
): MessageWindow {
  return isObserved ? window : trimWindow(window);
}

export function cacheNewMessage(
  queryClient: QueryClient,
  message: Message,
): void {
  updateQueries<MessageWindow>(
    queryClient,
    ['messages', message.roomId],
    (window, isObserved) =>
      trimUnobservedWindow(addMessage(window, message), isObserved),
  );
}

export function cacheMessageChange(
  queryClient: QueryClient,
  message: Message,
): void {
  updateCachedMessage(queryClient, message.roomId, message.id, () => message);
}

function updateCachedMessage(
  queryClient: QueryClient,
  roomId: string,
  messageId: string,
  update: (message: Message) => Message,
): void {
  updateQueries<MessageWindow>(queryClient, ['messages', roomId], window => ({
    ...window,
    messages: window.messages.map(message =>
      message.id === messageId ? update(message) : message,
    ),
  }));
}

export function useEditMessage() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, body }: Pick<Message, 'id' | 'body'>) =>
      unwrapResponse(
        api.PATCH('/messages/{id}', {
          params: { path: { id } },
          body: { body },
        }),
      ),
    onSuccess: message => cacheMessageChange(queryClient, message),
  });
}

export function useDeleteMessage() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        api.DELETE('/messages/{id}', { params: { path: { id } } }),
      ),
  });
}

export function useToggleMessageReaction(roomId: string) {
  const queryClient = useQueryClient();
  return useToggleReaction('message', (messageId, update) =>
    updateCachedMessage(queryClient, roomId, messageId, message => ({
      ...message,
      reactions: update(message.reactions),
    })),
  );
}
