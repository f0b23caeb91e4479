import {
  combineSlices,
  configureStore,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { authSlice } from './authSlice';
import { connectionSlice } from './connectionSlice';
import { preferencesSlice } from './preferencesSlice';
import { userReducers, type UserSliceName } from './userReducers';

const sliceReducer = combineSlices(
  authSlice,
  connectionSlice,
  preferencesSlice,
  userReducers,
);

export type RootState = ReturnType<typeof sliceReducer>;

export const userSliceReplaced = createAction<{
  name: UserSliceName;
  entries: Record<string, unknown>;
}>('userSliceReplaced');

function reduceRootState(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  const nextState = sliceReducer(state, action);
  if (userSliceReplaced.match(action)) {
    const name: string = action.payload.name;
    return { ...nextState, [name]: action.payload.entries };
  }
  return nextState;
}

export function createStore(preloadedState?: Partial<RootState>) {
  return configureStore({ reducer: reduceRootState, preloadedState });
}

export type AppStore = ReturnType<typeof createStore>;

/** Calls `listener` whenever the selected value changes. Returns the unsubscribe function. */
export function subscribeToValue<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): () => void {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) {
      listener(value, previousValue);
    }
  });
}
