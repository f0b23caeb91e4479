/** The members of WebAuthn's JSON forms that Sheaf uses. Binary values are base64url. */
export interface PasskeyCreationOptions {
  challenge: string;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: 'public-key'; alg: number }[];
  excludeCredentials: { type: 'public-key'; id: string }[];
  authenticatorSelection: {
    residentKey: 'required';
    requireResidentKey: boolean;
    userVerification: 'required';
  };
  timeout: number;
}

export interface PasskeyRequestOptions {
  challenge: string;
  rpId: string;
  userVerification: 'required';
  timeout: number;
}

export interface PasskeyRegistration {
  id: string;
  response: { clientDataJSON: string; attestationObject: string };
}

export interface PasskeyAssertion {
  id: string;
  response: {
    clientDataJSON: string;
    authenticatorData: string;
    signature: string;
  };
}

/** Both requests resolve with undefined when the user cancels the system's dialog. */
export interface Passkeys {
  /** Names a new passkey in the user's list, such as "iPhone". */
  deviceName: string;
  isSupported(): boolean;
  createCredential(
    options: PasskeyCreationOptions,
  ): Promise<PasskeyRegistration | undefined>;
  getAssertion(
    options: PasskeyRequestOptions,
  ): Promise<PasskeyAssertion | undefined>;
}
