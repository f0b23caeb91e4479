import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import type { Schemas } from './types';
import { unwrapList, unwrapResponse } from './unwrapResponse';
import { useInvalidateQueries } from './useInvalidateQueries';

export type Agent = Schemas['ListedAgent'];
export type AgentActivity = Schemas['AgentActivity'];
export type AgentSettings = Omit<Schemas['CreateAgent'], 'workspaceId'>;

const AGENTS_KEY = ['agents'];
/** An agent's requests send no socket event. */
const REFRESH_INTERVAL_MS = 15_000;
const LIVE_QUERY_OPTIONS = {
  staleTime: 0,
  refetchInterval: REFRESH_INTERVAL_MS,
  meta: { isTransient: true },
};

/** For admins. In creation order, revoked agents included. */
export function useAgents() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useQuery({
    queryKey: [...AGENTS_KEY, 'list', workspaceId],
    queryFn: () =>
      unwrapList(api.GET('/agents', { params: { query: { workspaceId } } })),
    ...LIVE_QUERY_OPTIONS,
  });
}

export function useAgentActivity(
  id: string,
  outcome?: AgentActivity['outcome'],
) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...AGENTS_KEY, 'activity', id, outcome],
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        api.GET('/agents/{id}/activity', {
          params: {
            path: { id },
            query: { outcome, cursor: pageParam || undefined },
          },
        }),
      ),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    ...LIVE_QUERY_OPTIONS,
  });
}

/** `onCreated` runs even after the caller unmounts, because its result holds the only copy of the token. */
export function useCreateAgent(
  onCreated: (result: Schemas['CreatedAgent']) => void,
) {
  const invalidateAgents = useInvalidateQueries(AGENTS_KEY);
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useMutation({
    meta: { handlesErrors: true },
    // The result holds the token.
    gcTime: 0,
    mutationFn: (settings: AgentSettings) =>
      unwrapResponse(
        api.POST('/agents', { body: { workspaceId, ...settings } }),
      ),
    onSuccess(result) {
      onCreated(result);
      invalidateAgents();
    },
  });
}

export function useRevokeAgent(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE('/agents/{id}', { params: { path: { id } } })),
    onSuccess: useInvalidateQueries(AGENTS_KEY),
  });
}

/** The statuses of the user's own mentions of agents, except `done`. */
export function useAgentMentions() {
  const api = useApi();
  return useQuery({
    queryKey: [...AGENTS_KEY, 'mentions'],
    queryFn: () => unwrapList(api.GET('/agent-mentions')),
  });
}
