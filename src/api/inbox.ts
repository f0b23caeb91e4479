import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useWorkspaceId } from '../store/hooks';
import { type ApiClient, useApi } from './client';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import type { Schemas } from './types';
import { unwrapList, unwrapResponse } from './unwrapResponse';

export type Notification = Schemas['Notification'];

export const INBOX_KEY = ['inbox'];

function getNotificationsKey(workspaceId: string) {
  return [...INBOX_KEY, 'list', workspaceId];
}

export function getNotificationsQuery(api: ApiClient, workspaceId: string) {
  return infiniteQueryOptions({
    queryKey: getNotificationsKey(workspaceId),
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        api.GET('/inbox', {
          params: { query: { workspaceId, cursor: pageParam || undefined } },
        }),
      ),
    ...CURSOR_PAGINATION,
  });
}

export function useNotifications() {
  return useInfiniteQuery({
    ...getNotificationsQuery(useApi(), useWorkspaceId()),
    select: flattenPages,
  });
}

/** Returns a lookup of the unread notifications in any of the user's workspaces. */
export function useUnreadNotificationCounts(): (workspaceId: string) => number {
  const api = useApi();
  const { data: counts } = useQuery({
    queryKey: [...INBOX_KEY, 'unread-counts'],
    queryFn: () => unwrapList(api.GET('/inbox/unread-counts')),
  });
  return workspaceId =>
    counts?.find(count => count.workspaceId === workspaceId)?.unreadCount ?? 0;
}

export function useUnreadNotificationCount(): number {
  return useUnreadNotificationCounts()(useWorkspaceId());
}

/** Without `notificationId`, marks the whole inbox of the workspace. The list changes at once and is reverted on failure. */
export function useMarkNotificationsRead({ isSilent = false } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handlesErrors: isSilent },
    mutationFn: (body: { workspaceId: string; notificationId?: string }) =>
      unwrapResponse(api.POST('/inbox/read', { body })),
    onMutate: async ({ workspaceId, notificationId }) => {
      const queryKey = getNotificationsKey(workspaceId);
      await queryClient.cancelQueries({ queryKey });
      const previousData =
        queryClient.getQueryData<InfiniteData<Schemas['NotificationPage']>>(
          queryKey,
        );
      const markRead = (row: Notification) =>
        !notificationId || row.id === notificationId
          ? { ...row, readAt: row.readAt ?? new Date().toISOString() }
          : row;
      queryClient.setQueryData(
        queryKey,
        previousData && {
          ...previousData,
          pages: previousData.pages.map(page => ({
            ...page,
            data: page.data.map(markRead),
          })),
        },
      );
      return previousData;
    },
    onError: (_error, { workspaceId }, previousData) =>
      queryClient.setQueryData(getNotificationsKey(workspaceId), previousData),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: INBOX_KEY });
    },
  });
}
