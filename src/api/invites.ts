import { useMutation, useQuery } from '@tanstack/react-query';
import { useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import { unwrapList, unwrapResponse } from './unwrapResponse';
import { useInvalidateQueries } from './useInvalidateQueries';

const INVITES_KEY = ['workspaces', 'invites'];

export function useInvites() {
  const api = useApi();
  const id = useWorkspaceId();
  return useQuery({
    queryKey: [...INVITES_KEY, id],
    queryFn: () =>
      unwrapList(
        api.GET('/workspaces/{id}/invites', { params: { path: { id } } }),
      ),
    meta: { isTransient: true },
  });
}

export function useCreateInvite() {
  const api = useApi();
  const id = useWorkspaceId();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST('/workspaces/{id}/invites', { params: { path: { id } } }),
      ),
    onSuccess: useInvalidateQueries(INVITES_KEY),
  });
}

export function useRevokeInvite() {
  const api = useApi();
  const id = useWorkspaceId();
  return useMutation({
    mutationFn: (inviteId: string) =>
      unwrapResponse(
        api.DELETE('/workspaces/{id}/invites/{inviteId}', {
          params: { path: { id, inviteId } },
        }),
      ),
    onSuccess: useInvalidateQueries(INVITES_KEY),
  });
}
