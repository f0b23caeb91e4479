import { draftsSlice } from './draftsSlice';
import { outboxSlice } from './outboxSlice';
import { pendingItemsSlice } from './pendingItemsSlice';

/**
 * The slices that are stored for the signed-in user and emptied when the session ends. The state of
 * each is a record of JSON values, and each entry is stored under its own key.
 */
export const userReducers = {
  pendingItems: pendingItemsSlice.reducer,
  outbox: outboxSlice.reducer,
  drafts: draftsSlice.reducer,
};

export type UserSliceName = keyof typeof userReducers;

/** An entry in one of these slices is work that the server does not have. */
export const UNSYNCED_SLICE_NAMES: UserSliceName[] = [
  'pendingItems',
  'outbox',
  'drafts',
];
