import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from './client';
import { unwrapResponse } from './unwrapResponse';

/** Newest first. */
export function useVersions(itemId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['versions', itemId],
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        api.GET('/items/{id}/versions', {
          params: {
            path: { id: itemId },
            query: { cursor: pageParam || undefined },
          },
        }),
      ),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.data),
    // Any edit changes which version is current.
    staleTime: 0,
    meta: { isTransient: true },
  });
}

export function useVersionPreview(itemId: string, versionId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['versionPreviews', itemId, versionId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/items/{id}/versions/{versionId}', {
          params: { path: { id: itemId, versionId } },
        }),
      ),
    meta: { isTransient: true },
  });
}

export function useRestoreVersion(itemId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (versionId: string) =>
      unwrapResponse(
        api.POST('/items/{id}/versions/{versionId}/restore', {
          params: { path: { id: itemId, versionId } },
        }),
      ),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ['versions', itemId] });
    },
  });
}
