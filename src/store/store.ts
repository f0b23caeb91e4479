import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { authSlice } from './authSlice';
import { connectionSlice } from './connectionSlice';
import { preferencesSlice } from './preferencesSlice';

const rootReducer = combineSlices(authSlice, connectionSlice, preferencesSlice);

export type RootState = ReturnType<typeof rootReducer>;

export function createStore(preloadedState?: Partial<RootState>) {
  return configureStore({ reducer: rootReducer, preloadedState });
}

export type AppStore = ReturnType<typeof createStore>;
