import type { User } from '../api/types';
import type { Services } from '../services/services';
import type { PreferencesState } from './preferencesSlice';
import { type AppStore, createStore } from './store';

const STORAGE_KEY = 'device';
const TOKEN_SUFFIX_LENGTH = 6;

interface DeviceRecord {
  user?: User;
  /** Pairs `user` with the stored token, which another browser tab may have replaced with another user's. */
  tokenSuffix?: string;
  preferences: PreferencesState;
}

/** Creates the store from the device's session and preferences, and saves their changes. */
export async function restoreStore(
  { tokenStore, storage }: Services,
  onSaveError: () => void,
): Promise<AppStore> {
  const [token, json] = await Promise.all([
    tokenStore.getToken(),
    storage.getItem(STORAGE_KEY),
  ]);
  const record: DeviceRecord | undefined = json ? JSON.parse(json) : undefined;
  const store = createStore({
    auth: {
      session:
        token &&
        record?.user &&
        record.tokenSuffix === token.slice(-TOKEN_SUFFIX_LENGTH)
          ? { token, user: record.user }
          : null,
    },
    preferences: record?.preferences,
  });

  let savedState = store.getState();
  async function saveChanges() {
    const { auth, preferences } = store.getState();
    const previousState = savedState;
    savedState = store.getState();
    if (auth.session?.token !== previousState.auth.session?.token) {
      await (auth.session
        ? tokenStore.setToken(auth.session.token)
        : tokenStore.deleteToken());
    }
    if (
      auth !== previousState.auth ||
      preferences !== previousState.preferences
    ) {
      const latestState = store.getState();
      const latestRecord: DeviceRecord = {
        user: latestState.auth.session?.user,
        tokenSuffix:
          latestState.auth.session?.token.slice(-TOKEN_SUFFIX_LENGTH),
        preferences: latestState.preferences,
      };
      await storage.setItem(STORAGE_KEY, JSON.stringify(latestRecord));
    }
  }
  store.subscribe(() => saveChanges().catch(onSaveError));
  return store;
}
