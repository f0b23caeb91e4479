import * as Keychain from 'react-native-keychain';
import { keychainTokenStore } from '../../../src/services/native/keychainTokenStore';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    getGenericPassword: jest.fn(
      async ({ service }) => entries.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      entries.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

describe('keychainTokenStore', () => {
  it('returns the stored token', async () => {
    await keychainTokenStore.setToken('token-1');

    expect(await keychainTokenStore.getToken()).toBe('token-1');
  });

  it('keeps the token out of backups', async () => {
    await keychainTokenStore.setToken('token-1');

    expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toBe(
      'thisDeviceOnly',
    );
  });

  it('returns null after a deletion', async () => {
    await keychainTokenStore.setToken('token-1');

    await keychainTokenStore.deleteToken();

    expect(await keychainTokenStore.getToken()).toBeNull();
  });

  it('returns null when the entry cannot be decrypted', async () => {
    Keychain.getGenericPassword.mockRejectedValueOnce(
      new Error('E_STORAGE_ACCESS_ERROR'),
    );

    expect(await keychainTokenStore.getToken()).toBeNull();
  });

  it('rejects when the token cannot be written', async () => {
    Keychain.setGenericPassword.mockRejectedValueOnce(
      new Error('E_STORAGE_ACCESS_ERROR'),
    );

    await expect(keychainTokenStore.setToken('token-1')).rejects.toThrow(
      'E_STORAGE_ACCESS_ERROR',
    );
  });
});
