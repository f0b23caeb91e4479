import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;

const hashBytes = data => createHash('sha256').update(data).digest();
const encodeBase64Url = bytes => Buffer.from(bytes).toString('base64url');

/** A software passkey with one ES256 credential, whose signature counter stays at 0 like a synced passkey's. */
export function createTestAuthenticator(origin = 'http://localhost') {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const credentialId = randomBytes(16);
  const id = encodeBase64Url(credentialId);
  const encodeClientData = (type, challenge) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const encodeHeader = (rpId, flags) =>
    Buffer.concat([hashBytes(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  function encodeCoseKey() {
    const { x, y } = publicKey.export({ format: 'jwk' });
    return isoCBOR.encode(
      new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ]),
    );
  }

  return {
    createCredential({ challenge, rp }) {
      const aaguid = Buffer.alloc(16);
      const authData = Buffer.concat([
        encodeHeader(rp.id, USER_PRESENT_AND_VERIFIED + HAS_CREDENTIAL_DATA),
        aaguid,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodeCoseKey(),
      ]);
      const attestation = new Map(
        Object.entries({ fmt: 'none', attStmt: new Map(), authData }),
      );
      return {
        id,
        response: {
          clientDataJSON: encodeBase64Url(
            encodeClientData('webauthn.create', challenge),
          ),
          attestationObject: encodeBase64Url(isoCBOR.encode(attestation)),
        },
      };
    },
    getAssertion({ challenge, rpId }) {
      const clientData = encodeClientData('webauthn.get', challenge);
      const authenticatorData = encodeHeader(rpId, USER_PRESENT_AND_VERIFIED);
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, hashBytes(clientData)]),
        privateKey,
      );
      return {
        id,
        response: {
          clientDataJSON: encodeBase64Url(clientData),
          authenticatorData: encodeBase64Url(authenticatorData),
          signature: encodeBase64Url(signature),
        },
      };
    },
  };
}
