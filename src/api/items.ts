import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAppSelector, useWorkspaceId } from '../store/hooks';
import { type PendingItems } from '../store/pendingItemsSlice';
import { getItemKey } from './cachedItems';
import { type ApiClient, useApi } from './client';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import type { Item } from './types';
import { unwrapList, unwrapResponse } from './unwrapResponse';

export function fetchItem(api: ApiClient, itemId: string): Promise<Item> {
  return unwrapResponse(
    api.GET('/items/{id}', { params: { path: { id: itemId } } }),
  );
}

interface ItemFilter {
  /** `root` selects the items in no folder. */
  folderId?: string;
  type?: Item['type'];
}

/** Returns a `select` function that adds the matching items created offline to a list, and applies offline renames. */
function useMergePendingItems({ folderId, type }: ItemFilter = {}) {
  const workspaceId = useWorkspaceId();
  const pendingItems = useAppSelector(state => state.pendingItems);
  return useCallback(
    (items: Item[]) => {
      const createdItems = Object.values(pendingItems)
        .flatMap(pending =>
          pending?.operation === 'create' ? [pending.item] : [],
        )
        .filter(
          item =>
            item.workspaceId === workspaceId &&
            (!folderId || folderId === (item.folderId ?? 'root')) &&
            (!type || type === item.type) &&
            !items.some(({ id }) => id === item.id),
        )
        .sort((left, right) => right.createdAt.localeCompare(left.createdAt));
      return [
        ...createdItems,
        ...items.map(item => applyPendingTitle(item, pendingItems)),
      ];
    },
    [pendingItems, workspaceId, folderId, type],
  );
}

export function applyPendingTitle(
  item: Item,
  pendingItems: PendingItems,
): Item {
  const pending = pendingItems[item.id];
  return pending ? { ...item, title: pending.item.title } : item;
}

/** The current workspace's items, most recently updated first. */
export function useItems(filter: ItemFilter = {}) {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  const mergePendingItems = useMergePendingItems(filter);
  return useInfiniteQuery({
    queryKey: ['items', 'list', workspaceId, filter],
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        api.GET('/items', {
          params: {
            query: { workspaceId, ...filter, cursor: pageParam || undefined },
          },
        }),
      ),
    ...CURSOR_PAGINATION,
    select: data => mergePendingItems(flattenPages(data)),
  });
}

export function useRecentItems() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useQuery({
    queryKey: ['items', 'recent', workspaceId],
    queryFn: () =>
      unwrapList(
        api.GET('/items/recent', { params: { query: { workspaceId } } }),
      ),
    select: useMergePendingItems(),
  });
}

export function useItem(itemId: string) {
  const api = useApi();
  const pending = useAppSelector(state => state.pendingItems[itemId]);
  return useQuery({
    queryKey: getItemKey(itemId),
    queryFn: () => fetchItem(api, itemId),
    enabled: pending?.operation !== 'create',
    initialData: pending?.item,
    select: item =>
      pending?.operation === 'create'
        ? pending.item
        : applyPendingTitle(item, { [itemId]: pending }),
  });
}

export function useRecordItemView() {
  const api = useApi();
  return useMutation({
    // Recent is a convenience; a view that is not recorded needs no message.
    meta: { handlesErrors: true },
    mutationFn: (itemId: string) =>
      unwrapResponse(
        api.POST('/items/{id}/views', { params: { path: { id: itemId } } }),
      ),
  });
}
