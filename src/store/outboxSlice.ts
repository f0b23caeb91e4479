import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Schemas } from '../api/types';

type OutgoingMessage = Schemas['SendMessageRequest'] & {
  workspaceId: string;
  createdAt: string;
};

export interface OutboxEntry extends OutgoingMessage {
  /** The send order, which must not depend on the device's clock. */
  position: number;
  /** A failed entry was refused by the server, and waits for the user. */
  status: 'pending' | 'failed';
}

/** By `clientId`. */
type OutboxState = Record<string, OutboxEntry>;

const initialState: OutboxState = {};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** Queuing a failed entry again moves it to the end. */
    messageQueued(state, { payload }: PayloadAction<OutgoingMessage>) {
      const position =
        Math.max(0, ...Object.values(state).map(entry => entry.position)) + 1;
      state[payload.clientId] = { ...payload, position, status: 'pending' };
    },
    messageRefused(state, { payload: clientId }: PayloadAction<string>) {
      if (clientId in state) {
        state[clientId].status = 'failed';
      }
    },
    messageDequeued(state, { payload: clientId }: PayloadAction<string>) {
      delete state[clientId];
    },
  },
});

export const { messageQueued, messageRefused, messageDequeued } =
  outboxSlice.actions;

export const selectOutboxEntries = createSelector(
  (state: { outbox: OutboxState }) => state.outbox,
  outbox =>
    Object.values(outbox).sort((left, right) => left.position - right.position),
);
