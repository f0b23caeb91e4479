import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import { unwrapResponse } from './unwrapResponse';

/** Keeps the previous results on screen while the next ones load. */
export function useSearch(query: string, isEnabled = true) {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useQuery({
    queryKey: ['search', workspaceId, query],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/search', {
          params: { query: { workspaceId, q: query } },
          signal,
        }),
      ),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // A result must not outlive the access to it.
    staleTime: 0,
    gcTime: 0,
  });
}
