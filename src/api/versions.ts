import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from './client';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import type { Schemas } from './types';
import { unwrapResponse } from './unwrapResponse';

type ListedVersion = Schemas['ListedVersion'];

export interface HistoryEntry extends ListedVersion {
  /** For the first version of an agent's run, how many edits the run has; otherwise 1. */
  editCount: number;
}

/** A run's entry has the id of its first version, which may be on a later page. */
function groupAgentRuns(versions: ListedVersion[]): HistoryEntry[] {
  const entryByRunId = new Map<string, HistoryEntry>();
  for (const version of versions) {
    const runId = version.runId ?? version.id;
    entryByRunId.set(runId, {
      ...version,
      id: runId,
      editCount: (entryByRunId.get(runId)?.editCount ?? 0) + 1,
    });
  }
  return [...entryByRunId.values()];
}

/** Newest first, with one entry for each run of agent edits. */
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
    ...CURSOR_PAGINATION,
    select: data => groupAgentRuns(flattenPages(data)),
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
    // A run grows while its agent works, and any member can undo it.
    refetchOnMount: query => (query.state.data?.agentRun ? 'always' : true),
    meta: { isTransient: true },
  });
}

export function useUndoAgentRun(itemId: string, versionId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: () =>
      unwrapResponse(
        api.POST('/items/{id}/versions/{versionId}/undo', {
          params: { path: { id: itemId, versionId } },
        }),
      ),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ['versions', itemId] });
      queryClient.invalidateQueries({
        queryKey: ['versionPreviews', itemId, versionId],
      });
    },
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
