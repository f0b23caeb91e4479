import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies `update` to the data of each query whose key begins with `queryKey`. A fetch in flight may
 * return data from before the change, so `update` runs again after it and must be idempotent.
 */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data, isObserved: boolean) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = () =>
      queryClient.setQueryData<Data>(query.queryKey, data => {
        const nextData = data && update(data, query.getObserversCount() > 0);
        // Undefined skips the write, which would clear the query's error and stale state.
        return nextData === data ? undefined : nextData;
      });
    if (query.state.fetchStatus === 'fetching') {
      // After a failed fetch, the first application still holds.
      query.promise?.then(applyUpdate, () => undefined);
    }
    applyUpdate();
  }
}
