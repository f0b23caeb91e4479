import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ApiClient, useApi } from './client';
import { unwrapResponse } from './unwrapResponse';

export function getSharingQuery(api: ApiClient, itemId: string) {
  return {
    queryKey: ['sharing', itemId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/items/{id}/sharing', { params: { path: { id: itemId } } }),
      ),
    // The policy and the visibility also change this, and neither invalidates it.
    staleTime: 0,
  };
}

export function useSharing(itemId: string) {
  return useQuery(getSharingQuery(useApi(), itemId));
}

/** Keeps a mutation pending until the refetch ends, so that a control does not flip back meanwhile. */
function useRefreshSharing(itemId: string) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['sharing', itemId] });
}

export function useShareItem(itemId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (userIds: string[]) =>
      unwrapResponse(
        api.POST('/items/{id}/shares', {
          params: { path: { id: itemId } },
          body: { userIds },
        }),
      ),
    onSuccess: useRefreshSharing(itemId),
  });
}

export function useUnshareItem(itemId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (userId: string) =>
      unwrapResponse(
        api.DELETE('/items/{id}/shares/{userId}', {
          params: { path: { id: itemId, userId } },
        }),
      ),
    onSuccess: useRefreshSharing(itemId),
  });
}

export function useSetGuestLink(itemId: string) {
  const api = useApi();
  const options = { params: { path: { id: itemId } } };
  return useMutation({
    mutationFn: async (isEnabled: boolean) => {
      await (isEnabled
        ? unwrapResponse(api.PUT('/items/{id}/guest-link', options))
        : unwrapResponse(api.DELETE('/items/{id}/guest-link', options)));
    },
    onSuccess: useRefreshSharing(itemId),
  });
}
