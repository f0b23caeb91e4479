import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ApiClient, useApi } from './client';
import { useToggleReaction } from './reactions';
import type { Schemas } from './types';
import { unwrapResponse } from './unwrapResponse';

export type CommentThread = Schemas['CommentThread'];
export type Comment = Schemas['Comment'];

function getThreadsKey(itemId: string) {
  return ['threads', itemId];
}

async function fetchThreads(
  api: ApiClient,
  itemId: string,
  cursor?: string,
): Promise<CommentThread[]> {
  const { data, nextCursor } = await unwrapResponse(
    api.GET('/items/{id}/threads', {
      params: { path: { id: itemId }, query: { cursor } },
    }),
  );
  const olderThreads = nextCursor
    ? await fetchThreads(api, itemId, nextCursor)
    : [];
  return [...olderThreads, ...data.reverse()];
}

/** Every thread of the item, resolved ones included, oldest first. */
export function useThreads(itemId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getThreadsKey(itemId),
    queryFn: () => fetchThreads(api, itemId),
  });
}

/** Shows a saved change at once, without waiting for the refetch. */
function useThreadsCache(itemId: string) {
  const queryClient = useQueryClient();
  const queryKey = getThreadsKey(itemId);
  function updateThreads(
    update: (threads: CommentThread[]) => CommentThread[],
  ) {
    queryClient.setQueryData<CommentThread[]>(queryKey, (threads = []) =>
      update(threads).filter(thread => thread.comments.length > 0),
    );
    queryClient.invalidateQueries({ queryKey });
  }
  function updateComments(
    threadId: string,
    update: (comments: Comment[]) => Comment[],
  ) {
    updateThreads(threads =>
      threads.map(thread =>
        thread.id === threadId
          ? { ...thread, comments: update(thread.comments) }
          : thread,
      ),
    );
  }
  return {
    saveThread: (thread: CommentThread) =>
      updateThreads(threads => upsertById(threads, thread)),
    saveComment: (comment: Comment) =>
      updateComments(comment.threadId, comments =>
        upsertById(comments, comment),
      ),
    removeComment: ({ id, threadId }: Comment) =>
      updateComments(threadId, comments =>
        comments.filter(comment => comment.id !== id),
      ),
  };
}

function upsertById<Row extends { id: string }>(
  rows: Row[],
  savedRow: Row,
): Row[] {
  return rows.some(row => row.id === savedRow.id)
    ? rows.map(row => (row.id === savedRow.id ? savedRow : row))
    : [...rows, savedRow];
}

export function useCreateThread(itemId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['CreateThread']) =>
      unwrapResponse(
        api.POST('/items/{id}/threads', {
          params: { path: { id: itemId } },
          body,
        }),
      ),
    onSuccess: useThreadsCache(itemId).saveThread,
  });
}

export function useSetThreadResolved(itemId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, resolved }: Pick<CommentThread, 'id' | 'resolved'>) =>
      unwrapResponse(
        api.PATCH('/threads/{id}', {
          params: { path: { id } },
          body: { resolved },
        }),
      ),
    onSuccess: useThreadsCache(itemId).saveThread,
  });
}

export function useCreateReply({ id, itemId }: CommentThread) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['CreateComment']) =>
      unwrapResponse(
        api.POST('/threads/{id}/comments', { params: { path: { id } }, body }),
      ),
    onSuccess: useThreadsCache(itemId).saveComment,
  });
}

export function useUpdateComment(itemId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, body }: Pick<Comment, 'id' | 'body'>) =>
      unwrapResponse(
        api.PATCH('/comments/{id}', {
          params: { path: { id } },
          body: { body },
        }),
      ),
    onSuccess: useThreadsCache(itemId).saveComment,
  });
}

export function useToggleCommentReaction(itemId: string) {
  const queryClient = useQueryClient();
  return useToggleReaction('comment', (commentId, update) =>
    queryClient.setQueryData<CommentThread[]>(getThreadsKey(itemId), threads =>
      threads?.map(thread => ({
        ...thread,
        comments: thread.comments.map(comment =>
          comment.id === commentId
            ? { ...comment, reactions: update(comment.reactions) }
            : comment,
        ),
      })),
    ),
  );
}

export function useDeleteComment(itemId: string) {
  const api = useApi();
  const { removeComment } = useThreadsCache(itemId);
  return useMutation({
    mutationFn: ({ id }: Comment) =>
      unwrapResponse(
        api.DELETE('/comments/{id}', { params: { path: { id } } }),
      ),
    onSuccess: (_result, comment) => removeComment(comment),
  });
}
