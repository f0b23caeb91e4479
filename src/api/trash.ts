import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { unwrapResponse } from './unwrapResponse';
import { useInvalidateQueries } from './useInvalidateQueries';

export function useTrashedItems() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useInfiniteQuery({
    queryKey: ['items', 'trash', workspaceId],
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        api.GET('/items/trash', {
          params: { query: { workspaceId, cursor: pageParam || undefined } },
        }),
      ),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export function useTrashItem() {
  const api = useApi();
  return useMutation({
    mutationFn: (itemId: string) =>
      unwrapResponse(
        api.DELETE('/items/{id}', { params: { path: { id: itemId } } }),
      ),
    onSuccess: useInvalidateQueries(['items']),
  });
}

export function useRestoreItem() {
  const api = useApi();
  return useMutation({
    mutationFn: (itemId: string) =>
      unwrapResponse(
        api.POST('/items/{id}/restore', { params: { path: { id: itemId } } }),
      ),
    onSuccess: useInvalidateQueries(['items']),
  });
}
