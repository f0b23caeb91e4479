import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './client';
import { unwrapResponse } from './unwrapResponse';
import type { Workspace } from './types';

const WORKSPACES_KEY = ['workspaces', 'list'];

export function useWorkspaces() {
  const api = useApi();
  return useQuery({
    queryKey: WORKSPACES_KEY,
    queryFn: async () => (await unwrapResponse(api.GET('/workspaces'))).data,
  });
}

function useCacheWorkspace() {
  const queryClient = useQueryClient();
  return (workspace: Workspace) =>
    queryClient.setQueryData<Workspace[]>(WORKSPACES_KEY, (workspaces = []) => [
      ...workspaces.filter(({ id }) => id !== workspace.id),
      workspace,
    ]);
}

export function useCreateWorkspace() {
  const api = useApi();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (body: { id: string; name: string }) =>
      unwrapResponse(api.POST('/workspaces', { body })),
    onSuccess: useCacheWorkspace(),
  });
}

export function useJoinWorkspace() {
  const api = useApi();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (code: string) =>
      unwrapResponse(api.POST('/workspaces/join', { body: { code } })),
    onSuccess: useCacheWorkspace(),
  });
}

export function useCreateInvite(workspaceId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST('/workspaces/{id}/invites', {
          params: { path: { id: workspaceId } },
        }),
      ),
  });
}
