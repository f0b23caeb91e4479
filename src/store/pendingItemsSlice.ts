import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Item } from '../api/types';

/** An item that was created or renamed on this device and not yet on the server. */
export interface PendingItem {
  item: Item;
  operation: 'create' | 'rename';
  /** The server refused the creation because the workspace is at its item limit. */
  isOverLimit?: boolean;
}

export type PendingItems = Record<string, PendingItem | undefined>;

const initialState: PendingItems = {};

export const pendingItemsSlice = createSlice({
  name: 'pendingItems',
  initialState,
  reducers: {
    pendingItemSaved(state, action: PayloadAction<PendingItem>) {
      state[action.payload.item.id] = action.payload;
    },
    pendingItemRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { pendingItemSaved, pendingItemRemoved } =
  pendingItemsSlice.actions;

export function selectIsAwaitingCreation(
  state: { pendingItems: PendingItems },
  itemId: string,
): boolean {
  return state.pendingItems[itemId]?.operation === 'create';
}
