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

/** Adds the stored entries that the store lacks: those of an earlier launch or of another browser tab. */
export async function restoreUserSlices(
  store: AppStore,
  storage: UserStorage,
  signal: AbortSignal,
): Promise<void> {
  for (const name of SLICE_NAMES) {
    const prefix = getSlicePrefix(name);
    const isMissing = (key: string) =>
      !(key.slice(prefix.length) in store.getState()[name]);
    const storedEntries = await storage.readEntries(prefix, isMissing);
    if (storedEntries.length > 0 && !signal.aborted) {
      const entries = Object.fromEntries(
        storedEntries.map(([key, value]) => [key.slice(prefix.length), value]),
      );
      store.dispatch(
        userSliceReplaced({
          name,
          entries: { ...entries, ...store.getState()[name] },
        }),
      );
    }
  }
}
