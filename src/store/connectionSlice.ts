import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isUpdateRequired: false },
  reducers: {
    updateRequired: () => ({ isUpdateRequired: true }),
  },
});

export const { updateRequired } = connectionSlice.actions;
