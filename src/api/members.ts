import { useMutation, useQuery } from '@tanstack/react-query';
import { useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import type { Schemas } from './types';
import { unwrapList, unwrapResponse } from './unwrapResponse';
import { useInvalidateQueries } from './useInvalidateQueries';

export type Membership = Schemas['Membership'];

export function useMembers() {
  const api = useApi();
  const id = useWorkspaceId();
  return useQuery({
    queryKey: ['workspaces', 'members', id],
    queryFn: () =>
      unwrapList(
        api.GET('/workspaces/{id}/members', { params: { path: { id } } }),
      ),
  });
}

export function useSetMemberRole({ workspaceId: id, userId }: Membership) {
  const api = useApi();
  return useMutation({
    mutationFn: (role: 'admin' | 'member') =>
      unwrapResponse(
        api.PATCH('/workspaces/{id}/members/{userId}', {
          params: { path: { id, userId } },
          body: { role },
        }),
      ),
    onSuccess: useInvalidateQueries(['workspaces']),
  });
}

export function useRemoveMember({
  workspaceId: id,
  userId,
}: Pick<Membership, 'workspaceId' | 'userId'>) {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.DELETE('/workspaces/{id}/members/{userId}', {
          params: { path: { id, userId } },
        }),
      ),
    onSuccess: useInvalidateQueries(['workspaces']),
  });
}

export function useTransferOwnership({ workspaceId: id, userId }: Membership) {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.PUT('/workspaces/{id}/owner', {
          params: { path: { id } },
          body: { userId },
        }),
      ),
    onSuccess: useInvalidateQueries(['workspaces']),
  });
}
