import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions, signInCodes } from '../../src/auth/auth.tables.ts';
import { attempts } from '../../src/rate-limits/attempts.tables.ts';
import { users } from '../../src/users/users.tables.ts';
import { createTestClient, createTestUser } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { countStatuses } from '../support/workspace-factories.ts';

const server = useTestServer();

async function requestCode(email = `${randomUUID()}@example.com`) {
  await createTestClient(server).post('/auth/code', { email }).expect(204);
  const code = server.mail.codes.get(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(body) {
  return createTestClient(server).post('/auth/verify', body);
}

describe('sign-in codes', () => {
  it('exchanges the mailed code for a working token', async () => {
    const { email, code } = await requestCode();

    const { body } = await verifyCode({ email, code });

    const response = await createTestClient(server, body.token).get(
      '/users/me',
    );
    expect(response.body.email).toBe(email);
  });

  it('ignores case and spaces in the address', async () => {
    const { email, code } = await requestCode();

    const response = await verifyCode({
      email: ` ${email.toUpperCase()} `,
      code,
    });

    expect(response.body.user.email).toBe(email);
  });

  it('answers a wrong code with 400', async () => {
    const { email, wrongCode } = await requestCode();

    const response = await verifyCode({ email, code: wrongCode });

    expect(response).toMatchObject({
      status: 400,
      body: { reason: 'code_incorrect' },
    });
  });

  it('accepts a code once', async () => {
    const { email, code } = await requestCode();
    await verifyCode({ email, code });

    expect((await verifyCode({ email, code })).status).toBe(400);
  });

  it('accepts a retry of the request that used the code', async () => {
    const { email, code } = await requestCode();
    const requestId = randomUUID();
    await verifyCode({ email, code, requestId });

    expect((await verifyCode({ email, code, requestId })).status).toBe(200);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'answers the right code after %i wrong ones with %i',
    async (wrongCount, expectedStatus) => {
      const { email, code, wrongCode } = await requestCode();

      await Promise.all(
        Array.from({ length: wrongCount }, () =>
          verifyCode({ email, code: wrongCode }),
        ),
      );

      expect((await verifyCode({ email, code })).status).toBe(expectedStatus);
    },
  );

  it.each([
    [9, undefined],
    [10, 'code_expired'],
  ])(
    'accepts a code only within 10 minutes (after %i)',
    async (minuteCount, expectedReason) => {
      const { email, code } = await requestCode();

      await server.database
        .update(signInCodes)
        .set({ createdAt: sql`now() - make_interval(mins => ${minuteCount})` })
        .where(eq(signInCodes.email, email));

      const response = await verifyCode({ email, code });
      expect([response.ok, response.body.reason]).toEqual([
        !expectedReason,
        expectedReason,
      ]);
    },
  );

  it.each([
    [14, 429],
    [15, 204],
  ])(
    'answers a sixth request %i minutes after five others with %i',
    async (minuteCount, expectedStatus) => {
      const email = `${randomUUID()}@example.com`;
      await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

      await server.database
        .update(attempts)
        .set({ createdAt: sql`now() - make_interval(mins => ${minuteCount})` });

      await createTestClient(server)
        .post('/auth/code', { email })
        .expect(expectedStatus);
    },
  );

  it('sends at most 5 codes to an address in 15 minutes', async () => {
    const email = 'limited@example.com';

    const responses = await Promise.all(
      Array.from({ length: 6 }, () =>
        createTestClient(server).post('/auth/code', { email }),
      ),
    );

    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 1 });
  });

  it('refuses a disabled account with 403', async () => {
    const user = await createTestUser(server);
    await server.database
      .update(users)
      .set({ disabledAt: new Date() })
      .where(eq(users.id, user.id));
    const { email, code } = await requestCode(user.email);

    expect((await verifyCode({ email, code })).status).toBe(403);
  });
});

describe('sessions', () => {
  it('refuses a request without a token', async () => {
    expect((await createTestClient(server).get('/workspaces')).body.code).toBe(
      'unauthenticated',
    );
  });

  it.each([
    [89, 200],
    [91, 401],
  ])(
    'answers a token that was last used %i days ago with %i',
    async (dayCount, expectedStatus) => {
      const user = await createTestUser(server);

      await server.database
        .update(sessions)
        .set({ lastUsedAt: sql`now() - make_interval(days => ${dayCount})` })
        .where(eq(sessions.userId, user.id));

      expect((await user.get('/users/me')).status).toBe(expectedStatus);
    },
  );

  it('disconnects the sockets of a session that signs out', async () => {
    const user = await createTestUser(server);
    const socket = await user.connectSocket();

    await user.delete('/auth/session');

    await expect.poll(() => socket.connected).toBe(false);
  });
});
