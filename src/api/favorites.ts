import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAppSelector, useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import { applyPendingTitle } from './items';
import type { Item } from './types';
import { unwrapList, unwrapResponse } from './unwrapResponse';

function getFavoritesKey(workspaceId: string) {
  return ['items', 'favorites', workspaceId];
}

export function useFavorites() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  const pendingItems = useAppSelector(state => state.pendingItems);
  return useQuery({
    queryKey: getFavoritesKey(workspaceId),
    queryFn: () =>
      unwrapList(api.GET('/favorites', { params: { query: { workspaceId } } })),
    select: useCallback(
      (items: Item[]) =>
        items.map(item => applyPendingTitle(item, pendingItems)),
      [pendingItems],
    ),
  });
}

/** Shows the result of `updateList` at once, and reverts it when the request fails. */
function useFavoritesMutation<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
  updateList: (favorites: Item[], input: Input) => Item[],
) {
  const queryClient = useQueryClient();
  const queryKey = getFavoritesKey(useWorkspaceId());
  return useMutation({
    mutationFn,
    // Requests run in order, so that quick taps end in the state of the last one.
    scope: { id: 'favorites' },
    onMutate: input => {
      queryClient.cancelQueries({ queryKey });
      const previousFavorites =
        queryClient.getQueryData<Item[]>(queryKey) ?? [];
      queryClient.setQueryData(queryKey, updateList(previousFavorites, input));
      return previousFavorites;
    },
    onError: (_error, _input, previousFavorites) =>
      queryClient.setQueryData(queryKey, previousFavorites),
  });
}

export function useFavorite(item: Item) {
  const api = useApi();
  const isFavorite =
    useFavorites().data?.some(({ id }) => id === item.id) ?? false;
  const request = { params: { path: { itemId: item.id } } };
  const { mutate } = useFavoritesMutation(
    (isAdded: boolean) =>
      unwrapResponse(
        isAdded
          ? api.PUT('/favorites/{itemId}', request)
          : api.DELETE('/favorites/{itemId}', request),
      ),
    (favorites, isAdded) =>
      isAdded
        ? [...favorites, item]
        : favorites.filter(({ id }) => id !== item.id),
  );
  return { isFavorite, toggleFavorite: () => mutate(!isFavorite) };
}

export function useReorderFavorites() {
  const api = useApi();
  return useFavoritesMutation(
    (items: Item[]) =>
      unwrapResponse(
        api.PATCH('/favorites', {
          body: { itemIds: items.map(item => item.id) },
        }),
      ),
    (_favorites, items) => items,
  );
}
