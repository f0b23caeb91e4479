import { useMutation, useQueryClient } from '@tanstack/react-query';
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
  pendingItemSaved,
  selectIsAwaitingCreation,
} from '../store/pendingItemsSlice';
import { useSyncClient } from '../sync/SyncClient';
import { cacheItem, findCachedItem, getItemKey } from './cachedItems';
import { type ApiClient, useApi } from './client';
import { NetworkError } from './errors';
import type { Item, Schemas } from './types';
import { unwrapResponse } from './unwrapResponse';
import { useInvalidateQueries } from './useInvalidateQueries';

const CREATION_TIMEOUT_MS = 5000;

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

/** A rename is queued, so it shows at once and works offline. So is any change to an item that the server does not have yet. */
export function useUpdateItem({ handlesErrors = false } = {}) {
  const api = useApi();
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handlesErrors },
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

export function useDuplicateItem() {
  const api = useApi();
  return useMutation({
    mutationFn: (itemId: string) =>
      unwrapResponse(
        api.POST('/items/{id}/duplicate', {
          params: { path: { id: itemId } },
          body: { id: generateUuid() },
        }),
      ),
    onSuccess: useInvalidateQueries(['items']),
  });
}
