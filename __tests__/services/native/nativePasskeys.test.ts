import { NativeModules, Platform } from 'react-native';

// Only the native module is replaced, so the library's own error mapping runs.
NativeModules.Passkey = { create: jest.fn(), get: jest.fn() };
jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');
const {
  nativePasskeys,
} = require('../../../src/services/native/nativePasskeys');

const CREDENTIAL = { id: 'AQID', response: { clientDataJSON: 'e30' } };
const OPTIONS = {
  challenge: 'AQID',
  rpId: 'sheaf.example',
  rp: { id: 'sheaf.example', name: 'Sheaf' },
  user: { id: 'AQID', name: 'maya@example.com', displayName: 'Maya' },
};

describe.each([
  ['createCredential', NativeModules.Passkey.create],
  ['getAssertion', NativeModules.Passkey.get],
])('nativePasskeys.%s', (methodName, nativeMethod) => {
  it('resolves with the credential', async () => {
    nativeMethod.mockResolvedValue(JSON.stringify(CREDENTIAL));

    expect(await nativePasskeys[methodName](OPTIONS)).toEqual(CREDENTIAL);
  });

  it('resolves with undefined when the user cancels', async () => {
    nativeMethod.mockRejectedValue({ code: 'UserCancelled' });

    expect(await nativePasskeys[methodName](OPTIONS)).toBeUndefined();
  });

  it('rejects with an Error that names the cause', async () => {
    nativeMethod.mockRejectedValue({
      code: 'RequestFailed',
      message: 'RP ID cannot be validated',
    });

    await expect(nativePasskeys[methodName](OPTIONS)).rejects.toThrow(
      'passkey request failed with RequestFailed: RP ID cannot be validated',
    );
  });
});
