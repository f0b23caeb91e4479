import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The unsent body of each composer, by draft key. */
const initialState: Record<string, string> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload: { key, body } }: PayloadAction<{ key: string; body: string }>,
    ) {
      if (body.trim()) {
        state[key] = body;
      } else {
        delete state[key];
      }
    },
  },
});

export const { draftChanged } = draftsSlice.actions;
