import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appearance } from '../theme/ThemeProvider';
import { signedOut } from './authSlice';

export interface PreferencesState {
  appearance: Appearance;
  workspaceId: string | null;
}

const initialState: PreferencesState = {
  appearance: 'system',
  workspaceId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    workspaceSelected(state, action: PayloadAction<string | null>) {
      state.workspaceId = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.workspaceId = null;
    }),
});

export const { appearanceChanged, workspaceSelected } =
  preferencesSlice.actions;
