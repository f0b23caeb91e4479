import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { passkeyChallenges } from '../../src/auth/passkeys.tables.ts';
import { users } from '../../src/users/users.tables.ts';
import { createTestClient, createTestUser } from '../support/factories.ts';
import { createTestAuthenticator } from '../support/test-authenticator.ts';
import { useTestServer } from '../support/test-server.ts';
import { listIds } from '../support/workspace-factories.ts';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;

const server = useTestServer({
  settings: {
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  },
});

async function registerPasskey(user, authenticator) {
  const { body: options } = await user
    .post('/auth/passkey/register/options')
    .expect(200);
  return user.post(
    '/auth/passkey/register',
    authenticator.createCredential(options),
  );
}

/** A user with a passkey, and its unsent answer to a sign-in challenge. */
async function prepareSignIn(origin?) {
  const user = await createTestUser(server);
  const authenticator = createTestAuthenticator(origin);
  await registerPasskey(user, authenticator);
  const { body: options } = await createTestClient(server)
    .post('/auth/passkey/assert/options')
    .expect(200);
  return { user, options, assertion: authenticator.getAssertion(options) };
}

const submitAssertion = assertion =>
  createTestClient(server).post('/auth/passkey/assert', assertion);

describe('passkeys', () => {
  it.each(['http://localhost', ANDROID_ORIGIN])(
    'signs in without an address from the origin %s',
    async origin => {
      const { user, assertion } = await prepareSignIn(origin);

      const { body } = await submitAssertion(assertion).expect(200);

      const { body: currentUser } = await createTestClient(
        server,
        body.token,
      ).get('/users/me');
      expect(currentUser).toMatchObject({ id: user.id, passkeyEnabled: true });
    },
  );

  it('refuses a registration from another origin', async () => {
    const response = await registerPasskey(
      await createTestUser(server),
      createTestAuthenticator('https://other.example'),
    );

    expect(response.body.reason).toBe('passkey_invalid');
  });

  it('refuses a registration with another user’s challenge', async () => {
    const [firstUser, secondUser] = [
      await createTestUser(server),
      await createTestUser(server),
    ];
    const { body: options } = await firstUser.post(
      '/auth/passkey/register/options',
    );

    await secondUser
      .post(
        '/auth/passkey/register',
        createTestAuthenticator().createCredential(options),
      )
      .expect(400);
  });

  it('accepts a challenge once', async () => {
    const { assertion } = await prepareSignIn();
    await submitAssertion(assertion).expect(200);

    await submitAssertion(assertion).expect(400);
  });

  it('refuses an expired challenge', async () => {
    const { options, assertion } = await prepareSignIn();
    await server.database
      .update(passkeyChallenges)
      .set({ createdAt: new Date(Date.now() - 6 * 60_000) })
      .where(eq(passkeyChallenges.challenge, options.challenge));

    await submitAssertion(assertion).expect(400);
  });

  it('refuses the signature of another key', async () => {
    const { options, assertion } = await prepareSignIn();

    await submitAssertion({
      ...createTestAuthenticator().getAssertion(options),
      id: assertion.id,
    }).expect(400);
  });

  it('refuses a disabled account', async () => {
    const { user, assertion } = await prepareSignIn();
    await server.database
      .update(users)
      .set({ disabledAt: new Date() })
      .where(eq(users.id, user.id));

    await submitAssertion(assertion).expect(403);
  });

  it('refuses a removed passkey', async () => {
    const { user, assertion } = await prepareSignIn();
    const [passkeyId] = await listIds(user, '/users/me/passkeys');

    const { body: updatedUser } = await user.delete(
      `/users/me/passkeys/${passkeyId}`,
    );

    expect(updatedUser.passkeyEnabled).toBe(false);
    await submitAssertion(assertion).expect(400);
  });
});

describe('the association files', () => {
  it('names the iOS app for passkeys and for links under /app/', async () => {
    const { body } = await createTestClient(server)
      .get('/.well-known/apple-app-site-association')
      .expect(200);

    expect(body).toEqual({
      webcredentials: { apps: ['TEAM123456.com.sheaf.app'] },
      applinks: {
        details: [
          {
            appIDs: ['TEAM123456.com.sheaf.app'],
            components: [
              { '/': '/app/items/*' },
              { '/': '/app/rooms/*' },
              { '/': '/app/folders/*' },
              { '/': '/app/join/*' },
            ],
          },
        ],
      },
    });
  });

  it('names the Android package and its certificate', async () => {
    const { body } = await createTestClient(server)
      .get('/.well-known/assetlinks.json')
      .expect(200);

    expect(body).toMatchObject([
      {
        target: {
          package_name: 'com.sheaf.app',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});
