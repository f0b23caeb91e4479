import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Item, Schemas } from './types';

export function getItemKey(itemId: string) {
  return ['items', 'detail', itemId];
}

/** Resolves when the lists on screen have been refetched. */
export function cacheItem(queryClient: QueryClient, item: Item): Promise<void> {
  queryClient.setQueryData(getItemKey(item.id), item);
  return queryClient.invalidateQueries({
    queryKey: ['items'],
    predicate: ({ queryKey }) => queryKey[1] !== 'detail',
  });
}

export function findCachedItem(
  queryClient: QueryClient,
  itemId: string,
): Item | undefined {
  const listedItems = [
    ...queryClient
      .getQueriesData<InfiniteData<Schemas['ItemPage']>>({
        queryKey: ['items', 'list'],
      })
      .flatMap(([, list]) => list?.pages.flatMap(page => page.data) ?? []),
    ...queryClient
      .getQueriesData<Item[]>({ queryKey: ['items', 'recent'] })
      .flatMap(([, items = []]) => items),
  ];
  return (
    queryClient.getQueryData<Item>(getItemKey(itemId)) ??
    listedItems.find(item => item.id === itemId)
  );
}
