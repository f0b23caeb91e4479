import { matchQuery, type Query } from '@tanstack/react-query';
import { hasErrorCode } from '../api/errors';
import type { Workspace } from '../api/types';
import { WORKSPACES_KEY } from '../api/workspaces';
import type { SessionContext } from './SessionContext';

/** Removes from the query cache, and so from the device, what the user may no longer see. Returns the unsubscribe function. */
export function dropRefusedQueries(context: SessionContext): () => void {
  let workspaces: Workspace[] = [];

  // A device that was offline gets no `revoked` event; the workspace is only missing from the next list.
  function dropLostWorkspaces(nextWorkspaces: Workspace[]) {
    const lostWorkspaces = workspaces.filter(
      ({ id }) => !nextWorkspaces.some(workspace => workspace.id === id),
    );
    workspaces = nextWorkspaces;
    lostWorkspaces.forEach(({ id }) => dropQueriesMentioning(context, id));
  }

  return context.queryClient.getQueryCache().subscribe(event => {
    const { query } = event;
    if (
      query.state.data &&
      matchQuery({ queryKey: WORKSPACES_KEY, exact: true }, query)
    ) {
      dropLostWorkspaces(query.state.data);
    }
    const isRefused =
      event.type === 'updated' &&
      event.action.type === 'error' &&
      hasErrorCode(event.action.error, 'not_found');
    if (
      isRefused &&
      query.state.data !== undefined &&
      !isNeededForUnsyncedWork(context, query)
    ) {
      query.setState({ data: undefined });
    }
  });
}

/** Removes the unused queries that mention the revoked workspace, item or room. Those in use are refetched. */
export function dropQueriesMentioning(
  context: SessionContext,
  id: string,
): void {
  context.queryClient.removeQueries({
    predicate: query =>
      query.getObserversCount() === 0 &&
      JSON.stringify([query.queryKey, query.state.data]).includes(id) &&
      !isNeededForUnsyncedWork(context, query),
  });
}

/** Saving refused changes as a new item takes the original's title, type and visibility. */
function isNeededForUnsyncedWork(
  { syncClient }: SessionContext,
  { queryKey }: Query,
): boolean {
  return (
    queryKey[1] === 'detail' &&
    syncClient.unsyncedItemIds.getValue().some(itemId => queryKey[2] === itemId)
  );
}
