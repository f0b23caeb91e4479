import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './client';
import { unwrapList, unwrapResponse } from './unwrapResponse';
import type { Schemas, Workspace } from './types';
import { useInvalidateQueries } from './useInvalidateQueries';

export const WORKSPACES_KEY = ['workspaces', 'list'];

export function useWorkspaces() {
  const api = useApi();
  return useQuery({
    queryKey: WORKSPACES_KEY,
    queryFn: () => unwrapList(api.GET('/workspaces')),
  });
}

export function useCacheWorkspace() {
  const queryClient = useQueryClient();
  return async (workspace: Workspace) => {
    // A response from before the change would replace it.
    await queryClient.cancelQueries({ queryKey: WORKSPACES_KEY });
    queryClient.setQueryData<Workspace[]>(WORKSPACES_KEY, (workspaces = []) => [
      ...workspaces.filter(({ id }) => id !== workspace.id),
      workspace,
    ]);
    queryClient.invalidateQueries({ queryKey: WORKSPACES_KEY });
  };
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

export function useUpdateWorkspace(id: string) {
  const api = useApi();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (body: Schemas['UpdateWorkspace']) =>
      unwrapResponse(
        api.PATCH('/workspaces/{id}', { params: { path: { id } }, body }),
      ),
    onSuccess: useCacheWorkspace(),
  });
}

export function useDeleteWorkspace(id: string) {
  const api = useApi();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: () =>
      unwrapResponse(
        api.DELETE('/workspaces/{id}', { params: { path: { id } } }),
      ),
    onSuccess: useInvalidateQueries(WORKSPACES_KEY),
  });
}
