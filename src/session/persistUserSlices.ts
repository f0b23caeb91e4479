import { replaceEqualDeep } from '@tanstack/react-query';
import {
  type AppStore,
  subscribeToValue,
  userSliceReplaced,
} from '../store/store';
import { userReducers, type UserSliceName } from '../store/userReducers';
import type { UserStorage } from '../sync/UserStorage';

const SLICE_NAMES = Object.keys(userReducers) as UserSliceName[];

function getSlicePrefix(name: UserSliceName): string {
  return `slice/${name}/`;
}

/** Stores each changed entry of the user's slices. The returned function stops this and empties them. */
export function persistUserSlices(
  store: AppStore,
  storage: UserStorage,
): () => void {
  const unsubscribers = SLICE_NAMES.map(name =>
    subscribeToValue<Record<string, unknown>>(
      store,
      state => state[name],
      (entries, previousEntries) => {
        for (const id of Object.keys({ ...previousEntries, ...entries })) {
          const key = `${getSlicePrefix(name)}${id}`;
          if (entries[id] === undefined) {
            storage.removeValues([key]);
          } else if (entries[id] !== previousEntries[id]) {
            storage.setValue(key, entries[id]);
          }
        }
      },
    ),
  );
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    SLICE_NAMES.forEach(name =>
      store.dispatch(userSliceReplaced({ name, entries: {} })),
    );
  };
}

/** Makes each slice equal to its stored entries, which an earlier launch or another browser tab may have changed. */
export async function restoreUserSlices(
  store: AppStore,
  storage: UserStorage,
  signal: AbortSignal,
): Promise<void> {
  for (const name of SLICE_NAMES) {
    const prefix = getSlicePrefix(name);
    const previousEntries = store.getState()[name];
    const storedEntries = await storage.readEntries(prefix);
    if (signal.aborted) {
      return;
    }
    if (store.getState()[name] !== previousEntries) {
      // The read may lack the change that was made during it.
      return restoreUserSlices(store, storage, signal);
    }
    const entries = replaceEqualDeep(
      previousEntries,
      Object.fromEntries(
        storedEntries.map(([key, value]) => [key.slice(prefix.length), value]),
      ),
    );
    store.dispatch(userSliceReplaced({ name, entries }));
  }
}
