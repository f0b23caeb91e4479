import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type { Passkeys } from '../src/services/Passkeys';

// A browser reports a dismissed dialog as NotAllowedError.
function ignoreCancellation(error: Error): undefined {
  if (error.name !== 'NotAllowedError') {
    throw error;
  }
}

export const webPasskeys: Passkeys = {
  deviceName: 'Web browser',
  isSupported: browserSupportsWebAuthn,
  createCredential: optionsJSON =>
    startRegistration({ optionsJSON }).catch(ignoreCancellation),
  getAssertion: optionsJSON =>
    startAuthentication({ optionsJSON }).catch(ignoreCancellation),
};
