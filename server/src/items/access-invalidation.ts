import type { RealtimeService } from '../realtime/realtime.service.ts';

const ACCESS_DEPENDENT_QUERIES = ['items', 'inbox', 'rooms', 'search'];

/** Makes the members refetch every list that shows an item only to those who may open it. */
export function invalidateAccessDependentQueries(
  realtime: RealtimeService,
  workspaceId: string,
): void {
  for (const name of ACCESS_DEPENDENT_QUERIES) {
    realtime.invalidateForWorkspace(workspaceId, [name]);
  }
}
