import { cacheItem } from '../api/cachedItems';
import { hasErrorCode, isTransientError } from '../api/errors';
import { sendItemCreation, sendItemUpdate } from '../api/itemMutations';
import type { Item } from '../api/types';
import { showToast } from '../components/Toast';
import {
  type PendingItem,
  pendingItemRemoved,
  pendingItemSaved,
  selectIsAwaitingCreation,
} from '../store/pendingItemsSlice';
import type { SessionContext } from './SessionContext';
import { showUpgradeSheet } from '../billing/showUpgradeSheet';

/** Sends the queued creations and renames. One that fails does not hold up the others. */
export async function sendPendingItems(context: SessionContext): Promise<void> {
  for (const itemId of Object.keys(context.store.getState().pendingItems)) {
    await sendPendingItem(context, itemId);
  }
}

async function sendPendingItem(
  context: SessionContext,
  itemId: string,
): Promise<void> {
  const { api, store, queryClient, syncClient, signal } = context;
  const pending = store.getState().pendingItems[itemId];
  if (!pending || signal.aborted) {
    return;
  }
  try {
    const item = await (pending.operation === 'create'
      ? createItem(context, pending.item)
      : sendItemUpdate(api, itemId, { title: pending.item.title }));
    // The lists have the server's item before the pending one leaves them.
    if (!signal.aborted) {
      await cacheItem(queryClient, item);
    }
    const latestTitle = store.getState().pendingItems[itemId]?.item.title;
    if (latestTitle === undefined) {
      return;
    }
    // The user renamed it during the request, or an earlier attempt had already created it.
    if (
      latestTitle !==
      (pending.operation === 'create' ? item : pending.item).title
    ) {
      store.dispatch(
        pendingItemSaved({
          operation: 'rename',
          item: { ...item, title: latestTitle },
        }),
      );
    } else {
      store.dispatch(pendingItemRemoved(itemId));
    }
  } catch (error) {
    if (!signal.aborted) {
      handleSendError(context, pending, error);
    }
  }
  if (
    pending.operation === 'create' &&
    !selectIsAwaitingCreation(store.getState(), itemId)
  ) {
    syncClient.synchronizeItem(itemId);
  }
}

async function createItem(
  { api, signal }: SessionContext,
  item: Item,
): Promise<Item> {
  try {
    return await sendItemCreation(api, item);
  } catch (error) {
    // The contents of a deleted folder move to the root.
    if (item.folderId && hasErrorCode(error, 'not_found') && !signal.aborted) {
      return sendItemCreation(api, { ...item, folderId: null });
    }
    throw error;
  }
}

function handleSendError(
  { store }: SessionContext,
  { item, operation }: PendingItem,
  error: unknown,
): void {
  const latest = store.getState().pendingItems[item.id];
  if (!latest || isTransientError(error)) {
    return;
  }
  if (!hasErrorCode(error, 'item_limit_reached')) {
    // The queued content of an item that cannot be created is then refused, and offered as a new item.
    store.dispatch(pendingItemRemoved(item.id));
    showToast(
      operation === 'create'
        ? `Couldn’t add “${item.title}” to its workspace.`
        : `Couldn’t rename an item to “${item.title}”.`,
    );
  } else if (!latest.isOverLimit) {
    store.dispatch(pendingItemSaved({ ...latest, isOverLimit: true }));
    showToast(
      `Your plan is full, so “${item.title}” stays on this device for now.`,
      {
        label: 'Upgrade',
        onPress: () => showUpgradeSheet('itemLimit'),
      },
    );
  }
}
