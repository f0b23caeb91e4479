import { useSyncExternalStore } from 'react';
import { useAppSelector } from '../store/hooks';
import { UNSYNCED_SLICE_NAMES } from '../store/userReducers';
import { useSyncClient } from '../sync/SyncClient';
import { useHeldCondition } from '../sync/useHeldCondition';

/** True while signing out would discard something. */
export function useHasUnsyncedWork(): boolean {
  const { unsyncedItemIds } = useSyncClient();
  const hasQueuedUpdates = useSyncExternalStore(
    unsyncedItemIds.subscribe,
    () => unsyncedItemIds.getValue().length > 0,
  );
  const hasQueuedRequests = useAppSelector(state =>
    UNSYNCED_SLICE_NAMES.some(name => Object.keys(state[name]).length > 0),
  );
  return hasQueuedUpdates || hasQueuedRequests;
}

/** True while the server lacks the item's creation, title or some of its edits. */
export function useIsItemUnsynced(itemId: string): boolean {
  const { unsyncedItemIds } = useSyncClient();
  const hasQueuedUpdates = useHeldCondition(unsyncedItemIds, itemIds =>
    itemIds.includes(itemId),
  );
  const isPending = useAppSelector(state => itemId in state.pendingItems);
  return hasQueuedUpdates || isPending;
}
