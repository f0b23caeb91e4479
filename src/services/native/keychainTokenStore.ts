import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../services';

const service = 'com.sheaf.app.session';

export const keychainTokenStore: TokenStore = {
  async getToken() {
    // Android can lose the key that decrypts the entry. The user then signs in again.
    const credentials = await getGenericPassword({ service }).catch(() => null);
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
