import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAppSelector } from '../store/hooks';
import { selectIsAwaitingCreation } from '../store/pendingItemsSlice';
import { type ApiClient, useApi } from './client';
import { unwrapList } from './unwrapResponse';

/** Under `items`, which the server invalidates when a source's content or visibility changes. */
export function getSlidesQuery(api: ApiClient, deckId: string) {
  return queryOptions({
    queryKey: ['items', 'slides', deckId],
    queryFn: () =>
      unwrapList(
        api.GET('/items/{id}/slides', { params: { path: { id: deckId } } }),
      ),
  });
}

/** The deck's slides as the server last saw them, with the content that this user may see. */
export function useSlideSnapshots(deckId: string) {
  const isAwaitingCreation = useAppSelector(state =>
    selectIsAwaitingCreation(state, deckId),
  );
  return useQuery({
    ...getSlidesQuery(useApi(), deckId),
    enabled: !isAwaitingCreation,
  });
}
