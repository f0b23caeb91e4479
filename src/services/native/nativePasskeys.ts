import { Platform } from 'react-native';
import { Passkey, type PasskeyError } from 'react-native-passkey';
import type { Passkeys } from '../Passkeys';

// The library rejects with plain objects, not Error instances.
function ignoreCancellation({ error, message }: PasskeyError): undefined {
  if (error !== 'UserCancelled') {
    throw new Error(`passkey request failed with ${error}: ${message}`);
  }
}

export const nativePasskeys: Passkeys = {
  deviceName: Platform.OS === 'ios' ? 'Apple device' : 'Android device',
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    Passkey.create(options).catch(ignoreCancellation),
  getAssertion: options => Passkey.get(options).catch(ignoreCancellation),
};
