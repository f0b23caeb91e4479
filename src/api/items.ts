import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { v4 as generateUuid } from 'uuid';
import { selectIsOffline } from '../store/connectionSlice';
import {
  useAppSelector,
  useAppStore,
  useCurrentUser,
  useWorkspaceId,
} from '../store/hooks';
import {
  pendingItemRemoved,
  type PendingItems,
  pendingItemSaved,
  selectIsAwaitingCreation,
} from '../store/pendingItemsSlice';
import { useSyncClient } from '../sync/SyncClient';
import { type ApiClient, useApi } from './client';
import { NetworkError } from './errors';
import type { Item, Schemas } from './types';
import { unwrapResponse } from './unwrapResponse';

const CREATION_TIMEOUT_MS = 5000;

export function getItemKey(itemId: string) {
  return ['items', 'detail', itemId];
}

export function fetchItem(api: ApiClient, itemId: string): Promise<Item> {
  return unwrapResponse(
    api.GET('/items/{id}', { params: { path: { id: itemId } } }),
  );
}

export function sendItemCreation(
  api: ApiClient,
  { id, workspaceId, folderId, type, title, visibility }: Item,
): Promise<Item> {
  return unwrapResponse(
    api.POST('/items', {
      body: { id, workspaceId, folderId, type, title, visibility },
    }),
  );
}

export function sendItemUpdate(
  api: ApiClient,
  itemId: string,
  body: Schemas['UpdateItem'],
): Promise<Item> {
  return unwrapResponse(
    api.PATCH('/items/{id}', { params: { path: { id: itemId } }, body }),
  );
}

/** Resolves when the lists on screen have been refetched. */
export function cacheItem(queryClient: QueryClient, item: Item): Promise<void> {
  queryClient.setQueryData(getItemKey(item.id), item);
  return queryClient.invalidateQueries({
    queryKey: ['items'],
    predicate: ({ queryKey }) => queryKey[1] !== 'detail',
  });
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
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => mergePendingItems(pages.flatMap(page => page.data)),
  });
}

export function useRecentItems() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useQuery({
    queryKey: ['items', 'recent', workspaceId],
    queryFn: async () =>
      (
        await unwrapResponse(
          api.GET('/items/recent', { params: { query: { workspaceId } } }),
        )
      ).data,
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

/** Resolves with undefined when the server gives no answer within CREATION_TIMEOUT_MS. */
function tryItemCreation(
  api: ApiClient,
  item: Item,
): Promise<Item | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), CREATION_TIMEOUT_MS);
    sendItemCreation(api, item)
      .then(resolve, error =>
        error instanceof NetworkError ? resolve(undefined) : reject(error),
      )
      .finally(() => clearTimeout(timer));
  });
}

type NewItem = Omit<Schemas['CreateItem'], 'id' | 'workspaceId'> & {
  workspaceId?: string;
  /** The initial Yjs state. */
  content?: Uint8Array;
};

/** Without a connection the item is created on the device, and sent later under the same id. */
export function useCreateItem() {
  const api = useApi();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const syncClient = useSyncClient();
  const user = useCurrentUser();
  const currentWorkspaceId = useWorkspaceId();
  return useMutation({
    mutationFn: async ({
      content,
      workspaceId = currentWorkspaceId,
      folderId = null,
      visibility = 'workspace',
      type,
      title,
    }: NewItem) => {
      const createdAt = new Date().toISOString();
      const localItem: Item = {
        id: generateUuid(),
        workspaceId,
        folderId,
        type,
        title,
        visibility,
        createdBy: user.id,
        updatedBy: user.id,
        createdAt,
        updatedAt: createdAt,
        deletedAt: null,
      };
      const serverItem = selectIsOffline(store.getState())
        ? undefined
        : await tryItemCreation(api, localItem);
      if (!serverItem) {
        store.dispatch(
          pendingItemSaved({ operation: 'create', item: localItem }),
        );
      }
      const item = serverItem ?? localItem;
      syncClient.initializeItem(localItem.id, content);
      cacheItem(queryClient, item);
      return item;
    },
  });
}

function findCachedItem(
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

/** A rename is queued, so it shows at once and works offline. So is any change to an item that the server does not have yet. */
export function useUpdateItem() {
  const api = useApi();
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({
      itemId,
      ...changes
    }: { itemId: string } & Schemas['UpdateItem']) => {
      const pending = store.getState().pendingItems[itemId];
      const isRename = Object.keys(changes).every(name => name === 'title');
      const cachedItem = pending?.item ?? findCachedItem(queryClient, itemId);
      if (cachedItem && (isRename || pending?.operation === 'create')) {
        const item = { ...cachedItem, ...changes };
        store.dispatch(
          pendingItemSaved({ operation: 'rename', ...pending, item }),
        );
        return item;
      }
      const item = await sendItemUpdate(api, itemId, changes);
      cacheItem(queryClient, item);
      return item;
    },
  });
}

/** For an item that the server does not have yet, returns the function that deletes it from the device. */
export function useDiscardPendingItem(
  itemId: string,
): (() => void) | undefined {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const syncClient = useSyncClient();
  const isAwaitingCreation = useAppSelector(state =>
    selectIsAwaitingCreation(state, itemId),
  );
  function discardItem() {
    syncClient.discardItem(itemId);
    store.dispatch(pendingItemRemoved(itemId));
    queryClient.removeQueries({ queryKey: getItemKey(itemId) });
  }
  return isAwaitingCreation ? discardItem : undefined;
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
